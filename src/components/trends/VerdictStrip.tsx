import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Day } from '@/engine/day';
import { WEEK_DAYS, type DayNumber } from '@/engine/support/calendar';
import { space } from '@/theme';
import { DayCircle, spokenDay } from '../charts/DayCircle';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { DayReason } from './DayReason';
import { useAdvisedDays } from './use-trends';

interface Props {
  /** A week, or as much of one as has passed. */
  days: readonly Day[];
  heading: ReactNode;
}

/** A day opens its reason. */
export function VerdictStrip({ days: judged, heading }: Props): ReactElement {
  const days = useAdvisedDays(judged);
  const [chosen, setChosen] = useState<DayNumber | null>(null);
  const open = days.find(({ date }) => date === chosen) ?? days[days.length - 1];
  return (
    <View testID="verdict-strip" style={layout.stackSm}>
      {heading}
      <View role="radiogroup" aria-label="Day" style={styles.strip}>
        {days.map((day) => (
          <Touchable
            key={day.date}
            testID="strip-day"
            role="radio"
            aria-checked={day === open}
            aria-label={spokenDay(day)}
            onPress={() => setChosen(day.date)}
            style={styles.day}
          >
            <DayCircle day={day} marked={day === open} />
          </Touchable>
        ))}
      </View>
      {open && <DayReason day={open} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // It reaches into the gutter, so that seven cells are each 44 wide on the smallest phone.
  strip: { flexDirection: 'row', marginHorizontal: -space.md },
  day: { width: `${100 / WEEK_DAYS}%` },
});
