import { MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  API_KEY,
  buildMachineRow,
  launchSignedIn,
  openMachine,
  openTab,
  press,
} from '../support/app/driver';
import { launchRegistered, runServerPoll } from '../support/app/monitoring';

const PROBLEM_TITLE = /has a new renter report/i;
const buildRow = (reportCount) =>
  buildMachineRow({ id: 7, hostname: 'rig-a', slots: 'DDDD', num_reports: reportCount });

async function launchWithNewReport() {
  const services = await launchRegistered({ machines: [buildRow(1)] });
  services.fakeMarketplace.startProblem(API_KEY, 7, 'reported');
  await runServerPoll(services);
  await openTab('Fleet');
  await advanceTime(5 * MINUTE_MS);
  await openMachine('rig-a');
  return services;
}

test('a machine without reports says so', async () => {
  await launchSignedIn({ machines: [buildRow(null)] });

  await openMachine('rig-a');

  expect(screen.getByText('None')).toBeOnTheScreen();
});

test('reports are requested only when they are opened', async () => {
  const { fakeMarketplace } = await launchWithNewReport();

  expect(screen.getByText('2 reports, 1 new')).toBeOnTheScreen();
  expect(fakeMarketplace.getRequests('renterReports')).toEqual([]);
});

test('each report is listed with its time, and the new one is marked', async () => {
  await launchWithNewReport();

  await press('Read reports');

  expect(screen.getByRole('button', { name: /^GPU error/ })).toHaveTextContent(/New.*Nov 18, 2026/);
  expect(screen.getByRole('button', { name: /^Instance takes/ })).not.toHaveTextContent(/New/);
});

test('a report’s text is shortened until it is pressed', async () => {
  await launchWithNewReport();
  await press(/Renter reports/);
  const getLineLimit = () => screen.getByText(/^nvidia-smi/).props.numberOfLines;
  const initialLimit = getLineLimit();

  await press(/^GPU error/);

  expect([initialLimit, getLineLimit()]).toEqual([2, undefined]);
});

test('reading the reports ends the problem', async () => {
  await launchWithNewReport();
  expect(screen.getByText(PROBLEM_TITLE)).toBeOnTheScreen();

  await press('Read reports');
  await press('Back');

  expect(screen.queryByText(PROBLEM_TITLE)).toBeNull();
});

test('a failed request gives the machine list’s count and leaves the problem open', async () => {
  const { fakeMarketplace } = await launchWithNewReport();
  fakeMarketplace.setFailure('renterReports', 'badGateway');

  await press('Read reports');
  expect(screen.getByText(/counts 2 reports for this machine/)).toBeOnTheScreen();
  await press('Back');

  expect(screen.getByText(PROBLEM_TITLE)).toBeOnTheScreen();
});
