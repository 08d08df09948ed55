import { StyleSheet } from 'react-native';
import layout from '../../styles/layout';
import { colors, radii, sizes, space } from '../../styles/theme';

export default StyleSheet.create({
  pictureRow: { flexGrow: 1, flexDirection: 'row', gap: space.s },
  closeUp: {
    flexGrow: 1,
    minHeight: 170,
    borderRadius: radii.m,
    overflow: 'hidden',
  },
  side: { gap: space.s, minWidth: sizes.target },
  stepHeading: {
    ...layout.wrappingRow,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  locatorWindow: {
    position: 'absolute',
    borderWidth: sizes.border + 1,
    borderColor: colors.brightViolet,
    borderRadius: space.xs,
  },
  tipRow: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
  tipWords: { flexGrow: 1, flexShrink: 1 },
  mainButton: { flexGrow: 100 },
});
