import { StyleSheet } from 'react-native';
import layout from '../../../styles/layout';
import { colors, space } from '../../../styles/theme';

export default StyleSheet.create({
  banner: { gap: 0, paddingVertical: space.s, backgroundColor: colors.caution },
  title: { ...layout.row, gap: space.s },
});
