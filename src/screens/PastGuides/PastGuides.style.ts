import { StyleSheet } from 'react-native';
import layout from '../../styles/layout';
import { radii, space } from '../../styles/theme';

export default StyleSheet.create({
  list: { ...layout.column, paddingBottom: space.s },
  row: { marginVertical: space.xs + 1, borderRadius: radii.l },
  sideBySide: { ...layout.row, gap: space.s + 2 },
  wide: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  bin: { width: 96, alignItems: 'center', justifyContent: 'center' },
});
