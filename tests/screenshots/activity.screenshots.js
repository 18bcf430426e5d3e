import { openAlerts, runServerPolls, saveAlerts } from '../support/browser/alerts.js';
import { captureWithText } from '../support/browser/captureWithText.js';
import { captureScreen, expect, test, TEST_KEYS } from '../support/browser/fixtures.js';
import { removeCachedResponses } from '../support/browser/fleet.js';

const clickButton = (page, name) => page.getByRole('button', { name }).click();
const openActivity = (page) => openAlerts(page, 'Activity');

async function registerAlerts({ app, page }) {
  await app.signInAsPremium();
  await saveAlerts(page, 'Goes offline');
}

test('activity in Demo Mode', async ({ app, page }) => {
  await app.enterDemoMode();
  await openActivity(page);
  await captureWithText(page, 'garage-01 went offline', 'activity');
  await clickButton(page, 'Filter by machine');
  await captureWithText(page, 'Choose a machine', 'activity-picker');
  await page.getByLabel('Find a machine').fill('lab 01');
  await clickButton(page, /^lab-01.*#/);
  await captureWithText(page, 'lab-01 was deverified', 'activity-filtered');
});

test('activity with a flapping run', async ({ app, page, backend }) => {
  await registerAlerts({ app, page });
  for (let cycle = 0; cycle < 6; cycle += 1) {
    backend.marketplace.setOffline(TEST_KEYS.fleet, 21873, 10);
    runServerPolls(backend, TEST_KEYS.fleet, 2);
    backend.marketplace.setOnline(TEST_KEYS.fleet, 21873);
    runServerPolls(backend, TEST_KEYS.fleet, 1);
  }
  await page.getByLabel('Dismiss notification').click();
  await openActivity(page);
  await clickButton(page, 'atlas-01 is unstable');
  await captureWithText(page, '12 changes', 'activity-flapping');
});

test('activity without a registration', async ({ app, page }) => {
  await app.signInAsPremium();
  await openActivity(page);
  await captureWithText(page, 'Activity starts with alerts', 'activity-not-registered');
});

test('activity without events', async ({ app, page, backend }) => {
  backend.marketplace.setTemperature(TEST_KEYS.fleet, 21874, 60);
  await registerAlerts({ app, page });
  const releaseEvents = backend.notificationServer.holdCalls('getEvents');
  await openActivity(page);
  await expect(page.getByLabel('Loading activity')).toBeVisible();
  await captureScreen(page, 'activity-loading');
  releaseEvents();
  await captureWithText(page, 'No activity yet', 'activity-empty');
});

test('activity whose older page fails', async ({ app, page, backend }) => {
  await registerAlerts({ app, page });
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
  await registerAlerts({ app, page });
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
