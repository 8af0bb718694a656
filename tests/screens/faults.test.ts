/** What the runner sees when something goes wrong. */
import {
  advisor,
  billing,
  centre,
  disk,
  fakeCompanion,
  health,
  install,
  setClock,
  state,
  entry,
} from '../support/phone';
import {
  doubleTap,
  openApp,
  openAppWith,
  press,
  reopenApp,
  shown,
  textOf,
  wait,
} from '../support/screens';

import { act, screen } from 'expo-router/testing-library';
import { AppState, RefreshControl } from 'react-native';

import * as history from '@/engine/history';
import { PurchaseCancelled } from '@/services/billing/billing';
import { reports } from '@/services/reports';
import { deviceWatch } from '@/services/watch/device-watch';
import * as verdictText from '@/wording/verdict-text';
import { SEND_FAILURE } from '@/wording/status-text';
import { companionModule } from '../../modules/companion';
import version2 from '../fixtures/stored-v2.json';
import { diary, TODAY } from '../support/diary';

const spies: jest.SpyInstance[] = [];
const spy = (target: any, method: string) => spies[spies.push(jest.spyOn(target, method)) - 1];
afterEach(() => spies.splice(0).forEach((each) => each.mockRestore()));

describe('Health', () => {
  test('slow: the stored verdict stays up with a spinner, then says that it is from earlier', async () => {
    await install(diary(-30, { 0: { hrv: 53 } }));
    health.failure = 'hanging';
    await openApp();
    expect(textOf('verdict-ring')).toContain('65');
    expect(screen.getByLabelText('Reading Health')).toBeBusy();
    await wait(30_000);
    expect(textOf('stale-verdict')).toContain('Health is not answering');
    expect(textOf('verdict-ring')).toContain('65');
  });

  test('slow on a new day: no score is shown, neither 0 nor yesterday’s', async () => {
    await install(diary(-30));
    setClock(1, 7.2);
    health.failure = 'hanging';
    await openApp();
    expect([shown('loading-ring'), shown('verdict-ring'), shown('session-card')]).toEqual([
      true,
      false,
      false,
    ]);
    expect(textOf('loading-ring')).not.toMatch(/\d/);
  });

  test.each([
    ['locked', 'Health is locked'],
    ['broken', 'Health could not be read'],
  ] as const)('%s: it says so, and the next foreground recovers', async (failure, title) => {
    health.failure = failure;
    await openAppWith(diary(-30));
    expect(textOf('health-problem')).toContain(title);
    health.failure = null;
    const listeners = jest.mocked(AppState.addEventListener).mock.calls.slice(-5);
    act(() => listeners.forEach(([event, listener]) => event === 'change' && listener('active')));
    await wait();
    expect(shown('session-card')).toBe(true);
  });

  test('sleep but never HRV: it says which watches write it', async () => {
    await openAppWith(diary(-20, () => ({ hrv: null })));
    expect(textOf('verdict-label')).toBe('No HRV');
    expect(textOf('no-verdict')).toContain('Apple Watch writes it');
  });

  test('late samples: pulling to refresh updates the verdict and says so', async () => {
    await openAppWith(diary(-30, { 0: { hrv: 50 } }));
    health.samples = diary(-30, { 0: { hrv: 56 } });
    act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await wait();
    expect(textOf('verdict-label')).toBe('Ready to train');
    expect(textOf('verdict-revised')).toContain('Earlier: Easy run, 50');
  });
});

test('midnight while open: yesterday’s verdict and choice give way to the new day', async () => {
  setClock(0, 23.9);
  await openAppWith(diary(-30));
  await press('feel-tired');
  await wait(7 * 60_000);
  expect(textOf('today-date')).toBe('Thursday 18 June');
  expect(textOf('verdict-reason')).toBe('No overnight reading yet');
  expect(entry().feeling).toBeNull();
  expect(fakeCompanion.snapshot).toMatchObject({
    date: '2026-06-18',
    tier: 'no_data',
    session: { note: 'No verdict, so go by feel.' },
  });
});

