/** Variations on the sample runner's raw days. The engine still works out every verdict. */
import { daysFrom, WEEK_DAYS, weekdayOf, type DayNumber } from '@/engine/support/calendar';
import { present } from '@/engine/support/collections';
import { RULES } from '@/engine/rules';
import { mean, sampleSd } from '@/engine/support/stats';
import type { RunnerRecord } from '@/storage/runner-schema';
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

const scaledFrom =
  (first: number, share: number): Change =>
  (offset, { workout }) =>
    offset >= first &&
    offset < 0 && {
      workout: workout && { ...workout, minutes: Math.round(workout.minutes * share) },
    };

const noWorkouts =
  (first: number, last: number): Change =>
  (offset) =>
    offset >= first && offset <= last && { workout: null };

const SHORT_RUN = { ...EASY_RUN, minutes: 25 };

export const SCENARIOS = {
  ready: runnerWith(1.1),
  easy: runnerWith(-0.45),
  rest: runnerWith(-0.9, on(0, { sleepMin: 372 })),
  'day-off': runnerWith(-2.4, on(0, { sleepMin: 345 }), on(-1, { restingBpm: 57 })),
  'outlying-night': runnerWith(-1.6, on(-3, { hrvMs: 177.5 })),
  'low-hrv': runnerWith(-1.2),
  calibrating: startingAt(-3, runnerWith(0)),
  'no-reading': runnerWith(0, on(0, { hrvMs: null, sleepMin: null })),
  'hrv-stopped': runnerWith(0, (offset) => offset > -5 && { hrvMs: null }),
  'no-hrv': runnerWith(0, () => ({ hrvMs: null })),
  /** The preview never gets an answer for this one. */
  slow: runnerWith(0),
  denied: () => null,
  locked: () => {
    throw new HealthError('locked');
  },
  'load-spike': runnerWith(0.7, scaledFrom(-7, 1.5)),
  'hard-yesterday': runnerWith(
    1.1,
    on(-1, { workout: { ...LONG_RUN, minutes: 125 } }),
    on(-3, { workout: null }),
  ),
  'many-cautions': runnerWith(2.2, on(-1, { workout: LONG_RUN }), on(0, { sleepMin: 285 })),
  'my-week': runnerWith(0.2),
  'after-race': runnerWith(
    1.3,
    on(-4, { workout: { ...LONG_RUN, minutes: 218, averageHr: 158 } }),
    noWorkouts(-3, -1),
  ),
  unwell: runnerWith(-0.9, noWorkouts(-2, 2)),
  injured: runnerWith(1.1, noWorkouts(-5, 14)),
  'coming-back': runnerWith(
    1.1,
    noWorkouts(-28, 0),
    on(-4, { workout: SHORT_RUN }),
    on(-2, { workout: SHORT_RUN }),
  ),
  taper: runnerWith(1.1, scaledFrom(-8, 0.7)),
  'race-day': runnerWith(-0.9, on(0, { sleepMin: 372 }), scaledFrom(-14, 0.6)),
  'ran-today': runnerWith(0.2, on(0, { workout: EASY_RUN })),
  'learning-load': startingAt(-12, runnerWith(0.2)),
  'short-history': startingAt(-26, runnerWith(0.2)),
  'no-workouts': runnerWith(0.2, () => ({ workout: null })),
  'first-week-back': runnerWith(0.2, noWorkouts(-49, -5)),
} satisfies Record<string, SampleRunner>;

export type Scenario = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as Scenario[];

/** The sample runner's usual days, from the anchor day on. */
const OWN_WEEK = [
  { kind: 'quality', minutes: 50 },
  { kind: 'easy', minutes: 40 },
  { kind: 'off' },
  { kind: 'easy', minutes: 50 },
  { kind: 'long', minutes: 100 },
  { kind: 'off' },
  { kind: 'easy', minutes: 40 },
] as const;

function ownWeek(anchor: DayNumber): Partial<RunnerRecord> {
  const monday = WEEK_DAYS - weekdayOf(anchor);
  const week = [...OWN_WEEK.slice(monday), ...OWN_WEEK.slice(0, monday)];
  return { week, weekProposed: true, weekAnsweredOn: anchor };
}

/** What the runner has told the app, in the scenarios that are about that. */
export const TOLD: Partial<Record<Scenario, (anchor: DayNumber) => Partial<RunnerRecord>>> = {
  'my-week': ownWeek,
  unwell: (anchor) => ({ illnesses: [{ from: anchor - 2, until: null }] }),
  injured: (anchor) => ({ ...ownWeek(anchor), injuries: [{ from: anchor - 5, until: null }] }),
  'coming-back': (anchor) => ({
    ...ownWeek(anchor),
    injuries: [{ from: anchor - 28, until: anchor - 4 }],
  }),
  taper: (anchor) => ({ ...ownWeek(anchor), races: [{ date: anchor + 6, distance: 'marathon' }] }),
  'race-day': (anchor) => ({ ...ownWeek(anchor), races: [{ date: anchor, distance: 'marathon' }] }),
};
