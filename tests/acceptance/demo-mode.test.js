import { MINUTE_MS } from '@rackyield/core';
import { screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  applyChange,
  buildMachineRows,
  createTestServices,
  dragMachine,
  getMachineNames,
  launchApp,
  openTab,
  press,
  readStorage,
  API_KEY,
  submitKey,
} from '../support/app/driver';
import { expectSectionText, NOTIFICATION_DELAY_MS } from '../support/app/earnings';

async function enterDemoMode(options) {
  const services = createTestServices(options);
  await launchApp(services);
  await press('Try Demo Mode');
  return services;
}

async function exportPdf() {
  await openTab('Earnings');
  await press('Export PDF');
  await press('Share PDF');
}

function spyOnMethods(service) {
  return Object.keys(service).map((methodName) => jest.spyOn(service, methodName));
}

test('Demo Mode shows sample machines, none of them locked', async () => {
  await enterDemoMode();

  expect(getMachineNames()).toContain('atlas-02');
  expect(screen.queryByTestId('locked-machine')).toBeNull();
});

test('the summary shows an outage, and within a minute the morning check', async () => {
  await enterDemoMode();
  expect(screen.getByTestId('fleet-summary')).toHaveTextContent(/Losing about\$\d+/);

  await advanceTime(MINUTE_MS);

  const summary = screen.getByTestId('fleet-summary');
  expect(summary).toHaveTextContent(/Yesterday \(UTC\)\$\d/);
  expect(summary).toHaveTextContent(/Since .* 1 machine had an outage, .*\d rentals/);
});

test('the earnings dashboard is open and complete without a delay', async () => {
  await enterDemoMode();

  await openTab('Earnings');
  await advanceTime(NOTIFICATION_DELAY_MS);

  ['balance', 'today', 'month', 'all-time', 'projection'].forEach((name) =>
    expectSectionText(name, '$'),
  );
});

test('the earnings table lists exactly the sample fleet', async () => {
  await enterDemoMode();
  const machineNames = getMachineNames();

  await openTab('Earnings');

  const rows = screen.getAllByTestId('earnings-row');
  const rowNames = rows.map((row) => within(row).getAllByText(/./)[0].props.children);
  expect(rowNames.sort()).toEqual(machineNames.sort());
});

test('a statement is marked as sample data', async () => {
  const { documents } = await enterDemoMode();

  await exportPdf();

  expect(documents.getSharedFiles()).toMatchObject([
    { fileName: expect.stringContaining('sample'), html: expect.stringContaining('Sample data') },
  ]);
});

test('Demo Mode calls neither the marketplace, the notification server nor the store', async () => {
  const services = createTestServices();
  await launchApp(services);
  const spies = [services.marketplace, services.notificationServer, services.billing].flatMap(
    spyOnMethods,
  );

  await press('Try Demo Mode');
  await openTab('Alerts');
  await exportPdf();
  await advanceTime(MINUTE_MS);
  await press('Exit');

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('Exit returns to Login', async () => {
  await enterDemoMode();

  await press('Exit');

  expect(screen.getByLabelText('Vast.ai API key')).toBeOnTheScreen();
});

test('nothing is stored, the theme, the order and earnings included', async () => {
  const services = await enterDemoMode();
  await dragMachine(getMachineNames().at(-1), 0);
  await openTab('Earnings');
  await openTab('Settings');
  await press('Light', 'radio');

  await press('Exit');

  expect(await readStorage(services)).toEqual({});
  expect(await services.keychain.readKey()).toBeNull();
});

test('a second visit starts with the original order', async () => {
  await enterDemoMode();
  const originalNames = getMachineNames();
  await dragMachine(originalNames.at(-1), 0);
  await press('Exit');

  await press('Try Demo Mode');

  expect(getMachineNames()).toEqual(originalNames);
});

test('Exit deletes exported files', async () => {
  const { documents } = await enterDemoMode();
  await exportPdf();
  expect(documents.getFiles()).toHaveLength(1);

  await press('Exit');

  expect(documents.getFiles()).toEqual([]);
});

test('a PDF that is finished after Exit is deleted and not shared', async () => {
  const { documents } = await enterDemoMode();
  const releaseCalls = documents.holdCalls('createPdf');
  await exportPdf();
  await press('Exit');

  await applyChange(releaseCalls);

  expect(documents.getFiles()).toEqual([]);
  expect(documents.getSharedFiles()).toEqual([]);
});

test('signing in after Demo Mode gives the free plan', async () => {
  await enterDemoMode({ machines: buildMachineRows('rig-a', 'rig-b') });
  await press('Exit');

  await submitKey(API_KEY);

  expect(screen.getAllByTestId('locked-machine')).toHaveLength(1);
});
