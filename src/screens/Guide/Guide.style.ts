import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../styles/theme';

export default StyleSheet.create({
  pictureRow: { flexGrow: 1, flexDirection: 'row', gap: space.s },
  closeUp: {
    flexGrow: 1,
    minHeight: 170,
    borderRadius: radii.m,
    overflow: 'hidden',
  },
  side: { gap: space.s },
  locatorWindow: {
    position: 'absolute',
    borderWidth: sizes.border + 1,
    borderColor: colors.brightViolet,
    borderRadius: space.xs,
  },
  stepRow: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
  stepWords: { flexGrow: 1, flexShrink: 1, gap: space.xs / 2 },
  mainButton: { flexGrow: 100 },
});
