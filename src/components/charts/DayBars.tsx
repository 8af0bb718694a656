import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayNumber } from '@/engine/support/calendar';
import { palette, radii, space } from '@/theme';
import { NO_VALUE, weekday, weekdayLetter, whole } from '@/wording/format';
import { AppText } from '../ui/AppText';

const TALLEST = 56;

interface Props {
  /** What the bars measure, for a screen reader. */
  name: string;
  /** A null value is unknown, which is not the same as zero. */
  bars: readonly { day: DayNumber; value: number | null }[];
  fill?: string;
}

/** Each bar shows its figure, so none needs a touch. A screen reader stops at each. */
export function DayBars({ name, bars, fill = palette.textMuted }: Props): ReactElement {
  const most = Math.max(1, ...bars.map(({ value }) => value ?? 0));
  return (
    <View role="group" aria-label={name} style={styles.bars}>
      {bars.map(({ day, value }) => (
        <View
          key={day}
          accessible
          role="img"
          aria-label={`${weekday(day)}: ${value === null ? 'unknown' : whole(value)}`}
          accessibilityHint={name}
          style={styles.day}
        >
          <AppText
            variant="small"
            color={value ? palette.textSoft : palette.textMuted}
            maxScale={1.2}
          >
            {value === null ? NO_VALUE : whole(value)}
          </AppText>
          <View
            style={[
              styles.bar,
              value
                ? { height: Math.max(3, (value / most) * TALLEST), backgroundColor: fill }
                : null,
            ]}
          />
          <AppText variant="small" maxScale={1.2}>
            {weekdayLetter(day)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: space.xs },
  bar: { width: 14, height: 2, borderRadius: radii.sm / 2, backgroundColor: palette.edgeStrong },
});
