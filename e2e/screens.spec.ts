/** Every screen and state: accessible, unclipped, free of broken figures, and off the network. */
import { expect, test, type Page } from '@playwright/test';

import { launchOptions } from '../scripts/chromium';
import { VIEWS } from './views';

const AXE = require.resolve('axe-core/axe.min.js');

/** Waits until a sheet or a pressed control has stopped moving. */
async function stillness(page: Page) {
  const layout = () =>
    page.evaluate(() =>
      [...document.querySelectorAll('[data-testid]')]
        .map((node) => JSON.stringify(node.getBoundingClientRect()))
        .join(),
    );
  await page.evaluate(() => document.fonts.ready);
  await expect(async () => {
    const before = await layout();
    await page.waitForTimeout(250);
    expect(await layout()).toBe(before);
  }).toPass();
}

function layoutFaults() {
  const faults: string[] = [];
  const shown = (node: Element) => node.checkVisibility() && !node.closest('[aria-hidden="true"]');
  for (const control of document.querySelectorAll(
    '[role=button],[role=radio],[role=switch],[role=tab]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (shown(control) && Math.min(width, height) < 43.5)
      faults.push(`small target: ${control.textContent}`);
  }
  for (const text of document.querySelectorAll('[dir=auto], svg text')) {
    if (!shown(text)) continue;
    const range = document.createRange();
    range.selectNodeContents(text);
    const ink = range.getBoundingClientRect();
    const frame = (text.closest('svg') ?? text.parentElement!).getBoundingClientRect();
    const [left, right] = [Math.max(0, frame.left), Math.min(innerWidth, frame.right)];
    // A space at the end of a wrapped line hangs outside it, and draws nothing.
    const slack = parseFloat(getComputedStyle(text).fontSize) * 0.3;
    if (ink.width > 0 && (ink.left < left - 1 || ink.right > right + slack))
      faults.push(`clipped: ${text.textContent}`);
  }
  return faults;
}

const SMALL = { width: 320, height: 568 };

for (const [name, reach] of Object.entries(VIEWS)) {
  test(`${name} at 320 wide`, async ({ page, baseURL }) => {
    const problems: string[] = [];
    page.on('pageerror', ({ message }) => problems.push(message));
    page.on(
      'request',
      (request) => new URL(request.url()).origin !== baseURL && problems.push(request.url()),
    );
    await page.setViewportSize(SMALL);
    await reach(page);
    await stillness(page);
    expect(await page.evaluate(layoutFaults)).toEqual([]);
    expect(await page.locator('#root').innerHTML()).not.toMatch(/NaN|Infinity|undefined/);

    await page.addScriptTag({ path: AXE });
    const { violations } = await page.evaluate(() => (window as any).axe.run());
    expect(violations.map(({ id, nodes }: any) => `${id}: ${nodes[0].html.slice(0, 160)}`)).toEqual(
      [],
    );
    expect(problems).toEqual([]);
  });
}

test('with text at 200%, nothing is clipped at 320 wide', async ({ playwright, baseURL }) => {
  test.setTimeout(600_000);
  const args = [...launchOptions.args, '--blink-settings=defaultFontSize=32'];
  const browser = await playwright.chromium.launch({ ...launchOptions, args });
  for (const [name, reach] of Object.entries(VIEWS)) {
    const page = await browser.newPage({ baseURL, viewport: SMALL, timezoneId: 'Europe/London' });
    await reach(page);
    await stillness(page);
    if (name === 'today-ready')
      await expect(page.getByTestId('verdict-reason')).toHaveCSS('font-size', '30px');
    expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
    await page.close();
  }
  await browser.close();
});
