/** Builds raw samples from short descriptions of days. Offsets count from TODAY. */
import { daysFrom, MINUTE, parseDate } from '@/engine/support/calendar';
import { guidanceFor } from '@/engine/guidance';
import { emptyEntry, withFeeling, type Feeling, type LogEntry } from '@/engine/log';
import { noSamples, type Samples, type WorkoutSample } from '@/engine/readings/samples';
import { judgeSamples, withEveryOffer } from '@/engine/replay';
import { afterFeeling, NEW_RUNNER } from '@/engine/runner';
import { minutesOf } from '@/engine/support/spans';
import { instantAt } from '@/engine/support/time-zones';

export const ZONE = 'Europe/London';
/** A Wednesday. */
export const TODAY = parseDate('2026-06-17')!;

export const at = (offset: number, hour: number, zone = ZONE) =>
  Math.round(instantAt(TODAY + offset, hour, zone));

export const slept = (start: number, end: number, more = {}) => ({
  start,
  end,
  stage: 'core' as const,
  source: 'Watch',
  zone: null,
  ...more,
});

export const measured = (start: number, value: number, more = {}) => ({
  start,
  end: start,
  value,
  source: 'Watch',
  typedIn: false,
  fromWatch: true,
  ...more,
});

export const trained = (start: number, minutes: number, more = {}) => ({
  start,
  end: start + minutes * MINUTE,
  activity: 'run' as const,
  durationMin: minutes,
  averageHr: null,
  source: 'Watch',
  ...more,
});

export interface Entry {
  hrv?: number | null;
  sleep?: number | null;
  rhr?: number | null;
  /** Minutes of running at noon. */
  run?: number;
  /** Its share of heart-rate reserve, with the diary's resting 50 and the default maximum 190. */
  reserve?: number;
  /** The same for its hardest minutes. */
  hardest?: number;
  activity?: string;
}

/** Any 7 in a row have a mean of 50 and an SD of 5. */
const STEADY_HRV = [55, 45, 55, 45, 55, 45, 50];
export const steadyHrv = (offset: number) => STEADY_HRV[((offset % 7) + 7) % 7];

/** Days `first` to `last`: 8 hours of sleep, a resting rate of 50 and steady HRV, unless changed. */
export function diary(
  first: number,
  entryFor: Record<number, Entry> | ((offset: number) => Entry | false | undefined) = {},
  last = 0,
): Samples {
  const samples = noSamples();
  for (const offset of daysFrom(first, last)) {
    const entry = (typeof entryFor === 'function' ? entryFor(offset) : entryFor[offset]) || {};
    const {
      hrv = steadyHrv(offset),
      sleep = 480,
      rhr = 50,
      run,
      reserve,
      hardest,
      activity = 'run',
    } = entry;
    if (sleep !== null) samples.sleep.push(slept(at(offset, 7) - sleep * MINUTE, at(offset, 7)));
    if (hrv !== null)
      samples.hrv.push(measured(at(offset, 5), hrv), measured(at(offset, 5.5), hrv));
    if (rhr !== null) samples.restingHr.push(measured(at(offset, 7), rhr));
    const averageHr = reserve === undefined ? null : 50 + 140 * reserve;
    const hardestHr = hardest === undefined ? {} : { hardestHr: 50 + 140 * hardest };
    if (run)
      samples.workouts.push(trained(at(offset, 12), run, { averageHr, activity, ...hardestHr }));
  }
  return samples;
}

/** As the phone finds it: the hardest minutes of a steady run, if it has enough, are at its average. */
const asRead = (workout: WorkoutSample) => ({
  hardestHr: workout.activity === 'run' && minutesOf(workout) >= 19 ? workout.averageHr : null,
  ...workout,
});

export const replay = (samples: Partial<Samples>, zone = ZONE, through = TODAY) =>
  judgeSamples(
    { ...noSamples(), ...samples, workouts: (samples.workouts ?? []).map(asRead) },
    { zone, through },
  ).history;

export const dayFrom = (samples: Partial<Samples>, offset = 0, zone = ZONE) =>
  replay(samples, zone).get(TODAY + offset);

export type Said = Partial<Omit<LogEntry, 'feeling'>> & { feeling?: Feeling };

/** A runner who opened the app every morning, with what they said on any day. */
export function recordsOf(samples: Samples, said: Record<number, Said> = {}, told = {}, last = 0) {
  const log = new Map();
  let runner = { ...NEW_RUNNER, ...told };
  for (const offset of Object.keys(said)
    .map(Number)
    .sort((a, b) => a - b)) {
    const { feeling, ...rest } = said[offset];
    log.set(TODAY + offset, {
      ...withFeeling(emptyEntry(TODAY + offset), feeling ?? null),
      ...rest,
    });
    if (feeling) runner = afterFeeling(runner, TODAY + offset, feeling);
  }
  return withEveryOffer(judgeSamples(samples, { zone: ZONE, through: TODAY + last, runner, log }));
}

/** Today's guidance. */
export const guide = (samples: Samples, said: Record<number, Said> = {}, told = {}) =>
  guidanceFor(recordsOf(samples, said, told), TODAY);

/** A week from Monday, written as "off quality-60 easy-45 …". */
export const weekFrom = (days: string) =>
  days.split(' ').map((day) => {
    const [kind, minutes] = day.split('-');
    return minutes ? { kind, minutes: Number(minutes) } : { kind };
  }) as any;

/** Changes to single dates, by offset: `{ 0: 'long-110' }`. */
export const plansFrom = (days: Record<number, string>) =>
  Object.fromEntries(
    Object.entries(days).map(([offset, day]) => [TODAY + Number(offset), weekFrom(day)[0]]),
  );

/** The recommended session, as "long 110" or "off". */
export const sessionOf = ({ recommendation: { session } }: any) =>
  `${session.outline.kind} ${session.durationMin ?? ''}`.trim();
