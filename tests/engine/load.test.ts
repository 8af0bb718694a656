import { statusOf } from '@/engine/verdict/verdict';
import { dayLoad } from '@/engine/readings/workouts';
import { factorOf } from '@/wording/factor-text';
import {
  dropsOutText,
  loadFigures,
  usualWeekFigures,
  loadStatus,
  loadStory,
  partialHistoryText,
  roomText,
} from '@/wording/load-text';
import { at, dayFrom, diary, guide, replay, TODAY, trained } from '../support/diary';

const workoutsOf = (workouts: any[], more = {}) => dayFrom({ workouts, ...more })!.workouts;
const noon = (minutes: number, more = {}) => trained(at(0, 12), minutes, more);
/** A load of 60 a day, so a usual week of 420, with other minutes in the last 7 days. */
const weekOf = (minutes: number, today = {}) =>
  diary(-45, (offset) =>
    offset === 0 ? { hrv: 50, ...today } : { run: offset >= -7 ? minutes : 40 },
  );

describe('one workout', () => {
  test('is priced by Banister’s factor, on a default range of 60 to 190', () => {
    expect(workoutsOf([noon(60, { averageHr: 125 })])[0].intensity).toBeCloseTo(
      0.5 * 0.64 * Math.exp(0.96),
    );
  });

  test('uses the runner’s resting rate and age', () => {
    const [workout] = workoutsOf([noon(60, { averageHr: 115 })], {
      restingHr: diary(-5).restingHr,
      birthYear: 1986,
    });
    expect(workout.reserve).toBe(0.5);
  });

  test.each([
    [{ averageHr: 40 }, 0],
    [{ averageHr: 230 }, 1],
    [{ averageHr: 0 }, null],
  ])('%j has a reserve of %s', (more, reserve) =>
    expect(workoutsOf([noon(60, more)])[0].reserve).toBe(reserve),
  );

  test.each([
    [60, { durationMin: 50 }, 50],
    [60, { durationMin: 70 }, 60],
    [60, { durationMin: null }, 60],
    [600, {}, 360],
    [600, { averageHr: 111 }, 360],
    [600, { averageHr: 112 }, 600],
  ])('%i min with %j counts %i', (minutes, more, counted) =>
    expect(workoutsOf([noon(minutes, more)])[0].minutes).toBe(counted),
  );

  test('counts on the date that it starts', () => {
    const history = replay({ workouts: [trained(at(-1, 23.5), 60)] });
    expect([TODAY - 1, TODAY].map((day) => dayLoad(history.get(day)!))).toEqual([90, 0]);
  });
});

describe('copies', () => {
  test('overlapping by exactly half are two workouts, and by more, one', () => {
    const pair = (hour: number) => workoutsOf([noon(60), trained(at(0, hour), 60)]);
    expect(pair(12.5)).toHaveLength(2);
    expect(pair(12.4)).toMatchObject([{ start: at(0, 12), copiesDropped: 1 }]);
  });

  test.each([
    ['with heart rate', noon(55, { averageHr: 140 }), noon(60)],
    ['with more minutes', noon(60), noon(55)],
    ['with the higher heart rate', noon(60, { averageHr: 141 }), noon(60, { averageHr: 140 })],
    ['with the higher factor', noon(60), noon(60, { activity: 'walk' })],
  ])('keep the one %s', (_, kept, dropped) => {
    expect(workoutsOf([dropped, kept])).toEqual([{ ...workoutsOf([kept])[0], copiesDropped: 1 }]);
  });

  const other = (minutes: number, averageHr: number | null = null) =>
    noon(minutes, { activity: 'other', averageHr });

  test.each([
    ['a longer Other', [other(104, 136), noon(100, { averageHr: 138 })], 'run', 104],
    ['a longer Other, with no heart rates', [other(104), noon(100)], 'run', 104],
    ['a shorter Other that has the heart rate', [noon(104), other(100, 136)], 'run', 100],
    ['a run between two Others', [other(104), noon(102), other(100, 136)], 'run', 100],
    ['a longer hike', [noon(104, { activity: 'hike' }), noon(100)], 'hike', 104],
    [
      'an Other over a ride and a run',
      [other(150), noon(90, { activity: 'cycle' }), trained(at(0, 13.5), 50)],
      'multisport',
      150,
    ],
  ])('take the most specific activity: %s', (_, copies, activity, minutes) => {
    expect(workoutsOf(copies)).toMatchObject([{ activity, minutes }]);
  });

  test('keep the hardest minutes of the run that is dropped', () => {
    const run = noon(55, { averageHr: 143, hardestHr: 171 });
    expect(workoutsOf([other(58, 141), run])).toMatchObject([{ averageHr: 141, hardestHr: 171 }]);
  });

  test('on either side of midnight count once', () => {
    const history = replay({
      workouts: [trained(at(-1, 23.9), 60), trained(at(0, 0), 55, { averageHr: 140 })],
    });
    expect([TODAY - 1, TODAY].map((day) => history.get(day)!.workouts.length)).toEqual([1, 0]);
  });
});

