/** What an Apple Watch records of a runner who runs for an hour on six days a week. */
import { noSamples } from '@/engine/readings/samples';
import { daysFrom, MINUTE } from '@/engine/support/calendar';

import { at, measured, slept, steadyHrv, trained } from '../../support/diary';

const SLEEP_ROWS = 25;
const STAGES = ['core', 'deep', 'core', 'rem', 'awake'];
const HRV_EVERY_HOURS = 3;

function run(start: number) {
  const splits = daysFrom(1, 11).map((km) => [start + km * 5 * MINUTE, 'segment']);
  const stop = [
    [start + 31 * MINUTE, 'pause'],
    [start + 32 * MINUTE, 'resume'],
  ];
  return trained(start, 60, {
    durationMin: 59,
    averageHr: 142,
    sampledEveryMin: 5 / 60,
    events: [...splits, ...stop],
  });
}

/** The 400 days before `now`, which falls on the diary's day `last`. */
export function recordedUpTo(last: number, now: number) {
  const samples: any = { ...noSamples(), birthYear: 1990 };
  const record = (type: string, sample: { end: number }) =>
    sample.end <= now && samples[type].push(sample);
  for (const day of daysFrom(last - 400, last)) {
    for (const row of daysFrom(0, SLEEP_ROWS - 1)) {
      const start = at(day, -2) + row * 21 * MINUTE;
      record('sleep', slept(start, start + 21 * MINUTE, { stage: STAGES[row % STAGES.length] }));
    }
    for (let hour = 0.5; hour < 24; hour += HRV_EVERY_HOURS)
      record('hrv', measured(at(day, hour), steadyHrv(day)));
    record('restingHr', measured(at(day, 11), 50));
    if ((day + 2) % 7 === 0) continue;
    record('workouts', run(at(day, 17)));
    record('vo2Max', measured(at(day, 18), 50));
  }
  return samples;
}
