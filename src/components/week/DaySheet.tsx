import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { dayOf } from '@/engine/day';
import { nextRace } from '@/engine/runner';
import { plannedDayOn, plannedOn } from '@/engine/session/plan';
import type { DayNumber } from '@/engine/support/calendar';
import { advisedVerdict } from '@/engine/week/summary';
import { trainingOn, weekDays } from '@/engine/week/this-week';
import { advisor, useApp, useGuidance } from '@/state/instance';
import { capitalised, longDate, weekday } from '@/wording/format';
import { raceLine } from '@/wording/race-text';
import { dayAheadText, trainingText } from '@/wording/training-week-text';
import { verdictLine } from '@/wording/verdict-text';
import { EffortRows } from '../factor/EffortRows';
import { saved } from '../shell/save';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SectionTitle } from '../ui/Card';
import { layout } from '../ui/layout';
import { Note } from '../ui/Note';
import { closeSheet, openSheet } from '../ui/sheet';
import { PickerNote } from './PickerNote';
import { changeDay, swapDays } from './plan-changes';
import { PlannedDayPicker } from './PlannedDayPicker';
import { RaceDistances } from './RaceDistances';
import { WeekRow } from './WeekRow';

interface Props {
  date: DayNumber;
}

function PastDay({ date }: Props): ReactElement {
  const guidance = useGuidance();
  const history = useApp((state) => state.history);
  const verdict = advisedVerdict(dayOf(history, date), guidance.log);
  const efforts = guidance.efforts.filter((effort) => effort.date === date);
  const training = trainingOn(guidance, date);
  return (
    <>
      <AppText>
        {verdict.score === null
          ? 'There was no verdict.'
          : `The verdict was ${verdictLine(verdict)}.`}
      </AppText>
      {training?.state === 'gave-way' && (
        <AppText>{`${capitalised(trainingText(training))}.`}</AppText>
      )}
      {efforts.length > 0 ? (
        <EffortRows efforts={efforts} />
      ) : (
        <AppText>Health shows no workout.</AppText>
      )}
    </>
  );
}

function Swap({ date }: Props): ReactElement {
  const guidance = useGuidance();
  const today = guidance.day.date;
  const onPressOf = (other: DayNumber): (() => void) | null =>
    other < today || other === date || plannedOn(guidance.runner, other)?.kind === 'race'
      ? null
      : () => {
          closeSheet();
          swapDays(date, other);
        };
  return (
    <>
      <AppText>{`Tap the day to swap ${weekday(date)} with.`}</AppText>
      <SectionTitle>This week</SectionTitle>
      <WeekRow testID="swap" days={weekDays(guidance)} today={today} onPressOf={onPressOf} />
      <SectionTitle>Next week</SectionTitle>
      <WeekRow testID="swap-next" days={weekDays(guidance, 1)} onPressOf={onPressOf} />
    </>
  );
}

function RaceDay({ date }: Props): ReactElement {
  const race = useApp(({ runner, today }) => nextRace(runner, today));
  const own = race?.date === date ? race : null;
  return (
    <>
      <AppText>The days before a race ease off, and the days after it are for recovery.</AppText>
      <RaceDistances
        selected={own?.distance ?? null}
        onSelect={(distance) => saved(advisor.setRace({ date, distance }))}
      />
      {race && !own && <Note icon="flag">{`It replaces your ${raceLine(race)}.`}</Note>}
      <Button testID="sheet-done" label="Done" onPress={closeSheet} />
      {own && (
        <Button
          testID="clear-race"
          variant="link"
          label="Remove the race"
          onPress={() => saved(advisor.setRace(null))}
        />
      )}
    </>
  );
}

function ComingDay({ date }: Props): ReactElement {
  const guidance = useGuidance();
  const { runner } = guidance;
  const [view, setView] = useState<'plan' | 'swap' | 'race'>('plan');
  const [before] = useState(runner.plans);
  if (view === 'swap') return <Swap date={date} />;
  if (view === 'race' || plannedOn(runner, date)?.kind === 'race') return <RaceDay date={date} />;

  function clear(): void {
    closeSheet();
    changeDay(date, null, before);
  }
  return (
    <>
      <PlannedDayPicker
        name="This day only"
        testID="plan"
        initial={plannedDayOn(runner, date)}
        week={runner.week}
        withLengths
        onChange={(day) => changeDay(date, day, before)}
      />
      <PickerNote testID="day-outlook" warns={false}>
        {dayAheadText(guidance, date)}
      </PickerNote>
      <Button testID="sheet-done" label="Done" onPress={closeSheet} />
      <View style={layout.spaceBetween}>
        <Button
          testID="swap-day"
          variant="link"
          icon="swap-horizontal"
          label="Swap"
          onPress={() => setView('swap')}
        />
        <Button
          testID="race-day"
          variant="link"
          icon="flag"
          label="Race"
          onPress={() => setView('race')}
        />
        {date in runner.plans && (
          <Button
            testID="clear-day"
            variant="link"
            icon="arrow-undo"
            label={runner.week ? 'As usual' : 'Clear'}
            onPress={clear}
          />
        )}
      </View>
    </>
  );
}

function DayContent({ date }: Props): ReactElement {
  return useApp(({ today }) => date < today) ? <PastDay date={date} /> : <ComingDay date={date} />;
}

export function openDay(date: DayNumber): void {
  openSheet({ title: longDate(date), testID: 'day-sheet', content: <DayContent date={date} /> });
}
