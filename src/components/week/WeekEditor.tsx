import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlannedDay, TrainingWeek } from '@/engine/runner';
import { space } from '@/theme';
import { weekdayName } from '@/wording/training-week-text';
import { ListCard } from '../ui/Card';
import { layout } from '../ui/layout';
import { PlannedDayPicker } from './PlannedDayPicker';

interface Props {
  /** Each day holds its own changes from here on, so a tap draws that day alone. */
  initial: TrainingWeek;
  onChange(weekday: number, day: PlannedDay): void;
}

const Days = memo(function Days({ initial, onChange }: Props): ReactElement {
  return (
    <ListCard>
      {initial.map((day, index) => (
        <View key={index} style={[styles.day, index > 0 && layout.divided]}>
          <PlannedDayPicker
            name={weekdayName(index)}
            testID={`week-${weekdayName(index).toLowerCase()}`}
            initial={day}
            week={initial}
            onChange={(changed) => onChange(index, changed)}
          />
        </View>
      ))}
    </ListCard>
  );
});

export function WeekEditor(props: Props): ReactElement {
  const [first] = useState(props);
  return <Days {...first} />;
}

const styles = StyleSheet.create({ day: { paddingBottom: space.md } });
