/** The specification's twelve checks. Each ends where Apple's frameworks begin. */
import {
  billing,
  centre,
  disk,
  fakeCompanion,
  health,
  setClock,
  state,
  guidance,
} from '../support/phone';
import { openApp, openAppWith, press, reopenApp, shown, textOf, wait } from '../support/screens';

import { notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { at, diary, steadyHrv } from '../support/diary';

const PAID = [
  'year-of-verdicts',
  'hrv-60',
  'load-trend',
  'vo2-trend',
  'sleep-owed-week',
  'week-breakdown',
];

afterEach(() => jest.restoreAllMocks());

test('check 1: a fresh install with 4 nights shows "Calibrating, 4 of 7" and no verdict', async () => {
  health.samples = diary(-3);
  await openApp();
  expect(health.calls).toEqual([]);
  await press('onboarding-next', 'onboarding-next', 'onboarding-finish');
  expect(health.calls[0].method).toBe('initHealthKit');
  expect(textOf('verdict-reason')).toContain('Calibrating, 4 of 7');
  expect(textOf('verdict-ring')).toBe('4/7\nNights');
  expect(textOf('session-why')).toBe('No verdict, so go by feel.');
  expect([shown('load-card'), shown('sleep-card')]).toEqual([true, true]);
});

test('check 2: 45 ms after 7 nights averaging 51 reads "12% below your 7-day average of 51 ms"', async () => {
  await openAppWith(diary(-7, (offset) => ({ hrv: offset === 0 ? 45 : steadyHrv(offset) + 1 })));
  expect(textOf('verdict-reason')).toBe('HRV 45 ms, 12% below your 7-day average of 51 ms');
});

test('check 3: 60 ms on a baseline of 50 ± 5 is Ready, with a quality session and no send button', async () => {
  await openAppWith(diary(-7, { 0: { hrv: 60 } }));
  expect(textOf('verdict-label')).toBe('Ready to train');
  expect(textOf('verdict-ring')).toContain('100');
  expect(textOf('session-title')).toBe('6 × 1 min intervals');
  expect(shown('send-to-watch')).toBe(false);
});

test('check 4: z = −1.2 is an Easy run in three blocks, and Send schedules it and sets sentToWatchAt', async () => {
  await openAppWith(diary(-7, { 0: { hrv: 44 } }));
  expect(textOf('verdict-label')).toBe('Easy run');
  expect(textOf('verdict-held')).toContain('holds at Easy');
  expect(textOf('session-blocks')).toMatch(/Warm-up\n10 min.*15 min\nZone 2\nCool-down\n5 min/s);
  await press('send-to-watch');
  expect(fakeCompanion.workout).toMatchObject({
    activity: 'run',
    warmupMin: 10,
    zoneMin: 15,
    hrZone: 2,
    cooldownMin: 5,
  });
  expect(guidance().recommendation.sentToWatchAt).toEqual(expect.any(Number));
  expect(textOf('send-to-watch')).toContain('Sent 07:12');
  expect(textOf('toast')).toContain('Sent to your watch');
  expect(notificationAsync).toHaveBeenCalledWith('success');
  expect(fakeCompanion.snapshot?.sentWorkout).toEqual(fakeCompanion.workout);
});

test('check 5: with Health denied, Today shows "Health access needed" and a settings button', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  health.denied = true;
  await openAppWith(diary(-30));
  expect(textOf('access-needed')).toContain('Health access needed');
  await press('open-settings');
  expect(openSettings).toHaveBeenCalled();
  health.denied = [];
  await press('try-again');
  expect(shown('session-card')).toBe(true);
});

test('check 6: a free user who taps Year gets the Paywall', async () => {
  await openAppWith(diary(-60));
  await press('tab-trends');
  expect(screen.getAllByTestId('strip-day')).toHaveLength(7);
  expect(PAID.filter(shown)).toEqual([]);
  await press('period-year');
  expect(screen).toHavePathname('/paywall');
  expect(textOf('paywall')).toMatch(
    /\$29\.99 a year\nafter a 7-day free trial.*\$4\.99 a month.*charges nothing/s,
  );
});

