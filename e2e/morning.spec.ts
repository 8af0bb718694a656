import { expect, test, type Page } from '@playwright/test';

import { open, settled, tap } from './views';

const title = (page: Page) => page.getByTestId('session-title');

test.describe('each scenario opens straight on Today', () => {
  for (const [scenario, testId, text] of [
    ['ready', 'verdict-label', 'Ready to train'],
    ['easy', 'verdict-label', 'Easy run'],
    ['rest', 'verdict-label', 'Rest day'],
    ['calibrating', 'verdict-reason', 'Calibrating, 4 of 7'],
    ['no-reading', 'verdict-reason', 'No overnight reading yet'],
    ['denied', 'access-needed', 'Health access needed'],
    ['load-spike', 'factor-load', 'Spike'],
    ['hard-yesterday', 'caution-hard-yesterday', 'You ran 2 h 05 yesterday'],
  ]) {
    test(scenario, async ({ page }) => {
      await open(page, scenario);
      await expect(page.getByTestId(testId)).toContainText(text);
      await expect(page.getByText('Sample data')).toBeVisible();
    });
  }
});

test('onboarding leads to Today, whose verdict, reason and session fit the first screen', async ({
  page,
}) => {
  await page.goto('/');
  for (const step of ['next', 'next', 'finish']) await tap(page, `onboarding-${step}`);
  for (const testId of ['verdict-ring', 'verdict-reason', 'session-title']) {
    await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 1 });
  }
});

test('a check-in steps the session down, leaves the verdict, and can be taken back', async ({
  page,
}) => {
  await open(page, 'ready');
  await tap(page, 'feel-tired');
  await expect(title(page)).toHaveText('Easy run');
  await expect(page.getByTestId('verdict-label')).toHaveText('Ready to train');
  await tap(page, 'feel-unwell');
  await expect(title(page)).toHaveText('Day off');
  await expect(page.getByTestId('session-changed')).toContainText('clinician');
  await tap(page, 'feel-better');
  await expect(title(page)).toHaveText('5 × 3 min intervals');
});

test('adjust, send, adjust again, relaunch, undo', async ({ page }) => {
  await open(page, 'easy');
  const landing = await page.getByTestId('load-ring').innerText();
  await tap(page, 'adjust');
  await tap(page, 'option-60');
  await tap(page, 'sheet-done');
  await expect(page.getByTestId('load-ring')).not.toHaveText(landing, { useInnerText: true });
  await tap(page, 'send-to-watch');
  await expect(page.getByTestId('would-send')).toContainText(/no watch attached.*45 min in zone 2/);

  await tap(page, 'adjust');
  await tap(page, 'option-walk');
  await tap(page, 'sheet-done');
  await expect(page.getByTestId('send-to-watch')).toContainText('Send again');
  await tap(page, 'send-to-watch');
  await expect(page.getByTestId('would-send')).toContainText('Walk');

  await page.reload();
  await settled(page);
  await tap(page, 'refresh');
  await expect(title(page)).toHaveText('Walk');
  await expect(page.getByTestId('send-to-watch')).toContainText(/Sent 07:1\d/);
  await tap(page, 'undo-adjust');
  await expect(title(page)).toHaveText('Easy run');
});

test('a caution leads with the easy run, which can be sent, and quality is one tap away', async ({
  page,
}) => {
  await open(page, 'many-cautions');
  await expect(title(page)).toHaveText('Easy run');
  await expect(page.getByTestId('send-to-watch')).toBeVisible();
  await expect(page.getByTestId(/^caution-/)).toHaveCount(1);
  await tap(page, 'more-cautions');
  await expect(page.getByTestId(/^caution-/)).toHaveCount(2);
  await tap(page, 'keep-quality');
  await expect(title(page)).toHaveText('5 × 3 min intervals');
  await tap(page, 'run-easy');
  await expect(title(page)).toHaveText('Easy run');
});

