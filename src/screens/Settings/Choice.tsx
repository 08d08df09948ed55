import { View } from 'react-native';
import { CheckIcon } from '../../assets/icons';
import { AppText } from '../../components/ui/AppText/AppText';
import { Button } from '../../components/ui/Button/Button';
import layout from '../../styles/layout';
import styles from './Settings.style';

interface Props<Value> {
  label: string;
  options: { label: string; value: Value }[];
  chosen: Value;
  onChoose(value: Value): void;
}

/** Named options side by side, which are easier to read than a switch. */
export function Choice<Value>({
  label,
  options,
  chosen,
  onChoose,
}: Props<Value>) {
  return (
    <>
      <AppText role="heading" preset="heading">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={layout.wrappingRow}>
        {options.map(option => (
          <Button
            key={option.label}
            role="radio"
            aria-checked={option.value === chosen}
            label={option.label}
            icon={option.value === chosen ? CheckIcon : undefined}
            onPress={() => onChoose(option.value)}
            style={styles.option}
          />
        ))}
      </View>
    </>
  );
}
