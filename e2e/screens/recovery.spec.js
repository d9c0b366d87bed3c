import { expect, test } from '../support/fixtures.js';
import { captureScreenVariants } from '../support/screenshots.js';

test('Recovery after a storage error', async ({ openApp }) => {
  const page = await openApp({ email: 'new@example.org' });
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('injected storage error');
    };
  });

  await page.reload();

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreenVariants(page, 'recovery');
});
