/** Today is 17 June 2026. */
import { billing, setClock, state } from '../support/phone';
import { openAppWith, press, reopenApp, shown, textOf, wait } from '../support/screens';

import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { FREE } from '@/storage/entitlement';
import { diary } from '../support/diary';

const IN_TRIAL =
  'Yearly. The free trial ends on 24 June 2026, and the plan then runs until 24 June 2027.';
const MANAGE = ['tab-settings', 'manage-subscription'];

async function comeBackAfter(days: number) {
  setClock(days, 9);
  await reopenApp();
}

/** Holds back the next answer of one call, and gives the function that lets it through. */
function holdBack(call: 'purchase' | 'getProducts', answer: () => Promise<any>) {
  let release = () => {};
  jest
    .spyOn(billing, call)
    .mockImplementationOnce(
      () => new Promise<any>((resolve) => (release = () => resolve(answer()))),
    );
  return () => release();
}

beforeEach(() => openAppWith(diary(-30)));
afterEach(() => jest.restoreAllMocks());

test('buying yearly is confirmed with the day the trial ends, and the trial does end', async () => {
  await press('tab-trends', 'locked-vo2', 'buy');
  expect(textOf('toast')).toContain(`You are subscribed\n${IN_TRIAL}`);
  expect(shown('vo2-trend')).toBe(true);
  await press('tab-settings');
  expect(textOf('manage-subscription')).toContain(IN_TRIAL);

  jest.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error('offline'));
  await comeBackAfter(8);
  await press('tab-settings');
  expect(textOf('manage-subscription')).toContain('Yearly. Open until 24 June 2027.');
});

test('a subscription outlives Delete all data', async () => {
  await press(...MANAGE, 'buy', 'delete-all', 'confirm-delete');
  await press('onboarding-next', 'onboarding-next', 'onboarding-finish', 'tab-settings');
  expect(textOf('manage-subscription')).toContain(IN_TRIAL);
});

test('changing plan starts the new one after the time already paid for', async () => {
  await press(...MANAGE, 'buy');
  await comeBackAfter(30);
  await press(...MANAGE);
  expect(shown('buy')).toBe(false);
  await press('plan-monthly');
  expect(textOf('plan-start')).toContain('Monthly would start on 24 June 2027.');
  await press('buy');
  expect(textOf('paywall-result')).toContain('Plan changed.');
  expect(textOf('subscription-status')).toContain(
    'Monthly from 24 June 2027. Open until 24 July 2027.',
  );
  await press('plan-yearly');
  expect(shown('paywall-result')).toBe(false);
});

test('changing plan in the trial keeps the trial, and a subscriber is offered none', async () => {
  await press(...MANAGE, 'buy', 'manage-subscription', 'plan-monthly', 'buy');
  expect(textOf('subscription-status')).toContain(
    'Monthly. The free trial ends on 24 June 2026, and the plan then runs until 24 July 2026.',
  );
  expect(textOf('plan-yearly')).toBe('Yearly\n$29.99 a year');
});

test.each([
  ['in the trial keeps the trial', 0, '24 June 2026'],
  ['after it keeps the year', 8, '24 June 2027'],
])('cancelling %s', async (_, days, end) => {
  await press(...MANAGE, 'buy');
  await comeBackAfter(days);
  await press(...MANAGE, 'cancel-subscription');
  expect(textOf('cancel-sheet')).toContain(`stay open until ${end}`);
  await press('confirm-cancel');
  expect(textOf('paywall-result')).toContain('Subscription cancelled.');
  expect(textOf('subscription-status')).toContain(`Cancelled. Open until ${end}.`);
  expect([shown('cancel-subscription'), state().entitlement.pro]).toEqual([false, true]);
});

test('cancelling asks first, and Restore does not undo it', async () => {
  await press(...MANAGE, 'buy', 'manage-subscription', 'cancel-subscription', 'keep-subscription');
  expect([shown('cancel-sheet'), state().entitlement.plan]).toEqual([false, 'yearly']);
  await press('cancel-subscription', 'confirm-cancel', 'restore');
  expect(textOf('paywall-result')).toContain('still cancelled, and ends on 24 June 2026.');
  expect(textOf('paywall')).not.toContain('restored');
});

