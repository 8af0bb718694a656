import { nightsCollected } from '@/engine/verdict/baseline';
import { roundWhole } from '@/engine/support/stats';
import { hrvDeltaPct, scoreChange, statusOf } from '@/engine/verdict/verdict';
import { ledgerOf } from '@/wording/rule-text';
import { noteOf } from '@/wording/verdict-text';
import { dayFrom, diary, guide, replay, TODAY, ZONE, type Entry } from '../support/diary';

/** The baseline is 50 ± 5 ms, 50 bpm and 480 min. */
const morning = (entry: Entry) => dayFrom(diary(-7, { 0: { hrv: 50, ...entry } }))!;

describe('the score and tier', () => {
  test.each([
    [{ hrv: 70 }, 100, 'ready'],
    [{ hrv: 53.3 }, 67, 'ready'],
    [{ hrv: 53.29 }, 66, 'easy'],
    [{ hrv: 48.8, sleep: 479 }, 34, 'easy'],
    [{ hrv: 48.6, sleep: 479 }, 33, 'rest'],
    [{ hrv: 42.6 }, 13, 'easy'],
    [{ hrv: 42.5 }, 13, 'rest'],
    [{ hrv: 55, rhr: 55 }, 75, 'ready'],
    [{ hrv: 55, rhr: 56 }, 65, 'easy'],
    [{ hrv: 30, rhr: 60, sleep: 300 }, 0, 'rest'],
    [{ hrv: 55, rhr: null, sleep: null }, 75, 'ready'],
  ])('%j scores %i, %s', (entry, score, tier) =>
    expect(morning(entry).verdict).toEqual({ score, tier }),
  );

  test('halves round away from zero', () => {
    expect([0.5, -0.5, -0.4, 1.005 * 100].map(roundWhole)).toEqual([1, -1, 0, 101]);
    expect(hrvDeltaPct(morning({ hrv: 43.75 }))).toBe(-13);
  });

  test('the change since yesterday needs two scores', () => {
    const change = (first: number) => {
      const history = replay(diary(first));
      return scoreChange(history.get(TODAY)!, history.get(TODAY - 1)!);
    };
    expect([change(-8), change(-7)]).toEqual([25, null]);
  });
});

test.each([
  ['hrv', { hrv: 45 }, 'ok'],
  ['hrv', { hrv: 44.9 }, 'warn'],
  ['hrv', { hrv: 42.5 }, 'bad'],
  ['rhr', { rhr: 53 }, 'ok'],
  ['rhr', { rhr: 55 }, 'warn'],
  ['rhr', { rhr: 55.1 }, 'bad'],
  ['rhr', { rhr: null }, 'unknown'],
  ['sleep', { sleep: 480 }, 'ok'],
  ['sleep', { sleep: 421 }, 'warn'],
  ['sleep', { sleep: 420 }, 'bad'],
  ['sleep', { sleep: null }, 'unknown'],
  ['load', {}, 'unknown'],
] as const)('the %s chip for %j is %s', (kind, entry, status) =>
  expect(statusOf(kind, morning(entry))).toBe(status),
);

test.each([
  [53, '+0.6 SD', 65],
  [53.29, '+0.658 SD', 66],
  [42.51, '−1.498 SD', 13],
  [44.99, '−1.002 SD', 25],
  [55.002, '+1.0004 SD', 75],
  [42.5, '−1.5 SD', 13],
])('%s ms shows as %s, which agrees with its chip and its score of %i', (hrv, figure, score) => {
  const ledger = ledgerOf(morning({ hrv }))!;
  expect([ledger.lines[1].text, ledger.score]).toEqual([
    expect.stringContaining(`(${figure})`),
    score,
  ]);
});

describe('an outlying night', () => {
  const noteWith = (nights: Record<number, Entry>) => noteOf(guide(diary(-20, nights)), ZONE);

  test('is pointed out in place of the note that it makes false', () => {
    expect(noteWith({ [-3]: { hrv: 177.5 }, 0: { hrv: 30 } })).toEqual({
      kind: 'outlier',
      text: '178 ms on 14 Jun skews your average.',
    });
  });

  test.each([
    ['twice the median is none', { [-2]: { hrv: 105 } }, undefined],
    ['more is', { [-2]: { hrv: 106 } }, '106 ms on 15 Jun'],
    ['the oldest baseline night counts', { [-7]: { hrv: 180 } }, '180 ms on 10 Jun'],
    ['an older one does not', { [-8]: { hrv: 180 } }, undefined],
    [
      'of two, the higher comes first',
      { [-2]: { hrv: 150 }, [-5]: { hrv: 180 } },
      '180 ms on 12 Jun',
    ],
  ])('%s', (_, nights, named) => expect(noteWith(nights)?.text.split(' skews')[0]).toBe(named));
});

describe('the baseline', () => {
  test('calibrating counts last night, and wins over no reading', () => {
    const seventh = guide(diary(-6));
    const missed = guide(diary(-6, { 0: { hrv: null } }));
    expect(
      [seventh, missed].map(({ day, past }) => [day.verdict, nightsCollected(day, past)]),
    ).toEqual([
      [{ tier: 'calibrating', score: null }, 7],
      [{ tier: 'calibrating', score: null }, 6],
    ]);
  });

  test.each([
    [-60, 7],
    [-61, 6],
  ])('a night on day %i makes %i usable nights', (oldest, nights) => {
    const day = dayFrom(
      diary(oldest, (offset) => offset > oldest && offset < -6 && { hrv: null }),
    )!;
    expect(day.baseline.nightsUsed).toBe(nights);
  });

  test('resting rate needs 3 days and sleep 7 nights', () => {
    const baselines = [-2, -3, -6, -7].map((first) => dayFrom(diary(first))!.baseline);
    expect(baselines.map(({ rhrMean, usualSleepLow }) => [rhrMean, usualSleepLow])).toEqual([
      [null, null],
      [50, null],
      [50, null],
      [50, 480],
    ]);
  });

  test('usual sleep interpolates the quartiles of the latest 28 nights', () => {
    const { baseline } = dayFrom(diary(-40, (offset) => ({ sleep: 400 - offset * 3 })))!;
    // 403 to 484 in steps of 3: the quartiles are 423.25 and 463.75.
    expect([baseline.usualSleepLow, baseline.usualSleepHigh]).toEqual([423, 464]);
  });
});
