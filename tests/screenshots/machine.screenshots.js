import { captureScreen, expect, test, TEST_KEYS } from '../support/browser/fixtures.js';
import { getMachineItem } from '../support/browser/fleet.js';

test('machine in Demo Mode', async ({ app, page }) => {
  await app.enterDemoMode();
  await getMachineItem(page, 'atlas-02').click();
  await expect(page.getByText(/· [\d,]{3,} checks/)).toBeVisible();
  await captureScreen(page, 'machine-demo');
  await page.getByRole('button', { name: 'More' }).click();
  await captureScreen(page, 'machine-menu');
  await page.getByRole('button', { name: /Nickname/ }).click();
  await page.getByLabel('Nickname', { exact: true }).fill('Basement rack');
  await captureScreen(page, 'machine-nickname');
});

const MACHINES = [
  { name: 'machine-offline', apiKey: TEST_KEYS.fleet, machineName: 'garage-01' },
  { name: 'machine-16-gpus', apiKey: TEST_KEYS.quirks, machineName: 'sixteen-gpus' },
  { name: 'machine-long-name', apiKey: TEST_KEYS.quirks, machineName: 'frankfurt[^,]*' },
  { name: 'machine-unknown-values', apiKey: TEST_KEYS.quirks, machineName: '41003' },
];

for (const { name, apiKey, machineName } of MACHINES) {
  test(name, async ({ app, page }) => {
    await app.signInAsPremium(apiKey);
    await expect(page.getByText('GPUs rented')).toBeVisible();
    await getMachineItem(page, machineName).click();
    await expect(page.getByText('Hardware')).toBeVisible();
    await captureScreen(page, name);
  });
}

test('machine on the free plan', async ({ app, page, backend }) => {
  await app.signIn();
  const [liveRow, lockedRow] = backend.marketplace.getMachineRows(TEST_KEYS.fleet);
  const states = [
    { name: 'machine-free', machineId: liveRow.id, text: 'Hardware' },
    { name: 'machine-locked', machineId: lockedRow.id, text: 'This machine is locked' },
    { name: 'machine-not-found', machineId: 1, text: 'Machine not found' },
  ];
  for (const { name, machineId, text } of states) {
    await app.open(`/machine/${machineId}`);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, name);
  }
});

test('renter reports', async ({ app, page }) => {
  await app.enterDemoMode();
  await getMachineItem(page, 'lab-01').click();
  await page.getByRole('button', { name: /Renter reports/ }).click();
  await expect(page.getByText('GPU error')).toBeVisible();
  await captureScreen(page, 'reports');
});

test('contracts and reports that do not load', async ({ app, page, backend }) => {
  backend.marketplace.startProblem(TEST_KEYS.fleet, 21873, 'reported');
  backend.marketplace.setFailure('contracts', 'badGateway');
  backend.marketplace.setFailure('renterReports', 'badGateway');
  await app.signIn();
  await getMachineItem(page, 'atlas-01').click();
  await expect(page.getByText(/end dates did not load/)).toBeVisible();
  await captureScreen(page, 'machine-contracts-failed');
  await page.getByRole('button', { name: /Renter reports/ }).click();
  await expect(page.getByText('The reports did not load')).toBeVisible();
  await captureScreen(page, 'reports-failed');
});
