import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../../styles/theme';

export default StyleSheet.create({
  box: {
    borderWidth: sizes.border,
    borderColor: colors.quietInk,
    borderRadius: radii.m,
  },
  tall: { flexGrow: 1, minHeight: 90 },
  words: { paddingHorizontal: space.m, paddingVertical: 15 },
  unseen: { opacity: 0 },
  input: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.m - sizes.border,
    color: colors.ink,
    textAlignVertical: 'top',
  },
  problem: { color: colors.deepRed },
});
