import { StyleSheet } from 'react-native';
import { colors, space } from '../../../styles/theme';

export default StyleSheet.create({
  item: { flexDirection: 'row', gap: space.s },
  number: { color: colors.deepRed, fontVariant: ['tabular-nums'] },
});
