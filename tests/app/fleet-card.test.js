import { MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { lightTheme } from '@/styles/tokens';
import { launchWithSavedAlerts } from '../support/app/alerts';
import {
  advanceTime,
  API_KEY,
  buildMachineRow,
  launchSignedIn,
  openTab,
} from '../support/app/driver';
import { runServerPoll } from '../support/app/monitoring';

const buildRows = (fields) => [buildMachineRow({ id: 1, hostname: 'rig-a', ...fields })];

test('79.6 °C is 80 °C and hot, on the card as on the widget', async () => {
  const { widgets } = await launchSignedIn({ machines: buildRows({ gpu_max_cur_temp: 79.6 }) });

  const { account } = widgets.getLastSnapshot();
  expect(screen.getByText('80°C')).toHaveStyle({ color: lightTheme.warning });
  expect(account.fleet.machines[0].reading.tempC).toBe(account.tempThresholdC);
});

test.each([
  ['verified', 0.899, '89.9%', 'danger'],
  ['verified', 0.9, '90.0%', 'text'],
  ['unverified', 0.6, '60.0%', 'text'],
])(
  'a %s machine at %d shows %s in the %s colour',
  async (verification, reliability2, text, color) => {
    await launchSignedIn({ machines: buildRows({ verification, reliability2 }) });

    expect(screen.getByText(text)).toHaveStyle({ color: lightTheme[color] });
  },
);

test('a lasting drop in reliability has the warning colour', async () => {
  const services = await launchWithSavedAlerts({ machines: buildRows({ reliability2: 0.997 }) });
  await openTab('Fleet');
  services.fakeMarketplace.updateMachine(API_KEY, 1, { reliability2: 0.961 });
  await runServerPoll(services);
  await advanceTime(30 * MINUTE_MS);
  await runServerPoll(services);

  await advanceTime(6 * MINUTE_MS);

  expect(screen.getByText('96.1%')).toHaveStyle({ color: lightTheme.warning });
});
