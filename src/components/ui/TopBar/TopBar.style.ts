import { StyleSheet } from 'react-native';
import layout from '../../../styles/layout';
import { space } from '../../../styles/theme';

export default StyleSheet.create({
  bar: { ...layout.column, ...layout.row, paddingVertical: space.xs },
  back: { gap: 0, paddingLeft: space.xs, paddingRight: space.m },
});
