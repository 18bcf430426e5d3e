import { MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildMachineRows,
  getMachineNames,
  launchSignedIn,
  pullToRefresh,
  setAirplaneMode,
} from '../support/app/driver';

async function refreshInAirplaneMode() {
  const services = await launchSignedIn({
    currentTime: new Date(2026, 10, 18, 13, 57).toISOString(),
    isPremium: true,
    machines: buildMachineRows('rig-a', 'rig-b'),
  });
  await setAirplaneMode(services, true);
  await advanceTime(2 * MINUTE_MS);
  await pullToRefresh();
}

test('a refresh in airplane mode shows the offline banner with the last update time', async () => {
  await refreshInAirplaneMode();

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('Last updated 13:57')).toBeOnTheScreen();
});

test('a refresh in airplane mode keeps the cached cards', async () => {
  await refreshInAirplaneMode();

  expect(getMachineNames()).toEqual(['rig-a', 'rig-b']);
});
