import { StyleSheet } from 'react-native';
import layout from '../../../styles/layout';
import { colors, space } from '../../../styles/theme';

export default StyleSheet.create({
  layer: {
    ...layout.untouchable,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.m,
    backgroundColor: colors.dialogDim,
  },
  card: {
    ...layout.row,
    maxWidth: '100%',
    paddingVertical: space.xl,
    paddingHorizontal: space.l,
  },
});
