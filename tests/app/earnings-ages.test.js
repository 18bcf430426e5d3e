import { DAY_MS, getDayNumber, HOUR_MS, MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { screen, within } from '@testing-library/react-native';
import fc from 'fast-check';
import { getLastInvoiceDay } from '@/demo/sampleData/earnings';
import { getDayOfDate, getMonthToDateRange, splitByDay } from '@/domain/app/dayRange';
import { formatMoney } from '@/domain/app/formatNumber';
import { sumMoney } from '@/domain/earnings/earnings';
import { refreshInBackground } from '@/runtime/app/backgroundRefresh';
import { loadRuntime } from '@/runtime/app/loadRuntime';
import { advanceTime, launchApp, openTab, press } from '../support/app/driver';
import { advanceRequests, getSection, launchWithEarnings } from '../support/app/earnings';

const FIRST_DAY = getDayOfDate('2026-10-01');
const AGE_UNITS_MS = { s: SECOND_MS, min: MINUTE_MS, h: HOUR_MS, d: DAY_MS };
// The header's age stands for every request of one refresh, and an age is redrawn every 5 s.
const AGE_TOLERANCE_MS = MINUTE_MS + 5 * SECOND_MS;

// Each machine earns several cents a second, so an amount identifies the time of its request.
function listEarnings({ startDay, endDay, currentTime }) {
  const range = {
    startDay: Math.max(startDay, FIRST_DAY),
    endDay: Math.min(endDay, getDayNumber(currentTime)),
  };
  return splitByDay(range).flatMap(({ startDay: day }) =>
    [1, 2].map((machineId) => {
      const dayFraction = Math.min(currentTime / DAY_MS - day, 1);
      const amount = (1234.567891 * machineId + (day % 13)) * dayFraction;
      return { machine_id: machineId, day, gpu_earn: Number(amount.toFixed(6)) };
    }),
  );
}

/** For each figure, the first day that it covers, given today and the day of its request. */
function getStartDayRules(periodLabel) {
  const getMonthStartDay = (today) => getMonthToDateRange(today).startDay;
  const getPeriodStartDay = {
    '7 d': (_today, requestDay) => requestDay - 6,
    '30 d': (_today, requestDay) => requestDay - 29,
    Month: getMonthStartDay,
    All: () => FIRST_DAY,
  }[periodLabel];
  return {
    balance: (_today, requestDay) => getLastInvoiceDay(requestDay),
    today: (today) => today,
    month: getMonthStartDay,
    'all-time': () => FIRST_DAY,
    period: getPeriodStartDay,
    table: getPeriodStartDay,
  };
}

function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function readFigure(name) {
  const section = getSection(name);
  const amountNode = name === 'table' ? screen.queryByTestId('earnings-total-row') : section;
  const ageNode = within(section).queryByTestId('figure-age') ?? screen.queryByText(/days are UTC/);
  return {
    amount: amountNode && getText(amountNode).match(/\$[\d,]+\.\d\d/)?.[0],
    age: ageNode && getText(ageNode),
  };
}

function matchesAge(requestTime, ageText) {
  const [, count = 0, unit = 's'] = ageText.match(/(\d+) (s|min|h|d) ago/) ?? [];
  const excessMs = Date.now() - requestTime - count * AGE_UNITS_MS[unit];
  return excessMs > -AGE_TOLERANCE_MS && excessMs < AGE_UNITS_MS[unit] + AGE_TOLERANCE_MS;
}

/** Asserts that each amount was true at a request of its age, and returns how many there are. */
function expectTrueFigures({ fakeMarketplace }, periodLabel) {
  const today = getDayNumber(new Date());
  const requestTimes = fakeMarketplace.getRequests('earnings').map(({ receivedAt }) => receivedAt);
  const figures = Object.entries(getStartDayRules(periodLabel))
    .map(([name, getStartDay]) => ({ name, getStartDay, ...readFigure(name) }))
    .filter(({ amount }) => amount);
  for (const { name, getStartDay, amount, age } of figures) {
    const trueFigures = requestTimes
      .filter((requestTime) => matchesAge(requestTime, age))
      .map((currentTime) => {
        const startDay = getStartDay(today, getDayNumber(currentTime));
        const rows = listEarnings({ startDay, endDay: today, currentTime });
        return `${name} ${formatMoney(sumMoney(rows.map((row) => row.gpu_earn)))}`;
      });
    expect(trueFigures).toContain(`${name} ${amount}`);
  }
  return figures.length;
}

// Closes the app for `closedMs`, or until 10 s before the next midnight, and opens it again.
async function reopenApp(services, { closedMs, hasBackgroundRefresh }) {
  if (!screen.isDetached) screen.unmount();
  services.fakeMarketplace.clearFailure();
  services.fakeMarketplace.releaseResponses();
  const beforeMidnightMs = DAY_MS - ((Date.now() + 10 * SECOND_MS) % DAY_MS);
  jest.setSystemTime(Date.now() + (closedMs ?? beforeMidnightMs));
  services.billing.grantPremium();
  if (hasBackgroundRefresh) {
    const refresh = loadRuntime(services).then(refreshInBackground);
    await Promise.all([refresh, jest.advanceTimersByTimeAsync(3 * SECOND_MS)]);
  }
  await launchApp(services);
}

const visit = fc.record({
  closedMs: fc.constantFrom(null, 3 * MINUTE_MS, 2 * HOUR_MS, DAY_MS, 8 * DAY_MS, 22 * DAY_MS),
  hasBackgroundRefresh: fc.boolean(),
  periodLabel: fc.constantFrom('7 d', '30 d', 'Month', 'All'),
  successCount: fc.integer({ min: 0, max: 4 }),
  failureName: fc.constantFrom('rateLimited', 'serverError', 'htmlPage', 'connectionDropped', null),
});

async function playVisit(services, { periodLabel, successCount, failureName, ...absence }) {
  const { fakeMarketplace } = services;
  await reopenApp(services, absence);
  // Without a failure name, the requests hang.
  const startFailure = () =>
    failureName
      ? fakeMarketplace.setFailure('earnings', failureName)
      : fakeMarketplace.holdResponses('earnings');
  if (successCount === 0) startFailure();
  await openTab('Earnings');
  await press(periodLabel, 'radio');
  await advanceRequests(successCount - 1);
  startFailure();
  const checkedCount = expectTrueFigures(services, periodLabel);
  await advanceTime(20 * SECOND_MS);
  return checkedCount + expectTrueFigures(services, periodLabel);
}

test('each amount on screen is right for the age shown with it, or is absent', async () => {
  let checkedCount = 0;
  const startTime = fc.constantFrom('2026-11-29T14:00:00Z', '2026-12-31T09:00:00Z');
  const visits = fc.array(visit, { minLength: 4, maxLength: 4 });

  await fc.assert(
    fc.asyncProperty(startTime, visits, async (currentTime, visitList) => {
      const account = { currentTime, earnings: listEarnings, balance: undefined };
      const services = await launchWithEarnings(account);
      for (const nextVisit of visitList) checkedCount += await playVisit(services, nextVisit);
      screen.unmount();
    }),
    { seed: 15, numRuns: 8, endOnFailure: true },
  );

  expect(checkedCount).toBeGreaterThan(150);
});
