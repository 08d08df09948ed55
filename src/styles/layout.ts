import { StyleSheet } from 'react-native';
import { sizes, space } from './theme';

export default StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centredText: { textAlign: 'center' },
  column: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingHorizontal: space.m,
  },
  stack: { gap: space.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  /** Children share a line while their words fit, and take one each when not. */
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  untouchable: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
