/** Variations on the sample runner's raw days. The engine still works out every verdict. */
import { daysFrom } from '@/engine/support/calendar';
import { present } from '@/engine/support/collections';
import { RULES } from '@/engine/rules';
import { mean, sampleSd } from '@/engine/support/stats';
import { HealthError } from '@/health/source';
import { EASY_RUN, LONG_RUN, usualRunner, type SampleRunner, type SampleDay } from './runner';

type Change = (offset: number, day: SampleDay) => Partial<SampleDay> | false;

/** An HRV that lies `z` standard deviations from the nights before the anchor day. */
function hrvAt(z: number): number {
  const earlier = daysFrom(-14, -1).map((offset) => usualRunner(offset).hrvMs);
  const nights = earlier.filter(present).slice(-RULES.hrv.baselineNights);
  return Math.round((mean(nights) ?? 0) + z * (sampleSd(nights) ?? 0));
}

function runnerWith(z: number, ...changes: Change[]): SampleRunner {
  const morning: Change = (offset) =>
    offset === 0 && { hrvMs: hrvAt(z), sleepMin: 455, workout: null };
  return (offset) =>
    [morning, ...changes].reduce(
      (day, change) => ({ ...day, ...change(offset, day) }),
      usualRunner(offset),
    );
}

const on =
  (only: number, change: Partial<SampleDay>): Change =>
  (offset) =>
    offset === only && change;

const startingAt =
  (first: number, runner: SampleRunner): SampleRunner =>
  (offset) =>
    offset < first ? null : runner(offset);

const bigWeek: Change = (offset, { workout }) =>
  offset >= -7 &&
  offset < 0 && { workout: workout && { ...workout, minutes: Math.round(workout.minutes * 1.5) } };

export const SCENARIOS = {
  ready: runnerWith(1.1),
  easy: runnerWith(-0.45),
  rest: runnerWith(-0.9, on(0, { sleepMin: 372 })),
  'day-off': runnerWith(-2.4, on(0, { sleepMin: 345 }), on(-1, { restingBpm: 57 })),
  'low-hrv': runnerWith(-1.2),
  calibrating: startingAt(-3, runnerWith(0)),
  'no-reading': runnerWith(0, on(0, { hrvMs: null, sleepMin: null })),
  'no-hrv': runnerWith(0, () => ({ hrvMs: null })),
  /** The preview never gets an answer for this one. */
  slow: runnerWith(0),
  denied: () => null,
  locked: () => {
    throw new HealthError('locked');
  },
  'load-spike': runnerWith(0.7, bigWeek),
  'hard-yesterday': runnerWith(
    1.1,
    on(-1, { workout: { ...LONG_RUN, minutes: 125 } }),
    on(-3, { workout: null }),
  ),
  'many-cautions': runnerWith(2.2, on(-1, { workout: LONG_RUN }), on(0, { sleepMin: 285 })),
  'ran-today': runnerWith(0.2, on(0, { workout: EASY_RUN })),
  'learning-load': startingAt(-12, runnerWith(0.2)),
  'short-history': startingAt(-26, runnerWith(0.2)),
  'no-workouts': runnerWith(0.2, () => ({ workout: null })),
  'first-week-back': runnerWith(0.2, (offset) => offset > -50 && offset < -4 && { workout: null }),
} satisfies Record<string, SampleRunner>;

export type Scenario = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as Scenario[];
