import { StyleSheet } from 'react-native';
import layout from '../../styles/layout';
import { space } from '../../styles/theme';

export default StyleSheet.create({
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: space.xs,
    overflow: 'hidden',
  },
  buttons: {
    ...layout.column,
    ...layout.wrappingRow,
    paddingVertical: space.s,
  },
  button: { flexGrow: 1, paddingHorizontal: space.xs },
});