describe('the usual week', () => {
  test.each([
    [-20, null],
    [-21, 420],
  ])('with history from day %i is %s', (first, usual) => {
    expect(dayFrom(diary(first, () => ({ run: 40 })))!.baseline.usualWeekLoad).toBe(usual);
  });

  test('reaches from 8 to 41 days ago', () => {
    const usualWith = (day: number) =>
      dayFrom(diary(-50, { [day]: { run: 56 } }))!.baseline.usualWeekLoad;
    expect([-7, -8, -20, -41, -42].map(usualWith)).toEqual([0, 3, 21, 3, 0]);
  });

  test.each([
    [31.9, 'warn'],
    [32, 'ok'],
    [52, 'ok'],
    [52.1, 'bad'],
  ])('%s min a day against 40 is %s', (minutes, status) =>
    expect(statusOf('load', dayFrom(weekOf(minutes))!)).toBe(status),
  );

  test.each([
    [40, 'ok', 'Load: building up, above range tomorrow'],
    [41, 'bad', 'Load: building up'],
  ])('a first run back of %i min is %s', (run, status, line) => {
    const guidance = guide(diary(-45, { [-2]: { run } }));
    expect(statusOf('load', guidance.day)).toBe(status);
    expect(loadStatus(guidance)).toContain(line);
  });
});

describe('the forecast', () => {
  test('is tomorrow morning’s figure, with today’s session', () => {
    expect(guide(weekOf(40)).load).toEqual({
      runningMin: 280,
      usualRunningMin: 280,
      tomorrow: { load: 427.5, usual: 420, withSession: true, dropsOut: null },
    });
  });

  test('comes true when the runner follows it', () => {
    const samples = diary(
      -45,
      (offset) => ({ hrv: 50, run: offset === 0 ? 0 : 30 + (-offset % 5) * 5 }),
      1,
    );
    const { load, recommendation } = guide(samples);
    samples.workouts.push(noon(recommendation.session.durationMin!));
    const tomorrow = replay(samples, undefined, TODAY + 1).get(TODAY + 1)!;
    expect(load.tomorrow).toMatchObject({
      load: tomorrow.sevenDayLoad,
      usual: tomorrow.baseline.usualWeekLoad,
    });
  });

  test('says why it falls when a big day drops out', () => {
    const samples = diary(-45, (offset) => ({
      hrv: 50,
      run: offset === 0 ? 0 : offset === -7 ? 150 : 40,
    }));
    expect(dropsOutText(guide(samples))).toBe('Last Wednesday’s 2 h 30 drops out');
  });

  test('a choice that would go above the range says so', () => {
    const samples = weekOf(52, { hrv: 51 });
    expect(loadStatus(guide(samples))).toBe('Load 1.30×, balanced');
    expect(
      loadStatus(guide(samples, { 0: { adjusted: { kind: 'easy', minutes: 60 } } })),
    ).toContain('now, above range tomorrow');
  });

  test('a recorded run takes the place of the planned one', () => {
    expect(guide(weekOf(40, { run: 30 })).load.tomorrow).toMatchObject({
      load: 405,
      withSession: false,
    });
  });

  test('a minute is priced from the runner’s own easy runs, else by default', () => {
    const own = guide(
      diary(-45, (offset) => ({ hrv: 50, run: 40, reserve: offset === -2 ? 0.9 : 0.6 })),
    );
    expect(own.habits.easyMinute).toEqual({
      load: expect.closeTo(0.6 * 0.64 * Math.exp(1.152)),
      runs: 5,
    });
    expect(guide(weekOf(40)).habits.easyMinute).toEqual({ load: 1.5, runs: 0 });
  });
});

describe('room today', () => {
  const roomOn = (today: object, said = {}, yesterday = 70) =>
    roomText(
      guide(
        diary(-45, (offset) => ({
          hrv: 50,
          run: offset === -1 ? yesterday : 70,
          ...(offset === 0 && { run: 0, ...today }),
        })),
        said,
      ),
    );

  test('on an ordinary morning it ends at the runner’s usual run', () => {
    expect(roomOn({})).toBe('Room today: up to 1 h 10 easy.');
  });

  test('there is none with low HRV, on a Rest day, when unwell, tired or cautioned, or after a run', () => {
    const none = [
      roomOn({ hrv: 48.6 }),
      roomOn({ hrv: 40 }),
      roomOn({}, { 0: { feeling: 'unwell' } }),
      roomOn({}, { 0: { feeling: 'tired' } }),
      roomOn({}, {}, 95),
      roomOn({ run: 30 }),
    ];
    expect(none).toEqual(Array(6).fill(null));
  });
});

test('a ratio just over the limit shows that it is, and a small usual week has none', () => {
  expect(loadFigures(546.5, 420)).toMatchObject({ ratio: '1.31×', load: '547' });
  expect(loadFigures(546, 420)).toMatchObject({ ratio: '1.30×', load: '546' });
  expect(loadFigures(85, 1)).toMatchObject({ ratio: null, range: '1–60' });
  expect(
    factorOf(
      'load',
      dayFrom(diary(-45, (offset) => ({ run: offset === -2 ? 38 : offset % 7 === -3 ? 17 : 0 })))!,
    ).text,
  ).toMatch(/against a range of \d+–60$/);
});

test('each thin state has its own words', () => {
  expect(loadStory(guide(diary(-12))).sentence).toContain(
    '21 days of history, and Health has shared 12',
  );
  expect(loadStatus(guide(diary(-45)))).toBe('Load: no recent workouts');
  expect(statusOf('load', guide(diary(-45)).day)).toBe('unknown');
  expect(partialHistoryText(guide(diary(-40)).past)).toContain('only the last 40 days');
  expect(partialHistoryText(guide(diary(-41)).past)).toBe('');
});

test('a ratio just outside the range has two decimals, on its own side', () => {
  expect([loadFigures(319.88, 400).ratio, loadFigures(520.1, 400).ratio]).toEqual([
    '0.79×',
    '1.31×',
  ]);
});

test('the usual week multiplies out to the range beside it', () => {
  expect([usualWeekFigures(378.4), usualWeekFigures(378.01)]).toEqual([
    { usual: '378.4', range: '303–492' },
    { usual: '378', range: '302–491' },
  ]);
});
