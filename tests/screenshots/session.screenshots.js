import { captureWithText } from '../support/browser/captureWithText.js';
import { expect, test, TEST_KEYS } from '../support/browser/fixtures.js';
import { getMachineItem } from '../support/browser/fleet.js';

const clickButton = (page, name) => page.getByRole('button', { name }).click();
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const disconnectServer = (page) => page.route('**/server/**', (route) => route.abort());

async function signInWithAlerts({ app, page }) {
  await app.signInAsPremium();
  await openTab(page, 'Alerts');
  await page.getByRole('switch', { name: /offline/ }).click();
  await clickButton(page, 'Save');
  await expect(page.getByText('Your alerts are saved.')).toBeVisible();
}

test('pending deletion', async ({ app, page }) => {
  await signInWithAlerts({ app, page });
  await disconnectServer(page);
  await clickButton(page, 'Stop checking my machines');
  await page.getByRole('button', { name: 'Stop checking', exact: true }).click();
  await expect(page.getByText('Deletion is pending')).toBeInViewport();
  await captureWithText(page, 'Deletion is pending', 'alerts-deletion-pending');
  await openTab(page, 'Settings');
  await clickButton(page, 'Sign out');
  await clickButton(page, 'Yes, sign out');
  await page.reload();
  await captureWithText(page, 'Deletion is pending', 'login-deletion-pending');
});

test('another account', async ({ app, page }) => {
  await signInWithAlerts({ app, page });
  await openTab(page, 'Settings');
  await clickButton(page, /Replace key/);
  await page.getByLabel('Vast.ai API key', { exact: true }).fill(TEST_KEYS.new);
  await clickButton(page, 'Use this key');
  await openTab(page, 'Fleet');
  await captureWithText(page, 'Alerts are off for this key', 'fleet-another-account');
});

test('plan while the store is down', async ({ app, page, backend }) => {
  backend.billing.setStoreAvailable(false);
  await app.signInAsPremium();
  await openTab(page, 'Settings');
  await page.reload();
  await captureWithText(page, 'Checking', 'plan-unknown');
  await openTab(page, 'Earnings');
  await captureWithText(page, 'Try again', 'earnings-plan-unknown');
});

test('paywall for a key without billing permission', async ({ app, page }) => {
  await app.signIn(TEST_KEYS.noBilling);
  await getMachineItem(page, 'atlas-02').click();
  await captureWithText(page, 'Your key cannot read earnings', 'paywall-no-billing');
});
