import { StyleSheet } from 'react-native';
import layout from '../../styles/layout';
import { colors, space } from '../../styles/theme';

export default StyleSheet.create({
  benefits: { gap: space.xs },
  benefit: { ...layout.row, gap: space.s },
  planName: { ...layout.wrappingRow, justifyContent: 'space-between' },
  saving: { color: colors.violet },
});
