import { MINUTE } from '@/engine/support/calendar';
import { at, diary, guide, trained, type Entry } from '../support/diary';

/** Ready today. The flat HRV before it makes every earlier day Easy, unless an entry says otherwise. */
const samplesWith = (entries: Record<number, Entry>, first = -13) =>
  diary(first, (offset) => ({ hrv: offset === 0 ? 80 : 50, ...entries[offset] }));

const kindsOf = ({ cautions }: any) => cautions.map(({ kind }: any) => kind);

function cautionsWith(entries: Record<number, Entry>, said = {}, first = -13) {
  const guidance = guide(samplesWith(entries, first), said);
  expect(guidance.day.verdict.tier).toBe('ready');
  return kindsOf(guidance);
}

const on = (entry: Entry, ...offsets: number[]) =>
  Object.fromEntries(offsets.map((offset) => [offset, entry]));
const marked = (offset: number, mark: string) => ({
  [offset]: { marks: [{ start: at(offset, 12), end: at(offset, 12.2), activity: 'run', mark }] },
});

describe('body-signal', () => {
  test.each([
    [{ rhr: 55 }, false],
    [{ rhr: 55.1 }, true],
    [{ sleep: 300 }, false],
    [{ sleep: 299 }, true],
  ])('%j gives %s', (today, held) =>
    expect(cautionsWith({ 0: today })).toEqual(held ? ['body-signal'] : []),
  );

  test.each([
    [57.9, false],
    [58, true],
  ])('a resting rate of %s for a week, over a median of 50, gives %s', (rhr, held) => {
    const week = on({ rhr }, -7, -6, -5, -4, -3, -2, -1, 0);
    expect(cautionsWith(week, {}, -40).includes('body-signal')).toBe(held);
  });

  test.each([
    [100, -14, false],
    [101, -14, true],
    [101, -7, true],
  ])('HRV of %i on a median of 50 from day %i gives %s', (hrv, first, held) =>
    expect(cautionsWith({ 0: { hrv } }, {}, first)).toEqual(held ? ['body-signal'] : []),
  );
});

describe('hard-yesterday', () => {
  test.each([
    [{ run: 89 }, false],
    [{ run: 90 }, true],
    [{ run: 150, reserve: 0.59, activity: 'cycle' }, false],
    [{ run: 150, reserve: 0.6, activity: 'cycle' }, true],
    [{ run: 20, reserve: 0.8, activity: 'cycle' }, true],
    [{ run: 10, reserve: 0.9 }, true],
    [{ run: 19, reserve: 0.89 }, false],
    [{ run: 45, reserve: 0.75 }, true],
    [{ run: 44, reserve: 0.79 }, false],
    [{ hrv: 53, run: 20 }, true],
    [{ hrv: 53, run: 20, reserve: 0.7 }, true],
    [{ hrv: 53, run: 60, reserve: 0.69 }, false],
    [{ hrv: 53, run: 40, sleep: 290 }, false],
    [{ hrv: 53, run: 43, reserve: 0.73, sleep: 290 }, true],
  ])('after %j: %s', (yesterday, hard) => {
    expect(cautionsWith({ [-1]: yesterday })).toEqual(hard ? ['hard-yesterday'] : []);
  });

  test.each([
    [53, { adjusted: { kind: 'easy', minutes: 45 } }, false],
    [53, { feeling: 'tired' }, false],
    [50, { adjusted: { kind: 'quality', style: 'tempo', minutes: null } }, true],
  ])('after a run without heart rate at %i ms with %j: %s', (hrv, said, hard) => {
    expect(cautionsWith({ [-1]: { hrv, run: 40 } }, { [-1]: said })).toEqual(
      hard ? ['hard-yesterday'] : [],
    );
  });

  test.each([
    [0.62, 8, true],
    [0.63, 8, false],
    [0.62, 6, false],
  ])('a run at 0.7 among runs at %s, %i of them: %s', (reserve, runs, hard) => {
    const usual = on({ run: 30, reserve }, ...[-2, -3, -4, -5, -6, -7, -8, -9].slice(0, runs));
    expect(cautionsWith({ ...usual, [-1]: { run: 30, reserve: 0.7 } })).toEqual(
      hard ? ['hard-yesterday'] : [],
    );
  });

  test.each([
    [{ run: 200, reserve: 0.85 }, 'easy', []],
    [{ run: 200, reserve: 0.85 }, 'hard', ['hard-yesterday']],
    [{ run: 15, reserve: 0.5 }, 'hard', ['hard-yesterday']],
    [{ run: 25 }, 'race', ['after-race', 'hard-yesterday']],
  ])('the runner’s mark wins: %j marked %s', (yesterday, mark, expected) =>
    expect(cautionsWith({ [-1]: yesterday }, marked(-1, mark))).toEqual(expected),
  );

  test.each([
    [15, 'run', true],
    [16, 'run', false],
    [5, 'cycle', false],
  ])('two 45 min workouts %i min apart, the second a %s: %s', (gap, activity, hard) => {
    const samples = samplesWith({ [-1]: { run: 45 } });
    samples.workouts.push(trained(at(-1, 12.75) + gap * MINUTE, 45, { activity }));
    expect(kindsOf(guide(samples))).toEqual(hard ? ['hard-yesterday'] : []);
  });

  test('a short race is not averaged away by its warm-up and cool-down', () => {
    const samples = samplesWith({ [-1]: { run: 19, reserve: 0.95 } });
    samples.workouts.push(
      ...[11.5, 12.4].map((hour) => trained(at(-1, hour), 25, { averageHr: 120 })),
    );
    expect(kindsOf(guide(samples))).toEqual(['hard-yesterday']);
  });
});

