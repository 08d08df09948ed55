import { StyleSheet } from 'react-native';
import { colors } from '../../../styles/theme';

const disc = {
  position: 'absolute',
  alignItems: 'center',
  justifyContent: 'center',
} as const;

export default StyleSheet.create({
  badge: {
    ...disc,
    borderColor: colors.white,
    backgroundColor: colors.deepRed,
  },
  cue: { ...disc, borderColor: colors.mark, backgroundColor: colors.white },
  number: { color: colors.white },
});
