import {
  advisor,
  device,
  disk,
  health,
  install,
  refresh,
  relaunch,
  setClock,
  settle,
  state,
  today,
} from '../support/phone';

import { DAY } from '@/engine/support/calendar';
import { at, diary, measured, replay, slept, TODAY } from '../support/diary';

const training = (offset: number) => ({ run: offset % 2 ? 40 : 0, reserve: 0.6 });
const dayAt = (offset: number) => state().history.get(TODAY + offset)!;
const sleepReads = () => health.calls.filter(({ method }) => method === 'getSleepSamples');
const firstDayRead = (call: any) => Date.parse(call.options.startDate) / DAY - TODAY;

async function everythingStored() {
  await relaunch();
  await advisor.loadYear();
  return state().history;
}

test('first launch shows the verdict from 120 days, then fills in 400 with progress', async () => {
  const steps: [number | null, boolean][] = [];
  const stop = advisor.store.subscribe(({ filling, history }) =>
    steps.push([filling, history.has(TODAY)]),
  );
  await install(diary(-500));
  stop();
  const filling = steps.filter(([share]) => share !== null);
  expect(firstDayRead(sleepReads()[0])).toBe(-121);
  expect(filling.every(([, hasToday]) => hasToday)).toBe(true);
  expect(new Set(filling.map(([share]) => share)).size).toBe(8);
  expect([state().history.size, state().filling, state().bookmark.fillFrom]).toEqual([
    400,
    null,
    null,
  ]);
});

test('day-by-day refreshes give the same history as one replay', async () => {
  const entries = (offset: number) => ({
    ...training(offset),
    hrv: 50 + ((offset * offset * 7) % 13),
    sleep: 420 + ((offset * offset) % 5) * 20,
  });
  setClock(-20, 14);
  await install(diary(-200, entries, -20));
  for (let offset = -19; offset <= 0; offset++) {
    health.samples = diary(-200, entries, offset);
    setClock(offset, 14);
    if (offset % 3 === 0) await relaunch();
  }
  expect(await everythingStored()).toEqual(replay(health.samples));
});

test('a later refresh re-reads from a week before the last one, and picks up edits and deletions', async () => {
  await install(diary(-60, training));
  health.samples = diary(-60, (offset) => (offset === -3 ? { hrv: 70 } : training(offset)), 2);
  health.calls = [];
  setClock(2, 8);
  await refresh();
  expect(sleepReads().map(firstDayRead)).toEqual([-9]);
  expect([dayAt(-3).hrv?.ms, dayAt(-3).workouts]).toEqual([70, []]);
  expect(dayAt(2).verdict.score).not.toBeNull();
});

test('a morning refresh writes only the latest pages', async () => {
  await install(diary(-399, {}, 1));
  disk.written = [];
  setClock(1, 8);
  await relaunch();
  expect(disk.written.length).toBeLessThanOrEqual(3);
});

test('overlapping refreshes run as one', async () => {
  await install(diary(-30));
  health.calls = [];
  const all = Promise.all([advisor.refresh(), advisor.refresh(), advisor.refresh()]);
  await settle();
  expect(await all).toEqual([true, true, true]);
  expect(sleepReads()).toHaveLength(1);
});

