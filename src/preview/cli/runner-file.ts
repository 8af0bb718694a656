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
} from 'valibot';

import { emptyEntry, FEELINGS, withFeeling, type Log, type LogEntry } from '@/engine/log';
import { afterFeeling, NEW_RUNNER, type Runner } from '@/engine/runner';
import { parseDate, type DayNumber } from '@/engine/support/calendar';
import { MaxHrSchema, WeekSchema } from '@/storage/runner-schema';

import { CommandError, quoted } from './command-error';
import { readSmallFile } from './disk-file';

const MOST_BYTES = 1_000_000;

const isObject = (value: unknown): boolean =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const RunnerFile = strictObject({
  week: nullish(WeekSchema),
  maxHr: nullish(MaxHrSchema),
  feelings: nullish(
    pipe(
      custom<Record<string, string>>(isObject, 'an object of dates and feelings'),
      record(
        pipe(
          string(),
          check((text) => parseDate(text) !== null, 'a date written as YYYY-MM-DD'),
        ),
        picklist(FEELINGS, 'good, tired or unwell'),
      ),
    ),
  ),
});

function problemText({ path, type, expected, received, message }: BaseIssue<unknown>): string {
  const key = quoted((path ?? []).map((step) => String(step.key)).join('.'));
  if (type === 'strict_object' && expected === 'never')
    return `has an unknown key, ${key}. The keys are week, maxHr and feelings`;
  return received === 'undefined' ? `lacks ${key}` : `has a bad ${key}: it must be ${message}`;
}

function parseJson(text: string, refuse: (problem: string) => never): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    return refuse(`is not JSON (${String(error).replace(/\s+/g, ' ')})`);
  }
}

export async function readRunnerFile(path: string): Promise<{ runner: Runner; log: Log }> {
  const refuse = (problem: string): never => {
    throw new CommandError(`The runner file ${quoted(path)} ${problem}.`);
  };
  const json = parseJson(await readSmallFile(path, MOST_BYTES), refuse);
  if (!isObject(json)) refuse('must hold an object, with any of week, maxHr and feelings');
  const parsed = safeParse(RunnerFile, json, { abortEarly: true });
  if (!parsed.success) return refuse(problemText(parsed.issues[0]));

  const { week = null, maxHr = null, feelings } = parsed.output;
  const log = new Map<DayNumber, LogEntry>();
  let runner: Runner = { ...NEW_RUNNER, week, maxHr };
  for (const [text, feeling] of Object.entries(feelings ?? {}).sort()) {
    const date = parseDate(text) ?? 0;
    log.set(date, withFeeling(emptyEntry(date), feeling));
    runner = afterFeeling(runner, date, feeling);
  }
  return { runner, log };
}
