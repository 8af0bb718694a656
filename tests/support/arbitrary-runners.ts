import * as fc from 'fast-check';

import { diary, recordsOf, TODAY } from './diary';
import { randomFrom } from './random';

export const SEEDED = { seed: 20_270_106, numRuns: 120 };

export const plannedDay = fc.oneof(
  fc.record({ kind: fc.constantFrom('off', 'off', 'other') }),
  fc.record({
    kind: fc.constantFrom('easy', 'easy', 'quality', 'long'),
    minutes: fc.integer({ min: 2, max: 30 }).map((steps) => steps * 5),
  }),
);

/** Runners of every volume, with gaps, breaks, races and illness. */
export const runners = fc
  .record({
    seed: fc.integer({ min: 1, max: 1e6 }),
    days: fc.constantFrom(5, 15, 30, 70, 70),
    usualMin: fc.constantFrom(12, 25, 50, 90),
    runShare: fc.constantFrom(0, 0.15, 0.5, 0.9),
    week: fc.option(fc.array(plannedDay, { minLength: 7, maxLength: 7 }), { freq: 2 }),
    easyZone: fc.constantFrom(2, 2, 2, 4),
    ailment: fc.constantFrom('unwell' as const, 'injured' as const),
    raceIn: fc.option(fc.integer({ min: -5, max: 16 }), { freq: 2 }),
    unwellOn: fc.option(fc.integer({ min: -9, max: -4 }), { freq: 2 }),
  })
  .map(({ seed, days, usualMin, runShare, week, easyZone, ailment, raceIn, unwellOn }) => {
    const random = randomFrom(seed);
    const samples = diary(-days, (offset) => ({
      hrv: random.chance(0.1) ? null : 60 + 7 * random.bell(),
      rhr: 50 + 2.5 * random.bell(),
      sleep: random.chance(0.05) ? null : Math.round(450 + 35 * random.bell()),
      run:
        offset < 0 && random.chance(runShare)
          ? usualMin * (random.chance(0.04) ? 4 : 1 + 0.25 * random.bell())
          : 0,
      reserve: random.chance(0.15) ? undefined : 0.63 + 0.07 * random.bell(),
    }));
    const said =
      unwellOn === null
        ? {}
        : {
            [unwellOn]: { feeling: ailment },
            [unwellOn + 2]: { feeling: 'good' as const },
          };
    const races = raceIn === null ? [] : [{ date: TODAY + raceIn, distance: 'marathon' }];
    return recordsOf(samples, said, { week, easyZone, races });
  });
