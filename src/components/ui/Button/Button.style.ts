import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../../styles/theme';

const outlined = (borderColor: string) =>
  ({ borderColor, borderWidth: sizes.border }) as const;

const disabled = (color: string) =>
  ({ ...outlined(color), borderStyle: 'dashed', color }) as const;

export const LOOKS = {
  backdrop: {
    strong: { backgroundColor: colors.white, color: colors.violet },
    soft: { ...outlined(colors.lavender), color: colors.white },
    disabled: disabled(colors.lavender),
  },
  card: {
    strong: { backgroundColor: colors.violet, color: colors.white },
    soft: {
      ...outlined(colors.violet),
      backgroundColor: colors.tint,
      color: colors.violet,
    },
    disabled: disabled(colors.quietInk),
  },
} as const;

export default StyleSheet.create({
  button: {
    minWidth: sizes.target,
    maxWidth: '100%',
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radii.m,
    overflow: 'hidden',
  },
  main: {
    minHeight: sizes.mainTarget,
    gap: space.s,
    paddingHorizontal: space.m,
  },
  plain: { gap: space.xs + 2, paddingHorizontal: space.s + 2 },
  tile: { minWidth: 76, flexDirection: 'column', paddingHorizontal: space.s },
  label: { flexShrink: 1, textAlign: 'center' },
});
