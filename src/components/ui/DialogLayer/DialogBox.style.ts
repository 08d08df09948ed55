import { StyleSheet } from 'react-native';
import layout from '../../../styles/layout';
import { colors, space } from '../../../styles/theme';

export default StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    backgroundColor: colors.dialogDim,
  },
  frame: {
    ...layout.column,
    flexShrink: 1,
    maxWidth: 460,
    paddingVertical: space.s,
  },
  card: { flexShrink: 1, gap: space.m, padding: space.l },
});