describe('a yearly plan that waits for a month to run out', () => {
  beforeEach(() =>
    press(...MANAGE, 'plan-monthly', 'buy', 'manage-subscription', 'plan-yearly', 'buy'),
  );

  test('is dropped by changing back, also after a relaunch', async () => {
    await comeBackAfter(1);
    await press(...MANAGE, 'plan-monthly');
    expect(textOf('plan-start')).toBe('Monthly would stay your plan, open until 17 July 2026.');
    await press('buy');
    expect(textOf('subscription-status')).toContain('Monthly. Open until 17 July 2026.');
  });

  test('is dropped by cancelling, however often it is taken up again', async () => {
    await press('cancel-subscription', 'confirm-cancel', 'buy', 'plan-monthly', 'buy');
    expect(textOf('subscription-status')).toContain('Open until 17 August 2026.');
    await press('cancel-subscription', 'confirm-cancel');
    expect(textOf('subscription-status')).toContain('Cancelled. Open until 17 July 2026.');
  });

  test('is paid time once it has started', async () => {
    await comeBackAfter(31);
    await press(...MANAGE);
    expect(textOf('subscription-status')).toContain('Yearly. Open until 17 July 2027.');
    await press('cancel-subscription', 'confirm-cancel');
    expect(textOf('subscription-status')).toContain('Cancelled. Open until 17 July 2027.');
  });
});

describe.each([
  ['by Back', () => press('back'), () => press('manage-subscription')],
  ['by a link', () => act(async () => router.push('/')), () => act(async () => router.back())],
])('leaving the Paywall %s', (_, leave, comeBack) => {
  test.each([
    ['that it showed', 30_000],
    ['that comes afterwards', 0],
  ])('forgets an error %s', async (_, waited) => {
    holdBack('purchase', async () => FREE);
    await press(...MANAGE, 'buy');
    await wait(waited);
    expect(shown('paywall-error')).toBe(waited > 0);
    await leave();
    await wait(30_000);
    await comeBack();
    expect([shown('paywall'), shown('paywall-error')]).toEqual([true, false]);
  });
});

test('Restore says what it found', async () => {
  await press(...MANAGE, 'restore');
  expect(textOf('paywall-error')).toContain('no active subscription');
  await billing.purchase('monthly');
  await press('restore');
  expect(textOf('toast')).toContain('Subscription restored\nMonthly. Open until 17 July 2026.');
  await press('manage-subscription', 'restore');
  expect(screen).toHavePathname('/paywall');
  expect(textOf('paywall-result')).toContain('Subscription restored.');
});

test('there is no second trial, whatever was bought in between', async () => {
  await press(...MANAGE, 'buy');
  await comeBackAfter(380);
  await press(...MANAGE);
  expect(textOf('subscription-status')).toContain('ended on 24 June 2027');
  expect(textOf('buy')).toBe('Subscribe for $29.99');
  await press('plan-monthly', 'buy');
  await comeBackAfter(420);
  await press(...MANAGE, 'buy');
  expect(textOf('manage-subscription')).toContain('Yearly. Open until 11 August 2028.');
  expect(state().entitlement.inTrial).toBe(false);
});

describe('a store that does not answer', () => {
  test('gives an error after a time, and another try that is not bought twice', async () => {
    const release = holdBack('purchase', () => billing.purchase('yearly'));
    await press(...MANAGE, 'buy');
    expect(screen.getByTestId('buy')).toBeBusy();
    await wait(30_000);
    expect(textOf('paywall-error')).toContain('has not answered');
    await press('buy');
    release();
    await wait();
    expect(textOf('manage-subscription')).toContain(IN_TRIAL);
  });

  test('has its late answer taken and confirmed', async () => {
    const release = holdBack('purchase', () => billing.purchase('yearly'));
    await press(...MANAGE, 'buy');
    await wait(30_000);
    release();
    await wait();
    expect(screen).toHavePathname('/settings');
    expect(textOf('toast')).toContain(IN_TRIAL);
  });

  test('can be asked for its prices again', async () => {
    holdBack('getProducts', async () => []);
    await press(...MANAGE);
    await wait(30_000);
    expect(shown('no-prices')).toBe(true);
    await press('retry-prices');
    expect(textOf('buy')).toBe('Start 7-day free trial');
  });

  test('does not undo a purchase with its answer to the check at launch', async () => {
    let answer = () => {};
    jest
      .spyOn(billing, 'getEntitlement')
      .mockReturnValueOnce(new Promise((resolve) => (answer = () => resolve(FREE))));
    await reopenApp();
    await press(...MANAGE, 'buy');
    answer();
    await wait();
    expect(textOf('manage-subscription')).toContain(IN_TRIAL);
  });
});

test('the Paywall links to the privacy policy and the terms', async () => {
  await press(...MANAGE);
  expect(textOf('paywall')).toContain('Privacy policy\nTerms of use');
});
