import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { nextRace, type Race } from '@/engine/runner';
import type { DayNumber } from '@/engine/support/calendar';
import { raceDateProblem } from '@/engine/week/week-editing';
import { advisor, useApp } from '@/state/instance';
import { tone } from '@/theme';
import { capitalised } from '@/wording/format';
import { countdownText, RACE_DATE_PROBLEM, raceLine, taperText } from '@/wording/race-text';
import { saved } from '../shell/save';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DatePicker } from '../ui/DatePicker';
import { layout } from '../ui/layout';
import { RaceDistances } from './RaceDistances';

function RaceForm({ race, onDone }: { race: Race | null; onDone(): void }): ReactElement {
  const today = useApp((state) => state.today);
  const initial = race?.date ?? today;
  const [date, setDate] = useState<DayNumber | null>(initial);
  const [distance, setDistance] = useState(race?.distance ?? null);
  const [error, setError] = useState<string | null>(null);

  function refuse(text: string): void {
    setError(text);
    AccessibilityInfo.announceForAccessibility(text);
  }

  async function save(): Promise<void> {
    const problem = raceDateProblem(date, today);
    if (problem || date === null) refuse(RACE_DATE_PROBLEM[problem ?? 'no-date']);
    else if (!distance) refuse('Pick the nearest distance.');
    else if (await saved(advisor.setRace({ date, distance }))) onDone();
  }

  return (
    <>
      <RaceDistances selected={distance} onSelect={setDistance} />
      <View style={layout.spaceBetween}>
        <AppText variant="strong">Date</AppText>
        <DatePicker
          name="Race date"
          testID="race-date"
          initial={initial}
          onChange={(picked) => {
            setError(null);
            setDate(picked);
          }}
        />
      </View>
      {error && (
        <AppText testID="race-error" role="alert" color={tone.red.color}>
          {error}
        </AppText>
      )}
      <Button testID="save-race" label="Save the race" onPress={save} />
      <Button testID="cancel-race" variant="link" label="Cancel" onPress={onDone} />
    </>
  );
}

export function RaceCard(): ReactElement {
  const today = useApp((state) => state.today);
  const race = useApp(({ runner }) => nextRace(runner, today));
  const [editing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);
  return (
    <Card testID="race-card" title="Your next race">
      {editing ? (
        <RaceForm race={race} onDone={() => setEditing(false)} />
      ) : race ? (
        <>
          <View>
            <AppText variant="strong">{capitalised(raceLine(race))}</AppText>
            <AppText>{`${countdownText(race, today)}. ${taperText(race)}`}</AppText>
          </View>
          <View style={layout.spaceBetween}>
            <Button testID="edit-race" variant="link" icon="create" label="Change" onPress={edit} />
            <Button
              testID="remove-race"
              variant="link"
              label="Remove"
              onPress={() => saved(advisor.setRace(null))}
            />
          </View>
        </>
      ) : (
        <Button
          testID="edit-race"
          variant="secondary"
          icon="flag"
          label="Add a race"
          onPress={edit}
        />
      )}
    </Card>
  );
}
