import { StyleSheet } from 'react-native';
import layout from '../../../styles/layout';
import { space } from '../../../styles/theme';

export default StyleSheet.create({
  content: {
    ...layout.column,
    flexGrow: 1,
    gap: space.s + 2,
    paddingVertical: space.xs,
  },
  pinned: {
    ...layout.column,
    gap: space.s,
    paddingTop: space.xs + 2,
    paddingBottom: space.s,
  },
});
