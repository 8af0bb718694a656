import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Guidance } from '@/engine/guidance';
import type { Effort } from '@/engine/load/efforts';
import { dayLoad } from '@/engine/readings/workouts';
import { RULES } from '@/engine/rules';
import { WEEK_DAYS } from '@/engine/support/calendar';
import { space, tone } from '@/theme';
import { dateRange, shortDate, whole } from '@/wording/format';
import {
  ACTIVITY_NAME,
  countsAs,
  MARK_LABEL,
  workoutNotes,
  workoutSum,
} from '@/wording/workout-text';
import { DayBars } from '../charts/DayBars';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';
import { openMarks } from './MarkSheet';

function EffortRows({ efforts }: { efforts: Effort[] }): ReactElement {
  return (
    <View>
      {efforts.map((effort, index) => {
        const mark = countsAs(effort);
        return (
          <Touchable
            key={effort.start}
            testID="effort"
            onPress={() => openMarks([effort])}
            style={[layout.row, styles.row, index > 0 && layout.divided]}
          >
            <View style={layout.fill}>
              <View style={layout.spaceBetween}>
                <AppText
                  variant="control"
                  style={layout.shrink}
                >{`${shortDate(effort.date)} · ${ACTIVITY_NAME[effort.activity]}`}</AppText>
                <Pill
                  text={MARK_LABEL[mark]}
                  icon={effort.mark ? 'person' : undefined}
                  tone={mark === 'easy' ? tone.grey : tone.orange}
                />
              </View>
              {effort.workouts.map((workout) => (
                <View key={workout.start}>
                  <AppText variant="figure">{workoutSum(workout)}</AppText>
                  <AppText variant="small">{workoutNotes(workout)}</AppText>
                </View>
              ))}
            </View>
            <Icon name="chevron-forward" size={16} />
          </Touchable>
        );
      })}
    </View>
  );
}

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

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
