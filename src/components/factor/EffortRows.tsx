import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Effort } from '@/engine/load/efforts';
import { space, tone } from '@/theme';
import { shortDate } from '@/wording/format';
import {
  ACTIVITY_NAME,
  countsAs,
  groundText,
  MARK_LABEL,
  workoutNotes,
  workoutSum,
} from '@/wording/workout-text';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';
import { openMarks } from './MarkSheet';

/** Each effort with how it counts and why. A tap lets the runner mark it. */
export function EffortRows({ efforts }: { efforts: Effort[] }): ReactElement {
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
              <AppText testID="effort-why">{groundText(effort)}</AppText>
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

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
