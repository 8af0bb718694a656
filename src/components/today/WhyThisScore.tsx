import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuidance } from '@/state/instance';
import { palette, space, tierTone, tone } from '@/theme';
import { signed } from '@/wording/format';
import { ledgerOf, TIERS_TEXT } from '@/wording/rule-text';
import { heldText, TIER_LABEL } from '@/wording/verdict-text';
import { layout } from '../ui/layout';
import { Note } from '../ui/Note';
import { closeSheet, openSheet } from '../ui/sheet';
import { TextLink } from '../ui/TextLink';
import { AppText } from '../ui/AppText';

const colorOf = (points: number): string =>
  points === 0 ? palette.textMuted : points > 0 ? tone.green.color : tone.red.color;

/** Signed points that add up to the ring. The sheet closes when the score goes, as at midnight. */
function Ledger(): ReactElement | null {
  const { day } = useGuidance();
  const ledger = ledgerOf(day);
  const scored = ledger !== null;
  useEffect(() => {
    if (!scored) closeSheet();
  }, [scored]);
  if (!ledger) return null;
  const { color } = tierTone[day.verdict.tier];
  const held = heldText(day);
  return (
    <>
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
    </>
  );
}

export function WhyThisScore(): ReactElement {
  const open = (): void =>
    openSheet({ title: 'Why this score', testID: 'score-sheet', content: <Ledger /> });
  return <TextLink testID="why-score" label="Why this score?" onPress={open} style={styles.link} />;
}

const styles = StyleSheet.create({
  link: { marginTop: 0 },
  points: { width: space.xxxl, textAlign: 'right' },
  total: { paddingTop: space.md },
});
