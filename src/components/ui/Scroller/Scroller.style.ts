import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../../styles/theme';

export default StyleSheet.create({
  area: { flexGrow: 1, flexShrink: 1 },
  cut: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'box-none',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomWidth: sizes.border,
    borderColor: colors.lilac,
  },
  sign: {
    width: 56,
    height: 16,
    marginBottom: -7,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.s,
    backgroundColor: colors.lilac,
  },
});