describe('nothing is erased', () => {
  test.each([
    ['locked', { failure: 'locked' }, 'locked'],
    ['failing', { failure: 'broken' }, 'failed'],
    ['revoked', { denied: true }, 'empty'],
    ['no longer sharing sleep', { denied: ['getSleepSamples'] }, null],
    ['no longer sharing HRV', { denied: ['getHeartRateVariabilitySamples'] }, null],
    ['no longer sharing heart rate', { denied: ['getHeartRateSamples'] }, null],
    ['no longer sharing workouts', { denied: ['getSamples', 'getAnchoredWorkouts'] }, null],
  ])('when Health is %s', async (_, fault, problem) => {
    await install(diary(-60, training));
    const before = state().history;
    Object.assign(health, fault);
    expect(await everythingStored()).toEqual(before);
    expect(state().problem).toBe(problem);
  });

  test('when Health shares only its last days, even from the middle of a night', async () => {
    const samples = diary(-60, training);
    await install(samples);
    const before = state().history;
    const recent = ({ start }: any) => start > at(-3, 5.2);
    health.samples = {
      ...samples,
      sleep: [slept(at(-3, 5.2), at(-3, 7)), ...samples.sleep.filter(recent)],
      hrv: samples.hrv.filter(recent),
      workouts: samples.workouts.filter(recent),
    };
    expect(await everythingStored()).toEqual(before);
  });

  test('when access is revoked while history fills in, and it is finished once access returns', async () => {
    const stop = advisor.store.subscribe(
      ({ filling }) => filling === 0.5 && (health.denied = true),
    );
    await install(diary(-399));
    stop();
    expect(today().verdict.score).toBe(75);
    health.denied = [];
    expect(await everythingStored()).toEqual(replay(health.samples));
  });

  test('when the clock is set back, and then right again', async () => {
    await install(diary(-200, training));
    await advisor.checkIn('tired');
    const before = state().history;
    setClock(-40, 9);
    await relaunch();
    expect(today().date).toBe(TODAY - 40);
    setClock(0, 8);
    expect(await everythingStored()).toEqual(before);
  });

  test('when the clock was far ahead for a while', async () => {
    await install(diary(-60, training));
    setClock(300, 9);
    await refresh();
    health.samples = diary(-60, training, 20);
    setClock(20, 14);
    const stored = await everythingStored();
    for (const [day, expected] of replay(health.samples, undefined, TODAY + 20))
      expect(stored.get(day)).toEqual(expected);
  });
});

test('a type that is shared later has its whole history read, so it raises no false spike', async () => {
  health.denied = ['getSamples'];
  await install(diary(-100, training));
  health.denied = [];
  await refresh();
  expect(today().baseline.usualWeekLoad).toBeCloseTo(
    replay(health.samples).get(TODAY)!.baseline.usualWeekLoad!,
  );
  expect(today().verdict.score).toBe(75);
});

test('after months unopened, the days in between are filled in', async () => {
  await install(diary(-30, training));
  health.samples = diary(-30, training, 200);
  setClock(200, 14);
  expect(await everythingStored()).toEqual(replay(health.samples, undefined, TODAY + 200));
});

describe('travel', () => {
  test.each(['Pacific/Auckland', 'Pacific/Honolulu'])(
    'to %s moves no stored night or workout',
    async (zone) => {
      setClock(0, 14);
      await install(diary(-30, training));
      const before = state().history;
      device.zone = zone;
      setClock(0, 23);
      await relaunch();
      for (const [day, stored] of before) expect(state().history.get(day)).toEqual(stored);
    },
  );

  test('east over the date line, a date lived twice is judged by its later night', async () => {
    const [auckland, honolulu] = ['Pacific/Auckland', 'Pacific/Honolulu'];
    const night = (offset: number, zone: string, ms: number) => {
      health.samples.sleep.push(slept(at(offset, -1, zone), at(offset, 7, zone)));
      health.samples.hrv.push(measured(at(offset, 3, zone), ms));
    };
    device.zone = auckland;
    setClock(0, 8, auckland);
    for (let offset = -9; offset <= 0; offset++) night(offset, auckland, 50);
    await install(health.samples);
    const yesterday = dayAt(-1);

    device.zone = honolulu;
    setClock(-1, 21, honolulu);
    await refresh();
    expect([today().date, dayAt(0).hrv?.ms]).toEqual([TODAY - 1, 50]);
    night(0, honolulu, 40);
    setClock(0, 8, honolulu);
    await refresh();
    expect(today()).toMatchObject({ sleep: { minutes: 480, zone: honolulu }, hrv: { ms: 40 } });
    expect(dayAt(-1)).toEqual(yesterday);
  });
});

test('a check-in made during a refresh survives it', async () => {
  await install(diary(-30));
  let answer = () => {};
  health.gate = new Promise((resolve) => (answer = resolve));
  const reading = advisor.refresh();
  await settle();
  await advisor.checkIn('tired');
  answer();
  await settle();
  await reading;
  await relaunch();
  expect(today().choice.feeling).toBe('tired');
});
