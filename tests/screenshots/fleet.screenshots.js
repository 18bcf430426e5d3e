import { captureScreen, expect, test, TEST_KEYS } from '../support/browser/fixtures.js';
import {
  chooseView,
  getMachineItem,
  longPress,
  removeCachedResponses,
  searchFleet,
} from '../support/browser/fleet.js';

const FLEETS = [
  { name: 'fleet', apiKey: TEST_KEYS.fleet, text: 'GPUs rented' },
  { name: 'fleet-irregular', apiKey: TEST_KEYS.quirks, text: 'GPUs rented' },
  { name: 'fleet-600', apiKey: TEST_KEYS.large, text: 'GPUs rented' },
  { name: 'fleet-empty', apiKey: TEST_KEYS.empty, text: 'No machines on this key yet' },
];

for (const { name, apiKey, text } of FLEETS) {
  test(name, async ({ app, page }) => {
    await app.signInAsPremium(apiKey);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, name);
  });
}

test('fleet on the free plan, offline', async ({ app, page, backend }) => {
  await app.signIn();
  await captureScreen(page, 'fleet-free');
  backend.marketplace.setFailure('machines', 'connectionDropped');
  await page.reload();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'fleet-offline');
});

test('fleet without a cache', async ({ app, page, backend }) => {
  await app.signIn();
  await removeCachedResponses(page);
  backend.marketplace.setFailure('machines', 'serverError');
  backend.marketplace.holdResponses();
  await page.reload();
  await expect(page.getByLabel('Loading your machines')).toBeVisible();
  await captureScreen(page, 'fleet-loading');
  backend.marketplace.releaseResponses();
  await expect(page.getByText('Vast.ai is not responding')).toBeVisible();
  await captureScreen(page, 'fleet-failed');
});

test('fleet search', async ({ app, page }) => {
  await app.signInAsPremium();
  await page.getByLabel('Search', { exact: true }).click();
  await captureScreen(page, 'fleet-search-open');
  await page.getByLabel('Search machines').fill('atlas');
  await captureScreen(page, 'fleet-search');
  await page.getByRole('radio', { name: 'Offline 0' }).click();
  await captureScreen(page, 'fleet-no-results-under-filter');
  await page.getByRole('radio', { name: /^All/ }).click();
  await page.getByLabel('Search machines').fill('zeus');
  await expect(page.getByText('No machines match')).toBeVisible();
  await captureScreen(page, 'fleet-no-results');
});

for (const { name, apiKey, query } of [
  { name: 'fleet-search-600', apiKey: TEST_KEYS.large, query: '4090' },
  { name: 'fleet-search-irregular', apiKey: TEST_KEYS.quirks, query: '' },
]) {
  test(name, async ({ app, page }) => {
    await app.signInAsPremium(apiKey);
    await searchFleet(page, query);
    await captureScreen(page, name);
  });
}

test('fleet search on the free plan', async ({ app, page }) => {
  await app.signIn();
  await searchFleet(page, 'atlas');
  await captureScreen(page, 'fleet-search-free');
});

test('compact list in Demo Mode, and Reorder', async ({ app, page }) => {
  await app.enterDemoMode();
  await captureScreen(page, 'fleet-demo');
  await chooseView(page, 'Compact');
  await captureScreen(page, 'fleet-compact');
  await longPress(page, getMachineItem(page, 'atlas-02'));
  await page.mouse.up();
  await expect(page.getByText('Hold a machine, then drag it')).toBeVisible();
  await captureScreen(page, 'reorder');
});

test('changing the live machine', async ({ app, page }) => {
  await app.signIn();
  await chooseView(page, 'Compact');
  await captureScreen(page, 'fleet-compact-free');
  await longPress(page, getMachineItem(page, 'atlas-02'));
  await page.mouse.up();
  await page.getByLabel('Move atlas-02 to top').click();
  await expect(page.getByText('Make atlas-02 live?')).toBeVisible();
  await captureScreen(page, 'live-change-confirm');
  await page.getByRole('button', { name: 'Make live' }).click();
  await page.getByLabel('Move atlas-01 to top').click();
  await expect(page.getByText('One change a day')).toBeVisible();
  await captureScreen(page, 'live-change-limit');
});
