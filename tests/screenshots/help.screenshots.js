import { captureScreen, test } from '../support/browser/fixtures.js';

test('help', async ({ app, page }) => {
  await app.signIn();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Help' }).click();
  await page.getByRole('button', { name: 'Why did I not get an alert?' }).click();
  await captureScreen(page, 'help');
});
