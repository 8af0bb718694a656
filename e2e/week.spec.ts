/** The runner's own week. The morning is a Wednesday. */
import { expect, test, type Page } from '@playwright/test';

import { open, settled, tap } from './views';

const title = (page: Page) => page.getByTestId('session-title');

async function taps(page: Page, ...testIds: string[]) {
  for (const testId of testIds) await tap(page, testId);
}

async function nextDay(page: Page, date: string, after = '24:00:00') {
  await page.clock.fastForward(after);
  await expect(page.getByTestId('today-date')).toHaveText(date);
  await settled(page);
}

test('the learned week is proposed once, and one tap accepts it', async ({ page }) => {
  await open(page, 'easy');
  await expect(page.getByTestId('week-proposal')).toContainText('Your usual week?');
  await tap(page, 'accept-week');
  await expect(page.getByTestId('if-good')).toContainText('Tap Good');
  await expect(page.getByTestId('session-keep')).toContainText('Sunday’s long run');
  await tap(page, 'feel-good');
  await page.reload();
  await settled(page);
  await expect(title(page)).toHaveText('5 × 3 min intervals');
  await expect(page.getByTestId('week-proposal')).toHaveCount(0);
});

test('a week is edited, switched off, and comes back as it was', async ({ page }) => {
  await open(page, 'ready');
  await taps(page, 'edit-week', 'week-wednesday-easy');
  await page.getByTestId('week-wednesday-minutes-more').click({ clickCount: 3, delay: 20 });
  await tap(page, 'use-proposed-week');
  await expect(page.getByTestId('session-card')).toContainText('Easy run50 min');

  await taps(page, 'tab-settings', 'your-week', 'use-week', 'back', 'tab-today');
  await expect(title(page)).toHaveText('5 × 3 min intervals');
  await expect(page.getByTestId('week-proposal')).toHaveCount(0);
  await taps(page, 'tab-settings', 'your-week', 'use-week');
  await expect(page.getByTestId('week-wednesday-minutes')).toHaveText('50 min');
});

test('a runner with no history sets a week by hand', async ({ page }) => {
  await open(page, 'no-workouts');
  await taps(page, 'tab-settings', 'your-week', 'use-week', 'back', 'tab-today');
  await expect(title(page)).toHaveText('Day off');
});

test('a long run that gives way moves to the next easy day, and goes to the watch', async ({
  page,
}) => {
  await open(page, 'my-week');
  await taps(
    page,
    'day-wednesday',
    'plan-long',
    'plan-150',
    'sheet-done',
    'day-sunday',
    'plan-easy',
    'sheet-done',
    'feel-tired',
  );
  await expect(page.getByTestId('session-move')).toContainText('Today’s long run, to tomorrow');
  await nextDay(page, 'Thursday 18 June');
  await expect(title(page)).toHaveText('Long run');
  await expect(page.getByTestId(/^training-(gave-way|moved)$/)).not.toHaveCount(0);
  await tap(page, 'send-to-watch');
  await expect(page.getByTestId('would-send')).toContainText('Long run');
});

test('Unwell lasts across a relaunch and midnight, and easy days follow it', async ({ page }) => {
  await open(page, 'ready');
  await tap(page, 'feel-unwell');
  await page.reload();
  await settled(page);
  await expect(title(page)).toHaveText('Day off');
  await nextDay(page, 'Thursday 18 June', '17:00:00');
  await expect(page.getByTestId('ailment')).toHaveText('Unwell, day 2');
  await nextDay(page, 'Friday 19 June', '31:00:00');
  await expect(title(page)).toHaveText('Day off');
  await tap(page, 'feel-better');
  await expect(page.getByTestId('feel-unwell')).not.toBeChecked();
  await expect(page.getByTestId('session-keep')).toContainText('at most 45 min, through tomorrow');
});

test('a day is changed, two are swapped, and each is undone with one tap', async ({ page }) => {
  await open(page, 'my-week');
  const day = (name: string) => page.getByTestId(`day-${name}`);
  await taps(page, 'day-friday', 'plan-easy', 'plan-30', 'sheet-done');
  await expect(day('friday')).toContainText('Easy30m');
  await tap(page, 'undo-plan');
  await expect(day('friday')).toContainText('Off');

  await taps(
    page,
    'day-sunday',
    'swap-day',
    'swap-saturday',
    'day-wednesday',
    'swap-day',
    'swap-friday',
  );
  await expect(title(page)).toHaveText('Day off');
  await expect(page.getByTestId('verdict-sequel')).toHaveText('your plan: a day off');
  await tap(page, 'undo-plan');
  await page.reload();
  await settled(page);
  await expect(title(page)).toHaveText('Easy run');
  await expect(page.getByTestId('session-keep')).toContainText('Saturday’s long run');
});

test('Injured lasts across a relaunch, and a graded return follows it', async ({ page }) => {
  await open(page, 'injured');
  await page.reload();
  await settled(page);
  await expect(page.getByTestId('ailment')).toHaveText('Injured, day 6');
  await tap(page, 'feel-better');
  await expect(page.getByTestId('session-card')).toContainText(
    'Day 1 of 5 back. Half length for now.',
  );
  await tap(page, 'feel-injured');
  await page.reload();
  await settled(page);
  await nextDay(page, 'Thursday 18 June');
  await expect(page.getByTestId('ailment')).toHaveText('Injured, day 7');
  await expect(title(page)).toHaveText('Day off');
});

test('a race is set, tapered for, run and recovered from, and then clears itself', async ({
  page,
}) => {
  await open(page, 'my-week');
  await taps(page, 'usual-week', 'edit-race', 'race-half');
  await page.getByTestId('race-date').fill('2026-06-21');
  await taps(page, 'save-race', 'back');
  await expect(page.getByTestId('session-why')).toContainText('Your half marathon is in 4 days');
  await nextDay(page, 'Friday 19 June', '48:00:00');
  await nextDay(page, 'Sunday 21 June', '48:00:00');
  await expect(title(page)).toHaveText('Race');
  await nextDay(page, 'Tuesday 23 June', '48:00:00');
  await expect(page.getByTestId('session-keep')).toContainText('Runs easy and at most 45 min');
  await tap(page, 'usual-week');
  await expect(page.getByTestId('race-card')).toContainText('Add a race');
});
