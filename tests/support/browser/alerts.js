import { expect } from '@playwright/test';

/** Opens a segment of the Alerts tab: `Activity` or `Settings`. */
export async function openAlerts(page, segmentName) {
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await page.getByRole('radio', { name: segmentName }).click();
}

/** Flips the switches with these titles on the Alerts tab, and saves. */
export async function saveAlerts(page, ...names) {
  await openAlerts(page, 'Settings');
  for (const name of names) await page.getByRole('switch', { name }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Unsaved changes')).toBeHidden();
  await expect(page.getByText('Machines checked')).toBeVisible();
}

/** Makes the fake notification server poll the account `pollCount` times. */
export function runServerPolls({ notificationServer, marketplace }, apiKey, pollCount) {
  for (let index = 0; index < pollCount; index += 1) {
    notificationServer.reportMachineRows(marketplace.getMachineRows(apiKey));
  }
}
