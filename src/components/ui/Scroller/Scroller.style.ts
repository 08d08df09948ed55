import { StyleSheet } from 'react-native';
import layout from '../../../styles/layout';
import { colors, radii, sizes } from '../../../styles/theme';

export default StyleSheet.create({
  area: { flexGrow: 1, flexShrink: 1 },
  cut: {
    ...layout.untouchable,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomWidth: sizes.border,
    borderColor: colors.lilac,
  },
  sign: {
    width: 56,
    height: 15,
    alignItems: 'center',
    borderTopLeftRadius: radii.s,
    borderTopRightRadius: radii.s,
    backgroundColor: colors.lilac,
  },
});
