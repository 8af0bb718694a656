import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import { open, settled, tap } from './views';

const CASE = 'tests/fixtures/cases/load-spike.xml';

const choose = (page: Page, text: string) =>
  page
    .getByTestId('export-file')
    .setInputFiles({ name: 'export.xml', mimeType: 'text/xml', buffer: Buffer.from(text) });

test('an export shows the morning that replay prints, and survives a reload and a bad file', async ({
  page,
}) => {
  const printed = execFileSync(
    process.execPath,
    ['build/replay.js', CASE, '--tz', 'Europe/London'],
    { encoding: 'utf8' },
  );
  const [date, verdict, reason] = printed.split('\n');
  const showsIt = async () => {
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(date.split(' (')[0]);
    await expect(page.getByTestId('verdict-ring')).toContainText(verdict.split(', ')[1]);
    await expect(page.getByTestId('verdict-reason')).toHaveText(reason);
  };
  const xml = readFileSync(CASE, 'utf8');

  await page.goto('/?scenario=rest');
  await choose(page, xml);
  await showsIt();
  await page.reload();
  await showsIt();
  await choose(page, xml.slice(0, 5000));
  await expect(page.getByTestId('export-error')).toContainText(/cut off/i);
  await page.reload();
  await showsIt();

  await tap(page, 'tab-settings');
  await tap(page, 'switch-data');
  await settled(page);
  await expect(page.getByTestId('verdict-label')).toHaveText('Rest day');
});

test('the header says which morning it shows, and why later ones have no verdict', async ({
  page,
}) => {
  await open(page, 'ready');
  await choose(
    page,
    readFileSync(CASE, 'utf8').replace(/(?<=<ExportDate value=")[\d-]+/, '2026-06-25'),
  );
  await expect(page.getByTestId('today-date')).toHaveText(
    'Your export’s latest morning with a verdict. The 8 days after it have no overnight HRV.',
  );
});

test('what the runner said outlasts opening an export again, unless they give it up', async ({
  page,
}) => {
  const xml = readFileSync(CASE, 'utf8');
  const anotherYear = (year: number) => xml.replaceAll('2026-', `${year}-`);
  const showsWhatWasSaid = async () => {
    await expect(page.getByTestId('feel-tired')).toBeChecked();
    await expect(page.getByTestId('today-date')).toHaveText(
      'No verdict while a night is left out.',
    );
  };
  await open(page, 'ready');
  await choose(page, xml);
  await expect(page.getByTestId('open-export')).toHaveText('Open another');
  for (const control of ['feel-tired', 'factor-hrv', 'leave-out-night', 'back'])
    await tap(page, control);
  await showsWhatWasSaid();

  await choose(page, xml);
  await expect(page.getByTestId('toast')).toContainText('were kept');
  await showsWhatWasSaid();

  for (const year of [2023, 2026]) {
    await choose(page, anotherYear(year));
    await tap(page, 'export-keep');
    await expect(page.getByRole('heading', { level: 1 })).toContainText(`${year}`);
  }
  await showsWhatWasSaid();

  await choose(page, anotherYear(2023));
  await tap(page, 'cancel-export');
  await showsWhatWasSaid();

  await choose(page, anotherYear(2023));
  await tap(page, 'export-start-afresh');
  await expect(page.getByRole('heading', { level: 1 })).toContainText('2023');
  await choose(page, xml);
  await expect(page.getByRole('heading', { level: 1 })).toContainText('2026');
  await expect(page.getByTestId('feel-tired')).not.toBeChecked();
});

test('with storage full, an export says so and changes nothing', async ({ page }) => {
  await open(page, 'rest');
  await page.evaluate(() => {
    for (let size = 1 << 22; size > 100; size >>= 1) {
      try {
        localStorage.setItem(`filler-${size}`, 'x'.repeat(size));
      } catch {
        // A smaller one may still fit.
      }
    }
  });
  await choose(page, readFileSync(CASE, 'utf8'));
  await expect(page.getByTestId('export-error')).toContainText('storage is full');
  await expect(page.getByTestId('verdict-label')).toHaveText('Rest day');
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('export-');
});

test('unreadable rows are counted', async ({ page }) => {
  await open(page, 'ready');
  await choose(page, readFileSync(CASE, 'utf8').replace('value="50"', 'value="fifty"'));
  await expect(page.getByTestId('export-unreadable')).toContainText('1 row');
});

test('a large export shows progress and can be cancelled', async ({ page }) => {
  await page.goto('/?scenario=ready');
  await settled(page);
  await page.getByTestId('export-file').evaluate((input: HTMLInputElement) => {
    const rows = new Blob([
      ' <Record type="HKQuantityTypeIdentifierStepCount" value="1"/>\n'.repeat(500_000),
    ]);
    const files = new DataTransfer();
    files.items.add(
      new File(['<HealthData>\n', ...Array(300).fill(rows), '</HealthData>'], 'export.xml'),
    );
    input.files = files.files;
    input.dispatchEvent(new Event('change', { bubbles: true }));
  });
  await expect(page.getByTestId('export-progress')).toContainText(/[1-9]\d?%/);
  await tap(page, 'cancel-export');
  await expect(page.getByTestId(/^export-(progress|error)$/)).toHaveCount(0);
  await expect(page.getByText('Sample data')).toBeVisible();
});
