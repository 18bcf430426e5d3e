import { MINUTE_MS } from '@rackyield/core';
import { launchOnAlertsTab, toggleSwitch } from '../support/app/alerts';
import { advanceTime, applyChange, buildMachineRow, press } from '../support/app/driver';

function reportTemperature({ notificationServer }, tempC) {
  const row = buildMachineRow({ id: 1, hostname: 'rig-a', gpu_max_cur_temp: tempC });
  return applyChange(() => notificationServer.reportMachineRows([row]));
}

async function launchWithTemperatureAlert() {
  const services = await launchOnAlertsTab();
  await toggleSwitch('Temperature');
  await press('Save');
  return services;
}

const getTitles = ({ pushGateway }) => pushGateway.getMessages().map(({ title }) => title);

test('with a threshold of 80, a GPU at 82°C gives one notification', async () => {
  const services = await launchWithTemperatureAlert();

  await reportTemperature(services, 82);

  expect(getTitles(services)).toEqual(['rig-a reached 82°C']);
});

test.each([
  [29, ['rig-a reached 82°C']],
  [30, ['rig-a reached 82°C', 'rig-a reached 83°C']],
])('with a report of 83°C %i minutes later the notifications are %j', async (minutes, expected) => {
  const services = await launchWithTemperatureAlert();
  await reportTemperature(services, 82);

  await advanceTime(minutes * MINUTE_MS);
  await reportTemperature(services, 83);

  expect(getTitles(services)).toEqual(expected);
});
