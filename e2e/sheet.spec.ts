/** The real sheet library, which Jest replaces with its mock. */
import { expect, test } from '@playwright/test';

import { stillness } from './layout';
import { open, tap } from './views';

test('a sheet can be closed before it has opened, takes the focus and gives it back', async ({
  page,
}) => {
  await open(page, 'ready');
  await tap(page, 'tab-settings');
  const [opener, sheet] = [page.getByTestId('delete-all'), page.getByTestId('delete-sheet')];
  await opener.press('Enter');
  await expect(sheet.getByRole('heading')).toBeFocused();
  await stillness(page);
  await sheet.getByRole('heading').hover();
  await page.mouse.down();
  await page.mouse.move(200, 850, { steps: 10 });
  await page.mouse.up();
  await expect(sheet).toHaveCount(0);
  await expect(opener).toBeFocused();

  await opener.evaluate(async (button: HTMLElement) => {
    button.click();
    await Promise.resolve();
    document.dispatchEvent(new KeyboardEvent('keydown', { key: 'Escape' }));
  });
  await expect(sheet).toHaveCount(0);
  await tap(page, 'delete-all');
  await expect(page.getByTestId('cancel-delete')).toBeInViewport({ ratio: 1 });
});
