import { StyleSheet } from 'react-native';
import { cardShadow, colors, radii, space } from '../../../styles/theme';

export default StyleSheet.create({
  card: {
    gap: space.s,
    padding: space.m,
    borderRadius: radii.l,
    backgroundColor: colors.white,
    boxShadow: cardShadow,
  },
});
