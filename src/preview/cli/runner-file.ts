/** `--runner FILE`: what a runner has told the app. */
import {
  check,
  custom,
  nullish,
  picklist,
  pipe,
  record,
  safeParse,
  strictObject,
  string,
  type BaseIssue,
  type GenericSchema,
} from 'valibot';

import { emptyEntry, FEELINGS, withFeeling, type Log, type LogEntry } from '@/engine/log';
import { afterFeeling, NEW_RUNNER, RACE_DISTANCES, type Runner } from '@/engine/runner';
import { parseDate, type DayNumber } from '@/engine/support/calendar';
import { MaxHrSchema, PlannedDaySchema, WeekSchema } from '@/storage/runner-schema';

import { CommandError, quoted } from './command-error';
import { readSmallFile } from './disk-file';

const MOST_BYTES = 1_000_000;

const isObject = (value: unknown): boolean =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const KEYS = 'week, plans, race, maxHr and feelings';

const DateText = pipe(
  string('a date written as YYYY-MM-DD'),
  check((text) => parseDate(text) !== null, 'a date written as YYYY-MM-DD'),
);

const dateOf = (text: string): DayNumber => parseDate(text) ?? 0;

function byDate<T>(
  item: GenericSchema<unknown, T>,
  name: string,
): GenericSchema<unknown, Record<string, T>> {
  return pipe(
    custom<Record<string, unknown>>(isObject, `an object of dates and ${name}`),
    record(DateText, item),
  );
}

const RunnerFile = strictObject({
  week: nullish(WeekSchema),
  plans: nullish(byDate(PlannedDaySchema, 'days')),
  race: nullish(
    strictObject(
      { date: DateText, distance: picklist(RACE_DISTANCES, '5k, 10k, half, marathon or ultra') },
      'an object with a date and a distance',
    ),
  ),
  maxHr: nullish(MaxHrSchema),
  feelings: nullish(byDate(picklist(FEELINGS, 'good, tired, unwell or injured'), 'feelings')),
});

function problemText({ path, type, expected, received, message }: BaseIssue<unknown>): string {
  const key = quoted((path ?? []).map((step) => String(step.key)).join('.'));
  if (type === 'strict_object' && expected === 'never')
    return `has an unknown key, ${key}${path?.length === 1 ? `. The keys are ${KEYS}` : ''}`;
  return received === 'undefined' ? `lacks ${key}` : `has a bad ${key}: it must be ${message}`;
}

/** Every text in the file is a keyword or a date, so case and spaces around it mean nothing. */
function parseJson(text: string, refuse: (problem: string) => never): unknown {
  try {
    return JSON.parse(text, (_, value: unknown) =>
      typeof value === 'string' ? value.trim().toLowerCase() : value,
    );
  } catch (error) {
    return refuse(`is not JSON (${String(error).replace(/\s+/g, ' ')})`);
  }
}

export async function readRunnerFile(path: string): Promise<{ runner: Runner; log: Log }> {
  const refuse = (problem: string): never => {
    throw new CommandError(`The runner file ${quoted(path)} ${problem}.`);
  };
  const json = parseJson(await readSmallFile(path, MOST_BYTES), refuse);
  if (!isObject(json)) refuse(`must hold an object, with any of ${KEYS}`);
  const parsed = safeParse(RunnerFile, json, { abortEarly: true });
  if (!parsed.success) return refuse(problemText(parsed.issues[0]));

  const { week = null, maxHr = null, plans, race, feelings } = parsed.output;
  const log = new Map<DayNumber, LogEntry>();
  let runner: Runner = {
    ...NEW_RUNNER,
    week,
    maxHr,
    plans: Object.fromEntries(
      Object.entries(plans ?? {}).map(([text, day]) => [dateOf(text), day]),
    ),
    races: race ? [{ date: dateOf(race.date), distance: race.distance }] : [],
  };
  for (const [text, feeling] of Object.entries(feelings ?? {}).sort()) {
    const date = dateOf(text);
    log.set(date, withFeeling(emptyEntry(date), feeling));
    runner = afterFeeling(runner, date, feeling);
  }
  return { runner, log };
}