for (const gap of [60, 250]) {
  test(`a second tap after ${gap} ms does nothing, wherever it lands`, async ({ page }) => {
    let timestamp = Date.now() / 1000;
    // With the events' own times, so that a busy machine cannot stretch the gap.
    async function doubleTap(testId: string) {
      await page.getByTestId(testId).scrollIntoViewIfNeeded();
      const box = (await page.getByTestId(testId).boundingBox())!;
      const place = {
        x: box.x + box.width / 2,
        y: box.y + box.height / 2,
        button: 'left',
        clickCount: 1,
      } as const;
      const session = await page.context().newCDPSession(page);
      for (const step of [5, gap / 1000]) {
        timestamp += step;
        for (const type of ['mousePressed', 'mouseReleased'] as const)
          await session.send('Input.dispatchMouseEvent', { type, timestamp, ...place });
        await page.waitForTimeout(300);
      }
    }
    // On the real clock, since the test clock rewrites those times.
    await page.goto('/?scenario=ready');
    await settled(page);
    await doubleTap('feel-tired');
    await expect(page.getByTestId('feel-tired')).toBeChecked();
    await doubleTap('adjust');
    await expect(page.getByTestId('adjust-sheet')).toBeInViewport();
    await page.keyboard.press('Escape');
    await expect(page.getByTestId('adjust-sheet')).toHaveCount(0);
    await page.getByTestId('tab-trends').press('Enter');
    await doubleTap('locked-week');
    await expect(page.getByTestId('buy')).toBeVisible();
  });
}

test('a sheet closes from its backdrop, and opens again', async ({ page }) => {
  await open(page, 'easy');
  await tap(page, 'why-score');
  await expect(page.getByTestId('score-sheet')).toBeInViewport();
  await page.mouse.click(30, 30);
  await expect(page.getByTestId('score-sheet')).toHaveCount(0);
  await tap(page, 'adjust');
  await expect(page.getByTestId('adjust-sheet')).toBeInViewport();
});

test('a reload the next day continues the scenario', async ({ page }) => {
  await open(page, 'calibrating');
  await page.clock.fastForward('24:00:00');
  await page.reload();
  await expect(page.getByTestId('verdict-reason')).toContainText('Calibrating, 5 of 7');
});

test('at 3 in the morning the sample runner’s night has ended', async ({ page }) => {
  await page.clock.install({ time: new Date('2026-06-17T03:00:00+01:00') });
  await page.goto('/?scenario=easy');
  await expect(page.getByTestId('verdict-label')).toHaveText('Easy run');
  await tap(page, 'factor-sleep');
  await expect(page.getByTestId('factor-detail')).toContainText(/to 0[0-3]:\d\d/);
});

test('the preview never speaks of your watch', async ({ page }) => {
  await open(page, 'easy');
  for (const step of ['send-to-watch', 'feel-unwell', 'tab-settings']) {
    await tap(page, step);
    await expect(page.locator('#root')).not.toContainText(/your watch/i);
  }
});

test('the next day starts without yesterday’s choices', async ({ page }) => {
  await open(page, 'easy');
  await tap(page, 'feel-tired');
  await tap(page, 'send-to-watch');
  await expect(page.getByTestId('would-send')).toBeVisible();
  await page.clock.fastForward('24:00:00');
  await expect(page.getByTestId('today-date')).toHaveText('Thursday 18 June');
  await expect(page.getByTestId('feel-tired')).not.toBeChecked();
  await expect(page.getByTestId(/^(session-changed|would-send|stale-on-watch)$/)).toHaveCount(0);
});

test('a purchase returns to the card that was tapped, and outlives Delete all data', async ({
  page,
}) => {
  await open(page, 'ready');
  for (const step of ['tab-trends', 'locked-sleep', 'buy']) await tap(page, step);
  await expect(page.getByTestId('sleep-owed-week')).toBeInViewport();
  for (const step of ['tab-settings', 'delete-all', 'confirm-delete']) await tap(page, step);
  await expect(page.getByTestId('onboarding')).toBeVisible();
  await page.goto('/trends');
  await expect(page.getByTestId('trends-empty')).toBeVisible();
  await page.goto('/settings');
  for (const step of ['onboarding-next', 'onboarding-next', 'onboarding-finish', 'tab-settings'])
    await tap(page, step);
  await expect(page.getByTestId('manage-subscription')).toContainText('Yearly');
});
