/** Every screen and state: accessible, unclipped, free of broken figures, and off the network. */
import { expect, test } from '@playwright/test';

import { layoutFaults, SMALL, stillness } from './layout';
import { VIEWS } from './views';

const AXE = require.resolve('axe-core/axe.min.js');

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
