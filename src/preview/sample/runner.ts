/** A made-up runner. Each day is a function of its offset from an anchor day, so it never shifts. */
import type { Activity } from '@/engine/readings/samples';

export interface SampleWorkout {
  activity: Activity;
  minutes: number;
  averageHr: number | null;
}

export interface SampleDay {
  /** Clock hour of falling asleep, from the wake day's midnight: −1 is 23:00. */
  bedHour: number;
  sleepMin: number | null;
  hrvMs: number | null;
  restingBpm: number | null;
  vo2Max: number | null;
  workout: SampleWorkout | null;
}

/** Null for a day on which Health has nothing. */
export type SampleRunner = (offset: number) => SampleDay | null;

export const SAMPLE_AGE = 36;

const run = (minutes: number, averageHr: number): SampleWorkout => ({
  activity: 'run',
  minutes,
  averageHr,
});

export const EASY_RUN = run(42, 127);
export const LONG_RUN = run(100, 133);

/** Starting on the anchor day. */
const WEEK: (SampleWorkout | null)[] = [
  run(52, 148),
  run(40, 124),
  { activity: 'strength', minutes: 35, averageHr: null },
  run(50, 128),
  LONG_RUN,
  null,
  EASY_RUN,
];

const wrap = (value: number, period: number): number => ((value % period) + period) % period;

/** Bell-shaped around 0 with an SD near 1, and the same for the same arguments. */
function noise(offset: number, channel: number): number {
  const draw = (turn: number): number =>
    wrap(Math.sin(offset * 12.9898 + channel * 31 + turn) * 43758.5453, 1);
  return (draw(0) + draw(1) + draw(2) - 1.5) * 2;
}

/** A cold, twice a year. */
const isIll = (offset: number): boolean => wrap(offset + 75, 190) < 6;

function workoutOn(offset: number): SampleWorkout | null {
  const planned = WEEK[wrap(offset, WEEK.length)];
  if (!planned || isIll(offset)) return null;
  // Three weeks build and the fourth eases off, on top of a slow season.
  const block = [0.95, 1, 1.08, 0.85][wrap(Math.floor(offset / WEEK.length) + 2, 4)] ?? 1;
  const volume = block * (1 + 0.12 * Math.sin(offset / 45)) * (1 + 0.04 * noise(offset, 1));
  return {
    activity: planned.activity,
    minutes: Math.round(planned.minutes * volume),
    averageHr: planned.averageHr && Math.round(planned.averageHr + 1.2 * noise(offset, 2)),
  };
}

export function usualRunner(offset: number): SampleDay {
  const strain = isIll(offset) ? 3 : [1, 5].includes(wrap(offset, WEEK.length)) ? 1 : 0;
  const worn = wrap(offset + 9, 37) !== 0;
  const workout = workoutOn(offset);
  const fitness = Math.sin(offset / 130 + 1);
  return {
    bedHour: -1.2 + 0.3 * noise(offset, 3),
    sleepMin: worn ? Math.round(448 + 24 * noise(offset, 4)) : null,
    hrvMs: worn ? Math.round(55 + 4 * fitness - 5 * strain + 4.5 * noise(offset, 5)) : null,
    restingBpm: Math.round(49 - fitness + 2 * strain + noise(offset, 6)),
    vo2Max:
      workout?.activity === 'run'
        ? Math.round((49 + 2.5 * fitness + 0.2 * noise(offset, 7)) * 10) / 10
        : null,
    workout,
  };
}
