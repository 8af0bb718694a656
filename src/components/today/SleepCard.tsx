import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day, Sleep } from '@/engine/day';
import { sleepShortfall } from '@/engine/verdict/verdict';
import { palette, radii, space } from '@/theme';
import { sleepDetail, sleepOwedText, usualSleepText } from '@/wording/factor-text';
import { capitalised, duration } from '@/wording/format';
import { RangeScale } from '../charts/RangeScale';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { Card } from '../ui/Card';
import { AppText } from '../ui/AppText';

/** Room on the scale, on each side, for a label. */
const MARGIN_SHARE = 0.3;

function UsualScale({ day, sleep }: { day: Day; sleep: Sleep }): ReactElement | null {
  const { usualSleepLow: low, usualSleepHigh: high } = day.baseline;
  if (low === null || high === null) return null;
  const [least, most] = [Math.min(low, sleep.minutes), Math.max(high, sleep.minutes)];
  const margin = Math.max(60, (most - least) * MARGIN_SHARE);
  return (
    <RangeScale
      extent={[least - margin, most + margin]}
      range={[low, high]}
      rangeLabels={[duration(low), duration(high)]}
      marks={[{ value: sleep.minutes, shape: 'tick' }]}
      spoken={`You slept ${duration(sleep.minutes)}. Your usual range is ${usualSleepText(day)}.`}
    />
  );
}

/** The parts always add up to the night. */
function Stages({ sleep: { stages, minutes } }: { sleep: Sleep }): ReactElement {
  if (!stages)
    return <AppText variant="small">This night was recorded without sleep stages.</AppText>;
  const unstaged = minutes - stages.rem - stages.core - stages.deep;
  const parts = [
    { name: 'REM', time: stages.rem, fill: palette.restText },
    { name: 'Core', time: stages.core, fill: palette.textMuted },
    { name: 'Deep', time: stages.deep, fill: palette.rest },
    ...(unstaged > 0 ? [{ name: 'Unstaged', time: unstaged, fill: palette.edgeStrong }] : []),
  ];
  return (
    <View testID="sleep-stages" style={layout.stackXs}>
      <View aria-hidden style={styles.bar}>
        {parts.map(({ name, time, fill }) => (
          <View key={name} style={[styles.part, { flex: time, backgroundColor: fill }]} />
        ))}
      </View>
      <View style={layout.spaceBetween}>
        {parts.map(({ name, time, fill }) => (
          <View key={name} accessible style={styles.key}>
            <View style={[styles.dot, { backgroundColor: fill }]} />
            <AppText
              variant="small"
              color={palette.textSoft}
              style={layout.shrink}
            >{`${name} ${duration(time)}`}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

export function SleepCard({ day }: { day: Day }): ReactElement {
  const { sleep } = day;
  if (!sleep) {
    return (
      <Card testID="sleep-card" title="Last night’s sleep">
        <EmptyState
          icon="bed"
          title="No sleep recorded"
          text="Health has none for last night. Sleep tracking is set up in the Watch app."
        />
      </Card>
    );
  }
  const owed = sleepOwedText(day);
  return (
    <Card
      testID="sleep-card"
      title="Last night’s sleep"
      value={duration(sleep.minutes)}
      style={layout.stackSm}
    >
      <View style={layout.spaceBetween}>
        <AppText style={layout.shrink}>
          {capitalised(sleepShortfall(day) ? 'under your usual range' : sleepDetail(day))}
        </AppText>
        {owed !== null && (
          <AppText testID="sleep-owed" color={palette.textMuted}>
            {owed}
          </AppText>
        )}
      </View>
      <UsualScale day={day} sleep={sleep} />
      <Stages sleep={sleep} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8 },
  part: { borderRadius: radii.sm / 2 },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
