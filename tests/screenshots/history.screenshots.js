import { HOUR_MS } from '@rackyield/core';
import { captureScreen, expect, test, TEST_KEYS } from '../support/browser/fixtures.js';
import { getMachineItem } from '../support/browser/fleet.js';

const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function openHistory(page, machineName) {
  await getMachineItem(page, machineName).click();
  await selectOption(page, 'History');
}

async function openPricing(page) {
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await selectOption(page, 'Pricing');
}

test('history in Demo Mode', async ({ app, page }) => {
  await app.enterDemoMode();
  await openHistory(page, 'lab-01');
  await selectOption(page, '30 d');
  await page.getByText('Price changed').click();
  await page.getByRole('radio', { name: 'History' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'history-month');
  await selectOption(page, '1 y');
  await captureScreen(page, 'history-year');
  await selectOption(page, 'Money');
  await expect(page.getByText(/rented over/).first()).toBeVisible();
  await captureScreen(page, 'machine-money');
});

test('history before it has data', async ({ app, page, backend }) => {
  await app.signIn();
  await openHistory(page, 'atlas-01');
  await captureScreen(page, 'history-locked');
  backend.billing.grantPremium();
  await page.getByRole('button', { name: 'Set up alerts' }).waitFor();
  await captureScreen(page, 'history-not-set-up');
  await page.getByRole('button', { name: 'Set up alerts' }).click();
  await page.getByRole('switch', { name: 'Is rented' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Machines checked')).toBeVisible();

  await page.getByRole('tab', { name: 'Fleet' }).click();
  await openHistory(page, 'atlas-01');
  await expect(page.getByText('Nothing recorded')).toBeVisible();
  await captureScreen(page, 'history-empty');

  const rows = backend.marketplace.getMachineRows(TEST_KEYS.fleet);
  backend.notificationServer.addHistory(rows, Date.now() - 9 * HOUR_MS, Date.now() - 5 * HOUR_MS);
  backend.notificationServer.addHistory(rows, Date.now() - 2 * HOUR_MS, Date.now());
  await selectOption(page, '24 h');
  await expect(page.getByText('Blank stretches')).toBeVisible();
  await captureScreen(page, 'history-first-day');

  backend.notificationServer.setUnreachable('getHistory');
  await selectOption(page, '30 d');
  await expect(page.getByText('History did not load')).toBeVisible();
  await captureScreen(page, 'history-failed');
});

test('pricing in Demo Mode', async ({ app, page }) => {
  await app.enterDemoMode();
  await openPricing(page);
  await expect(page.getByText(/Market updated/)).toBeVisible();
  await captureScreen(page, 'pricing');
  await page.getByRole('button', { name: /^RTX 4090/ }).click();
  await captureScreen(page, 'pricing-model');
});

test('pricing without the market’s figures', async ({ app, page, backend }) => {
  backend.marketplace.setFailure('marketHistory', 'rateLimited');
  await app.signInAsPremium();
  await openPricing(page);
  await expect(page.getByText('Market figures did not load')).toBeVisible();
  await captureScreen(page, 'pricing-failed');
});
