/** The first hour of the day, while the watch is still syncing. */
import {
  advisor,
  centre,
  entry,
  eveningBefore,
  fakeCompanion,
  health,
  refresh,
  relaunch,
  setClock,
  settle,
  state,
  wakeAt,
} from '../support/phone';

import { deviceNotifier } from '@/services/notifications/device-notifier';
import { at, diary, measured, slept, TODAY } from '../support/diary';

/** A month of nights that end at 07:00, and these pieces of last night, by the hour. */
function night(sleep: [number, number][], hrv: Record<number, number>, source = 'Watch') {
  const samples = diary(-30, {}, -1);
  for (const [from, to] of sleep) samples.sleep.push(slept(at(0, from), at(0, to), { source }));
  for (const [hour, ms] of Object.entries(hrv)) samples.hrv.push(measured(at(0, Number(hour)), ms));
  return samples;
}

const HALF = night([[-1, 3]], { 1: 35 });
const WHOLE = night([[-1, 7]], { 1: 35, 5: 75 });

const alerts = () => centre.delivered.map(({ title }) => title);
const onShow = () => centre.shown.get('morning-verdict')?.title;
const widgetScore = () =>
  fakeCompanion.snapshot?.date === '2026-06-17' ? fakeCompanion.snapshot.score : null;

function alertsBy(hour: number) {
  setClock(0, hour);
  return alerts();
}

async function lockedWakeAt(hour: number) {
  health.failure = 'locked';
  await wakeAt(hour);
  health.failure = null;
}

beforeEach(() => eveningBefore({ morningNotify: true }));

describe('with half of the night synced', () => {
  test('nothing goes out, and the whole night has no earlier verdict', async () => {
    await wakeAt(7.6, HALF);
    expect([widgetScore(), alerts(), state().log.has(TODAY)]).toEqual([null, [], false]);
    await wakeAt(7.7, WHOLE);
    expect([widgetScore(), alertsBy(9)]).toEqual([75, ['Ready to train, 75']]);
    await refresh();
    expect(entry().revised).toBeNull();
  });

  test('nor has it when opening the app brings the rest', async () => {
    await wakeAt(7.1, HALF);
    health.samples = WHOLE;
    await relaunch();
    expect([widgetScore(), entry().revised]).toEqual([75, null]);
  });

  test('a 3 am waking is waited through', async () => {
    await wakeAt(3.1, HALF);
    await wakeAt(5.5);
    expect([widgetScore(), alertsBy(7.1)]).toEqual([null, []]);
    await wakeAt(7.2, WHOLE);
    expect(alerts()).toHaveLength(1);
  });

  test('opening the app lets it out to the widgets, and keeps the alert for the whole night', async () => {
    await wakeAt(3.1, HALF);
    await refresh();
    expect([widgetScore(), alerts()]).toEqual([0, []]);
    await wakeAt(7.2, WHOLE);
    expect([widgetScore(), alerts()]).toEqual([75, ['Ready to train, 75']]);
    expect(entry().revised).toEqual({ at: at(0, 7.2), from: { tier: 'rest', score: 0 } });
  });

  test('a night that really was short is told 20 minutes later, with no further wake', async () => {
    await wakeAt(7.6, HALF);
    await wakeAt(7.7);
    expect([alertsBy(7.9), alertsBy(7.95)]).toEqual([[], ['Rest day, 0']]);
    await lockedWakeAt(8);
    expect(widgetScore()).toBe(0);
    await wakeAt(8.5, WHOLE);
    expect([alerts().length, onShow()]).toEqual([1, 'Ready to train, 75']);
    expect(entry().revised?.from.score).toBe(0);
  });

  test('with notifications off, the widgets get it at the first wake after its wait', async () => {
    await advisor.changeSettings({ morningNotify: false });
    await wakeAt(7.6, HALF);
    await wakeAt(7.9);
    await lockedWakeAt(8);
    expect(widgetScore()).toBeNull();
    await wakeAt(8.1);
    expect(widgetScore()).toBe(0);
  });

  test('the wait starts again when more arrives', async () => {
    await wakeAt(7.6, HALF);
    await wakeAt(7.9, night([[-1, 5]], { 1: 35, 4: 75 }));
    expect([alertsBy(8.2), alertsBy(8.3)]).toEqual([[], ['Easy run, 65']]);
  });

  test('the held notification is withdrawn when the rest arrives on a locked phone', async () => {
    await wakeAt(7.6, HALF);
    await lockedWakeAt(7.8);
    expect(alertsBy(8.9)).toEqual([]);
    await wakeAt(9, WHOLE);
    expect(alerts()).toEqual(['Ready to train, 75']);
  });

  test('one that was withdrawn for nothing does not wait a second time', async () => {
    await wakeAt(7.6, HALF);
    await lockedWakeAt(7.8);
    await wakeAt(9);
    expect(alerts()).toEqual(['Rest day, 0']);
  });

  test('switching the notification off meanwhile takes it back', async () => {
    await wakeAt(7.6, HALF);
    await advisor.changeSettings({ morningNotify: false });
    await settle();
    expect(alertsBy(9)).toEqual([]);
  });

  test('one that arrives between two looks at the clock is not sent again', async () => {
    await wakeAt(7.6, HALF);
    setClock(0, 7.94);
    await advisor.checkIn('tired');
    await settle();
    expect(alertsBy(9)).toEqual(['Rest day, 0']);
  });

  test('none is held past midnight', async () => {
    await wakeAt(23.9, HALF);
    expect(alertsBy(25)).toEqual([]);
  });

  test('the weekly notification does not count it', async () => {
    await advisor.changeSettings({ weeklyNotify: true });
    await settle();
    await wakeAt(7.6, HALF);
    expect(centre.pending.get('weekly-summary')?.content.body).toContain(
      '0 rest days, up to Tuesday',
    );
  });
});

