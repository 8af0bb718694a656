import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Guidance } from '@/engine/guidance';
import { plannedMinutes } from '@/engine/runner';
import { mondayOf } from '@/engine/support/calendar';
import { proposedWeek } from '@/engine/week/learned-week';
import type { WeekDay } from '@/engine/week/this-week';
import { advisor, useApp } from '@/state/instance';
import { space } from '@/theme';
import { weekChanges } from '@/wording/training-week-text';
import { saved } from '../shell/save';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { TextLink } from '../ui/TextLink';
import { WeekRow } from './WeekRow';

export function WeekProposal({ guidance }: { guidance: Guidance }): ReactElement | null {
  const week = proposedWeek(
    guidance,
    useApp((state) => state.runner),
  );
  if (!week) return null;
  const own = guidance.runner.week;
  const days = week.map((day, index): WeekDay => ({
    date: mondayOf(guidance.day.date) + index,
    training: { kind: day.kind, minutes: plannedMinutes(day), state: 'planned' },
  }));
  return (
    <View testID="week-proposal" style={[layout.divided, layout.stackSm, styles.proposal]}>
      <AppText variant="strong">
        {own ? 'Your running has changed' : 'This looks like your week'}
      </AppText>
      {own ? (
        <AppText>{weekChanges(own, week).join('\n')}</AppText>
      ) : (
        <WeekRow testID="proposed" days={days} />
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
