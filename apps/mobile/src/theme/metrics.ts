export const SPACE = { hair: 4, tight: 8, gap: 12, gutter: 16, wide: 24 } as const;
export const RADIUS = { field: 12, panel: 16, sheet: 24, round: 999 } as const;
export const HEIGHT = { touch: 44, field: 48, row: 58 } as const;

export const TYPE_SCALE = {
  figure: { fontSize: 36, lineHeight: 46, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  header: { fontSize: 18, lineHeight: 26, fontWeight: '700' },
  section: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  button: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  row: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  note: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tiny: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
} as const;

/** How far the phone's text size may enlarge text that is large already, or that cannot wrap. */
export const MAX_SCALE = { tight: 1.3, wide: 1.5 } as const;

export type TypeStyle = keyof typeof TYPE_SCALE;
