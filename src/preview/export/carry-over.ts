/** What the runner told the app about one export, for the next one that they open. */
import type { Day, History } from '@/engine/day';
import { emptyEntry, type Log, type LogEntry } from '@/engine/log';
import { sameData } from '@/engine/support/collections';
import { EMPTY_RUNNER, type RunnerRecord } from '@/storage/runner-schema';

export interface RunnerInput {
  runner: RunnerRecord;
  entries: LogEntry[];
}

export const NO_INPUT: RunnerInput = { runner: EMPTY_RUNNER, entries: [] };

interface Person {
  history: History;
  runner: Pick<RunnerRecord, 'birthYear'>;
}

const isBlank = <T extends object>(value: T, blank: T): boolean =>
  sameData({ ...blank, ...value }, blank);

/** Without the year of birth and the offers, which come from the export. Null if nothing is left. */
export function runnerInput(record: RunnerRecord, log: Log): RunnerInput | null {
  const runner = { ...record, birthYear: null };
  const entries = Array.from(log.values())
    .map((entry): LogEntry => ({ ...entry, offered: null, revised: null }))
    .filter((entry) => !isBlank(entry, emptyEntry(entry.date)));
  return entries.length === 0 && isBlank(runner, EMPTY_RUNNER) ? null : { runner, entries };
}

/** Exact enough that no two people have one in common. */
function readingsOf(day: Day | undefined): string[] {
  if (!day) return [];
  return [
    ...(day.hrv?.taken ?? []).map(({ at, ms }) => `${ms} ms at ${at}`),
    ...day.workouts.map(({ start, end }) => `workout from ${start} to ${end}`),
  ];
}

/** Most days that both have must share a reading. Exports with no day in common prove nothing. */
export function isSamePerson(a: Person, b: Person): boolean {
  const [born, otherBorn] = [a.runner.birthYear, b.runner.birthYear];
  if (born !== null && otherBorn !== null && born !== otherBorn) return false;
  let [compared, alike] = [0, 0];
  for (const day of a.history.values()) {
    const [readings, others] = [readingsOf(day), readingsOf(b.history.get(day.date))];
    if (readings.length > 0 && others.length > 0) compared++;
    if (readings.some((reading) => others.includes(reading))) alike++;
  }
  return alike > compared / 2;
}
