import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Guidance } from '@/engine/guidance';
import { plannedMinutes, type TrainingWeek } from '@/engine/runner';
import { mondayOf } from '@/engine/support/calendar';
import type { WeekDay } from '@/engine/week/this-week';
import { advisor } from '@/state/instance';
import { space } from '@/theme';
import { weekChanges } from '@/wording/training-week-text';
import { saved } from '../shell/save';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { TextLink } from '../ui/TextLink';
import { WeekRow } from './WeekRow';

export function WeekProposal({
  guidance,
  week,
}: {
  guidance: Guidance;
  week: TrainingWeek;
}): ReactElement {
  const own = guidance.runner.week;
  const days = week.map((day, index): WeekDay => ({
    date: mondayOf(guidance.day.date) + index,
    training: { kind: day.kind, minutes: plannedMinutes(day), state: 'planned' },
  }));
  return (
    <View testID="week-proposal" style={[layout.divided, layout.stackSm, styles.proposal]}>
      <AppText variant="strong">{own ? 'Your running has changed' : 'Your usual week?'}</AppText>
      {own ? (
        <AppText>{weekChanges(own, week).join('\n')}</AppText>
      ) : (
        <WeekRow testID="proposed" days={days} wordsOnly />
      )}
      <View style={[layout.spaceBetween, styles.answers]}>
        <TextLink
          testID="accept-week"
          icon="checkmark-circle"
          label={own ? 'Update' : 'Use it'}
          onPress={() => saved(advisor.setWeek(week))}
        />
        <TextLink
          testID="edit-week"
          icon="create"
          label="Edit"
          onPress={() => router.push('/proposed-week')}
        />
        <TextLink
          testID="decline-week"
          muted
          label="No thanks"
          onPress={() => saved(advisor.declineWeek())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  proposal: { paddingTop: space.sm },
  answers: { marginTop: space.xs, rowGap: space.xl },
});
