import { daysEnding } from '@/engine/day';
import { emptyEntry } from '@/engine/log';
import { mondayOf } from '@/engine/support/calendar';
import { gapOf } from '@/engine/week/gaps';
import { dailyLoad, weeklyPeaks } from '@/engine/week/series';
import { runsOfWeek, summariseWeek } from '@/engine/week/summary';
import { weeklyMessage } from '@/wording/notification-text';
import { diary, replay, TODAY } from '../support/diary';

/** Offsets −9 to −3. */
const MONDAY = mondayOf(TODAY) - 7;
const ALL_READ = { first: -Infinity, last: TODAY };

const records = (samples: object) => ({ history: replay(samples), log: new Map() });

describe('the comparison with the three weeks before', () => {
  test('18 nights in all give none, in the Sunday notification too', () => {
    const week = summariseWeek(records(diary(-17)), MONDAY);
    expect(Object.values(week.prior)).toEqual([null, null, null, null, null]);
    expect(weeklyMessage(week, MONDAY + 6).body).toBe(
      'Advised: 3 hard, 4 easy and 0 rest days. Recovery averaged 50.',
    );
  });

  test.each([
    ['two whole weeks of verdicts', diary(-30), false],
    ['a verdict in the third week too', diary(-31), true],
    [
      '10 verdicts in 21 days',
      diary(-90, (day) => day < -9 && day % 2 === 0 && { hrv: null }),
      false,
    ],
    [
      '11 verdicts in 21 days',
      diary(-90, (day) => day < -9 && day % 2 !== 0 && { hrv: null }),
      true,
    ],
  ])('%s', (_, samples, compared) => {
    expect(summariseWeek(records(samples), MONDAY).prior.avgScore !== null).toBe(compared);
  });

  test('a higher maximum heart rate does not make the same training look lighter', () => {
    const { history, log } = records(diary(-90, () => ({ run: 40, reserve: 0.6 })));
    const sunday = history.get(MONDAY + 6)!;
    const raised = new Map(history).set(sunday.date, {
      ...sunday,
      workouts: [],
      heartRange: { ...sunday.heartRange, max: 210 },
    });
    const [before, after] = [history, raised].map((each) =>
      summariseWeek({ history: each, log }, MONDAY),
    );
    expect(after.prior.load).toBeLessThan(before.prior.load!);
    expect(after.load).toBeCloseTo((after.prior.load! * 6) / 7);
  });
});

test('the counts are of what the runner was told, where that has changed since', () => {
  const { history } = records(diary(-60));
  const offered = { verdict: { tier: 'rest', score: 10 }, session: { kind: 'off' }, gaveWay: null };
  const log = new Map([[MONDAY, { ...emptyEntry(MONDAY), offered } as any]]);
  expect(history.get(MONDAY)!.verdict.tier).toBe('easy');
  expect(summariseWeek({ history, log }, MONDAY)).toMatchObject({
    hardDays: 3,
    easyDays: 3,
    restDays: 1,
  });
});

test('runs are counted by day, and hidden workouts are unknown and not zero', () => {
  const { history, log } = records(
    diary(-60, {
      [-10]: { run: 100 },
      [-9]: { run: 100 },
      [-8]: { run: 30, reserve: 0.5 },
      [-7]: { run: 60, activity: 'cycle' },
      [-2]: { run: 30 },
    }),
  );
  expect(runsOfWeek({ history, log }, MONDAY)).toEqual({ hardDays: 1, easyDays: 1 });

  const hidden = new Map(history).set(MONDAY + 6, {
    ...history.get(MONDAY + 6)!,
    workoutsHidden: true,
  });
  expect(runsOfWeek({ history: hidden, log }, MONDAY)).toBeNull();
  expect(summariseWeek({ history: hidden, log }, MONDAY).load).toBeNull();
  expect(gapOf('load', daysEnding(hidden, TODAY, 7), ALL_READ)).toBe('workouts-hidden');
});

test.each([
  ['too-early', diary(-3), ALL_READ],
  ['too-early', diary(0, {}, -1), ALL_READ],
  ['nothing-recorded', diary(-60, (day) => day > -8 && { hrv: null }), ALL_READ],
  ['unread', diary(-60, (day) => day > -8 && { hrv: null }), { first: -Infinity, last: TODAY - 3 }],
  ['unread', diary(-3), { first: TODAY - 3, last: TODAY }],
])('a week without verdicts is %s (%#)', (gap, samples, read) => {
  expect(gapOf('verdicts', daysEnding(replay(samples), TODAY, 7), read)).toBe(gap);
});

test('a spike of one day survives in its week’s reading', () => {
  const history = replay(diary(-120, (day) => ({ run: day === -30 || day === -24 ? 90 : 40 })));
  const daily = dailyLoad(daysEnding(history, TODAY, 52));
  expect(daily.filter(({ flagged }) => flagged)).toMatchObject([{ date: TODAY - 24, value: 570 }]);
  expect(weeklyPeaks(daily).filter(({ flagged }) => flagged)).toMatchObject([{ value: 570 }]);
});

test('a week’s peak is its highest from Monday to Sunday, also when a lower day was flagged', () => {
  const fromSunday = [900, 400, 300, 300, 300, 300, 300, 450, 200].map((value, index) => ({
    date: MONDAY - 1 + index,
    value,
    flagged: value === 400,
  }));
  expect(weeklyPeaks(fromSunday)).toEqual([
    { date: MONDAY + 6, value: 450, flagged: true },
    { date: MONDAY + 7, value: 200, flagged: false },
  ]);
});
