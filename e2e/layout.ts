import { expect, type Page } from '@playwright/test';

/** Waits until a sheet or a pressed control has stopped moving. */
export async function stillness(page: Page) {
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

export function layoutFaults() {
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

export const SMALL = { width: 320, height: 568 };
export const IPHONE = { width: 393, height: 852, top: 59, bottom: 34 };
export const SMALLER_IPHONE = { width: 375, height: 812, top: 50, bottom: 34 };

/** Gives an open page that size and those safe areas, and waits until it has made room for them. */
export async function setPhone(page: Page, { width, height, top, bottom }: typeof IPHONE) {
  const session = await page.context().newCDPSession(page);
  await page.setViewportSize({ width, height });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });
  await expect(page.locator('[role=main]').last()).toHaveCSS('padding-top', `${top}px`);
}
