import type { ReactElement } from 'react';

import type { Guidance } from '@/engine/guidance';
import type { Effort } from '@/engine/load/efforts';
import { dayLoad } from '@/engine/readings/workouts';
import { RULES } from '@/engine/rules';
import { WEEK_DAYS } from '@/engine/support/calendar';
import { dateRange, whole } from '@/wording/format';
import { DayBars } from '../charts/DayBars';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { EffortRows } from './EffortRows';

/** The workouts behind the load, each of which the runner can mark. */
export function Workouts({
  guidance: { day, past, efforts, recorded },
}: {
  guidance: Guidance;
}): ReactElement {
  const daysAgo = ({ date }: Effort): number => day.date - date;
  const week = efforts.filter((each) => daysAgo(each) <= WEEK_DAYS);
  // A race counts for longer than its load does.
  const earlier = efforts.filter(
    (each) =>
      daysAgo(each) > WEEK_DAYS &&
      daysAgo(each) <= RULES.caution.afterRace.days[1] &&
      (each.raceSized || each.mark),
  );
  const bars = past
    .slice(0, WEEK_DAYS)
    .reverse()
    .map((each) => ({
      day: each.date,
      value: each.known && !each.workoutsHidden ? dayLoad(each) : null,
    }));
  return (
    <>
      <Card
        testID="load-workouts"
        title={dateRange(day.date - WEEK_DAYS, day.date - 1)}
        value={week.length > 0 ? `Total ${whole(day.sevenDayLoad)}` : undefined}
      >
        {week.length === 0 ? (
          <AppText>Health shows no workouts in these days.</AppText>
        ) : (
          <>
            <DayBars name="Load on each of the last 7 days" bars={bars} />
            <EffortRows efforts={week} />
            <AppText variant="small">Tap a workout to mark it Easy, Hard or Race.</AppText>
          </>
        )}
      </Card>
      {recorded.length > 0 && (
        <Card title="Today, counted from tomorrow">
          <EffortRows efforts={recorded} />
        </Card>
      )}
      {earlier.length > 0 && (
        <Card title="Earlier">
          <EffortRows efforts={earlier} />
        </Card>
      )}
    </>
  );
}
