import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { mondayOf } from '@/engine/support/calendar';
import { unknownDay } from '@/engine/day';
import { weekOf } from '@/engine/week/summary';
import { useApp } from '@/state/instance';
import { gap } from '@/theme';
import { ChartFrame } from '../charts/ChartFrame';
import { DayCircle, spokenDay } from '../charts/DayCircle';
import { Panel } from '../ui/Card';

export function WeekCard(): ReactElement {
  const history = useApp((state) => state.history);
  const today = useApp((state) => state.today);
  // After a flight over the date line, stored days can lie ahead of today.
  const days = weekOf(history, mondayOf(today)).map((day) =>
    day.day > today ? unknownDay(day.day) : day,
  );
  const spoken = days.filter(({ day }) => day <= today).map(spokenDay);
  return (
    <Panel testID="week-card" title="This week">
      <ChartFrame spoken={spoken.join('. ')}>
        <View style={styles.week}>
          {days.map((day) => (
            <DayCircle key={day.day} day={day} marked={day.day === today} />
          ))}
        </View>
      </ChartFrame>
    </Panel>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row', marginHorizontal: -gap.tight } });
