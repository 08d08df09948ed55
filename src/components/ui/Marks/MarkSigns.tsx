import { View } from 'react-native';
import { colors } from '../../../styles/theme';
import { boxAround } from '../../../utils/geometry';
import type { Mark } from '../../../utils/placeMarks';
import { AppText } from '../AppText/AppText';
import { lineHeightOf, PartOfPictureContext } from '../AppText/useTextStyle';
import { Icon } from '../Icon/Icon';
import { ACTION_CUES } from './actionCues';
import styles from './Marks.style';

/** A mark's number and, for anything but a plain tap, its cue. */
export function MarkSigns({ mark: { step, badge, cue } }: { mark: Mark }) {
  const unit = badge.radius;
  const outline = { borderWidth: unit * 0.12 };
  const fontSize = unit * 1.2;
  const digit = { fontSize, lineHeight: lineHeightOf(fontSize) };
  return (
    <PartOfPictureContext value>
      {step.action !== 'tap' && (
        <View testID="mark-cue" style={[styles.cue, boxAround(cue), outline]}>
          <Icon
            glyph={ACTION_CUES[step.action]}
            color={colors.deepRed}
            size={cue.radius * 1.4}
          />
        </View>
      )}
      <View
        testID="mark-number"
        style={[styles.badge, boxAround(badge), outline]}
      >
        <AppText preset="step" style={[styles.number, digit]}>
          {step.index}
        </AppText>
      </View>
    </PartOfPictureContext>
  );
}
