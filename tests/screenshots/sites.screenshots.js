import { pressButton } from '../support/browser/earnings.js';
import { captureScreen, expect, test, TEST_KEYS } from '../support/browser/fixtures.js';
import { openSites } from '../support/browser/sites.js';

const pressRow = (page, name) => page.getByRole('button', { name }).click();

test('sites from suggestions', async ({ app, page }) => {
  await app.signInAsPremium(TEST_KEYS.sites);
  await openSites(page);
  await captureScreen(page, 'sites-suggested');
  await pressRow(page, 'Add Berlin');
  await page.getByLabel('Electricity').fill('€0,28');
  await pressButton(page, 'Save');
  await captureScreen(page, 'site-editor-errors');
  await page.getByLabel('Exchange rate').fill('1,09');
  await pressButton(page, 'Currency, EUR');
  await captureScreen(page, 'site-currency');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Save');
  await captureScreen(page, 'sites-partial');
});

test('sites in Demo Mode', async ({ app, page }) => {
  await app.enterDemoMode();
  await openSites(page);
  await captureScreen(page, 'sites');
  await pressRow(page, 'Berlin');
  await captureScreen(page, 'site-editor');
});

test('a site among 600 machines', async ({ app, page }) => {
  await app.signInAsPremium(TEST_KEYS.large);
  await openSites(page);
  await pressButton(page, 'New site');
  await page.getByLabel('Search machines').fill('oslo');
  await pressButton(page, 'Select all');
  await expect(page.getByText(/^\d{2,3} machines · /)).toBeVisible();
  await captureScreen(page, 'site-editor-large');
});

test('sites with one machine, and on the free plan', async ({ app, page, backend }) => {
  await app.signInAsPremium(TEST_KEYS.new);
  await openSites(page);
  await captureScreen(page, 'sites-empty');
  await pressButton(page, 'New site');
  await captureScreen(page, 'site-editor-new');
  backend.billing.lapse();
  await expect(page.getByText('Run each location as one').last()).toBeVisible();
  await captureScreen(page, 'sites-locked');
});
