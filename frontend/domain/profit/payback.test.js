import Decimal from 'decimal.js';
import { estimatePayback } from './payback';
import { buildRange, COSTS, MACHINE } from './testSupport';

// At 50% the 304 days earn 5544.96, and cost 1094.40 in electricity and 600.00 in fixed costs.
function buildEstimate({
  purchasePrice = '9000',
  earnings = '5544.96',
  ratio = 0.5,
  net = '12.64',
} = {}) {
  return estimatePayback({
    machine: MACHINE,
    costs: { ...COSTS, purchasePrice },
    period: buildRange('2026-01-01', '2026-10-31'),
    amounts: { gpu: earnings, total: earnings },
    dailyProfit: { occupancy: { ratio: new Decimal(ratio) }, breakdown: { net } },
  });
}

test('matches the worked example', () => {
  expect(buildEstimate()).toEqual({
    recovered: '3850.56',
    percent: 42,
    outlook: 'expected',
    expectedMonth: '2027-12',
  });
});

test('an idle week does not lower the electricity of the earlier months', () => {
  expect(buildEstimate({ ratio: 0 }).recovered).toBe('3850.56');
});

test.each([
  ['3850.57', 99, 'expected'],
  ['3850.56', 100, 'paid_off'],
])('a purchase price of %s is %d%% recovered', (purchasePrice, percent, outlook) => {
  expect(buildEstimate({ purchasePrice })).toMatchObject({ percent, outlook });
});

test('costs above the earnings recover 0%', () => {
  expect(buildEstimate({ earnings: '0', ratio: 0 })).toMatchObject({
    recovered: '-818.88',
    percent: 0,
  });
});

test.each([
  ['0.00', 'no_profit'],
  ['0.01', 'too_distant'],
  [null, 'unknown'],
])('a daily net of %s gives no date', (net, outlook) => {
  expect(buildEstimate({ net })).toEqual({ recovered: '3850.56', percent: 42, outlook });
});
