import { screen } from '@testing-library/react-native';
import { getSwitch } from '../support/app/alerts';
import {
  API_KEY,
  createTestServices,
  getMachineNames,
  launchApp,
  openMachine,
  openTab,
  press,
  setAirplaneMode,
} from '../support/app/driver';
import { expectSectionText } from '../support/app/earnings';
import version1Records from '../support/app/storedRecordsVersion1.json';

// A fixture is what a release wrote, so it never changes. The phone is offline, so everything on
// screen comes from it.
describe.each([[1, version1Records]])('storage format %i', (_version, recordsByKey) => {
  beforeEach(async () => {
    const services = createTestServices({ currentTime: '2026-11-18T15:00:00Z' });
    await services.keychain.saveKey(API_KEY);
    await services.storage.multiSet(
      Object.entries(recordsByKey).map(([key, record]) => [key, JSON.stringify(record)]),
    );
    services.billing.setStoreAvailable(false);
    await setAirplaneMode(services, true);
    await launchApp(services);
  });

  test('opens the cached fleet with its plan, order and nicknames', () => {
    expect(getMachineNames()).toEqual(['Garage', 'rig-a']);
    expect(screen.getAllByTestId('machine-card')).toHaveLength(2);
  });

  test('opens the preferences', async () => {
    await openTab('Settings');

    expect(screen.getByRole('radio', { name: '15 min' })).toBeChecked();
  });

  test('opens the phone’s and the server’s uptime', async () => {
    await openMachine('rig-a');

    expect(screen.getByText('50 min down · 289 checks')).toBeOnTheScreen();
  });

  test('opens the costs', async () => {
    await openMachine('rig-a', 'Money');
    await press('Edit costs');

    expect(screen.getByDisplayValue('0.15')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('1800')).toBeOnTheScreen();
  });

  test('opens the cached earnings', async () => {
    await openTab('Earnings');

    expectSectionText('balance', '$1,550.42');
    expectSectionText('today', '$27.78');
    expectSectionText('month', '$869.43');
    expectSectionText('all-time', '$19,373.61');
    expectSectionText('readout', 'Best day Nov 11 $57.12');
  });

  test('opens the cached month by machine', async () => {
    await openTab('Earnings');

    await press('Month', 'radio');

    expectSectionText('table', 'Garage$432.61');
  });

  test('opens the alert settings', async () => {
    await openTab('Alerts');
    await press('Settings', 'radio');

    expect(getSwitch('Goes offline')).toBeChecked();
  });
});
