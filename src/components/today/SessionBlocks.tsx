import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HeartRange } from '@/engine/day';
import type { Block, Session } from '@/engine/session/session';
import { palette, radii, space } from '@/theme';
import { blockLabels } from '@/wording/session-text';
import { AppText, useLargeText } from '../ui/AppText';
import { layout } from '../ui/layout';

interface Props {
  session: Session;
  heartRange: HeartRange;
  fill: string;
}

/** Each repeat, and each jog between two, is a piece of its own. */
function piecesOf({
  type,
  minutes,
  repeats = 1,
  jogMinutes = 0,
}: Block): { minutes: number; work: boolean }[] {
  return Array.from({ length: 2 * repeats - 1 }, (_, index) =>
    index % 2 === 0 ? { minutes, work: type === 'zone' } : { minutes: jogMinutes, work: false },
  );
}

const ALIGN = ['left', 'center', 'right'] as const;

/** The session as one bar, to scale. */
export function SessionBlocks({ session, heartRange, fill }: Props): ReactElement | null {
  const stacked = useLargeText();
  const labels = blockLabels(session, heartRange);
  if (labels.length === 0) return null;
  return (
    <View testID="session-blocks" style={layout.stackXs}>
      <View aria-hidden style={styles.bar}>
        {session.blocks.flatMap(piecesOf).map(({ minutes, work }, index) => (
          <View
            key={index}
            style={[styles.piece, { flex: minutes }, work && { backgroundColor: fill }]}
          />
        ))}
      </View>
      <View style={stacked ? layout.stackXs : styles.labels}>
        {labels.map(([name, detail], index) => {
          const align = { textAlign: stacked ? 'left' : ALIGN[index] } as const;
          return (
            <View key={name} accessible style={index === 1 && !stacked && layout.fill}>
              <AppText variant={index === 1 ? 'tag' : 'small'} style={align}>
                {name}
              </AppText>
              <AppText variant="small" style={align}>
                {detail}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 10 },
  piece: { borderRadius: radii.sm / 2, backgroundColor: palette.edgeStrong },
  labels: { flexDirection: 'row', gap: space.sm },
});
