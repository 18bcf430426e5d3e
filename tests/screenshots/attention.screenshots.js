import { captureWithText } from '../support/browser/captureWithText.js';
import { captureScreen, expect, test, TEST_KEYS } from '../support/browser/fixtures.js';
import { getMachineItem, removeCachedResponses } from '../support/browser/fleet.js';

const clickButton = (page, name) => page.getByRole('button', { name }).click();
const openAlerts = (page) => page.getByRole('tab', { name: 'Alerts' }).click();
const openActivity = (page) => page.getByRole('radio', { name: 'Activity' }).click();

async function register({ app, page, backend }) {
  backend.pushGateway.setPermission('granted');
  await app.signInAsPremium();
  await openAlerts(page);
  await page.getByRole('switch', { name: 'Goes offline' }).click();
  await clickButton(page, 'Save');
  await expect(page.getByText('Machines checked')).toBeVisible();
}

test('problems in Demo Mode', async ({ app, page }) => {
  await app.enterDemoMode();
  await captureWithText(page, 'machines need attention', 'attention-banner');
  await clickButton(page, 'machines need attention');
  await captureWithText(page, '(estimate)', 'attention');
});

test('problems and activity on Machine Detail', async ({ app, page }) => {
  await app.enterDemoMode();
  await clickButton(page, 'Search');
  await getMachineItem(page, 'garage-02').click();
  await captureWithText(page, 'garage-02 stopped', 'attention-machine');
  await clickButton(page, 'Back');
  await getMachineItem(page, 'colo-h100').click();
  await page.getByText('Maintenance scheduled').scrollIntoViewIfNeeded();
  await captureScreen(page, 'attention-maintenance');
});

test('problems on the free plan', async ({ app, page }) => {
  await app.signIn();
  await app.open('/attention');
  await captureWithText(page, 'Nothing needs attention', 'attention-empty');
});

test('problems without a registration', async ({ app, page }) => {
  await app.signInAsPremium(TEST_KEYS.fleet);
  await clickButton(page, 'machines need attention');
  await captureWithText(page, 'Turn on alerts to find more', 'attention-not-registered');
});

test('problems while the server fails', async ({ app, page, backend }) => {
  backend.notificationServer.setUnreachable('getProblems');
  await register({ app, page, backend });
  await app.open('/attention');
  await captureWithText(page, 'Some checks are out of date', 'attention-server-failed');
});

test('activity in Demo Mode', async ({ app, page }) => {
  await app.enterDemoMode();
  await openAlerts(page);
  await captureWithText(page, 'garage-01 went offline', 'activity');
  await clickButton(page, 'Filter by machine');
  await captureWithText(page, 'Choose a machine', 'activity-picker');
  await page.getByLabel('Find a machine').fill('lab 01');
  await clickButton(page, /^lab-01.*#/);
  await captureWithText(page, 'lab-01 was deverified', 'activity-filtered');
});

test('activity without a registration', async ({ app, page }) => {
  await app.signInAsPremium();
  await openAlerts(page);
  await openActivity(page);
  await captureWithText(page, 'Activity starts with alerts', 'activity-not-registered');
});

test('activity without events', async ({ app, page, backend }) => {
  await register({ app, page, backend });
  const releaseEvents = backend.notificationServer.holdCalls('getEvents');
  await openActivity(page);
  await expect(page.getByLabel('Loading activity')).toBeVisible();
  await captureScreen(page, 'activity-loading');
  releaseEvents();
  await captureWithText(page, 'No activity yet', 'activity-empty');
});

test('activity whose older page fails', async ({ app, page, backend }) => {
  await register({ app, page, backend });
  const occurredAt = new Date().toISOString();
  const event = { kind: 'stopped', machineId: '21873', machineName: 'atlas-01', occurredAt };
  backend.notificationServer.addEvents(Array(101).fill({ ...event, details: {} }));
  await openActivity(page);
  await expect(page.getByText('atlas-01 stopped').first()).toBeVisible();
  backend.notificationServer.setUnreachable('getEvents');
  // Each variant changes the layout, so the list is scrolled to its end continuously.
  await page.evaluate(() =>
    setInterval(() => {
      const lastRow = [...document.querySelectorAll('[data-testid="event-row"]')].at(-1);
      lastRow.scrollIntoView({ block: 'start' });
    }, 50),
  );
  await captureWithText(page, 'Older activity did not load', 'activity-older-failed');
});

test('activity while the server fails', async ({ app, page, backend }) => {
  await register({ app, page, backend });
  const occurredAt = new Date().toISOString();
  backend.notificationServer.addEvents([
    { kind: 'stopped', machineId: '21873', machineName: 'atlas-01', occurredAt, details: {} },
  ]);
  await openActivity(page);
  await expect(page.getByText('atlas-01 stopped')).toBeVisible();
  backend.notificationServer.setUnreachable('getEvents');
  await app.open('/alerts');
  await captureWithText(page, 'Showing saved activity', 'activity-saved');
  await removeCachedResponses(page);
  await app.open('/alerts');
  await captureWithText(page, 'Activity did not load', 'activity-failed');
});
