import { screen } from '@testing-library/react-native';
import {
  dragSlider,
  getServerSettings,
  getSlider,
  launchOnAlertsTab,
  toggleSwitch,
} from '../support/app/alerts';
import { press } from '../support/app/driver';

test('the slider runs from 60 to 95 in steps of 1 and starts at 80', async () => {
  await launchOnAlertsTab();

  expect(getSlider().props).toMatchObject({
    minimumValue: 60,
    maximumValue: 95,
    step: 1,
    value: 80,
  });
});

test.each([
  [59, 60],
  [96, 95],
])('dragged to %i it stops at %i, which the server holds after Save', async (tempC, expectedC) => {
  const services = await launchOnAlertsTab();
  await toggleSwitch('Temperature');

  await dragSlider(tempC);
  await press('Save');

  expect(screen.getByText(`When any GPU reaches ${expectedC}°C`)).toBeOnTheScreen();
  expect(getServerSettings(services)).toMatchObject({
    tempEnabled: true,
    tempThresholdC: expectedC,
  });
});
