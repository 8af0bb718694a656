/**
 * Version 2 tied a mark to an instant, and a left-out night to its date. This names no type or rule
 * of the app, so that it goes on giving version 3 whatever those become.
 */

interface Span {
  start: number;
  end: number;
}

interface Day {
  date: number;
  leftOutHrv: { start: number; taken: { at: number }[] } | null;
  workouts: (Span & { activity: string })[];
}

interface Entry {
  date: number;
  marks: { at: number; mark: string }[];
  hrvLeftOut: boolean;
}

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** The instant was the middle of its effort, which can lie in a stop between two workouts. */
function markFrom({ at, mark }: Entry['marks'][number], day: Day | undefined): object {
  const distance = ({ start, end }: Span): number => Math.abs((start + end) / 2 - at);
  const [nearest] = (day?.workouts ?? []).slice().sort((a, b) => distance(a) - distance(b));
  const { start, end, activity } = nearest ?? { start: at, end: at + MINUTE_MS, activity: 'run' };
  return { start, end, activity, mark };
}

function nightFrom(date: number, day: Day | undefined): Span {
  if (!day?.leftOutHrv) return { start: (date - 1) * DAY_MS, end: (date + 1) * DAY_MS };
  const { start, taken } = day.leftOutHrv;
  return { start, end: Math.max(start, ...taken.map(({ at }) => at)) };
}

function entryFrom({ marks, hrvLeftOut, ...rest }: Entry, days: unknown): object {
  const day = Array.isArray(days)
    ? (days as Day[]).find(({ date }) => date === rest.date)
    : undefined;
  return {
    ...rest,
    marks: marks.map((mark) => markFrom(mark, day)),
    leftOutNight: hrvLeftOut ? nightFrom(rest.date, day) : null,
  };
}

export function fromVersion2(old: ReadonlyMap<string, unknown>): Map<string, unknown> {
  // The log comes first, so that it is written while the days that it is made from are still version 2.
  const logs = new Map<string, unknown>();
  for (const [key, data] of old) {
    if (!key.includes('/log/')) continue;
    const days = old.get(key.replace('/log/', '/days/'));
    try {
      logs.set(
        key,
        (data as Entry[]).map((entry) => entryFrom(entry, days)),
      );
    } catch {
      // A damaged page stays as it is, and is set aside when it is read.
    }
  }
  return new Map([...logs, ...Array.from(old).filter(([key]) => !logs.has(key))]);
}
