/** Readings from real watches, straps and apps. */
import { dayLoad, totalLoad } from '@/engine/readings/workouts';
import { at, dayFrom, diary, guide, measured, slept, trained } from '../support/diary';

const sleep = (from: number, to: number, more = {}) => slept(at(0, from), at(0, to), more);

test.each([
  [[40, 81, 40], 40, [false, true, false]],
  [[40, 80, 30], 50, [false, false, false]],
  [[40, 200], 120, [false, false]],
])('samples of %j give %s ms', (values, ms, wild) => {
  const { hrv } = dayFrom({
    sleep: [sleep(-1, 7)],
    hrv: values.map((value, i) => measured(at(0, i), value)),
  })!;
  expect([hrv?.ms, hrv?.taken.map((each) => each.wild)]).toEqual([ms, wild]);
});

describe('sleep', () => {
  const nightOf = (...rows: any[]) => dayFrom({ sleep: rows })!.sleep!;

  test('only a source’s own time awake is cut out of it', () => {
    const awake = (source: string) =>
      nightOf(sleep(-1, 7, { stage: 'asleep' }), sleep(2, 3, { stage: 'awake', source })).minutes;
    expect([awake('Watch'), awake('App')]).toEqual([420, 480]);
  });

  test('deep wins over REM and REM over core, and what is left is unstaged', () => {
    const night = nightOf(
      sleep(-1, 7, { stage: 'asleep' }),
      sleep(0, 4),
      sleep(1, 3, { stage: 'rem' }),
      sleep(2, 5, { stage: 'deep' }),
    );
    expect(night).toMatchObject({ minutes: 480, stages: { deep: 180, rem: 60, core: 60 } });
  });
});

describe('parts and a merged copy', () => {
  const minutesKept = (partsHr: number | null, wholeHr: number | null) =>
    dayFrom({
      workouts: [
        trained(at(0, 9), 40, { averageHr: partsHr }),
        trained(at(0, 9.75), 20, { averageHr: partsHr }),
        trained(at(0, 9), 65, { averageHr: wholeHr, source: 'App' }),
      ],
    })!.workouts.map(({ minutes }) => minutes);

  test('keep the side with a heart rate, else the longer one', () => {
    expect([minutesKept(140, null), minutesKept(140, 140), minutesKept(null, null)]).toEqual([
      [40, 20],
      [65],
      [65],
    ]);
  });

  test('a run inside a workout that was left running is no copy of it', () => {
    expect(
      dayFrom({ workouts: [trained(at(0, 8), 600, { activity: 'walk' }), trained(at(0, 12), 40)] })!
        .workouts,
    ).toHaveLength(2);
  });
});

test.each([-12, 0, null])('a duration of %s falls back on the span', (durationMin) =>
  expect(dayLoad(dayFrom({ workouts: [trained(at(0, 9), 60, { durationMin })] })!)).toBe(90),
);

describe('the maximum heart rate', () => {
  const steady = () => ({ ...diary(-80, () => ({ run: 40, reserve: 0.6 })), birthYear: 1966 });

  test('rises above the formula for a workout of 10 min that averaged above it', () => {
    const maxWith = (minutes: number) => {
      const samples = steady();
      samples.workouts.push(trained(at(-50, 18), minutes, { averageHr: 180.5 }));
      return dayFrom(samples)!.heartRange;
    };
    expect([maxWith(9), maxWith(10)]).toMatchObject([
      { max: 166, basis: 'age' },
      { max: 190, basis: 'workout' },
    ]);
  });

  test('is the runner’s own figure when set', () => {
    expect(guide(steady(), {}, { maxHr: 200 }).day.heartRange).toEqual({
      resting: 50,
      max: 200,
      basis: 'own',
    });
  });

  test('prices a week and its usual week alike when it changes', () => {
    const samples = steady();
    samples.workouts.push(trained(at(-3, 18), 10, { averageHr: 182 }));
    const { day, past } = guide(samples);
    const race = past[2].workouts[1];
    expect(
      (day.sevenDayLoad - race.minutes * race.intensity) / day.baseline.usualWeekLoad!,
    ).toBeCloseTo(1);
    expect(totalLoad(past.slice(0, 7))).toBeCloseTo(day.sevenDayLoad);
  });
});