test.each([
  [{ run: 80, reserve: 0.85 }, 4],
  [{ run: 150, reserve: 0.75 }, 8],
  [{ run: 180 }, 9],
  [{ run: 180, reserve: 0.69 }, 0],
  [{ run: 35, reserve: 0.9 }, 3],
  [{ run: 34, reserve: 0.95 }, 0],
  [{ run: 240, reserve: 0.6 }, 6],
  [{ run: 360, reserve: 0.6 }, 14],
  [{ run: 900, reserve: 0.6 }, 15],
  [{ run: 330, reserve: 0.7, activity: 'multisport' }, 14],
  [{ run: 179, reserve: 0.74 }, 0],
  [{ run: 300, reserve: 0.8, activity: 'cycle' }, 0],
])('after-race: %j holds for %i days', (race, days) => {
  const holds = (ago: number) => cautionsWith({ [-ago]: race }, {}, -20).includes('after-race');
  expect([holds(Math.max(days, 1)), holds(days + 1)]).toEqual([days > 0, false]);
});

test.each([
  [1, 2],
  [4, 4],
  [9, 7],
])('after-unwell: %i days unwell are followed by %i easy ones', (lasted, days) => {
  const holds = (ago: number) =>
    cautionsWith(
      {},
      { [-ago - lasted]: { feeling: 'unwell' }, [-ago]: { feeling: 'good' } },
      -20,
    ).includes('after-unwell');
  expect([holds(0), holds(days - 1), holds(days)]).toEqual([true, true, false]);
});

describe('low-week', () => {
  test.each([
    [{ week: 40, today: 49, first: -21 }, true],
    [{ week: 40.1, today: 49, first: -21 }, false],
    [{ week: 40, today: 50, first: -21 }, false],
    [{ week: 40, today: 49, first: -20 }, false],
  ])('%j gives %s', ({ week, today, first }, held) => {
    const entries = on({ hrv: week }, -7, -6, -5, -4, -3, -2, -1);
    expect(cautionsWith({ ...entries, 0: { hrv: today } }, {}, first)).toEqual(
      held ? ['low-week'] : [],
    );
  });

  test.each([
    [[-4, -3, -1], true],
    [[-5, -3, -1], false],
  ])('Rest on %j gives %s', (offsets, held) =>
    expect(cautionsWith(on({ sleep: 400, rhr: 70 }, ...offsets))).toEqual(held ? ['low-week'] : []),
  );
});

test.each([
  [{ run: 30, reserve: 0.85 }, -6, true],
  [{ run: 30, reserve: 0.85 }, -7, false],
  [{ run: 100 }, -5, false],
  [{ run: 45, reserve: 0.68, hrv: 53 }, -5, false],
])('enough-quality: quality on day −3 and %j on day %i gives %s', (other, offset, held) => {
  expect(cautionsWith({ [-3]: { run: 30, reserve: 0.85 }, [offset]: other })).toEqual(
    held ? ['enough-quality'] : [],
  );
});

test('several come in their fixed order', () => {
  const entries = { 0: { sleep: 280 }, ...on({ run: 85, reserve: 0.86 }, -1, -4) };
  expect(
    cautionsWith(entries, { [-3]: { feeling: 'unwell' }, [-1]: { feeling: 'tired' } }),
  ).toEqual(['after-unwell', 'after-race', 'body-signal', 'hard-yesterday', 'enough-quality']);
});
