/** Every screen and state with text at 200%, on the smallest phone. */
import { expect, test } from '@playwright/test';

import { launchOptions } from '../scripts/chromium';
import { layoutFaults, SMALL, stillness } from './layout';
import { VIEWS } from './views';

test.use({
  viewport: SMALL,
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--blink-settings=defaultFontSize=32'],
  },
});

for (const [name, reach] of Object.entries(VIEWS)) {
  test(`${name}: nothing is clipped`, async ({ page }) => {
    await reach(page);
    await stillness(page);
    if (name === 'today-ready')
      await expect(page.getByTestId('verdict-reason')).toHaveCSS('font-size', '30px');
    expect(await page.evaluate(layoutFaults)).toEqual([]);
  });
}
