import { StyleSheet } from 'react-native';

import { palette, radii, space, size } from '@/theme';

/** The arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centreText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  /** Two ends of a line, which wrap when text is large. */
  spaceBetween: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  stackXs: { gap: space.xs },
  stackSm: { gap: space.sm },
  stackMd: { gap: space.md },
  /** A box sunk to the page colour, inside a card. */
  inset: { backgroundColor: palette.page, borderRadius: radii.md, padding: space.md },
  divided: { borderTopWidth: 1, borderTopColor: palette.edge },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
