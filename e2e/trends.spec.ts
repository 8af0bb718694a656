/** What only a browser can show of Trends: where a touch lands. */
import { expect, test, type Page } from '@playwright/test';

import { open, tap } from './views';

async function subscribe(page: Page, card: string) {
  await open(page, 'ready');
  for (const testId of ['tab-trends', `locked-${card}`, 'buy']) await tap(page, testId);
}

test('dragging along a line chart shows each night, and so do the arrow keys', async ({ page }) => {
  await open(page, 'ready');
  await tap(page, 'tab-trends');
  const [card, plot] = [page.getByTestId('trends-hrv'), page.getByTestId('trends-hrv-plot')];
  await expect(card).toContainText('62 msNight to Wed 17 Jun');
  await plot.hover({ position: { x: 5, y: 50 } });
  await page.mouse.down();
  await expect(card).toContainText('Night to Thu 4 Jun');
  await plot.hover({ position: { x: 136, y: 50 } });
  await page.mouse.up();
  await expect(card).toContainText('63 msNight to Wed 10 Jun');
  await card.getByRole('slider').press('ArrowLeft');
  await expect(card.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    /^Night to Tue 9 Jun: \d+ ms/,
  );
});

test('a week of the year opens where it is tapped, or from the keyboard', async ({ page }) => {
  await subscribe(page, 'year');
  const sheet = page.getByTestId('week-sheet');
  await page.getByTestId('half-year').last().press('Enter');
  await expect(sheet).toContainText('15 Jun – 21 Jun 2026');
  await expect(sheet.getByTestId('strip-day')).toHaveCount(3);
  await expect(page.getByTestId('later-week')).toBeDisabled();
  await tap(page, 'close-sheet');
  await expect(sheet).toHaveCount(0);

  await page
    .getByTestId('half-year')
    .first()
    .click({ position: { x: 105, y: 50 } });
  await expect(sheet).toContainText('18 Aug – 24 Aug 2025');
  await expect(page.getByTestId('year-of-verdicts')).toContainText(
    'JulAugSepOctNovDecJanFebMarAprMayJun',
  );
});

test('a purchase returns to its card, clear of the confirmation', async ({ page }) => {
  await subscribe(page, 'load');
  await expect(page.getByTestId('load-trend')).toBeInViewport({ ratio: 1 });
  const toast = (await page.getByTestId('toast').boundingBox())!;
  const card = (await page.getByTestId('load-trend').boundingBox())!;
  expect(card.y).toBeGreaterThan(toast.y + toast.height);
});
