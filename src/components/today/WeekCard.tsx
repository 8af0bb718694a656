import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { mondayOf } from '@/engine/support/calendar';
import { unknownDay } from '@/engine/day';
import { weekOf } from '@/engine/week/summary';
import { useApp } from '@/state/instance';
import { space } from '@/theme';
import { ChartFrame } from '../charts/ChartFrame';
import { DayCircle, spokenDay } from '../charts/DayCircle';
import { Card } from '../ui/Card';

export function WeekCard(): ReactElement {
  const history = useApp((state) => state.history);
  const today = useApp((state) => state.today);
  // After a flight over the date line, stored days can lie ahead of today.
  const days = weekOf(history, mondayOf(today)).map((day) =>
    day.date > today ? unknownDay(day.date) : day,
  );
  const spoken = days.filter(({ date: day }) => day <= today).map(spokenDay);
  return (
    <Card testID="week-card" title="This week">
      <ChartFrame spoken={spoken.join('. ')}>
        <View style={styles.week}>
          {days.map((day) => (
            <DayCircle key={day.date} day={day} marked={day.date === today} />
          ))}
        </View>
      </ChartFrame>
    </Card>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row', marginHorizontal: -space.sm } });
