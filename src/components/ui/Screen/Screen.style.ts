import { StyleSheet } from 'react-native';
import layout from '../../../styles/layout';
import { colors, space } from '../../../styles/theme';

export default StyleSheet.create({
  scroller: { flex: 1, borderBottomWidth: 1, borderColor: 'transparent' },
  cutOff: { borderColor: colors.hairline },
  content: {
    ...layout.column,
    flexGrow: 1,
    gap: space.s + 2,
    paddingVertical: space.xs,
  },
  pinned: {
    ...layout.column,
    gap: space.s,
    paddingTop: space.xs,
    paddingBottom: space.s,
  },
});
