import { SECOND_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  API_KEY,
  buildMachineRows,
  createTestServices,
  getMachineNames,
  launchApp,
  launchSignedIn,
  press,
  setAppState,
  typeText,
} from '../support/app/driver';

const machines = buildMachineRows('rig-a');

// Another client of the same account, such as the notification server.
async function requestListWithOtherKey({ fakeMarketplace, marketplace }) {
  fakeMarketplace.addKey(API_KEY, 'other-key');
  await marketplace.fetchMachines({ apiKey: 'other-key' });
}

test('Login succeeds although another client has just listed the machines', async () => {
  const services = createTestServices({ machines });
  await launchApp(services);
  await typeText('Vast.ai API key', API_KEY);
  await requestListWithOtherKey(services);

  await press('Connect');
  await advanceTime(4 * SECOND_MS);

  expect(getMachineNames()).toEqual(['rig-a']);
});

test('a refresh that collides with another client shows the change within seconds', async () => {
  const services = await launchSignedIn({ machines });
  await setAppState('background');
  await advanceTime(10 * SECOND_MS);
  services.fakeMarketplace.updateMachine(API_KEY, 1, { hostname: 'rig-b' });
  await requestListWithOtherKey(services);

  await setAppState('active');
  await advanceTime(4 * SECOND_MS);

  expect(getMachineNames()).toEqual(['rig-b']);
  expect(screen.queryByText(/Too many requests/)).toBeNull();
});
