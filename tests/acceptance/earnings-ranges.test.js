import { HOUR_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { generateMachineRows, press, pullToRefresh, TEST_KEYS } from '../support/app/driver';
import {
  advanceRequests,
  buildDailyRows,
  buildEarningsRow,
  expectSectionText,
  getSection,
  launchWithEarnings,
  listRequestedRanges,
  openDashboard,
  openLoadedDashboard,
  reopenEarnings,
  selectPeriod,
} from '../support/app/earnings';
import { addSuggestedSites } from '../support/app/sites';

// rig-a earns 10 a day from September and 12 from November. rig-b earns 5 a day throughout.
const earnings = [
  buildEarningsRow(1, '2025-03-05', { gpu_earn: 1000 }),
  ...buildDailyRows(1, ['2026-09-01', '2026-10-31'], { gpu_earn: 10 }),
  ...buildDailyRows(1, ['2026-11-01', '2026-11-17'], { gpu_earn: 12 }),
  ...buildDailyRows(2, ['2026-09-01', '2026-11-17'], { gpu_earn: 5 }),
  buildEarningsRow(1, '2026-11-18', { gpu_earn: 1 }),
];

const getRows = () => screen.getAllByTestId('earnings-row');

async function showPreviousMonth() {
  await selectPeriod('Month');
  await press('Previous month');
  await advanceRequests(2);
}

describe('on November 18', () => {
  test('the default period is 30 days', async () => {
    await openLoadedDashboard({ earnings });

    expect(screen.getByRole('radio', { name: '30 d' })).toBeChecked();
  });

  test.each([
    ['7 d', '$103.00', 'Level with the 7 days before', 'by day, Nov 12 to Nov 18'],
    ['30 d', '$470.00', '▲ 8% on the 30 days before', 'by day, Oct 20 to Nov 18'],
    ['Month', '$290.00', '▲ 13% on the 17 days before', 'by day, Nov 1 to Nov 18'],
    [
      'Year',
      '$1,205.00',
      '▲ 20% on the 321 days before',
      'by month, January 2026 to November 2026',
    ],
    ['All', '$2,205.00', 'since Mar 5, 2025', 'by month, March 2025 to November 2026'],
  ])('%s has its total, change, chart and table', async (label, total, change, chartSummary) => {
    await openLoadedDashboard({ earnings });

    await selectPeriod(label);

    expect(getSection('period')).toHaveTextContent(total + change);
    expect(screen.getByLabelText(`Earnings ${chartSummary}`)).toBeOnTheScreen();
    expectSectionText('total-row', `Total${total}`);
  });

  test('each machine has its own change', async () => {
    await openLoadedDashboard({ earnings });

    await selectPeriod('Month');

    expect(getRows()[0]).toHaveTextContent(/^rig-a\+20%\$205\.00/);
    expect(getRows()[1]).toHaveTextContent(/^rig-b0%\$85\.00/);
  });

  test('an earlier month is reachable', async () => {
    await openLoadedDashboard({ earnings });

    await showPreviousMonth();

    expect(getSection('period')).toHaveTextContent('$465.00▲ 3% on the 31 days before');
    expectSectionText('table', 'By machine · October 2026');
  });

  test('the months end at the first one with earnings', async () => {
    await openLoadedDashboard({
      earnings: buildDailyRows(1, ['2026-10-05', '2026-11-17'], { gpu_earn: 1 }),
    });

    await showPreviousMonth();

    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  test('the statement opens with the earlier month on screen', async () => {
    await openLoadedDashboard({ earnings });
    await showPreviousMonth();

    await press('Export statement');

    expect(screen.getByTestId('statement-totals')).toHaveTextContent(/\$465\.00.*Oct 1 – Oct 31/);
  });
});

describe('requests', () => {
  test('a period of 600 machines costs three', async () => {
    const machines = generateMachineRows({ machineCount: 600 });
    const rows = machines.map(({ id }) => buildEarningsRow(id, '2026-11-02', { gpu_earn: 1 }));
    const services = await openLoadedDashboard({ machines, earnings: rows });

    await selectPeriod('Year');
    await advanceRequests(3);

    expect(listRequestedRanges(services)).toEqual([
      '2026-01-01..2026-11-18',
      '2026-01-01..2026-11-17',
      '2025-02-14..2025-12-31',
    ]);
  });

  test("in January, the year reuses the month's report", async () => {
    const services = await openLoadedDashboard({ earnings, currentTime: '2027-01-11T12:00:00Z' });

    await selectPeriod('Year');

    expect(listRequestedRanges(services)).not.toContain('2027-01-01..2027-01-11');
    expectSectionText('period', '$0.00');
  });

  test('a closed period is not requested again by a relaunch or a pull to refresh', async () => {
    const services = await openLoadedDashboard({ earnings });
    await showPreviousMonth();
    services.fakeMarketplace.clearRequests();

    await reopenEarnings(services, Date.now() + 7 * HOUR_MS);
    await showPreviousMonth();
    await pullToRefresh();
    await advanceRequests(4);

    expectSectionText('period', '$465.00');
    const closedRanges = listRequestedRanges(services).filter((range) => !range.endsWith('11-18'));
    expect(closedRanges).toEqual([]);
  });
});

describe('amounts', () => {
  test('six-decimal amounts are summed before they are rounded', async () => {
    const amounts = { gpu_earn: 138.985001, sto_earn: 0.005001, bwu_earn: 0.002665 };

    await openLoadedDashboard({
      earnings: buildDailyRows(1, ['2026-10-20', '2026-11-18'], amounts),
    });

    expectSectionText('period', '$4,169.78');
    expectSectionText('total-row', 'Total$4,169.78GPU $4,169.55Storage $0.15Bandwidth $0.08');
  });

  test('service-level income is shown as GPU income', async () => {
    await openLoadedDashboard({
      earnings: [buildEarningsRow(1, '2026-11-05', { sla_earn: 84.5 })],
    });

    expect(getRows()[0]).toHaveTextContent('rig-a$84.50GPU $84.50Storage $0.00Bandwidth $0.00');
  });

  test('at 01:00 on the 4th, the pace of the last seven days is beside the projection', async () => {
    await openLoadedDashboard({
      currentTime: '2026-12-04T01:00:00Z',
      earnings: [
        ...buildDailyRows(1, ['2026-11-01', '2026-12-03'], { gpu_earn: 240 }),
        buildEarningsRow(1, '2026-12-04', { gpu_earn: 10 }),
      ],
    });

    expectSectionText('projection', '$5,657.50From 4 of 31 days$7,440.00At the last 7 days’ pace');
  });
});

describe('sites', () => {
  async function openWithTwoSites() {
    const services = await launchWithEarnings({ apiKey: TEST_KEYS.sites });
    await addSuggestedSites();
    await openDashboard();
    return services;
  }

  test('the table totals by site', async () => {
    await openWithTwoSites();

    await press('By site');

    expect(getRows()).toHaveLength(2);
    expect(getSection('table')).toHaveTextContent(/^By site · 30 days.*Berlin/);
  });

  test('the statement has a CSV by site', async () => {
    const { documents } = await openWithTwoSites();
    await press('Export statement');

    await press('Share CSV by site');

    expect(documents.getSharedFiles()[0].text).toMatch(/^"Berlin",14,[^]*^"Total",25,/m);
  });

  test('a host without sites is offered neither', async () => {
    await openLoadedDashboard();
    expect(screen.queryByText(/by site/i)).toBeNull();

    await press('Export statement');

    expect(screen.queryByText(/by site/i)).toBeNull();
  });
});
