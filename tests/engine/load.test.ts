import { statusOf } from '@/engine/verdict/verdict';
import { dayLoad } from '@/engine/readings/workouts';
import { crossingText, loadStory, partialHistoryText, roomText } from '@/wording/load-text';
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
    [40, 'ok'],
    [41, 'bad'],
  ])('a first run back of %i min is %s', (run, status) => {
    const guidance = guide(diary(-45, { [-2]: { run } }));
    expect(statusOf('load', guidance.day)).toBe(status);
    expect(loadStory(guidance).headline).toBe('First week back');
  });
});

describe('room today', () => {
  test('inside the range, it is the minutes to the top, rounded down', () => {
    // The 6 days so far hold 360 of at most 546.
    const guidance = guide(weekOf(40));
    expect(guidance.load).toMatchObject({
      current: 360,
      projected: 427.5,
      room: { kind: 'spare', minutes: 120 },
      crossesTop: false,
    });
    expect(roomText(guidance)).toContain('Up to about 2 h of easy running');
  });

  test('below, it is the minutes to the bottom, rounded up', () => {
    expect(guide(weekOf(30)).load.room).toMatchObject({ kind: 'reach', minutes: 45 });
  });

  test('above, it is the first day on which rest brings it back', () => {
    // 6 days of 120 are 720, then 600, then 480 against a top a little over 546.
    const guidance = guide(weekOf(80));
    expect(guidance.load.room).toEqual({ kind: 'over', backOn: TODAY + 2 });
    expect(roomText(guidance)).toContain('Friday at the earliest');
  });

  test('a session that would cross the top says so, and moves with Adjust', () => {
    const samples = weekOf(52, { hrv: 51 });
    expect(crossingText(guide(samples))).toBeNull();
    expect(crossingText(guide(samples, { 0: { plan: { kind: 'easy', minutes: 60 } } }))).toContain(
      '1.33×',
    );
  });

  test('a recorded run takes the place of the planned one', () => {
    expect(guide(weekOf(40, { run: 20 })).load).toMatchObject({ current: 390, projected: null });
  });

  test('a minute is priced from the runner’s own easy runs, else by default', () => {
    const own = guide(
      diary(-45, (offset) => ({ hrv: 50, run: 40, reserve: offset === -2 ? 0.9 : 0.6 })),
    );
    expect(own.load.price).toEqual({
      perMinute: expect.closeTo(0.6 * 0.64 * Math.exp(1.152)),
      runs: 5,
    });
    expect(guide(weekOf(40)).load.price).toEqual({ perMinute: 1.5, runs: 0 });
  });
});

test('each thin state has its own words', () => {
  expect(loadStory(guide(diary(-12))).sentence).toContain(
    '21 days of history, and Health has shared 12',
  );
  expect(loadStory(guide(diary(-45))).headline).toBe('No workouts in 7 days');
  expect(statusOf('load', guide(diary(-45)).day)).toBe('unknown');
  expect(partialHistoryText(guide(diary(-40)))).toContain('only the last 40 days');
  expect(partialHistoryText(guide(diary(-41)))).toBeNull();
});
