import { StyleSheet } from 'react-native';

import { SPACE } from '../theme/metrics';

/** Arrangements that many screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centredText: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.tight },
  // Text in a wrapping row: room for an icon and the longest date, which cannot break, at large text.
  // A browser wraps by the basis, and a phone by the least width.
  wideEnough: { flexGrow: 1, flexShrink: 1, flexBasis: 220, minWidth: 220 },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.gap },
  stack: { gap: SPACE.gap },
  tightStack: { gap: SPACE.hair },
  page: { padding: SPACE.gutter, paddingTop: SPACE.hair, gap: SPACE.gap },
  footer: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.hair, paddingBottom: SPACE.tight },
});
