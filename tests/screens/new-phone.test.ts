import {
  advisor,
  centre,
  disk,
  install,
  relaunch,
  settle,
  state,
  userDefaults,
} from '../support/phone';
import { openApp, press, reopenApp, shown, textOf } from '../support/screens';

import { EMPTY_RUNNER, type RunnerRecord } from '@/storage/runner-schema';
import { DEFAULT_SETTINGS } from '@/storage/settings';
import { sourceRecords } from '@/storage/source-records';
import { diary, TODAY, weekFrom } from '../support/diary';

const PREFERENCES = {
  morningNotify: true,
  notifyOffered: true,
  weeklyNotify: true,
  qualityPref: 'tempo',
  easyZone: 3,
} as const;

const PLANS: Partial<RunnerRecord> = {
  weekProposed: true,
  weekAnsweredOn: TODAY - 9,
  week: weekFrom('off quality-60 easy-45 easy-45 off easy-30 long-100'),
  pausedWeek: null,
  plans: { [TODAY + 2]: { kind: 'long', minutes: 110 } },
  races: [{ date: TODAY + 40, distance: 'marathon' }],
};

beforeEach(async () => {
  await sourceRecords('health').runner.write({
    ...EMPTY_RUNNER,
    ...PLANS,
    birthYear: 1990,
    maxHr: 187,
    illnesses: [{ from: TODAY - 1, until: null }],
    injuries: [{ from: TODAY - 20, until: TODAY - 15 }],
  });
  await install(diary(-30));
  await advisor.changeSettings({ ...PREFERENCES, analyticsOn: true });
  await settle();
});

test('the backup holds the preferences and the plans, and no health data', () => {
  expect(Object.values(userDefaults.values).map((text) => JSON.parse(text).data)).toEqual([
    { settings: PREFERENCES, runner: PLANS },
  ]);
});

test('a restored phone has them, says once what it lacks, and asks to notify again', async () => {
  disk.reset();
  centre.reset();
  await openApp();
  expect(textOf('onboarding')).toContain('did not come along');
  await press('onboarding-next', 'onboarding-next', 'onboarding-finish');
  await reopenApp();
  expect([shown('session-card'), centre.status]).toEqual([true, 'granted']);
  expect([state().settings, state().runner]).toEqual([
    { ...DEFAULT_SETTINGS, ...PREFERENCES, onboarded: true, analyticsOn: false },
    { ...EMPTY_RUNNER, ...PLANS },
  ]);
});

test('damaged records get them back too', async () => {
  for (const key of ['advisor/settings', 'advisor/health/runner']) disk.items.set(key, '{');
  await relaunch();
  await relaunch();
  expect(state()).toMatchObject({ settings: { ...PREFERENCES, onboarded: true }, runner: PLANS });
});

test('a week that is not valid is left behind, and costs no preference', async () => {
  for (const [key, text] of Object.entries(userDefaults.values))
    userDefaults.values[key] = text.replace('"minutes":100', '"minutes":-1');
  disk.reset();
  await relaunch();
  expect(state()).toMatchObject({ phase: 'open', settings: PREFERENCES, runner: { week: null } });
});

test('Delete all data clears the backup', async () => {
  await advisor.deleteAll();
  await relaunch();
  expect(Object.values(userDefaults.values).join('')).toBe('');
  expect(state()).toMatchObject({ restored: false, settings: DEFAULT_SETTINGS });
  expect(state().runner).toEqual(EMPTY_RUNNER);
});
