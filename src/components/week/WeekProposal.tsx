import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TrainingWeek } from '@/engine/runner';
import type { Training } from '@/engine/week/this-week';
import { advisor } from '@/state/instance';
import { space } from '@/theme';
import { trainingText, weekdayName } from '@/wording/training-week-text';
import { ChartFrame } from '../charts/ChartFrame';
import { saved } from '../shell/save';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { TextLink } from '../ui/TextLink';
import { TrainingRow } from './TrainingRow';

/** Its cells line up under the weekdays of the card that holds it. */
export function WeekProposal({ week }: { week: TrainingWeek }): ReactElement {
  const days = week.map((day): Training => ({ minutes: 0, ...day, state: 'planned' }));
  const accept = (): Promise<boolean> => saved(advisor.setWeek(() => week));
  return (
    <View testID="week-proposal" style={[layout.divided, layout.stackSm, styles.proposal]}>
      <AppText variant="strong">This looks like your week</AppText>
      <ChartFrame
        spoken={days.map((day, index) => `${weekdayName(index)}: ${trainingText(day)}`).join('. ')}
      >
        <TrainingRow days={days} />
      </ChartFrame>
      <View style={[layout.spaceBetween, styles.answers]}>
        <TextLink testID="accept-week" icon="checkmark-circle" label="Use it" onPress={accept} />
        <TextLink
          testID="edit-week"
          icon="create"
          label="Edit"
          onPress={() => accept().then(() => router.push('/week'))}
        />
        <TextLink
          testID="decline-week"
          muted
          label="No thanks"
          onPress={() => saved(advisor.setWeek(() => null))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  proposal: { paddingTop: space.sm },
  answers: { marginTop: space.xs, rowGap: space.xl },
});
