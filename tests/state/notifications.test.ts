import {
  advisor,
  background,
  centre,
  device,
  eveningBefore,
  fakeCompanion,
  health,
  inBackground,
  install,
  killApp,
  refresh,
  setClock,
  settle,
  state,
  wakeAt,
} from '../support/phone';

import { parseDate } from '@/engine/support/calendar';
import { at, diary, measured, slept, TODAY } from '../support/diary';
import { BackgroundFetchResult } from '../support/fake-background';

describe('the morning notification', () => {
  beforeEach(() => eveningBefore({ morningNotify: true }));

  const wake = (samples = diary(-30), hour = 7.2) => wakeAt(hour, samples);
  const onShow = () => centre.shown.get('morning-verdict');

  test('carries the verdict and session, once a day, and a later verdict replaces it silently', async () => {
    await wake(diary(-30, { 0: { hrv: 45 } }));
    await wake(diary(-30, { 0: { hrv: 60 } }), 9);
    expect(centre.delivered).toEqual([
      {
        title: 'Easy run, 25',
        body: 'HRV 45 ms, 10% below your 7-day average of 50 ms. Suggested: a 30 min easy run.',
      },
    ]);
    expect(onShow()?.title).toBe('Ready to train, 100');
  });

  test('does not come back once it has been swiped away', async () => {
    await wake(diary(-30, { 0: { hrv: 45 } }));
    centre.shown.clear();
    await wake(diary(-30, { 0: { hrv: 60 } }), 9);
    expect(onShow()).toBeUndefined();
  });

  test('follows a check-in, and goes when the night is left out', async () => {
    await wake();
    await advisor.checkIn('tired');
    await settle();
    expect(onShow()?.body).toContain('Suggested: a 30 min easy run. You feel tired or sore.');
    await advisor.leaveOutNight(TODAY, true);
    await settle();
    expect([onShow(), centre.delivered.length]).toEqual([undefined, 1]);
  });

  test('names the signals that cost points', async () => {
    await wake(diary(-30, { 0: { hrv: 50, sleep: 400, rhr: 57 } }));
    expect(onShow()).toEqual({
      title: 'Rest day, 30',
      body: 'HRV 50 ms, level with your 7-day average of 50 ms. A high resting rate and short sleep cost 20 points. Suggested: a 30 min walk.',
    });
  });

  test('a clock that was far ahead does not silence later mornings', async () => {
    health.samples = diary(-30, {}, 100);
    setClock(100, 8);
    await refresh();
    await wake();
    expect(centre.delivered).toHaveLength(2);
  });

  test('carries a caution in short, as does the widget', async () => {
    await wake(diary(-30, { [-1]: { run: 125 }, 0: { hrv: 60 } }));
    const caution = 'You ran 2 h 05 yesterday.';
    expect(centre.delivered[0].body).toContain(`Suggested: a 30 min easy run. ${caution}`);
    expect(fakeCompanion.snapshot?.session).toEqual({
      title: 'Easy run',
      detail: '30 min · Zone 2',
      note: 'but yesterday was hard',
    });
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
    expect(background.options).toEqual({ minimumInterval: 900 });
    const run = () => {
      killApp();
      return inBackground(background.task!);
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
    ['the Sunday that the clocks go back', '2026-10-25', '2026-10-25T18:00Z'],
    ['the Sunday that the clocks go forward', '2027-03-28', '2027-03-28T17:00Z'],
  ])('on %s it is due until 18:00 local, and not after', async (_, date, due) => {
    await on(date, 17.9);
    expect(weekly()?.trigger).toEqual({ type: 'date', date: Date.parse(due) });
    expect(weekly()?.content.body).toContain('3 hard, 4 easy and 0 rest days.');
    await on(date, 18);
    expect(weekly()).toBeUndefined();
  });

  test('counts a week that spans the turn of the year', async () => {
    await on('2026-12-31', 8);
    expect(weekly()?.trigger).toMatchObject({ date: Date.parse('2027-01-03T18:00Z') });
    await on('2027-01-03', 8);
    expect(weekly()?.content.body).toContain('3 hard, 4 easy and 0 rest days.');
    await on('2027-01-04', 8);
    expect(weekly()).toMatchObject({
      trigger: { date: Date.parse('2027-01-10T18:00Z') },
      content: { body: expect.stringContaining('0 hard, 1 easy') },
    });
  });

  test('is taken back when switched off', async () => {
    await advisor.changeSettings({ weeklyNotify: false });
    await settle();
    expect([weekly(), state().settings.weeklyNotify]).toEqual([undefined, false]);
  });
});

describe('over the date line', () => {
  const [auckland, honolulu] = ['Pacific/Auckland', 'Pacific/Honolulu'];
  const titles = () => centre.delivered.map(({ title }) => title);

  function night(offset: number, zone: string, ms: number) {
    health.samples.sleep.push(slept(at(offset, -1, zone), at(offset, 7, zone)));
    health.samples.hrv.push(measured(at(offset, 3, zone), ms));
  }

  async function liveIn(zone: string, last: number, settings: object) {
    device.zone = zone;
    setClock(last, 8, zone);
    for (let offset = -9; offset <= last; offset++) night(offset, zone, 50);
    await install(health.samples);
    await advisor.changeSettings(settings);
    await settle();
  }

  async function be(zone: string, offset: number, hour: number) {
    device.zone = zone;
    setClock(offset, hour, zone);
    await refresh();
  }

  test('each morning is told once, also when its date comes round again', async () => {
    await liveIn(auckland, 0, { morningNotify: true });
    await be(honolulu, -1, 21);
    await be(honolulu, 0, 0.5);
    expect(titles()).toEqual(['Easy run, 50']);
    night(0, honolulu, 52);
    await be(honolulu, 0, 8);
    await be(honolulu, 0, 9);
    expect(titles()).toEqual(['Easy run, 50', 'Ready to train, 100']);
  });

  test('a Sunday lived twice has one summary', async () => {
    await liveIn(auckland, 4, { weeklyNotify: true });
    await be(auckland, 4, 19);
    await be(honolulu, 4, 9);
    await be(honolulu, 4, 19);
    expect(titles()).toEqual(['Your week']);
  });

  test('a Sunday evening that was flown over still has its summary', async () => {
    await liveIn(honolulu, 3, { weeklyNotify: true });
    await be(auckland, 5, 9);
    await be(auckland, 5, 20);
    expect(titles()).toEqual(['Your week']);
  });
});
