import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Guidance } from '@/engine/guidance';
import { sameData } from '@/engine/support/collections';
import { proposedWeek } from '@/engine/week/learned-week';
import { weekDays } from '@/engine/week/this-week';
import { useApp } from '@/state/instance';
import { space } from '@/theme';
import { Button } from '../ui/Button';
import { Card, SectionTitle } from '../ui/Card';
import { layout } from '../ui/layout';
import { TextLink } from '../ui/TextLink';
import { openDay } from './DaySheet';
import { undoChange, useUndo } from './plan-changes';
import { WeekProposal } from './WeekProposal';
import { WEEK_ROW_WIDTH, WeekRow } from './WeekRow';

export function WeekCard({ guidance }: { guidance: Guidance }): ReactElement {
  const [next, setNext] = useState(false);
  const { undo } = useUndo();
  const proposal = proposedWeek(
    guidance,
    useApp((state) => state.runner),
  );
  const narrow = useWindowDimensions().width < WEEK_ROW_WIDTH + 2 * space.lg;
  return (
    <Card testID="week-card" style={narrow && styles.wide}>
      <View style={[layout.spaceBetween, styles.links]}>
        <SectionTitle>{next ? 'Next week' : 'This week'}</SectionTitle>
        <TextLink
          testID="other-week"
          icon={next ? 'chevron-back' : 'chevron-forward'}
          label={next ? 'This week' : 'Next week'}
          onPress={() => setNext(!next)}
        />
      </View>
      <WeekRow
        testID="day"
        days={weekDays(guidance, next ? 1 : 0)}
        today={guidance.day.date}
        onPressOf={(date) => () => openDay(date)}
      />
      {undo && !sameData(undo.plans, guidance.runner.plans) && (
        <Button
          testID="undo-plan"
          variant="secondary"
          icon="arrow-undo"
          label={undo.label}
          onPress={() => undoChange(undo)}
        />
      )}
      {proposal ? (
        <WeekProposal guidance={guidance} week={proposal} />
      ) : (
        <TextLink
          testID="usual-week"
          icon="calendar"
          label="Usual week and race"
          onPress={() => router.push('/week')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  wide: { marginHorizontal: -space.md },
  links: { rowGap: space.xl },
});
