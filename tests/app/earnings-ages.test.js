import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { refreshInBackground } from '@/runtime/app/backgroundRefresh';
import { loadRuntime } from '@/runtime/app/loadRuntime';
import { fillCostForm, saveCosts } from '../support/app/costs';
import {
  advanceTime,
  buildMachineRows,
  launchApp,
  launchSignedIn,
  openMachine,
  openTab,
  press,
} from '../support/app/driver';
import { advanceRequests, openDashboard } from '../support/app/earnings';
import { computeExpectedFigures, COST_TEXTS, listEarnings } from '../support/app/expectedFigures';

const ENDPOINTS = ['earnings', 'invoices'];
const AGE_PATTERN = /(\d+) (s|min|h|d) ago|just now/;
const AGE_UNITS_MS = { s: SECOND_MS, min: MINUTE_MS, h: HOUR_MS, d: DAY_MS };
// The header's age stands for every request of one refresh, and an age is redrawn every 5 s.
const AGE_TOLERANCE_MS = MINUTE_MS + 5 * SECOND_MS;
const AMOUNT_PATTERN = /(-?\$[\d,]+\.\d\d)/;
const ROUNDING_TOLERANCE = 0.0051;
// A machine's share of the cents is allocated.
const ALLOCATION_TOLERANCE = 0.0101;

// `pattern` captures the figure in the text of the element `testID`. A figure of days that have
// ended needs no age.
const FIGURES = [
  { name: 'yesterday', testID: 'fleet-summary', pattern: /\(UTC\)(\S+\.\d\d)/, isClosed: true },
  { name: 'balance', testID: 'earnings-balance' },
  { name: 'today', testID: 'earnings-today' },
  { name: 'month', testID: 'earnings-month' },
  { name: 'allTime', testID: 'earnings-all-time' },
  { name: 'period', testID: 'earnings-period' },
  { name: 'period', testID: 'earnings-table', pattern: /Total(\S+\.\d\d)/ },
  { name: 'change', testID: 'earnings-change', pattern: /([▲▼] [\d,]+|Level)/, isClosed: true },
  { name: 'projection', testID: 'earnings-projection', pattern: /(\$[\d,.]+)(From|Early)/ },
  { name: 'pace', testID: 'earnings-projection', pattern: /(\$[\d,.]+)At the last/ },
  { name: 'fleetProfit', testID: 'fleet-profit' },
  { name: 'pending', testID: 'payouts-pending' },
  { name: 'balance', testID: 'payouts-balance' },
  { name: 'paidInYear', testID: 'payouts-year' },
  { name: 'firstRigMonth', testID: 'machine-earnings', tolerance: ALLOCATION_TOLERANCE },
  {
    name: 'firstRigProfit',
    testID: 'machine-profit',
    pattern: /(\$[\d,.]+) a day/,
    tolerance: ALLOCATION_TOLERANCE,
  },
  { name: 'firstRigPayback', testID: 'machine-payback', pattern: /(\$[\d,]+) of/, tolerance: 0.51 },
];

function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function parseNumber(text) {
  return Number(text.replace(/[^\d.]/g, '')) * (/^[-▼]/.test(text) ? -1 : 1);
}

function readFigure({ testID, pattern = AMOUNT_PATTERN }) {
  const element = screen.queryByTestId(testID);
  const [, amountText] = (element && getText(element).match(pattern)) ?? [];
  if (!amountText) return null;
  // The amount is removed so that its last digits do not join those of the age.
  const ownText = getText(element).replace(amountText, ' ');
  const header = screen.queryByText(/days are UTC/);
  const ageMatch = ownText.match(AGE_PATTERN) ?? (header && getText(header).match(AGE_PATTERN));
  return { amount: parseNumber(amountText), ageMatch };
}

function matchesAge(requestTime, [, count = 0, unit = 's']) {
  const excessMs = Date.now() - requestTime - count * AGE_UNITS_MS[unit];
  return excessMs > -AGE_TOLERANCE_MS && excessMs < AGE_UNITS_MS[unit] + AGE_TOLERANCE_MS;
}