describe('Send to watch', () => {
  test.each(['unsupported', 'no-watch', 'refused', 'not-scheduled'] as const)(
    '%s: its own message, and nothing is marked sent',
    async (failure) => {
      await openAppWith(diary(-7, { 0: { hrv: 50 } }));
      fakeCompanion.sendFailure = failure;
      await press('send-to-watch');
      expect(textOf('toast')).toContain(SEND_FAILURE[failure]);
      expect(textOf('send-to-watch')).toContain('Send to watch');
      expect(entry().sent).toBeNull();
    },
  );

  test('a double tap sends once', async () => {
    await openAppWith(diary(-7, { 0: { hrv: 50 } }));
    const schedule = spy(companionModule, 'scheduleWorkout');
    await doubleTap('send-to-watch', 120);
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test('a session changed after sending can be sent again, or taken off the watch', async () => {
    await openAppWith(diary(-7, { 0: { hrv: 50 } }));
    await press('send-to-watch', 'adjust', 'option-walk', 'option-20', 'sheet-done');
    expect(textOf('send-to-watch')).toContain('Send again');
    expect(fakeCompanion.snapshot).toMatchObject({ session: { title: 'Walk' }, sentWorkout: null });
    await press('send-to-watch');
    expect(fakeCompanion.workout).toMatchObject({ activity: 'walk', zoneMin: 10, hrZone: 1 });
    await press('feel-unwell', 'take-off-watch');
    expect(fakeCompanion.workout).toBeNull();
    expect(shown('stale-on-watch')).toBe(false);
  });
});

describe('the Paywall', () => {
  beforeEach(async () => {
    await openAppWith(diary(-30));
    await press('tab-trends', 'locked-vo2');
  });

  test('a double tap on a locked card buys nothing, and a purchase goes back once', async () => {
    await press('back');
    const purchase = spy(billing, 'purchase');
    await doubleTap('locked-vo2', 100, 'buy');
    expect(purchase).not.toHaveBeenCalled();
    await press('buy');
    expect(purchase).toHaveBeenCalledTimes(1);
    expect(screen).toHavePathname('/trends');
    expect(shown('vo2-trend')).toBe(true);
  });

  test('cancelling stays without an error, and a refusal shows one', async () => {
    spy(billing, 'purchase')
      .mockRejectedValueOnce(new PurchaseCancelled())
      .mockRejectedValueOnce(new Error('refused'));
    await press('buy');
    expect([shown('paywall'), shown('paywall-error')]).toEqual([true, false]);
    await press('buy');
    expect(textOf('paywall-error')).toContain('could not be reached');
    expect(state().entitlement.pro).toBe(false);
  });
});

describe('storage', () => {
  test('unreadable: not onboarding, and trying again opens everything', async () => {
    await install(diary(-30));
    disk.readsFail = true;
    await openApp();
    expect(textOf('halted')).toContain('could not be opened');
    disk.readsFail = false;
    await press('try-again');
    expect(shown('session-card')).toBe(true);
  });

  test.each([
    ['a record to set aside', () => disk.items.set('advisor/health/sync', '{')],
    [
      'an older format',
      () => Object.entries(version2).map(([key, is]) => disk.items.set(key, JSON.stringify(is))),
    ],
  ])('full at launch, with %s: it says so, and opens once there is room', async (_, arrange) => {
    await install(diary(-30));
    arrange();
    disk.writesLeft = 0;
    await openApp();
    expect(textOf('halted')).toContain('Your storage is full');
    disk.writesLeft = Infinity;
    await press('try-again');
    expect(shown('session-card')).toBe(true);
  });

  test('full: the verdict shows with a note, and a setting that was not saved stays off', async () => {
    await openAppWith(diary(-30));
    disk.writesLeft = 0;
    await press('feel-tired');
    await wait(10_000);
    expect(shown('unsaved')).toBe(true);
    await press('tab-settings', 'reports');
    expect(textOf('toast')).toContain('Not saved');
    expect(screen.getByTestId('reports')).not.toBeChecked();
    disk.writesLeft = Infinity;
    await press('tab-today', 'refresh');
    expect(shown('unsaved')).toBe(false);
    await reopenApp();
    expect(screen.getByTestId('feel-tired')).toBeChecked();
  });
});

describe('a fault of the app’s own is not blamed on storage', () => {
  const fault = () => {
    throw new TypeError('HRV 45 ms');
  };

  beforeEach(() => openAppWith(diary(-7, { 0: { hrv: 50 } })));

  test('in a refresh', async () => {
    const judging = spy(history, 'judgeDays').mockImplementation(fault);
    await press('refresh');
    expect(textOf('stale-verdict')).toContain('Your readings could not be worked out');
    judging.mockRestore();
    await press('refresh');
    expect(shown('stale-verdict')).toBe(false);
  });

  test('in sending, until the next action', async () => {
    const send = spy(reports, 'send');
    spy(deviceWatch, 'send').mockImplementationOnce(async () => fault());
    await press('send-to-watch');
    expect(textOf('failed-action')).toContain('Your watch was not updated');
    expect(send.mock.calls).toEqual([['action-failed']]);
    await press('send-to-watch');
    expect([shown('failed-action'), entry().sent?.kind]).toEqual([false, 'easy']);
  });

  test('in a setting', async () => {
    spy(reports, 'setEnabled').mockImplementation(fault);
    await press('tab-settings', 'reports');
    expect(textOf('toast')).toContain('a fault of its own');
    expect(shown('halted')).toBe(false);
  });
});

test('a session is not seen while another tab is in front of Today', async () => {
  setClock(-1, 20);
  await openAppWith(diary(-30, {}, 2));
  await press('tab-trends');
  const seen = async (offset: number) => {
    setClock(offset + 1, 8);
    await wait(60_000);
    return Boolean(state().log.get(TODAY + offset)?.offered);
  };
  expect([await seen(-1), await seen(0)]).toEqual([true, false]);
  await press('tab-today');
  expect(await seen(1)).toBe(true);
});

test('a refused notification permission shows in Settings, with a way to fix it', async () => {
  centre.answer = 'denied';
  await openAppWith(diary(-30));
  await press('tab-settings', 'morning-notify');
  expect([shown('notifications-refused'), shown('allow-notifications')]).toEqual([true, true]);
  expect(centre.delivered).toEqual([]);
  centre.status = 'granted';
  act(() => void advisor.refresh());
  await wait();
  expect(shown('notifications-refused')).toBe(false);
});

test('a render error shows a screen that recovers, and reports only a code', async () => {
  await install(diary(-30));
  spy(console, 'error').mockImplementation(() => {});
  const send = spy(reports, 'send');
  const greeting = spy(verdictText, 'greeting').mockImplementation(() => {
    throw new Error('HRV 45 ms');
  });
  await openApp();
  expect(textOf('halted')).toContain('could not be drawn');
  expect(textOf('halted')).not.toContain('45');
  expect(send).toHaveBeenCalledWith('render-failed');
  greeting.mockRestore();
  await press('try-again');
  expect(shown('session-card')).toBe(true);
});
