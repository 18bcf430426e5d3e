import { openAlerts, runServerPolls, saveAlerts } from '../support/browser/alerts.js';
import { captureWithText } from '../support/browser/captureWithText.js';
import {
  buildMachineRow,
  captureScreen,
  expect,
  test,
  TEST_KEYS,
} from '../support/browser/fixtures.js';
import { getMachineItem } from '../support/browser/fleet.js';
import { addSuggestedSites } from '../support/browser/sites.js';

const clickButton = (page, name) => page.getByRole('button', { name }).click();
const clickBanner = (page) => page.getByTestId('attention-banner').click();

test('problems in Demo Mode', async ({ app, page }) => {
  await app.enterDemoMode();
  await clickBanner(page);
  await captureWithText(page, '(estimate)', 'attention');
  await clickButton(page, 'lab-01 reports an error');
  await page.getByText('It is also deverified').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'attention-machine');
});

test('scheduled maintenance on Machine Detail', async ({ app, page }) => {
  await app.enterDemoMode();
  await clickButton(page, 'Search');
  await getMachineItem(page, 'colo-h100').click();
  await page.getByText('Maintenance scheduled').scrollIntoViewIfNeeded();
  await captureScreen(page, 'attention-maintenance');
});

test('25 machines, healthy and with a site offline', async ({ app, page, backend }) => {
  const { marketplace, scenarios, notificationServer } = backend;
  marketplace.setRateLimitEnabled(false);
  await app.signInAsPremium(TEST_KEYS.sites);
  await addSuggestedSites(page);
  await saveAlerts(page, 'Goes offline');
  await app.open('/attention');
  await captureWithText(page, 'Idle GPUs are not checked yet', 'attention-25-healthy');

  ['unlisted', 'underpriced', 'listing_ending'].forEach((kind, index) =>
    marketplace.startProblem(TEST_KEYS.sites, 62001 + index, kind),
  );
  scenarios.setLocationPower(TEST_KEYS.sites, 'Berlin, DE', false);
  runServerPolls(backend, TEST_KEYS.sites, 2);
  await page.getByLabel('Dismiss notification').click();
  await expect(page.getByRole('button', { name: 'Mute Berlin' })).toBeVisible();
  await captureScreen(page, 'attention-site-offline');
  await clickButton(page, 'Back');
  await openAlerts(page, 'Activity');
  await captureWithText(page, 'I’m on it', 'activity-site-offline');
  notificationServer.setUnreachable('acknowledgeIncidents');
  await clickButton(page, 'I’m on it');
  await page.getByRole('tab', { name: 'Fleet' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'attention-banner');
  notificationServer.clearFailures();
  await clickButton(page, 'Retry');
  await clickBanner(page);
  await captureWithText(page, 'On it since', 'attention-acknowledged');
});

test('one machine, healthy and offline', async ({ app, page, backend }) => {
  const apiKey = 'test-one';
  backend.marketplace.addAccount({ apiKey, machines: [buildMachineRow({ id: 1, slots: 'DD' })] });
  backend.marketplace.setRateLimitEnabled(false);
  await app.signInAsPremium(apiKey);
  await saveAlerts(page, 'Goes offline');
  await app.open('/attention');
  await captureWithText(page, 'Nothing needs attention', 'attention-empty');
  backend.marketplace.setOffline(apiKey, 1, 840);
  runServerPolls(backend, apiKey, 2);
  await page.getByLabel('Dismiss notification').click();
  await captureWithText(page, '(estimate)', 'attention-one-offline');
});

test('600 machines without a registration', async ({ app, page }) => {
  await app.signInAsPremium(TEST_KEYS.large);
  await clickBanner(page);
  await captureWithText(page, 'Turn on alerts to find more', 'attention-600');
});

test('a site of 600 machines offline', async ({ app, page, backend }) => {
  const apiKey = 'test-large-site';
  const machines = Array.from({ length: 600 }, (_, index) =>
    buildMachineRow({ id: index + 1, geolocation: index < 598 ? 'Berlin, DE' : 'Helsinki, FI' }),
  );
  backend.marketplace.addAccount({ apiKey, machines });
  backend.marketplace.setRateLimitEnabled(false);
  await app.signInAsPremium(apiKey);
  await addSuggestedSites(page);
  await saveAlerts(page, 'Goes offline');
  machines.forEach(({ id }) => backend.marketplace.setOffline(apiKey, id, 840));
  runServerPolls(backend, apiKey, 2);
  await page.getByLabel('Dismiss notification').click();
  await openAlerts(page, 'Activity');
  await captureWithText(page, 'Berlin is offline', 'activity-600-offline');
  await page.getByRole('tab', { name: 'Fleet' }).click();
  await clickBanner(page);
  await captureWithText(page, '(estimate)', 'attention-600-offline');
});

test('problems on the free plan', async ({ app, page }) => {
  await app.signIn();
  await app.open('/attention');
  await captureWithText(page, 'No problem found so far', 'attention-free');
});

test('problems while the server fails', async ({ app, page, backend }) => {
  backend.notificationServer.setUnreachable('getProblems');
  await app.signInAsPremium();
  await saveAlerts(page, 'Goes offline');
  await app.open('/attention');
  await captureWithText(page, 'Some checks are out of date', 'attention-server-failed');
});
