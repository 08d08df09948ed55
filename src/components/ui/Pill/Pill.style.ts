import { StyleSheet } from 'react-native';
import layout from '../../../styles/layout';
import { colors, radii, space } from '../../../styles/theme';

export default StyleSheet.create({
  pill: {
    ...layout.row,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radii.m,
    backgroundColor: colors.tint,
  },
  text: { flexShrink: 1, color: colors.violet },
});
