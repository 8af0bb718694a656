import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayNumber } from '@/engine/support/calendar';
import { hasVerdict, type Day } from '@/engine/day';
import { space, tierTone } from '@/theme';
import { longDate } from '@/wording/format';
import { reasonOf, verdictLine } from '@/wording/verdict-text';
import { DayCircle, spokenDay } from '../charts/DayCircle';
import { layout } from '../ui/layout';
import { Card, SectionTitle } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { AppText } from '../ui/AppText';

/** A day opens its reason. */
export function VerdictStrip({ days }: { days: readonly Day[] }): ReactElement {
  const [chosen, setChosen] = useState<DayNumber | null>(null);
  const open = days.find(({ date: day }) => day === chosen) ?? days[days.length - 1];
  const judged = open !== undefined && hasVerdict(open.verdict.tier);
  return (
    <View testID="verdict-strip" style={layout.stackSm}>
      <SectionTitle>{`Verdicts · ${days.length} days`}</SectionTitle>
      <View role="radiogroup" aria-label="Day" style={styles.strip}>
        {days.map((day) => (
          <Touchable
            key={day.date}
            testID="strip-day"
            role="radio"
            aria-checked={day === open}
            aria-label={spokenDay(day)}
            onPress={() => setChosen(day.date)}
            style={layout.fill}
          >
            <DayCircle day={day} marked={day === open} />
          </Touchable>
        ))}
      </View>
      {open && (
        <Card testID="day-reason" style={layout.stackXs}>
          <AppText variant="small">{longDate(open.date)}</AppText>
          <AppText variant="heading" color={tierTone[open.verdict.tier].color}>
            {judged ? verdictLine(open.verdict) : 'No verdict'}
          </AppText>
          <AppText>
            {judged
              ? reasonOf(open)
              : open.hrv
                ? 'Your baseline was still being learned.'
                : 'Health has no overnight HRV for this night.'}
          </AppText>
        </Card>
      )}
    </View>
  );
}

// It reaches into the gutter, so that seven cells are each 44 wide on the smallest phone.
const styles = StyleSheet.create({ strip: { flexDirection: 'row', marginHorizontal: -space.md } });
