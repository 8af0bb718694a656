/** What the command prints for an export. */
import { isoDate, type DayNumber } from '@/engine/support/calendar';
import { hasVerdict } from '@/engine/day';
import { guidanceFor } from '@/engine/guidance';
import type { Records } from '@/engine/history';
import { judgeSamples, latestMorning, withEveryOffer, type ReplayOptions } from '@/engine/replay';
import { lastDayOf, type HealthExport } from '../export/read-export';
import { morningText } from './morning-text';
import { reportDay } from './report';

import type { Request } from './arguments';
import { CommandError } from './command-error';

const NO_HISTORY = 'no night of sleep, HRV, resting heart rate or workout up to its date';

function coverage(days: readonly DayNumber[]): string {
  const [first, last] = [days[0], days.at(-1)];
  return first === undefined || last === undefined
    ? `This export has ${NO_HISTORY}`
    : `This export covers ${isoDate(first)} to ${isoDate(last)}`;
}

/** One day to a line, so that the array can be searched as text too. */
function json(records: Records, days: readonly DayNumber[]): string {
  const entries = days.map((day) => JSON.stringify(reportDay(guidanceFor(records, day))));
  return entries.length === 0 ? '[]' : `[\n${entries.join(',\n')}\n]`;
}

export function outputFor(
  found: HealthExport,
  { zone, day, json: asJson }: Request,
  told: Pick<ReplayOptions, 'runner' | 'log'>,
): string {
  const records = withEveryOffer(
    judgeSamples(found.samples, { zone, through: lastDayOf(found, zone), ...told }),
  );
  const { history } = records;
  const days = Array.from(history.keys()).sort((a, b) => a - b);
  if (day !== null && !history.has(day))
    throw new CommandError(`${coverage(days)}, so there is nothing for ${isoDate(day)}.`);
  if (asJson) return json(records, day === null ? days : [day]);

  const morning = day === null ? latestMorning(history) : history.get(day);
  if (!morning) return `${coverage(days)}, so there is no verdict.`;
  const noVerdict = day === null && !hasVerdict(morning.verdict.tier);
  const footer = `${coverage(days)}, in the time zone ${zone}.`;
  return `${morningText(guidanceFor(records, morning.date))}\n\n${footer}${noVerdict ? ' No morning in it has a verdict.' : ''}`;
}

export function unreadableNote(rows: number): string {
  const what =
    rows === 1 ? '1 row could not be read and was' : `${rows} rows could not be read and were`;
  return `${what} left out.`;
}
