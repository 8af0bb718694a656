import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/engine/day';
import { color, gap, tierTone, tone } from '@/theme';
import { signed } from '@/wording/format';
import { heldText, ledgerOf, TIERS_TEXT } from '@/wording/rule-text';
import { TIER_LABEL } from '@/wording/verdict-text';
import { layout } from '../ui/layout';
import { Note } from '../ui/Note';
import { Sheet } from '../ui/Sheet';
import { Tap } from '../ui/Touchable';
import { Words } from '../ui/AppText';

const inkOf = (points: number): string =>
  points === 0 ? color.textMuted : points > 0 ? tone.green.ink : tone.red.ink;

/** Signed points that add up to the ring. */
function ScoreSheet({ day, onClose }: { day: Day; onClose(): void }): ReactElement | null {
  const ledger = ledgerOf(day);
  if (!ledger) return null;
  const { ink } = tierTone[day.verdict.tier];
  const held = heldText(day);
  return (
    <Sheet testID="score-sheet" title="Why this score" onClose={onClose}>
      {ledger.lines.map(({ points, text }, index) => (
        <View key={index} accessible style={layout.row}>
          <Words
            testID="ledger-points"
            kind="heading"
            maxScale={1.2}
            ink={index === 0 ? color.text : inkOf(points)}
            style={styles.points}
          >
            {signed(points)}
          </Words>
          <Words style={layout.fill}>{text}</Words>
        </View>
      ))}
      <View accessible style={[layout.row, layout.divided, styles.total]}>
        <Words testID="ledger-total" kind="display" maxScale={1} ink={ink} style={styles.points}>
          {ledger.score}
        </Words>
        <Words kind="strong" ink={ink} style={layout.fill}>
          {TIER_LABEL[day.verdict.tier]}
        </Words>
      </View>
      {held && (
        <Note icon="information-circle" tone={tone.amber}>
          {held}
        </Note>
      )}
      <Words kind="small">{TIERS_TEXT}</Words>
    </Sheet>
  );
}

export function WhyThisScore({ day }: { day: Day }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tap testID="why-score" onPress={() => setOpen(true)} style={styles.link}>
        <Words kind="control" ink={color.actionText}>
          Why this score?
        </Words>
      </Tap>
      {open && <ScoreSheet day={day} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', marginBottom: -gap.snug },
  points: { width: gap.vast, textAlign: 'right' },
  total: { paddingTop: gap.snug },
});
