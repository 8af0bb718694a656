/** Whose HRV and resting rate count, as devices come and go. */
import { APPLE_WATCH } from '@/engine/readings/sources';
import { daysFrom } from '@/engine/support/calendar';
import { factorOf } from '@/wording/factor-text';
import { always, from, until, wearing, type Worn } from '../support/devices';
import { at, dayFrom, measured } from '../support/diary';

const dayWearing = (worn: Worn) => dayFrom(wearing(-20, worn))!;

test.each<[string, Worn, string, number | null, number | null]>([
  [
    'without a watch, the app with the most nights',
    { Ring: from(-9), Strap: always },
    'Strap',
    35,
    30,
  ],
  ['a watch from its first night', { Ring: always, Watch: from(0) }, APPLE_WATCH, 55, null],
  ['a watch that has missed two nights', { Ring: always, Watch: until(-2) }, APPLE_WATCH, null, 50],
  [
    'after three, the ring, with its earlier nights',
    { Ring: always, Watch: until(-3) },
    'Ring',
    95,
    90,
  ],
  ['an app gives way alike', { Ring: from(-9), Strap: until(-3) }, 'Ring', 95, 90],
  [
    'nights with no HRV at all count for neither',
    { Ring: from(-1), Watch: until(-9) },
    APPLE_WATCH,
    null,
    50,
  ],
  [
    'nor do they break the row',
    { Ring: (day) => [-4, -2, 0].includes(day), Watch: until(-9) },
    'Ring',
    95,
    null,
  ],
  [
    'a watch that comes back has its baseline',
    { Ring: always, Watch: (day) => day < -9 || day === 0 },
    APPLE_WATCH,
    55,
    50,
  ],
])('HRV’s source: %s', (_, worn, chosen, ms, mean) => {
  const { hrvSources, hrv, baseline } = dayWearing(worn);
  expect([hrvSources.chosen, hrv?.ms ?? null, baseline.hrvMean]).toEqual([chosen, ms, mean]);
});

test('a watch that is worn by day gives the resting rate, and leaves the night to a ring', () => {
  const samples = wearing(-20, { Ring: always });
  for (const offset of daysFrom(-20, -1)) {
    samples.hrv.push(measured(at(offset, 14), 30));
    samples.restingHr.push(measured(at(offset, 20), 52));
  }
  expect(dayFrom(samples)).toMatchObject({
    hrv: { ms: 95 },
    restingHr: { value: 52 },
    verdict: { score: 75 },
  });
});

describe('the resting rate after a change of device', () => {
  const detailOf = (worn: Worn) => factorOf('rhr', dayWearing(worn)).text;

  test.each([
    [-1, 'Resting heart rate: none from Apple Watch in the 24 hours to noon'],
    [-2, 'Resting heart rate 60 bpm, still learning your average'],
    [-3, 'Resting heart rate 60 bpm, level with your average of 60 bpm'],
  ])('on day %i is never compared with the old one’s', (first, text) =>
    expect(detailOf({ Watch: until(first - 1), Strap: from(first) })).toBe(text),
  );

  test('has its average at once if both were worn', () => {
    expect(detailOf({ Watch: until(-3), Strap: always })).toContain(
      'level with your average of 60',
    );
  });
});
