import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayNumber } from '@/engine/support/calendar';
import { hasVerdict, type Day } from '@/engine/day';
import { gap, tierTone } from '@/theme';
import { longDate } from '@/wording/format';
import { reasonOf, verdictLine } from '@/wording/verdict-text';
import { DayCircle, spokenDay } from '../charts/DayCircle';
import { layout } from '../ui/layout';
import { Panel, SectionTitle } from '../ui/Card';
import { Tap } from '../ui/Touchable';
import { Words } from '../ui/AppText';

/** A day opens its reason. */
export function VerdictStrip({ days }: { days: readonly Day[] }): ReactElement {
  const [chosen, setChosen] = useState<DayNumber | null>(null);
  const open = days.find(({ day }) => day === chosen) ?? days[days.length - 1];
  const judged = open !== undefined && hasVerdict(open.verdict.tier);
  return (
    <View testID="verdict-strip" style={layout.stack}>
      <SectionTitle>{`Verdicts · ${days.length} days`}</SectionTitle>
      <View role="radiogroup" aria-label="Day" style={styles.strip}>
        {days.map((day) => (
          <Tap
            key={day.day}
            testID="strip-day"
            role="radio"
            aria-checked={day === open}
            aria-label={spokenDay(day)}
            onPress={() => setChosen(day.day)}
            style={layout.fill}
          >
            <DayCircle day={day} marked={day === open} />
          </Tap>
        ))}
      </View>
      {open && (
        <Panel testID="day-reason" style={layout.tight}>
          <Words kind="small">{longDate(open.day)}</Words>
          <Words kind="heading" ink={tierTone[open.verdict.tier].ink}>
            {judged ? verdictLine(open.verdict) : 'No verdict'}
          </Words>
          <Words>
            {judged
              ? reasonOf(open)
              : open.hrv
                ? 'Your baseline was still being learned.'
                : 'Health has no overnight HRV for this night.'}
          </Words>
        </Panel>
      )}
    </View>
  );
}

// It reaches into the gutter, so that seven cells are each 44 wide on the smallest phone.
const styles = StyleSheet.create({ strip: { flexDirection: 'row', marginHorizontal: -gap.snug } });
