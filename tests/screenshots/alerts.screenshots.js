import { openAlerts, saveAlerts } from '../support/browser/alerts.js';
import { buildMachineRow, captureScreen, expect, test } from '../support/browser/fixtures.js';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

test('alerts on the free plan', async ({ app, page }) => {
  await app.signIn();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await captureScreen(page, 'alerts-locked');
});

test('alerts before the first save', async ({ app, page, backend }) => {
  await app.signInAsPremium();
  await openAlerts(page, 'Settings');
  await captureScreen(page, 'alerts-not-set-up');
  for (const name of ['Quiet hours', 'Temperature', 'Goes offline'])
    await page.getByRole('switch', { name }).click();
  await page.getByRole('heading', { name: 'Alerts' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'alerts-unsaved');
  backend.notificationServer.setUnreachable();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Alerts were not saved')).toBeVisible();
  await captureScreen(page, 'alerts-save-failed');
});

test('alerts that are active, then all off', async ({ app, page, backend }) => {
  backend.pushGateway.updateState({ urgentAlertAccess: 'unsupported' });
  const names = ['Temperature', 'Goes offline', 'Stops', 'Is rented'];
  await app.signInAsPremium();
  await saveAlerts(page, ...names);
  await page.getByLabel('Dismiss notification').click();
  await page.getByRole('heading', { name: 'Alerts' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'alerts');
  await saveAlerts(page, ...names);
  await expect(page.getByText('Off', { exact: true })).toBeVisible();
  await captureScreen(page, 'alerts-all-off');
  await getButton(page, 'Stop checking my machines').click();
  await captureScreen(page, 'alerts-stop-checking');
});

test('alerts without permission', async ({ app, page, backend }) => {
  backend.pushGateway.setPermissionAnswer('denied');
  await app.signInAsPremium();
  await saveAlerts(page, 'Goes offline');
  await captureScreen(page, 'alerts-permission-denied');
});

test('alerts that are not working', async ({ app, page, backend }) => {
  await app.signInAsPremium();
  await saveAlerts(page, 'Goes offline');
  backend.notificationServer.setPollStatus({ pollingError: 'unauthorized' });
  await app.open();
  const banner = page.getByRole('button', { name: /Alerts are not working/ });
  await expect(banner).toBeVisible();
  await captureScreen(page, 'fleet-alerts-not-working');
  await banner.click();
  await page.getByRole('radio', { name: 'Settings' }).click();
  await captureScreen(page, 'alerts-not-working');
});

test('alerts whose status cannot be read', async ({ app, page, backend }) => {
  await app.signInAsPremium();
  await saveAlerts(page, 'Goes offline');
  backend.notificationServer.setUnreachable();
  await app.open('/alerts');
  await page.getByRole('radio', { name: 'Settings' }).click();
  await expect(page.getByText('Unknown', { exact: true })).toBeVisible();
  await captureScreen(page, 'alerts-status-unknown');
});

test('a muted machine', async ({ app, page, backend }) => {
  await app.signInAsPremium();
  await saveAlerts(page, 'Goes offline');
  await page.getByRole('tab', { name: 'Fleet' }).click();
  await page.getByTestId('machine-card').first().click();
  await getButton(page, 'More').click();
  await getButton(page, 'Mute').last().click();
  await captureScreen(page, 'mute-dialog');
  await getButton(page, 'For 8 hours').click();
  await expect.poll(() => backend.notificationServer.getCalls('putRegistration')).toHaveLength(2);
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await openAlerts(page, 'Settings');
  await getButton(page, 'Unmute').evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'alerts-muted');
});

test('muting before alerts are set up', async ({ app, page }) => {
  await app.signInAsPremium();
  await page.getByTestId('machine-card').first().click();
  await getButton(page, 'More').click();
  await getButton(page, 'Mute').last().click();
  await captureScreen(page, 'mute-not-set-up');
});

test('muting on the free plan', async ({ app, page, backend }) => {
  const machines = [buildMachineRow({ timeout: 900 })];
  backend.marketplace.addAccount({ apiKey: 'test-offline', machines });
  await app.signIn('test-offline');
  await page.getByTestId('attention-banner').click();
  await getButton(page, 'Mute').click();
  await expect(page.getByText('Alerts are part of Premium')).toBeVisible();
  await captureScreen(page, 'mute-free');
});

test('alerts in Demo Mode', async ({ app, page }) => {
  await app.enterDemoMode();
  await openAlerts(page, 'Settings');
  await captureScreen(page, 'alerts-demo');
});
