import { StyleSheet } from 'react-native';
import layout from '../../../styles/layout';
import { cardShadow, colors, radii, sizes, space } from '../../../styles/theme';

export default StyleSheet.create({
  layer: {
    ...layout.untouchable,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.m,
  },
  notice: {
    alignItems: 'center',
    gap: space.m,
    padding: space.xl,
    borderWidth: sizes.border,
    borderColor: colors.white,
    borderRadius: radii.l,
    backgroundColor: colors.ink,
    boxShadow: cardShadow,
  },
});
