import { expect, type Page } from '@playwright/test';

import { SCENARIO_NAMES } from '../src/preview/sample/scenarios';

export const MORNING = new Date('2026-06-17T07:12:00+01:00');

/** Waits afterwards, as a person would: a quicker second tap in the same place is ignored. */
export async function tap(page: Page, testId: string) {
  await page.getByTestId(testId).first().click();
  await page.waitForTimeout(370);
}

/** Opens a scenario at a fixed morning, and waits for its history to be filled in. */
export async function open(page: Page, scenario: string) {
  await page.clock.install({ time: MORNING });
  await page.goto(`/?scenario=${scenario}`);
  await settled(page);
}

export async function settled(page: Page) {
  await expect(page.getByTestId(/^(week-card|access-needed|health-problem)$/)).toBeAttached();
  await expect(page.getByTestId('spinner')).toHaveCount(0);
  await expect(page.getByTestId('fill-progress')).toHaveCount(0);
}

const after =
  (scenario: string, ...taps: string[]) =>
  async (page: Page) => {
    await open(page, scenario);
    for (const testId of taps) await tap(page, testId);
  };

const onboarding = (steps: number) => async (page: Page) => {
  await page.goto('/');
  await expect(page.getByTestId('onboarding')).toBeVisible();
  for (let step = 0; step < steps; step++) await tap(page, 'onboarding-next');
};

const SUBSCRIBE = ['tab-trends', 'locked-year', 'buy', 'period-week'];
const MANAGE = ['tab-settings', 'manage-subscription', 'buy', 'manage-subscription'];

/** Every screen and state, and how to reach it. */
export const VIEWS: Record<string, (page: Page) => Promise<void>> = {
  ...Object.fromEntries([0, 1, 2].map((step) => [`onboarding-${step + 1}`, onboarding(step)])),
  ...Object.fromEntries(SCENARIO_NAMES.map((name) => [`today-${name}`, after(name)])),
  'today-slow': async (page) => {
    await page.goto('/?scenario=slow');
    await expect(page.getByTestId('loading-ring')).toBeVisible();
  },
  'today-sent': after('easy', 'send-to-watch'),
  'today-tired': after('ready', 'feel-tired'),
  'today-sent-then-unwell': after('easy', 'send-to-watch', 'feel-unwell'),
  'today-adjusted': after('easy', 'send-to-watch', 'adjust', 'option-60', 'sheet-done'),
  'today-all-cautions': after('many-cautions', 'more-cautions'),
  'today-kept-quality': after('hard-yesterday', 'keep-quality'),
  'today-confirmed': after('my-week', 'feel-good'),
  'today-better': after('unwell', 'feel-better'),
  'today-left-out': after('ready', 'factor-hrv', 'leave-out-night', 'back'),
  'sheet-mark': after('hard-yesterday', 'correct-effort'),
  'today-swapped': after('my-week', 'day-wednesday', 'swap-day', 'swap-sunday'),
  'sheet-day': after('taper', 'day-sunday'),
  'sheet-swap': after('my-week', 'day-sunday', 'swap-day'),
  'sheet-race': after('race-day', 'day-wednesday'),
  'sheet-past-day': after('my-week', 'day-tuesday'),
  'week-proposed': after('ready', 'edit-week'),
  'week-race': after('taper', 'usual-week'),
  'week-race-error': async (page) => {
    await after('my-week', 'usual-week', 'edit-race', 'race-half')(page);
    await page.getByTestId('race-date').clear();
    await tap(page, 'save-race');
    await expect(page.getByTestId('race-error')).toContainText('That is not a date');
  },
  'week-off': after('ready', 'tab-settings', 'your-week'),
  'settings-max-hr': async (page) => {
    await after('ready', 'tab-settings', 'zone-4')(page);
    await page.getByTestId('max-hr').fill('300');
    await tap(page, 'save-max-hr');
    await expect(page.getByTestId('max-hr-error')).toBeVisible();
  },
  'sheet-adjust': after('rest', 'adjust', 'option-long'),
  'sheet-score': after('low-hrv', 'why-score'),
  'sheet-delete': after('ready', 'tab-settings', 'delete-all'),
  ...Object.fromEntries(
    ['hrv', 'rhr', 'sleep', 'load'].map((kind) => [
      `factor-${kind}`,
      after('rest', `factor-${kind}`),
    ]),
  ),
  'factor-learning': after('calibrating', 'factor-load'),
  'trends-free': after('ready', 'tab-trends'),
  'trends-empty': after('denied', 'tab-trends'),
  'trends-paid': after('ready', ...SUBSCRIBE),
  'trends-year': after('ready', ...SUBSCRIBE, 'period-year'),
  'trends-paid-new': after('calibrating', ...SUBSCRIBE),
  'trends-week-sheet': after('ready', ...SUBSCRIBE, 'half-year'),
  'trends-hrv-stopped': after('hrv-stopped', ...SUBSCRIBE),
  'trends-no-workouts': after('no-workouts', ...SUBSCRIBE, 'period-year'),
  'today-touched': after('ready', 'hrv-chart-plot'),
  'subscription-change': after('ready', ...MANAGE, 'plan-monthly'),
  'subscription-cancelled': after('ready', ...MANAGE, 'cancel-subscription', 'confirm-cancel'),
  'sheet-cancel': after('ready', ...MANAGE, 'cancel-subscription'),
  paywall: after('ready', 'tab-trends', 'period-year'),
  'paywall-error': after('ready', 'tab-trends', 'period-year', 'restore'),
  settings: after('ready', 'tab-settings', 'morning-notify'),
  'export-error': async (page) => {
    await open(page, 'ready');
    await page
      .getByTestId('export-file')
      .setInputFiles({ name: 'notes.xml', mimeType: 'text/xml', buffer: Buffer.from('hello') });
    await expect(page.getByTestId('export-error')).toBeVisible();
  },
  'storage-too-new': async (page) => {
    await page.addInitScript(() =>
      localStorage.setItem('advisor/settings', '{"version":99,"data":{}}'),
    );
    await page.goto('/');
    await expect(page.getByTestId('halted')).toBeVisible();
  },
};
