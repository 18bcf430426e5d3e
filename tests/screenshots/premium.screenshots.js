import { captureWithText } from '../support/browser/captureWithText.js';
import { captureScreen, expect, test } from '../support/browser/fixtures.js';
import { getMachineItem } from '../support/browser/fleet.js';

const clickButton = (page, name) => page.getByRole('button', { name }).click();

async function openPaywall({ app, page }) {
  await app.signIn();
  await getMachineItem(page, 'atlas-02').click();
}

test('paywall without a price', async ({ app, page, backend: { billing } }) => {
  const releasePrice = billing.holdCalls('getPrice');
  await openPaywall({ app, page });
  await expect(page.getByLabel('Loading the price')).toBeVisible();
  await captureScreen(page, 'paywall-loading');
  billing.setStoreAvailable(false);
  releasePrice();
  await captureWithText(page, 'The store is not answering', 'paywall-unavailable');
});

test('paywall through a purchase', async ({ app, page, backend: { billing } }) => {
  await openPaywall({ app, page });
  await captureWithText(page, '$4.99', 'paywall');
  const releasePurchase = billing.holdCalls('subscribe');
  await clickButton(page, 'Subscribe');
  await captureWithText(page, 'Waiting for the store', 'paywall-purchasing');
  releasePurchase();
  await captureWithText(page, 'Hardware', 'paywall-success');
});

test('paywall after an incomplete purchase', async ({ app, page, backend: { billing } }) => {
  await openPaywall({ app, page });
  for (const [outcome, text] of [
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'did not go through'],
    ['pending', 'Waiting for approval'],
  ]) {
    billing.setPurchaseOutcome(outcome);
    await clickButton(page, 'Subscribe');
    await captureWithText(page, text, `paywall-${outcome}`);
  }
});

test('paywall after an unsuccessful restore', async ({ app, page, backend: { billing } }) => {
  await openPaywall({ app, page });
  await clickButton(page, 'Restore purchases');
  await captureWithText(page, 'Nothing to restore', 'paywall-nothing-to-restore');
  billing.setStoreAvailable(false);
  await clickButton(page, 'Restore purchases');
  await captureWithText(page, 'Restore did not finish', 'paywall-restore-failed');
});

test('plan status', async ({ app, page, backend: { billing } }) => {
  await app.signIn();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureWithText(page, 'One live machine', 'plan-free');
  billing.addRestorablePurchase();
  await clickButton(page, 'Restore purchases');
  await captureWithText(page, 'Premium restored', 'plan-restored');
  billing.cancelRenewal();
  await captureWithText(page, 'Ends on', 'plan-ending');
  billing.startGracePeriod();
  await captureWithText(page, 'Unpaid', 'plan-grace-period');
  billing.setStoreAvailable(false);
  await clickButton(page, 'Manage subscription');
  await captureWithText(page, 'The store did not open', 'plan-manage-failed');
});

test('legal screens', async ({ app, page }) => {
  await app.open();
  await clickButton(page, 'Privacy');
  await captureWithText(page, 'Deleting your data', 'privacy');
  await clickButton(page, 'Read the terms of use');
  await captureWithText(page, 'Cancelling and refunds', 'terms');
});
