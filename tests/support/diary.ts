/** Builds raw samples from short descriptions of days. Offsets count from TODAY. */
import { daysFrom, MINUTE, parseDate } from '@/engine/support/calendar';
import type { Choice } from '@/engine/day';
import { guidanceFor } from '@/engine/guidance';
import { rebuildDays, withDays } from '@/engine/history';
import { indexSamples } from '@/engine/readings/readings';
import { replayHistory } from '@/engine/replay';
import { noSamples, type Samples } from '@/engine/readings/samples';
import { DEFAULT_PREFERENCES } from '@/engine/session/session';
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
      activity = 'run',
    } = entry;
    if (sleep !== null) samples.sleep.push(slept(at(offset, 7) - sleep * MINUTE, at(offset, 7)));
    if (hrv !== null)
      samples.hrv.push(measured(at(offset, 5), hrv), measured(at(offset, 5.5), hrv));
    if (rhr !== null) samples.restingHr.push(measured(at(offset, 7), rhr));
    const averageHr = reserve === undefined ? null : 50 + 140 * reserve;
    if (run) samples.workouts.push(trained(at(offset, 12), run, { averageHr, activity }));
  }
  return samples;
}

export const replay = (samples: Partial<Samples>, zone = ZONE, through = TODAY) =>
  replayHistory({ ...noSamples(), ...samples }, { zone, through });

export const dayFrom = (samples: Partial<Samples>, offset = 0, zone = ZONE) =>
  replay(samples, zone).get(TODAY + offset);

/** Today's guidance, with what the runner chose on any day. */
export function guide(
  samples: Samples,
  choices: Record<number, Partial<Choice>> = {},
  preferences = {},
) {
  const plain = replay(samples);
  const chosen = Object.entries(choices).map(([offset, choice]) => {
    const day = plain.get(TODAY + Number(offset))!;
    return { ...day, choice: { ...day.choice, ...choice } };
  });
  const read = indexSamples(samples, [{ from: 0, zone: ZONE }]);
  const range = {
    first: read.firstDay!,
    last: TODAY,
    knownFrom: read.firstDay!,
    birthYear: samples.birthYear,
  };
  const history = withDays(plain, rebuildDays(withDays(plain, chosen), read, range));
  return guidanceFor(history, TODAY, { ...DEFAULT_PREFERENCES, ...preferences });
}