test('check 7: buying yearly returns to the year of verdicts, in trial', async () => {
  await openAppWith(diary(-399));
  await press('tab-trends', 'period-year', 'buy');
  expect(screen).toHavePathname('/trends');
  // 51 whole weeks and Monday to Wednesday, three nights in seven being Ready.
  expect(textOf('year-of-verdicts')).toMatch(/154 Ready\n206 Easy\n0 Rest/);
  expect(state().entitlement).toMatchObject({ pro: true, plan: 'yearly', inTrial: true });
});

test('check 8: a night inside the usual range owes 0', async () => {
  await openAppWith(
    diary(-28, (offset) => ({ sleep: offset === 0 ? 440 : 420 + (-offset % 4) * 20 })),
  );
  expect(textOf('sleep-card')).toContain('Inside your usual range');
  expect(textOf('sleep-owed')).toContain('Owed 0 min');
});

test('check 9: a load of 1.5 × usual marks the factor bad and costs 10 points', async () => {
  await openAppWith(
    diary(-45, (offset) => (offset === 0 ? { hrv: 55 } : { run: offset >= -7 ? 60 : 40 })),
  );
  expect(textOf('factor-load')).toMatch(/1\.50×\nSpike/);
  expect(textOf('load-tick')).toContain('630 ÷ usual 420');
  expect(textOf('verdict-ring')).toContain('65');
  await press('why-score');
  const points = screen.getAllByTestId('ledger-points').map((line) => line.props.children);
  expect(points).toEqual(['+50', '+25', '0', '0', '−10']);
  expect(textOf('ledger-total')).toBe('65');
});

test('check 10: with the weekly summary on, Sunday 18:00 lists hard, easy and rest counts', async () => {
  setClock(4, 9);
  await openAppWith(diary(-30, { 4: { hrv: 30 } }, 4));
  await press('tab-settings', 'weekly-notify');
  expect([...centre.pending.values()]).toEqual([
    {
      content: {
        title: 'Your week',
        body: expect.stringContaining('2 hard, 4 easy and 1 rest day.'),
      },
      trigger: { type: 'date', date: at(4, 18) },
    },
  ]);
});

test('check 11: subscribed and offline, a relaunch keeps the paid cards open until expiry', async () => {
  await openAppWith(diary(-60, {}, 40));
  await press('tab-trends', 'locked-load', 'plan-monthly', 'buy');
  jest.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error('offline'));
  setClock(30, 7.1);
  await reopenApp();
  await press('tab-trends');
  expect(billing.getEntitlement).toHaveBeenCalled();
  expect(PAID.filter(shown)).toEqual(PAID);
  await wait(10 * 60_000);
  expect(PAID.filter(shown)).toEqual([]);
  expect(shown('locked-load')).toBe(true);
});

test('check 12: Delete all data leads to onboarding and leaves Trends empty', async () => {
  await openAppWith(diary(-60, { 0: { hrv: 50 } }));
  await press(
    'send-to-watch',
    'tab-settings',
    'weekly-notify',
    'manage-subscription',
    'buy',
    'delete-all',
  );
  expect(state().history.size).toBeGreaterThan(0);
  await press('confirm-delete');
  expect(screen).toHavePathname('/onboarding');
  expect([...disk.items.keys()]).toEqual(['local-store/entitlement']);
  expect([fakeCompanion.snapshot, fakeCompanion.workout, centre.pending.size]).toEqual([
    null,
    null,
    0,
  ]);
  act(() => router.navigate('/trends'));
  await wait();
  expect(shown('trends-empty')).toBe(true);

  act(() => router.navigate('/paywall'));
  await wait();
  await press('restore');
  expect(state().entitlement.pro).toBe(true);
});
