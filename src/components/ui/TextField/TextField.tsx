import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { colors } from '../../../styles/theme';
import { AppText } from '../AppText/AppText';
import { useTextStyle } from '../AppText/useTextStyle';
import styles from './TextField.style';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  problem?: string;
  /** Takes the height that is left and scrolls inside, instead of growing. */
  fillsHeight?: boolean;
}

export function TextField({ label, problem, fillsHeight, ...props }: Props) {
  useAnnouncement(problem);
  const { font, maxFontSizeMultiplier } = useTextStyle('body');
  return (
    <>
      <AppText preset="heading">{label}</AppText>
      <View style={[styles.box, fillsHeight && styles.tall]}>
        {!fillsHeight && (
          // An unseen copy of the words gives the box their height.
          <AppText aria-hidden style={[styles.words, styles.unseen]}>
            {props.value || props.placeholder}
          </AppText>
        )}
        <TextInput
          multiline
          aria-label={label}
          scrollEnabled={fillsHeight ?? false}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          placeholderTextColor={colors.quietInk}
          style={[font, styles.words, styles.input]}
          {...props}
        />
      </View>
      {problem ? (
        <AppText preset="smallLabel" style={styles.problem}>
          {problem}
        </AppText>
      ) : null}
    </>
  );
}
