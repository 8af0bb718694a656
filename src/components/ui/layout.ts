import { StyleSheet } from 'react-native';

import { color, corner, gap, size } from '@/theme';

/** The arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centreText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.snug },
  /** Two ends of a line, which wrap when text is large. */
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: gap.snug,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: gap.tight },
  tight: { gap: gap.hair },
  stack: { gap: gap.tight },
  loose: { gap: gap.snug },
  /** A box sunk to the page colour, inside a card. */
  sunk: { backgroundColor: color.page, borderRadius: corner.box, padding: gap.snug },
  divided: { borderTopWidth: 1, borderTopColor: color.edge },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
