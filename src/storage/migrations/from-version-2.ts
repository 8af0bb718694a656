/**
 * Version 2 tied a mark to an instant, and a left-out night to its date. This names no type or rule
 * of the app, so that it goes on giving version 3 whatever those become.
 */
import { array, boolean, is, nullable, number, object, string, type InferOutput } from 'valibot';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const JOIN_GAP_MS = 15 * MINUTE_MS;
const LOG_KEY = /^(advisor\/[^/]+)\/log\/(-?\d+)$/;

const hrv = nullable(object({ start: number(), taken: array(object({ at: number() })) }));

const DaySchema = object({
  date: number(),
  hrv,
  leftOutHrv: hrv,
  workouts: array(object({ start: number(), end: number(), activity: string() })),
});

const EntrySchema = object({
  date: number(),
  marks: array(object({ at: number(), mark: string() })),
  hrvLeftOut: boolean(),
});

type Day = InferOutput<typeof DaySchema>;
type Entry = InferOutput<typeof EntrySchema>;
type Effort = Day['workouts'][number] & { date: number };

/** Workouts of one activity, joined across short stops. Takes days oldest first. */
function effortsOf(days: Day[]): Effort[] {
  const efforts: Effort[] = [];
  for (const { date, workouts } of days) {
    for (const { start, end, activity } of workouts) {
      const open = efforts.find(
        (each) => each.activity === activity && start - each.end <= JOIN_GAP_MS,
      );
      if (open) open.end = Math.max(open.end, end);
      else efforts.push({ date, start, end, activity });
    }
  }
  return efforts;
}

/**
 * The instant was the middle of the effort that was marked. If no stored effort holds it, the mark
 * goes to no neighbour: it waits at its instant for a run that Health may give again.
 */
function markFrom({ at, mark }: Entry['marks'][number], efforts: Effort[]): object {
  const offCentre = ({ start, end }: Effort): number => Math.abs((start + end) / 2 - at);
  const [marked] = efforts
    .filter(({ start, end }) => start <= at && at <= end)
    .sort((a, b) => offCentre(a) - offCentre(b));
  const { start, end, activity } = marked ?? { start: at, end: at + MINUTE_MS, activity: 'run' };
  return { start, end, activity, mark };
}

/** Without the stored reading, a span that holds the date's night in any zone. */
function nightFrom(date: number, days: Day[]): object {
  const day = days.find((each) => each.date === date);
  const reading = day?.leftOutHrv ?? day?.hrv;
  if (!reading) return { start: (date - 1) * DAY_MS, end: (date + 2) * DAY_MS };
  const { start, taken } = reading;
  return { start, end: Math.max(start, ...taken.map(({ at }) => at)) };
}

function pageFrom(entries: Entry[], days: Day[]): object[] {
  const efforts = effortsOf(days);
  return entries.map(({ marks, hrvLeftOut, ...rest }) => {
    const own = efforts.filter(({ date }) => date === rest.date);
    return {
      ...rest,
      marks: marks.map((mark) => markFrom(mark, own)),
      leftOutNight: hrvLeftOut ? nightFrom(rest.date, days) : null,
    };
  });
}

export function fromVersion2(old: ReadonlyMap<string, unknown>): Map<string, unknown> {
  const logs = new Map<string, unknown>();
  for (const [key, data] of old) {
    const [, source, page] = LOG_KEY.exec(key) ?? [];
    // A damaged page stays as it is, and is set aside when it is read.
    if (!source || !is(array(EntrySchema), data)) continue;
    // An effort can run over midnight, and so over the edge of a page.
    const days = [-1, 0, 1]
      .flatMap((step) => old.get(`${source}/days/${Number(page) + step}`))
      .filter((day) => is(DaySchema, day));
    logs.set(key, pageFrom(data, days));
  }
  // The log comes first, so that it is written while the days that it is made from are still version 2.
  return new Map([...logs, ...Array.from(old).filter(([key]) => !logs.has(key))]);
}
