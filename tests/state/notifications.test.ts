import {
  advisor,
  centre,
  fakeCompanion,
  health,
  install,
  killApp,
  refresh,
  relaunch,
  setClock,
  settle,
  state,
} from '../support/phone';

import { BackgroundFetchResult, registerTaskAsync } from 'expo-background-fetch';
import { defineTask } from 'expo-task-manager';

import { parseDate } from '@/engine/support/calendar';
import { at, diary, measured, slept, TODAY } from '../support/diary';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-fetch', () => ({
  registerTaskAsync: jest.fn(async () => {}),
  BackgroundFetchResult: { NoData: 1, NewData: 2, Failed: 3 },
}));

/** Installs the evening before, with the setting on. */
async function eveningBefore(settings: object) {
  setClock(-1, 20);
  await install(diary(-30, {}, -1));
  await advisor.changeSettings(settings);
  centre.delivered = [];
}

describe('the morning notification', () => {
  beforeEach(() => eveningBefore({ morningNotify: true }));

  async function wake(samples = diary(-30), hour = 7.2) {
    health.samples = samples;
    setClock(0, hour);
    await relaunch();
  }

  test('carries the verdict and session, once a day, even if the verdict changes', async () => {
    await wake(diary(-30, { 0: { hrv: 45 } }));
    await wake(diary(-30, { 0: { hrv: 60 } }), 9);
    expect(centre.delivered).toEqual([
      {
        title: 'Easy run, 25',
        body: 'HRV 45 ms, 10% below your 7-day average of 50 ms. Suggested: a 30 min easy run.',
      },
    ]);
  });

  test('carries a caution in short, as does the widget', async () => {
    await wake(diary(-30, { [-1]: { run: 125 }, 0: { hrv: 60 } }));
    const caution = 'You ran 2 h 05 yesterday, so an easy run may suit better.';
    expect(centre.delivered[0].body).toContain(caution);
    expect(fakeCompanion.snapshot?.session?.note).toBe(caution);
  });

  test('waits through a 3 am waking', async () => {
    const halfNight = diary(-30, {}, -1);
    halfNight.sleep.push(slept(at(0, -1), at(0, 3)));
    halfNight.hrv.push(measured(at(0, 1), 50));
    await wake(halfNight, 3.1);
    await wake(halfNight, 5.5);
    expect(centre.delivered).toEqual([]);
    await wake();
    expect(centre.delivered).toHaveLength(1);
  });

  test('stays silent without a reading or with a locked phone, and tries again', async () => {
    await wake(diary(-30, { 0: { hrv: null } }));
    health.failure = 'locked';
    await wake();
    expect(centre.delivered).toEqual([]);
    health.failure = null;
    await wake();
    expect(centre.delivered).toHaveLength(1);
  });

  test('is tried again if iOS did not take it', async () => {
    centre.broken = true;
    await wake();
    centre.broken = false;
    await wake();
    expect(centre.delivered).toHaveLength(1);
  });

  test('needs both the setting and the permission', async () => {
    centre.status = 'denied';
    await wake();
    await advisor.changeSettings({ morningNotify: false });
    centre.status = 'granted';
    await wake();
    expect(centre.delivered).toEqual([]);
  });

  test('comes from the background task, with no screen open', async () => {
    jest.requireActual('@/state/start');
    const [name, task] = jest.mocked(defineTask).mock.calls[0];
    expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 900 });
    const run = async () => {
      killApp();
      const result = task({} as any);
      await settle();
      return result;
    };
    health.samples = diary(-30);
    setClock(0, 7.2);
    health.failure = 'locked';
    expect(await run()).toBe(BackgroundFetchResult.Failed);
    expect(fakeCompanion.snapshot?.date).toBe('2026-06-16');
    health.failure = null;
    expect(await run()).toBe(BackgroundFetchResult.NewData);
    expect(centre.delivered).toHaveLength(1);
    expect(fakeCompanion.snapshot).toMatchObject({
      date: '2026-06-17',
      expiresAt: at(1, 0) / 1000,
      mark: 'GO',
      ringText: '75',
    });
  });
});

describe('the weekly notification', () => {
  const weekly = () => centre.pending.get('weekly-summary');

  async function on(date: string, hour: number) {
    const offset = parseDate(date)! - TODAY;
    health.samples = diary(offset - 30, {}, offset);
    setClock(offset, hour);
    await refresh();
  }

  beforeEach(() => eveningBefore({ weeklyNotify: true }));

  test('says how far it counted, and is replaced after each refresh', async () => {
    expect(weekly()?.content.body).toContain('0 hard, 2 easy and 0 rest days, up to Tuesday.');
    await on('2026-06-17', 8);
    expect(centre.pending.size).toBe(1);
    expect(weekly()?.content.body).toContain('1 hard, 2 easy and 0 rest days, up to Wednesday.');
  });

  test.each([
    ['the Sunday that the clocks go back', '2026-10-25', { year: 2026, month: 10, day: 25 }],
    ['the Sunday that the clocks go forward', '2027-03-28', { year: 2027, month: 3, day: 28 }],
  ])('on %s it is due until 18:00 local, and not after', async (_, date, due) => {
    await on(date, 17.9);
    expect(weekly()?.trigger).toMatchObject({ ...due, hour: 18 });
    expect(weekly()?.content.body).toContain('3 hard, 4 easy and 0 rest days.');
    await on(date, 18);
    expect(weekly()).toBeUndefined();
  });

  test('counts a week that spans the turn of the year', async () => {
    await on('2026-12-31', 8);
    expect(weekly()?.trigger).toMatchObject({ year: 2027, month: 1, day: 3 });
    await on('2027-01-03', 8);
    expect(weekly()?.content.body).toContain('3 hard, 4 easy and 0 rest days.');
    await on('2027-01-04', 8);
    expect(weekly()).toMatchObject({
      trigger: { day: 10 },
      content: { body: expect.stringContaining('0 hard, 1 easy') },
    });
  });

  test('is taken back when switched off', async () => {
    await advisor.changeSettings({ weeklyNotify: false });
    expect([weekly(), state().settings.weeklyNotify]).toEqual([undefined, false]);
  });
});
