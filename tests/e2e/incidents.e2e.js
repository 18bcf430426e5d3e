import { openAlerts, saveAlerts } from '../support/browser/alerts.js';
import { openControlPage } from '../support/browser/controlPage.js';
import { expect as baseExpect, test, TEST_KEYS } from '../support/browser/fixtures.js';
import { removeCachedResponses } from '../support/browser/fleet.js';
import { addSuggestedSites } from '../support/browser/sites.js';

// An outage takes two polls, and the app shares their rate limit.
const expect = baseExpect.configure({ timeout: 40_000 });

test.use({ hasRealServer: true });
test.describe.configure({ timeout: 240_000 });

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const listPushTitles = ({ pushGateway }) => pushGateway.getMessages().map(({ title }) => title);

async function openAttention(page) {
  await page.getByRole('tab', { name: 'Fleet' }).click();
  await page.getByTestId('attention-banner').click();
}

async function startMonitoring({ app, page, backend }, ...switchNames) {
  await app.signInAsPremium(TEST_KEYS.sites);
  await addSuggestedSites(page);
  await saveAlerts(page, ...switchNames);
  return openControlPage({ page, backend }, TEST_KEYS.sites);
}

test('a power cut is one incident that repeats until "I’m on it"', async ({
  app,
  page,
  backend,
}) => {
  const controls = await startMonitoring({ app, page, backend }, 'Goes offline');
  await page.getByRole('radio', { name: '5 min', exact: true }).click();
  await saveAlerts(page);

  await controls.pressButton('Cut power in Berlin, DE');
  await expect(app.notification).toContainText('Berlin is offline');
  await controls.pressButton('Skip 5 min');
  await expect(app.notification).toContainText('No contact with 14 machines');
  await page.getByTestId('notification-action').click();
  await page.getByTestId('attention-banner').click();
  await expect(page.getByText(/^On it since/).last()).toBeVisible();
  await controls.pressButton('Skip 5 min');
  await controls.waitForPoll();
  await controls.pressButton('Restore power in Berlin, DE');

  await expect(app.notification).toContainText('Berlin is back online');
  expect(listPushTitles(backend)).toEqual([
    'Berlin is offline',
    'Berlin is offline',
    'Berlin is back online',
  ]);
});

test('an outage during a mute is pushed when the mute ends', async ({ app, page, backend }) => {
  const controls = await startMonitoring({ app, page, backend }, 'Goes offline');
  await app.open('/machine/61001');
  await clickButton(page, 'More');
  await clickButton(page, 'Mute');
  await clickButton(page, 'For 1 hour');
  await expect(page.getByText(/^Muted until/)).toBeVisible();
  await controls.pressButton('Take offline', 'ber-01');
  await controls.waitForPoll();
  await controls.waitForPoll();
  expect(listPushTitles(backend)).toEqual([]);

  await clickButton(page, 'Unmute');

  await expect(app.notification).toContainText('ber-01 went offline');
});

test('a machine that the marketplace drops stays offline until it returns', async ({
  app,
  page,
  backend,
}) => {
  const controls = await startMonitoring({ app, page, backend }, 'Goes offline');
  await controls.runCase('ber-01', 'dropped');
  await controls.waitForPoll();

  await removeCachedResponses(page);
  await app.open('/attention');
  await expect(page.getByText(/^Vast.ai has dropped it/)).toBeVisible();
  await expect(page.getByText('For 3 d', { exact: true })).toBeVisible();
  await controls.pressButton('Bring online', 'ber-01');

  await expect(app.notification).toContainText('It was offline for 3 d');
  await expect(page.getByRole('heading', { name: 'ber-01 is offline' })).toBeHidden();
});

test('a flapping machine ends with one push and one row of Activity', async ({
  app,
  page,
  backend,
}) => {
  const controls = await startMonitoring({ app, page, backend }, 'Goes offline');

  await controls.runCase('ber-01', 'flapping');
  await controls.pressButton('Skip 10 min');
  await expect(app.notification).toContainText('ber-01 is back online');
  await page.getByLabel('Dismiss notification').click();
  await openAlerts(page, 'Activity');

  await expect(page.getByTestId('event-row')).toHaveText([/ber-01 is unstable8 changes/]);
  expect(listPushTitles(backend).slice(6)).toEqual(['ber-01 is unstable', 'ber-01 is back online']);
});

test('a push that waits out an outage of the push service is never the last word', async ({
  app,
  page,
  backend,
}) => {
  const controls = await startMonitoring({ app, page, backend }, 'Goes offline');
  await controls.selectOption('Push service', 'down');
  await controls.pressButton('Take offline', 'ber-01');
  await controls.waitForPoll();
  await controls.waitForPoll();
  await controls.pressButton('Bring online', 'ber-01');
  await controls.waitForPoll();

  await controls.selectOption('Push service', 'available');

  await expect(app.notification).toContainText('ber-01 is back online', { timeout: 90_000 });
  expect(listPushTitles(backend)).toEqual(['ber-01 is back online']);
});

test('a report, falling reliability and idle GPUs reach Needs attention', async ({
  app,
  page,
  backend,
}) => {
  const controls = await startMonitoring(
    { app, page, backend },
    'Has a health problem',
    'Sits idle',
  );

  await controls.runCase('ber-01', 'reported');
  await expect(app.notification).toContainText('ber-01 was reported by a renter');
  await controls.runCase('ber-02', 'reliability_drop');
  await expect(app.notification).toContainText('ber-02 fell to');
  await controls.runCase('ber-03', 'idle_minimum');
  await expect(app.notification).toContainText('ber-03');
  await page.getByLabel('Dismiss notification').click();
  await openAttention(page);

  await expect(page.getByText('ber-01 has a new renter report')).toBeVisible();
  await expect(page.getByText('ber-02 is less reliable')).toBeVisible();
  await expect(page.getByText(/^Its smallest rental is/)).toBeVisible();
});
