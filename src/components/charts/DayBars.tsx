import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayNumber } from '@/engine/support/calendar';
import { color, corner, gap } from '@/theme';
import { NO_VALUE, weekday, weekdayLetter, whole } from '@/wording/format';
import { Words } from '../ui/AppText';
import { ChartFrame } from './ChartFrame';

const TALLEST = 56;

interface Props {
  /** What the bars measure, for a screen reader. */
  name: string;
  /** A null value is unknown, which is not the same as zero. */
  bars: readonly { day: DayNumber; value: number | null }[];
  fill?: string;
}

export function DayBars({ name, bars, fill = color.textMuted }: Props): ReactElement {
  const most = Math.max(1, ...bars.map(({ value }) => value ?? 0));
  const spoken = bars.map(
    ({ day, value }) => `${weekday(day)} ${value === null ? 'unknown' : whole(value)}`,
  );
  return (
    <ChartFrame spoken={`${name}: ${spoken.join(', ')}`}>
      <View style={styles.bars}>
        {bars.map(({ day, value }) => (
          <View key={day} style={styles.day}>
            <Words kind="small" ink={value ? color.textSoft : color.textMuted} maxScale={1.2}>
              {value === null ? NO_VALUE : whole(value)}
            </Words>
            <View
              style={[
                styles.bar,
                value
                  ? { height: Math.max(3, (value / most) * TALLEST), backgroundColor: fill }
                  : null,
              ]}
            />
            <Words kind="small" maxScale={1.2}>
              {weekdayLetter(day)}
            </Words>
          </View>
        ))}
      </View>
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: gap.hair },
  bar: { width: 14, height: 2, borderRadius: corner.tag / 2, backgroundColor: color.edgeStrong },
});
