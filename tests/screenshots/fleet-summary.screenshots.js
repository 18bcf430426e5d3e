import { HOUR_MS } from '@rackyield/core';
import { saveAlerts } from '../support/browser/alerts.js';
import { captureWithText } from '../support/browser/captureWithText.js';
import { pressButton } from '../support/browser/earnings.js';
import { buildMachineRow, expect, test, TEST_KEYS } from '../support/browser/fixtures.js';
import { chooseView, getMachineItem } from '../support/browser/fleet.js';
import { addSuggestedSites, openSites } from '../support/browser/sites.js';

const OUTAGE_SECONDS = 840;

async function turnOnAlerts({ page, backend }) {
  backend.pushGateway.setPermission('granted');
  await saveAlerts(page, 'Has a health problem');
  await page.getByRole('tab', { name: 'Fleet' }).click();
}

function takeOffline({ marketplace }, apiKey, isAffected) {
  const rows = marketplace.getMachineRows(apiKey).filter(isAffected);
  rows.forEach(({ id }) => marketplace.setOffline(apiKey, id, OUTAGE_SECONDS));
}

test('25 machines at two sites', async ({ app, page, backend }) => {
  await app.signInAsPremium(TEST_KEYS.sites);
  await addSuggestedSites(page);
  await turnOnAlerts({ page, backend });
  await captureWithText(page, 'no outage', 'fleet-25');
  await page.getByLabel('View options').click();
  await captureWithText(page, 'Sort by', 'fleet-view-menu');
  await pressButton(page, 'Done');
  await chooseView(page, 'Compact', 'Group by site');
  await captureWithText(page, 'no outage', 'fleet-25-grouped');

  takeOffline(backend, TEST_KEYS.sites, (row) => row.hostname.startsWith('ber'));
  await page.reload();
  await captureWithText(page, '14 of 14 offline', 'fleet-25-outage');
  await chooseView(page, 'Cards', 'Free-from date');
  await captureWithText(page, '14 of 14 offline', 'fleet-25-outage-cards');
  await openSites(page);
  await captureWithText(page, '14 machines offline', 'sites-outage');
});

test('one machine', async ({ app, page, backend }) => {
  const apiKey = 'test-single';
  const machines = [buildMachineRow({ id: 1, hostname: 'garage-01', slots: 'DDDx' })];
  backend.marketplace.addAccount({ apiKey, machines });
  await app.signInAsPremium(apiKey);
  await captureWithText(page, 'Yesterday', 'fleet-1');
  takeOffline(backend, apiKey, () => true);
  await page.reload();
  await captureWithText(page, 'Losing about', 'fleet-1-outage');
});

test('600 healthy machines', async ({ app, page, backend }) => {
  const rows = backend.marketplace.getMachineRows(TEST_KEYS.large);
  rows.forEach(({ id }) => backend.marketplace.setOnline(TEST_KEYS.large, id));
  await app.signInAsPremium(TEST_KEYS.large);
  await turnOnAlerts({ page, backend });
  await chooseView(page, 'Compact', 'Reliability');
  await captureWithText(page, 'no outage', 'fleet-600-healthy');
});

test('dropped machines', async ({ app, page, backend }) => {
  const [firstRow, secondRow] = backend.marketplace.getMachineRows(TEST_KEYS.fleet);
  backend.marketplace.setOffline(TEST_KEYS.fleet, firstRow.id, (70 * HOUR_MS) / 1000);
  await app.signInAsPremium();
  await expect(page.getByText('Losing about')).toBeVisible();
  [firstRow, secondRow].forEach(({ id }) => backend.marketplace.removeMachine(TEST_KEYS.fleet, id));
  await page.reload();
  await captureWithText(page, 'Missing from Vast.ai', 'fleet-absent');
  await getMachineItem(page, firstRow.hostname).click();
  await captureWithText(page, 'Missing from Vast.ai since', 'machine-absent');
  await pressButton(page, 'Remove from fleet');
  await captureWithText(page, 'Yes, remove', 'machine-absent-remove');
});
