import { screen } from '@testing-library/react-native';
import {
  applyChange,
  generateMachineRows,
  openMachine,
  openTab,
  press,
  saveNickname,
  readStorage,
} from '../support/app/driver';
import {
  advanceRequests,
  buildEarningsRow,
  EARNINGS_ROWS,
  expectSectionText,
  getSection,
  launchWithEarnings,
  listRequestedRanges,
  openDashboard,
  openLoadedDashboard,
} from '../support/app/earnings';

const getChart = () => screen.getByLabelText('Earnings by day, Oct 20 to Nov 18');
const getRows = () => screen.getAllByTestId('earnings-row');

describe('figures', () => {
  test('the dashboard shows the balance and the four totals', async () => {
    await openLoadedDashboard();

    expectSectionText('balance', '$55.50');
    expectSectionText('today', '$30.50');
    expectSectionText('month', '$143.75');
    expectSectionText('period', '$163.75');
    expectSectionText('all-time', '$1,163.75');
  });

  test('each section appears when its own response arrives', async () => {
    await launchWithEarnings();

    await openTab('Earnings');
    expectSectionText('month', '$143.75');
    expect(getSection('all-time')).toHaveTextContent('All time');

    await advanceRequests(1);
    expectSectionText('all-time', '$1,163.75');
  });

  test("a first load reuses Fleet's 30 days, and requests the totals before the change", async () => {
    const services = await launchWithEarnings();

    await openDashboard();

    expect(listRequestedRanges(services)).toEqual([
      '2026-11-01..2026-11-18',
      '2018-01-01..2026-10-31',
      '2026-10-19..2026-11-17',
      '2026-09-19..2026-10-18',
    ]);
  });

  test('an account that never earned says so', async () => {
    await openLoadedDashboard({ earnings: [], balance: 0 });

    expect(screen.getByText('No earnings yet')).toBeOnTheScreen();
  });

  test('the free plan is locked and makes no earnings request', async () => {
    const { fakeMarketplace } = await launchWithEarnings({ isPremium: false });

    await openDashboard();

    expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
    expect(fakeMarketplace.getRequests('earnings')).toEqual([]);
  });

  test('the personal fields of a response are not stored', async () => {
    const services = await openLoadedDashboard();

    const storedText = JSON.stringify(await readStorage(services));

    expect(storedText).toContain('143.75');
    expect(storedText).not.toMatch(/test-host|Example Street|TAX-0000/);
  });
});

describe('chart', () => {
  test('the best day is shown until a day is selected', async () => {
    await openLoadedDashboard();

    expectSectionText('readout', 'Best day Nov 2 $113.25');
  });

  test('a screen reader steps through the days, including those without earnings', async () => {
    await openLoadedDashboard();
    expect(getChart()).toHaveAccessibilityValue({ text: 'Nov 18, $30.50' });

    await applyChange(() =>
      getChart().props.onAccessibilityAction({ nativeEvent: { actionName: 'decrement' } }),
    );

    expect(getChart()).toHaveAccessibilityValue({ text: 'Nov 17, $0.00' });
    expectSectionText('readout', 'Nov 17 $0.00');
  });
});

describe('table by machine', () => {
  test('a row splits a total into GPU, storage and bandwidth', async () => {
    await openLoadedDashboard();

    expect(getRows()[0]).toHaveTextContent('rig-a$133.25GPU $120.00Storage $10.00Bandwidth $3.25');
  });

  test('a deleted machine is labelled by id and shows its negative correction', async () => {
    const deletedRow = buildEarningsRow(77, '2026-11-05', { gpu_earn: 5, sla_earn: -7.5 });

    await openLoadedDashboard({ earnings: [...EARNINGS_ROWS, deletedRow] });

    expect(getRows()[2]).toHaveTextContent(/^Machine #77-\$2\.50GPU -\$2\.50/);
    expectSectionText('total-row', '$161.25');
  });

  test('a row uses the nickname', async () => {
    await launchWithEarnings();
    await openMachine('rig-a');
    await saveNickname('Basement');
    await press('Back');

    await openDashboard();

    expect(getRows()[0]).toHaveTextContent(/^Basement/);
  });

  test('600 machines are disclosed in steps', async () => {
    const machines = generateMachineRows({ machineCount: 600 });
    const earnings = machines.map(({ id }) => buildEarningsRow(id, '2026-11-02', { gpu_earn: 1 }));
    await launchWithEarnings({ machines, earnings });
    await openDashboard();
    expect(getRows()).toHaveLength(15);

    await press('Show 50 more of 585');

    expect(getRows()).toHaveLength(65);
    expectSectionText('total-row', '$600.00');
  });
});

describe('Machine Detail', () => {
  const getCard = () => screen.getByTestId('machine-earnings');

  test('the card splits the earnings of that machine', async () => {
    await launchWithEarnings();

    await openMachine('rig-b', 'Money');

    expect(getCard()).toHaveTextContent(
      'Earned this month$30.50GPU$28.00Storage$2.00Bandwidth$0.50Updated just now',
    );
  });

  test('a machine that the report omits earned 0.00', async () => {
    await launchWithEarnings({ earnings: [] });

    await openMachine('rig-b', 'Money');

    expect(getCard()).toHaveTextContent(/^Earned this month\$0\.00/);
  });

  test('a failure shows its cause and no amount', async () => {
    const { fakeMarketplace } = await launchWithEarnings();
    fakeMarketplace.setFailure('earnings', 'serverError');

    await openMachine('rig-b', 'Money');

    expect(getCard()).toHaveTextContent(/^Earned this month—Vast\.ai is not responding/);
  });

  test('the free plan shows a locked card and makes no earnings request', async () => {
    const { fakeMarketplace } = await launchWithEarnings({ isPremium: false });

    await openMachine('rig-a', 'Money');

    expect(screen.getByRole('button', { name: /earnings with Premium/ })).toBeOnTheScreen();
    expect(fakeMarketplace.getRequests('earnings')).toEqual([]);
  });
});