describe('when a phone app has the whole sleep, and the watch has synced one early sample', () => {
  beforeEach(() => wakeAt(7.1, night([[-1, 7]], { 1: 35 }, 'Sleep app')));

  test('the one notification is from all of them', async () => {
    await wakeAt(7.7, night([[-1, 7]], { 1: 35, 5: 75 }, 'Sleep app'));
    expect([alerts(), alertsBy(9).length]).toEqual([['Ready to train, 75'], 1]);
  });

  test('if that was the only sample, it comes with no further wake', () => {
    expect([widgetScore(), alertsBy(7.8), alertsBy(7.9)]).toEqual([null, [], ['Rest day, 0']]);
  });
});

test('one early sample is enough when the watch wrote the sleep too', async () => {
  await wakeAt(7.1, night([[-1, 7]], { 1: 55 }));
  expect([widgetScore(), alerts()]).toEqual([75, ['Ready to train, 75']]);
});

describe('a night shift', () => {
  test('has one verdict, after the day’s sleep', async () => {
    await wakeAt(8, night([], { 2: 30, 4: 30 }));
    await wakeAt(8.5);
    expect([widgetScore(), alertsBy(16)]).toEqual([null, []]);
    await wakeAt(17.2, night([[9, 17]], { 2: 30, 4: 30, 11: 55, 15: 55 }));
    expect([widgetScore(), alerts()]).toEqual([75, ['Ready to train, 75']]);
  });

  test('has one alert, also when a nap before it was taken for the night', async () => {
    const nap: [number, number] = [-4, -2.5];
    await wakeAt(8, night([nap], { [-3]: 30 }));
    await wakeAt(17.2, night([nap, [9, 17]], { [-3]: 30, 11: 55, 15: 55 }));
    expect([alerts().length, onShow()]).toEqual([1, 'Ready to train, 75']);
  });
});

test('a runner who never records sleep is told after the usual wait', async () => {
  await advisor.deleteAll();
  const noSleep = () => ({ sleep: null });
  await eveningBefore({ morningNotify: true }, diary(-30, noSleep, -1));
  await wakeAt(7.6, diary(-30, noSleep));
  expect(alertsBy(8)).toEqual(['Ready to train, 75']);
});

test('yesterday’s notification leaves the screen when the app next runs, locked or not', async () => {
  await wakeAt(7.2, WHOLE);
  await lockedWakeAt(23);
  expect(onShow()).toBe('Ready to train, 75');
  await lockedWakeAt(25);
  expect(onShow()).toBeUndefined();
});

test.each([-1000, 0, 900])('a notification that is due in %i ms is sent at once', async (ms) => {
  await deviceNotifier.schedule('weekly-summary', { title: 'Due', body: '' }, Date.now() + ms);
  expect([alerts(), centre.pending.size]).toEqual([['Due'], 0]);
});
