import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/engine/day';
import { palette, space, tierTone, tone } from '@/theme';
import { signed } from '@/wording/format';
import { heldText, ledgerOf, TIERS_TEXT } from '@/wording/rule-text';
import { TIER_LABEL } from '@/wording/verdict-text';
import { layout } from '../ui/layout';
import { Note } from '../ui/Note';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';
import { AppText } from '../ui/AppText';

const colorOf = (points: number): string =>
  points === 0 ? palette.textMuted : points > 0 ? tone.green.color : tone.red.color;

/** Signed points that add up to the ring. */
function ScoreSheet({ day, onClose }: { day: Day; onClose(): void }): ReactElement | null {
  const ledger = ledgerOf(day);
  if (!ledger) return null;
  const { color } = tierTone[day.verdict.tier];
  const held = heldText(day);
  return (
    <Sheet testID="score-sheet" title="Why this score" onClose={onClose}>
      {ledger.lines.map(({ points, text }, index) => (
        <View key={index} accessible style={layout.row}>
          <AppText
            testID="ledger-points"
            variant="heading"
            maxScale={1.2}
            color={index === 0 ? palette.text : colorOf(points)}
            style={styles.points}
          >
            {signed(points)}
          </AppText>
          <AppText style={layout.fill}>{text}</AppText>
        </View>
      ))}
      <View accessible style={[layout.row, layout.divided, styles.total]}>
        <AppText
          testID="ledger-total"
          variant="display"
          maxScale={1}
          color={color}
          style={styles.points}
        >
          {ledger.score}
        </AppText>
        <AppText variant="strong" color={color} style={layout.fill}>
          {TIER_LABEL[day.verdict.tier]}
        </AppText>
      </View>
      {held && (
        <Note icon="information-circle" tone={tone.amber}>
          {held}
        </Note>
      )}
      <AppText variant="small">{TIERS_TEXT}</AppText>
    </Sheet>
  );
}

export function WhyThisScore({ day }: { day: Day }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable testID="why-score" onPress={() => setOpen(true)} style={styles.link}>
        <AppText variant="control" color={palette.actionText}>
          Why this score?
        </AppText>
      </Touchable>
      {open && <ScoreSheet day={day} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', marginBottom: -space.md },
  points: { width: space.xxxl, textAlign: 'right' },
  total: { paddingTop: space.md },
});
