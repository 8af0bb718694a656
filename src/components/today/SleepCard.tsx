import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Day, Sleep } from '@/engine/day';
import { sleepShortfall } from '@/engine/verdict/verdict';
import { palette } from '@/theme';
import { sleepDetail, usualSleepText } from '@/wording/factor-text';
import { capitalised, clockTime, duration } from '@/wording/format';
import { RangeScale } from '../charts/RangeScale';
import { EmptyState } from '../ui/EmptyState';
import { layout } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Card } from '../ui/Card';
import { AppText } from '../ui/AppText';

const STAGES = [
  ['rem', 'REM', palette.restText],
  ['core', 'Core', palette.textMuted],
  ['deep', 'Deep', palette.rest],
] as const;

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

export function SleepCard({ day }: { day: Day }): ReactElement {
  const { sleep } = day;
  if (!sleep) {
    return (
      <Card testID="sleep-card" title="Last night’s sleep">
        <EmptyState
          icon="bed"
          title="No sleep recorded"
          text="Turn on sleep tracking in the Watch app, and wear your watch to bed."
        />
      </Card>
    );
  }
  const { stages, minutes, start, end, zone } = sleep;
  const owed = sleepShortfall(day);
  return (
    <Card testID="sleep-card" title="Last night’s sleep" value={duration(minutes)}>
      <View>
        <AppText variant="strong">{capitalised(sleepDetail(day))}</AppText>
        <AppText testID="sleep-owed">
          {`${clockTime(start, zone)} to ${clockTime(end, zone)}${owed === null ? '' : ` · Owed ${duration(owed)}`}`}
        </AppText>
      </View>
      <UsualScale day={day} sleep={sleep} />
      {stages ? (
        STAGES.map(([stage, name, fill]) => (
          <View key={stage} accessible style={layout.stackXs}>
            <View style={layout.spaceBetween}>
              <AppText>{name}</AppText>
              <AppText variant="figure">{duration(stages[stage])}</AppText>
            </View>
            <ProgressBar share={stages[stage] / minutes} fill={fill} />
          </View>
        ))
      ) : (
        <AppText variant="small">This night was recorded without sleep stages.</AppText>
      )}
    </Card>
  );
}