/** Asserts that each figure on screen was true at a request of its age, and returns those figures. */
function expectTrueFigures({ fakeMarketplace }, periodLabel) {
  const requestTimes = ENDPOINTS.flatMap((endpoint) => fakeMarketplace.getRequests(endpoint)).map(
    ({ receivedAt }) => new Date(receivedAt),
  );
  return FIGURES.filter((figure) => {
    const { name, testID, isClosed, tolerance = ROUNDING_TOLERANCE } = figure;
    const shown = readFigure(figure);
    if (!shown) return false;
    const expectedAmounts = (
      isClosed ? [new Date()] : requestTimes.filter((time) => matchesAge(time, shown.ageMatch))
    ).map((requestTime) => computeExpectedFigures({ requestTime, periodLabel })[name]);
    const isTrue = expectedAmounts.some((amount) => Math.abs(amount - shown.amount) <= tolerance);
    if (isTrue) return true;
    throw new Error(
      `${name} in ${testID} is ${shown.amount}, expected one of [${expectedAmounts}]`,
    );
  });
}

// Closes the app for `closedMs`, or until 10 s before the next midnight.
async function closeApp(services, { closedMs, hasBackgroundRefresh }) {
  screen.unmount();
  services.fakeMarketplace.clearFailure();
  services.fakeMarketplace.releaseResponses();
  const beforeMidnightMs = DAY_MS - ((Date.now() + 10 * SECOND_MS) % DAY_MS);
  jest.setSystemTime(Date.now() + (closedMs ?? beforeMidnightMs));
  services.billing.grantPremium();
  if (!hasBackgroundRefresh) return;
  const refresh = loadRuntime(services).then(refreshInBackground);
  await Promise.all([refresh, jest.advanceTimersByTimeAsync(3 * SECOND_MS)]);
}

// Without `failureName`, the requests hang.
function startFailure({ fakeMarketplace }, failureName) {
  for (const endpoint of ENDPOINTS) {
    if (failureName) fakeMarketplace.setFailure(endpoint, failureName);
    else fakeMarketplace.holdResponses(endpoint);
  }
}

async function openSection({ sectionName, periodLabel }) {
  if (sectionName === 'Money') return openMachine('rig-a', 'Money');
  await openTab('Earnings');
  await press(sectionName === 'Income' ? periodLabel : sectionName, 'radio');
}

const visitArbitrary = fc.record({
  closedMs: fc.constantFrom(
    null,
    null,
    3 * MINUTE_MS,
    2 * HOUR_MS,
    DAY_MS,
    8 * DAY_MS,
    22 * DAY_MS,
  ),
  hasBackgroundRefresh: fc.boolean(),
  sectionName: fc.constantFrom('Income', 'Income', 'Payouts', 'Money'),
  periodLabel: fc.constantFrom('7 d', '30 d', 'Month', 'Year', 'All'),
  successCount: fc.constantFrom(0, 1, 2, 3, 5, 7),
  failureName: fc.constantFrom('rateLimited', 'serverError', 'htmlPage', 'connectionDropped', null),
});

/** Returns the figures that it checked. */
async function runVisit(services, visit) {
  const { periodLabel, successCount, failureName } = visit;
  await closeApp(services, visit);
  if (successCount === 0) startFailure(services, failureName);
  await launchApp(services);
  const checkedFigures = expectTrueFigures(services, periodLabel);
  await openSection(visit);
  await advanceRequests(successCount - 1);
  startFailure(services, failureName);
  checkedFigures.push(...expectTrueFigures(services, periodLabel));
  await advanceTime(20 * SECOND_MS);
  return [...checkedFigures, ...expectTrueFigures(services, periodLabel)];
}

async function launchWithCosts(currentTime) {
  const machines = buildMachineRows('rig-a', 'rig-b');
  const services = await launchSignedIn({
    isPremium: true,
    currentTime,
    machines,
    earnings: listEarnings,
  });
  await openDashboard();
  await press('Add costs');
  await fillCostForm(COST_TEXTS);
  await press(/Also use for/, 'checkbox');
  await saveCosts();
  return services;
}

test('each amount on screen is right for the age shown with it, or is absent', async () => {
  const checkedFigures = new Set();
  const startTime = fc.constantFrom('2026-11-29T14:00:00Z', '2026-12-31T09:00:00Z');
  const visits = fc.array(visitArbitrary, { minLength: 8, maxLength: 8 });

  await fc.assert(
    fc.asyncProperty(startTime, visits, async (currentTime, visitList) => {
      const services = await launchWithCosts(currentTime);
      for (const visit of visitList) {
        for (const figure of await runVisit(services, visit)) checkedFigures.add(figure);
      }
      screen.unmount();
    }),
    { seed: 15, numRuns: 4, endOnFailure: true },
  );

  expect(FIGURES.filter((figure) => !checkedFigures.has(figure))).toEqual([]);
});
