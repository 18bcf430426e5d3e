import { screen } from '@testing-library/react-native';
import {
  API_KEY,
  buildMachineRow,
  getMachineNames,
  launchSignedIn,
  press,
  waitForListRateLimit,
} from '../support/app/driver';

test('a valid key without machines shows the empty state', async () => {
  await launchSignedIn({ machines: [] });

  expect(screen.getByText('No machines on this key yet')).toBeOnTheScreen();
});

test('the empty state’s refresh button loads a machine that was added', async () => {
  const { fakeMarketplace } = await launchSignedIn({ machines: [] });
  fakeMarketplace.addMachine(API_KEY, buildMachineRow({ id: 1, hostname: 'rig-a' }));
  await waitForListRateLimit();

  await press('Refresh');

  expect(getMachineNames()).toEqual(['rig-a']);
});
