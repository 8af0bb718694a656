import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Guidance } from '@/engine/guidance';
import { learnedWeek } from '@/engine/week/learned-week';
import { thisWeek } from '@/engine/week/this-week';
import { useApp } from '@/state/instance';
import { space } from '@/theme';
import { weekday } from '@/wording/format';
import { trainingText } from '@/wording/training-week-text';
import { ChartFrame } from '../charts/ChartFrame';
import { DayCircle, spokenDay } from '../charts/DayCircle';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { TrainingLegend, TrainingRow } from './TrainingRow';
import { WeekProposal } from './WeekProposal';

const KINDS = ['easy', 'quality', 'long', 'walk'] as const;

export function WeekCard({ guidance }: { guidance: Guidance }): ReactElement {
  const proposed = useApp((state) => state.runner.weekProposed);
  const today = guidance.day.date;
  const days = thisWeek(guidance);
  const proposal = proposed ? null : learnedWeek(guidance);
  const shown = [...days.map(({ training }) => training), ...(proposal ?? [])];
  const kinds = KINDS.filter((kind) => shown.some((each) => each?.kind === kind));
  const spoken = days.map(({ day, training }) =>
    [day.date > today ? weekday(day.date) : spokenDay(day), training && trainingText(training)]
      .filter(Boolean)
      .join('; '),
  );
  return (
    <Card testID="week-card" title="This week" style={layout.stackSm}>
      <ChartFrame spoken={spoken.join('. ')}>
        <View style={styles.week}>
          {days.map(({ day }) => (
            <DayCircle
              key={day.date}
              day={day}
              marked={day.date === today}
              ahead={day.date > today}
            />
          ))}
        </View>
        <TrainingRow days={days.map(({ training }) => training)} />
      </ChartFrame>
      {kinds.length > 0 && <TrainingLegend kinds={kinds} />}
      {proposal && <WeekProposal week={proposal} />}
    </Card>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row', marginHorizontal: -space.sm } });
