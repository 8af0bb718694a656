import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { nextRace, type Race } from '@/engine/runner';
import { isoDate, parseDate, yearOf, type DayNumber } from '@/engine/support/calendar';
import { raceDateProblem } from '@/engine/week/week-editing';
import { advisor, useApp } from '@/state/instance';
import { tone } from '@/theme';
import { capitalised } from '@/wording/format';
import { countdownText, RACE_DATE_PROBLEM, raceLine, taperText } from '@/wording/race-text';
import { saved } from '../shell/save';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { NumberField } from '../ui/NumberField';
import { RaceDistances } from './RaceDistances';

const PARTS = ['day', 'month', 'year'] as const;
type DateParts = Record<(typeof PARTS)[number], string>;

function partsOf(race: Race | null, today: DayNumber): DateParts {
  const [year = String(yearOf(today)), month = '', day = ''] = race
    ? isoDate(race.date).split('-')
    : [];
  return { day, month, year };
}

function dateFrom({ day, month, year }: DateParts): DayNumber | null {
  const twoDigits = (text: string): string => text.trim().padStart(2, '0');
  return parseDate(`${year.trim().padStart(4, '20')}-${twoDigits(month)}-${twoDigits(day)}`);
}

function RaceForm({ race, onDone }: { race: Race | null; onDone(): void }): ReactElement {
  const today = useApp((state) => state.today);
  const [parts, setParts] = useState(() => partsOf(race, today));
  const [distance, setDistance] = useState(race?.distance ?? null);
  const [error, setError] = useState<string | null>(null);

  function refuse(text: string): void {
    setError(text);
    AccessibilityInfo.announceForAccessibility(text);
  }

  async function save(): Promise<void> {
    const date = dateFrom(parts);
    const problem = raceDateProblem(date, today);
    if (problem || date === null) refuse(RACE_DATE_PROBLEM[problem ?? 'no-date']);
    else if (!distance) refuse('Pick the nearest distance.');
    else if (await saved(advisor.setRace({ date, distance }))) onDone();
  }

  return (
    <>
      <RaceDistances selected={distance} onSelect={setDistance} />
      <View style={layout.row}>
        {PARTS.map((part) => (
          <View key={part} style={[layout.fill, layout.stackXs]}>
            <AppText variant="small">{capitalised(part)}</AppText>
            <NumberField
              testID={`race-date-${part}`}
              aria-label={`Race date, ${part}`}
              maxLength={part === 'year' ? 4 : 2}
              value={parts[part]}
              onChangeText={(text) => {
                setError(null);
                setParts((typed) => ({ ...typed, [part]: text }));
              }}
              onSubmitEditing={save}
            />
          </View>
        ))}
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
