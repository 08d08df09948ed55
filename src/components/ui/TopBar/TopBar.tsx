import { View } from 'react-native';
import { BackIcon } from '../../../assets/icons';
import { useRoom } from '../../../hooks/useRoom';
import layout from '../../../styles/layout';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import styles from './TopBar.style';

export interface TopBarProps {
  title?: string;
  backLabel: string;
  onBack(): void;
}

const Title = ({ title }: Pick<TopBarProps, 'title'>) => (
  <AppText role="heading" preset="heading" style={layout.shrink}>
    {title}
  </AppText>
);

export function TopBar({ title, backLabel, onBack }: TopBarProps) {
  const { isNarrow } = useRoom();
  return (
    <View style={styles.bar}>
      <Button
        label={backLabel}
        icon={BackIcon}
        onPress={onBack}
        style={styles.back}
      />
      {!isNarrow && <Title title={title} />}
    </View>
  );
}

/** Heads the scrolling content when the bar has no room for its title. */
export function DisplacedTitle({ title }: Pick<TopBarProps, 'title'>) {
  return useRoom().isNarrow && title ? <Title title={title} /> : null;
}
