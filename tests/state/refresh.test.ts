import {
  advisor,
  centre,
  device,
  entry,
  fakeCompanion,
  guidance,
  disk,
  health,
  install,
  refresh,
  relaunch,
  setClock,
  settle,
  state,
  today,
  withoutSleepSource,
} from '../support/phone';

import { DAY } from '@/engine/support/calendar';
import { at, diary, measured, replay, slept, TODAY } from '../support/diary';

const training = (offset: number) => ({ run: offset % 2 ? 40 : 0, reserve: 0.6 });
const dayAt = (offset: number) => state().history.get(TODAY + offset)!;
const sleepReads = () =>
  health.calls.filter(({ method, options }) => method === 'getSleepSamples' && !options.limit);
const firstDayRead = (call: any) => Date.parse(call.options.startDate) / DAY - TODAY;

async function everythingStored() {
  await relaunch();
  await advisor.loadYear();
  return state().history;
}

test('first launch shows the verdict from the look-back, then fills in 400 with progress', async () => {
  const steps: [number | null, boolean][] = [];
  const stop = advisor.store.subscribe(({ filling, history }) =>
    steps.push([filling, history.has(TODAY)]),
  );
  await install(diary(-500));
  stop();
  const filling = steps.filter(([share]) => share !== null);
  expect(firstDayRead(sleepReads()[0])).toBe(-90);
  expect(filling.every(([, hasToday]) => hasToday)).toBe(true);
  expect(new Set(filling.map(([share]) => share)).size).toBe(14);
  expect([state().history.size, state().filling, state().sync.fillFrom]).toEqual([400, null, null]);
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

test('a wake re-reads from five days before the last one, and picks up edits and deletions', async () => {
  await install(diary(-60, training));
  health.samples = diary(-60, (offset) => (offset === -3 ? { hrv: 70 } : training(offset)), 2);
  health.calls = [];
  setClock(2, 8);
  await refresh('wake');
  expect(sleepReads().map(firstDayRead)).toEqual([-7]);
  expect([dayAt(-3).hrv?.ms, dayAt(-3).workouts]).toEqual([70, []]);
  expect(dayAt(2).verdict.score).not.toBeNull();
});

test('a morning refresh writes only the latest pages', async () => {
  await install(diary(-399, {}, 1));
  disk.written = [];
  setClock(1, 8);
  await relaunch();
  expect(new Set(disk.written.map((key) => key.replace('advisor/health/', '')))).toEqual(
    new Set(['days/1288', 'log/1288', 'published', 'sync']),
  );
});

test('overlapping refreshes run as one', async () => {
  await install(diary(-30));
  health.calls = [];
  const all = Promise.all([advisor.refresh(), advisor.refresh(), advisor.refresh()]);
  await settle();
  expect(await all).toEqual([true, true, true]);
  expect(sleepReads().filter((call) => firstDayRead(call) === -7)).toHaveLength(1);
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
    const stored = await everythingStored();
    // Today's load is unknown once workouts stop, which has a test of its own.
    const days = (history: any) =>
      [...history.values()]
        .filter(({ date }) => date < TODAY || !stored.get(date)!.workoutsHidden)
        .map(withoutSleepSource);
    expect(days(stored)).toEqual(days(before));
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
      restingHr: samples.restingHr.filter(recent),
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
  expect(entry().feeling).toBe('tired');
});

describe('catching up with Health', () => {
  const fresh = (offset = 0) =>
    replay(health.samples, undefined, TODAY + offset).get(TODAY + offset);

  test('a new phone gets the history that iCloud delivers later', async () => {
    await install(diary(-1, training));
    health.samples = diary(-329, training, 1);
    setClock(1, 8);
    await refresh();
    expect(state().history.size).toBe(331);
  });

  test('runs that another app adds to last month set the usual week', async () => {
    await install(diary(-90, { [-80]: { run: 30 } }));
    health.samples = diary(-90, (offset) =>
      offset === -80 ? { run: 30 } : offset > -45 && training(offset),
    );
    await refresh();
    expect(today().baseline.usualWeekLoad).toBeGreaterThan(150);
    expect(today()).toEqual(fresh());
  });

  test('a workout recorded by mistake after a break goes when it is deleted', async () => {
    const off = (offset: number) => offset < -12 && training(offset);
    await install(diary(-60, (offset) => (offset === -1 ? { run: 300 } : off(offset))));
    expect(today().sevenDayLoad).toBe(450);
    health.samples = diary(-60, off);
    await refresh('wake');
    expect(today().sevenDayLoad).toBe(0);
  });

  test('a run’s heart rate is read again when the rest of it arrives', async () => {
    const runAt = (bpm: number) =>
      diary(-30, { [-1]: { run: 40, reserve: (bpm - 50) / 140 }, 0: { hrv: 60 } });
    await install(runAt(118));
    health.samples = runAt(168);
    await refresh('wake');
    expect(dayAt(-1).workouts[0].averageHr).toBeCloseTo(168);
    expect(guidance().cautions.map(({ kind }) => kind)).toEqual(['hard-yesterday']);
  });

  test('workouts switched off leave load unknown, not zero, and are no break', async () => {
    await install(diary(-60, training));
    health.samples = diary(-60, training, 16);
    health.denied = ['getSamples', 'getAnchoredWorkouts'];
    setClock(16, 8);
    await refresh();
    expect(today()).toMatchObject({ workoutsHidden: true, baseline: { usualWeekLoad: null } });
    expect([guidance().cautions, dayAt(-1).workouts.length]).toEqual([[], 1]);
    health.denied = [];
    await refresh();
    expect(today()).toEqual(fresh(16));
  });

  test.each(['foreground', 'wake'] as const)(
    'a %s does not wait for a background read that hangs',
    async (cause) => {
      await install(diary(-30, {}, -1));
      let unlock = () => {};
      Object.assign(health, {
        failure: 'locked',
        gate: new Promise<void>((resolve) => (unlock = resolve)),
      });
      const wake = advisor.refresh('wake');
      await jest.advanceTimersByTimeAsync(6000);
      Object.assign(health, { failure: null, gate: Promise.resolve(), samples: diary(-30) });
      await refresh(cause);
      unlock();
      await settle();
      expect([await wake, state().problem, today().verdict.score]).toEqual([true, null, 75]);
    },
  );

  test('wakes during a refresh run one more', async () => {
    await install(diary(-30, {}, -1));
    let answer = () => {};
    health.gate = new Promise((resolve) => (answer = resolve));
    health.calls = [];
    const all = Promise.all([
      advisor.refresh('wake'),
      advisor.refresh('wake'),
      advisor.refresh('wake'),
    ]);
    await settle();
    answer();
    await settle();
    expect([await all, sleepReads().length]).toEqual([[true, true, true], 2]);
  });

  test('a first read that times out goes on from where it stopped', async () => {
    const stop = advisor.store.subscribe(({ sync }) => {
      if (sync.readThrough === TODAY - 30) health.failure = 'hanging';
    });
    await install(diary(-200, training));
    await jest.advanceTimersByTimeAsync(30_000);
    stop();
    expect(state().problem).toBe('timeout');
    Object.assign(health, { failure: null, calls: [] });
    await relaunch('wake');
    expect([firstDayRead(sleepReads()[0]), today().verdict.score]).toEqual([-37, 75]);
  });

  test('an edit to an old day arrives with a pull, or within a week', async () => {
    await install(diary(-300, {}, 7));
    const edit = (hrv: number) => (health.samples = diary(-300, { [-250]: { hrv } }, 7));
    edit(70);
    await refresh('pull');
    expect(dayAt(-250).hrv?.ms).toBe(70);
    edit(80);
    setClock(7, 8);
    await refresh();
    expect(dayAt(-250).hrv?.ms).toBe(80);
  });

  test('the widget and the notification follow a verdict that older days change', async () => {
    await install(diary(-60, (offset) => offset >= -7 && offset < 0 && { run: 40 }));
    await advisor.changeSettings({ morningNotify: true });
    await settle();
    expect(centre.delivered[0].title).toContain('Easy run, 65');
    health.samples = diary(-60, (offset) => offset < 0 && { run: 40 });
    await refresh();
    expect([today().verdict.score, fakeCompanion.snapshot?.score]).toEqual([75, 75]);
    expect(centre.shown.get('morning-verdict')?.title).toContain('Ready to train, 75');
  });
});
