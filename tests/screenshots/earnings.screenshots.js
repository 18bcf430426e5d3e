import { DAY_MS } from '@rackyield/core';
import { captureScreen, expect, test, TEST_KEYS } from '../support/browser/fixtures.js';
import { getMachineItem } from '../support/browser/fleet.js';
import {
  openEarnings,
  pressButton,
  selectOption,
  waitForAllTimeTotal,
} from '../support/browser/earnings.js';

test('earnings and statement in Demo Mode', async ({ app, page }) => {
  await app.enterDemoMode();
  await openEarnings(page);
  await waitForAllTimeTotal(page);
  await expect(page.getByTestId('earnings-change')).toBeVisible();
  await captureScreen(page, 'earnings-demo');
  await page.getByRole('slider').click();
  await captureScreen(page, 'earnings-selected-day');
  await pressButton(page, 'Export statement');
  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
  await captureScreen(page, 'statement');
  await page.getByRole('button', { name: /Business details/ }).click();
  await page.getByLabel('Business name').fill('Nordlicht Compute GmbH');
  await captureScreen(page, 'statement-business');
  await page.getByLabel('Start date').fill('2020-01-01');
  await expect(page.getByText('A statement covers 366 days at most')).toBeVisible();
  await captureScreen(page, 'statement-invalid-period');
});

test('periods and payouts in Demo Mode', async ({ app, page }) => {
  await app.enterDemoMode();
  await openEarnings(page);
  await selectOption(page, 'Month');
  await pressButton(page, 'Previous month');
  await expect(page.getByTestId('earnings-change')).toBeVisible();
  await captureScreen(page, 'earnings-last-month');
  await selectOption(page, 'All');
  await pressButton(page, 'By site');
  await captureScreen(page, 'earnings-all-time-by-site');
  await selectOption(page, 'Payouts');
  await expect(page.getByTestId('payout-row').first()).toBeVisible();
  await captureScreen(page, 'payouts');
});

test('payouts of a new account', async ({ app, page }) => {
  await app.signInAsPremium(TEST_KEYS.new);
  await openEarnings(page);
  await selectOption(page, 'Payouts');
  await expect(page.getByText('No payouts yet')).toBeVisible();
  await captureScreen(page, 'payouts-none');
});

test('payouts that fail', async ({ app, page, backend }) => {
  backend.marketplace.setFailure('invoices', 'unsuccessfulBody');
  await app.signInAsPremium();
  await openEarnings(page);
  await selectOption(page, 'Payouts');
  await expect(page.getByText('Payouts could not be loaded.')).toBeVisible();
  await captureScreen(page, 'payouts-failed');
});

test('earnings from an old cache', async ({ app, page, backend }) => {
  await app.signInAsPremium();
  await openEarnings(page);
  await waitForAllTimeTotal(page);
  backend.marketplace.setFailure('earnings', 'rateLimited');
  await page.clock.setSystemTime(Date.now() + 3 * DAY_MS);
  await page.reload();
  await openEarnings(page);
  await expect(page.getByText('Too many requests').last()).toBeVisible();
  await captureScreen(page, 'earnings-old-cache');
});

const ACCOUNTS = [
  { name: 'earnings-irregular', apiKey: TEST_KEYS.quirks },
  { name: 'earnings-600-machines', apiKey: TEST_KEYS.large },
  { name: 'earnings-none', apiKey: TEST_KEYS.new },
];

for (const { name, apiKey } of ACCOUNTS) {
  test(name, async ({ app, page }) => {
    await app.signInAsPremium(apiKey);
    await openEarnings(page);
    await waitForAllTimeTotal(page);
    await captureScreen(page, name);
  });
}

test('earnings while loading', async ({ app, page, backend }) => {
  backend.marketplace.holdResponses('earnings');
  await app.signInAsPremium();
  await openEarnings(page);
  await expect(page.getByText('Month to date')).toBeVisible();
  await captureScreen(page, 'earnings-loading');
  backend.marketplace.releaseResponses();
});

test('earnings when rate limited', async ({ app, page, backend }) => {
  backend.marketplace.setFailure('earnings', 'rateLimitedWithRetryAfter');
  await app.signInAsPremium();
  await openEarnings(page);
  await expect(page.getByText('Too many requests')).toBeVisible();
  await captureScreen(page, 'earnings-rate-limited');
  await pressButton(page, 'Export statement');
  await expect(page.getByText('Earnings for this period could not be loaded.')).toBeVisible();
  await captureScreen(page, 'statement-failed');
});

test('earnings offline', async ({ app, page }) => {
  await app.signInAsPremium();
  await openEarnings(page);
  await waitForAllTimeTotal(page);
  await page.context().setOffline(true);
  await expect(page.getByText('No connection').last()).toBeVisible();
  await captureScreen(page, 'earnings-offline');
});

test('earnings without billing permission', async ({ app, page }) => {
  await app.signInAsPremium(TEST_KEYS.noBilling);
  await openEarnings(page);
  await expect(page.getByText('This key cannot read earnings')).toBeVisible();
  await captureScreen(page, 'earnings-missing-permission');
});

test('earnings on the free plan', async ({ app, page }) => {
  await app.signIn();
  await openEarnings(page);
  await expect(page.getByText('See what your fleet earns')).toBeVisible();
  await captureScreen(page, 'earnings-locked');
});

test('statement after a lapse', async ({ app, page, backend }) => {
  await app.signInAsPremium();
  await openEarnings(page);
  await pressButton(page, 'Export statement');
  backend.billing.lapse();
  await expect(page.getByText('Statements are part of Premium')).toBeVisible();
  await captureScreen(page, 'statement-locked');
});

test('earnings of one machine', async ({ app, page }) => {
  await app.enterDemoMode();
  await getMachineItem(page, 'atlas-02').click();
  await selectOption(page, 'Money');
  await page
    .getByTestId('machine-earnings')
    .getByText('Storage')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'earnings-machine');
});
