import * as fc from 'fast-check';

import { MINUTE } from '@/engine/support/calendar';
import { at, diary } from './diary';

const FIRST = -24;

/** On a coarse grid, so that ties, overlaps and shared edges are common. */
const span = (longestHours: number) =>
  fc
    .tuple(
      fc.integer({ min: -12 * 48, max: 2 * 48 }),
      fc.integer({ min: 0, max: longestHours * 2 }),
    )
    .map(([start, length]) => ({
      start: at(0, 0) + start * 30 * MINUTE,
      end: at(0, 0) + (start + length) * 30 * MINUTE,
    }));

const source = fc.constantFrom('Watch', 'App', 'Ring');

function list<T>(longestHours: number, fields: { [Key in keyof T]: fc.Arbitrary<T[Key]> }) {
  const row = fc
    .tuple(span(longestHours), fc.record({ source, ...fields }))
    .map(([times, rest]) => ({ ...times, ...rest }));
  return fc.array(row, { maxLength: 60, size: 'max' });
}

const quantity = (max: number) => ({
  value: fc.integer({ min: 0, max }),
  typedIn: fc.constantFrom(false, false, false, true),
});

/** A plain runner's weeks, with a mess of extra samples from several sources on top. */
export const messySamples = fc
  .record({
    sleep: list(9, {
      stage: fc.constantFrom('core', 'deep', 'rem', 'asleep', 'awake', 'inBed'),
      zone: fc.constantFrom(null, null, 'Europe/London'),
    }),
    hrv: list(0, { ...quantity(320), fromWatch: fc.boolean() }),
    restingHr: list(20, { ...quantity(140), fromWatch: fc.boolean() }),
    vo2Max: list(0, quantity(70)),
    workouts: list(8, {
      activity: fc.constantFrom('run', 'hiit', 'walk', 'other'),
      durationMin: fc.constantFrom(null, -12, 30, 95),
      averageHr: fc.constantFrom(null, 120, 170, 200),
    }),
  })
  .map((extra) => {
    const samples: any = diary(FIRST, (offset) => offset % 5 === -2 && { sleep: null }, 2);
    for (const [type, rows] of Object.entries(extra)) samples[type].push(...rows);
    return samples;
  });

/** Whether a device is worn on each night: in spells of every night, of some nights, and of none. */
export const nightsWorn = fc
  .array(fc.tuple(fc.constantFrom(1, 2, 5, 12, 30, 54, 58), fc.constantFrom(0, 0, 1, 1, 2, 9)), {
    minLength: 4,
  })
  .map((spells) => {
    const nights = spells.flatMap(([length, every]) =>
      Array.from({ length }, (_, night) => every > 0 && night % every === 0),
    );
    return (offset: number) => nights[-offset] ?? false;
  });
