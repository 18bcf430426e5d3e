import { captureScreen, expect, test } from '../support/browser/fixtures.js';

test('settings', async ({ app, page }) => {
  await app.signInAsPremium();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign out and delete everything?')).toBeVisible();
  await captureScreen(page, 'settings-sign-out');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: /Replace key/ }).click();
  await expect(page.getByText('Use this key')).toBeVisible();
  await captureScreen(page, 'replace-key');
});
