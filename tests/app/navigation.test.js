import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchWithSavedAlerts } from '../support/app/alerts';
import {
  applyChange,
  buildMachineRows,
  getMachineNames,
  launchApp,
  launchSignedIn,
  openMachine,
  openTab,
  press,
  signOut,
} from '../support/app/driver';

function tapAlert({ pushGateway }, machineId) {
  return applyChange(() => pushGateway.emitTap({ kind: 'offline', machineId }));
}

test('an alert for another machine closes the Mute dialog instead of redirecting it', async () => {
  const services = await launchWithSavedAlerts();
  await openTab('Fleet');
  await openMachine('rig-a');
  await press('More');
  await press(/^Mute/);

  await tapAlert(services, '2');

  expect(screen.getByRole('heading', { name: 'rig-b' })).toBeOnTheScreen();
  expect(screen.queryByText('Until I turn it back on')).toBeNull();
});

test('a dialog does not cover the screen that an alert opens', async () => {
  const services = await launchWithSavedAlerts();
  await openTab('Settings');
  await press('Sign out');

  await tapAlert(services, '2');

  const options = { includeHiddenElements: true };
  expect(screen.queryByText('Sign out and delete everything?', options)).toBeNull();
});

describe('a launch from a link', () => {
  beforeEach(async () => {
    const machines = buildMachineRows('rig-a', 'rig-b');
    const services = await launchSignedIn({ isPremium: true, machines });
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('rackyield://machine/2');
    await launchApp(services);
  });
  afterEach(() => Linking.getInitialURL.mockResolvedValue(null));

  test('opens the machine', () => {
    expect(screen.getByRole('heading', { name: 'rig-b' })).toBeOnTheScreen();
  });

  test('does not open it again in Demo Mode', async () => {
    await press('Back');
    await signOut();

    await press('Try Demo Mode');

    expect(getMachineNames()).toContain('atlas-01');
  });
});
