export const colors = {
  backdropTop: '#24104F',
  backdropBottom: '#46208F',
  white: '#FFFFFF',
  lavender: '#E9E1FF',
  lilac: '#C9B8FF',
  ink: '#1B1233',
  quietInk: '#4A4163',
  tint: '#EFE9FF',
  violet: '#3B1A80',
  brightViolet: '#5528B0',
  caution: '#FFD83D',
  mark: '#E00000',
  deepRed: '#B00000',
  pictureDim: 'rgba(27, 18, 51, 0.2)',
  dialogDim: 'rgba(14, 6, 33, 0.8)',
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;

export const radii = { s: 12, m: 18, l: 22 } as const;

export const sizes = {
  target: 56,
  mainTarget: 64,
  icon: 26,
  border: 2,
  /** Keeps lines readable on a tablet. */
  column: 620,
} as const;

export const textPresets = {
  title: { fontSize: 30, fontWeight: '800' },
  step: { fontSize: 26, fontWeight: '800' },
  heading: { fontSize: 22, fontWeight: '700' },
  label: { fontSize: 20, fontWeight: '700' },
  body: { fontSize: 20, fontWeight: '500' },
  smallLabel: { fontSize: 18, fontWeight: '700' },
  small: { fontSize: 18, fontWeight: '400' },
} as const;

/** What a part looks like depends on what it stands on. */
export const surfaces = {
  backdrop: { text: colors.white, quiet: colors.lavender },
  card: { text: colors.ink, quiet: colors.quietInk },
} as const;

export const cardShadow = '0 4px 12px rgba(14, 6, 33, 0.3)';
