import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { Guidance } from '@/engine/guidance';
import type { DayNumber } from '@/engine/support/calendar';
import { advisor } from '@/state/instance';
import { palette, space, tone } from '@/theme';
import { NIGHT_NOTE, nightRows, type NightRow } from '@/wording/night-rows';
import { saved } from '../shell/save';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { TextLink } from '../ui/TextLink';

function Night({ row, onChange }: { row: NightRow; onChange(): void }): ReactElement {
  const { date, daysAgo, name, value, state } = row;
  const leftOut = state === 'left-out';
  const action = leftOut ? 'Put back' : 'Leave out';
  const color = state === 'outlier' ? tone.amber.color : undefined;

  async function toggle(): Promise<void> {
    onChange();
    if (await saved(advisor.leaveOutNight(date, !leftOut)))
      AccessibilityInfo.announceForAccessibility(
        `${name} is ${leftOut ? 'put back' : 'left out'}.`,
      );
  }

  return (
    <View testID={`night-${daysAgo}`} style={[layout.row, layout.divided]}>
      <View accessible style={[layout.spaceBetween, styles.reading]}>
        <View style={layout.shrink}>
          <AppText>{name}</AppText>
          {NIGHT_NOTE[state] && (
            <AppText variant="small" color={color}>
              {NIGHT_NOTE[state]}
            </AppText>
          )}
        </View>
        <AppText variant="figure" color={color} style={[layout.shrink, leftOut && styles.leftOut]}>
          {value}
        </AppText>
      </View>
      <TextLink
        testID={`${leftOut ? 'put-back' : 'leave-out'}-night${daysAgo > 0 ? `-${daysAgo}` : ''}`}
        label={action}
        aria-label={`${action}: ${name}, ${value}`}
        muted={state === 'counted' || state === 'older'}
        onPress={toggle}
        style={styles.action}
      />
    </View>
  );
}

/** Last night and the baseline behind it. Each night can be left out and put back. */
export function Nights({ guidance }: { guidance: Guidance }): ReactElement | null {
  // An older night keeps its row after it is put back, so that the tap can be undone.
  const [changed, setChanged] = useState<DayNumber[]>([]);
  const rows = nightRows(guidance).filter(
    ({ date, state }) => state !== 'older' || changed.includes(date),
  );
  if (rows.length === 0) return null;
  return (
    <Card testID="nights" title="Nights compared" style={styles.card}>
      <AppText variant="small">Leave out any that was read wrongly.</AppText>
      <View>
        {rows.map((row) => (
          <Night key={row.date} row={row} onChange={() => setChanged([...changed, row.date])} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingBottom: space.xs },
  reading: { flex: 1, paddingVertical: space.xs },
  leftOut: { color: palette.textMuted, textDecorationLine: 'line-through' },
  action: { marginVertical: 0, minWidth: 72, maxWidth: '40%', justifyContent: 'flex-end' },
});
