import Decimal from 'decimal.js';
import fc from 'fast-check';
import { estimateDailyProfit, measurePeriod } from './profit';
import { buildRange, buildSamples, COSTS, MACHINE } from './testSupport';

function estimateDay({ ratio = 0.5, ratiosByDate, machine, costs, ...inputs } = {}) {
  return estimateDailyProfit({
    machine: { ...MACHINE, ...machine },
    costs: { ...COSTS, ...costs },
    range: buildRange('2026-11-04', '2026-11-10'),
    samples: buildSamples(
      buildRange('2026-11-04', '2026-11-11'),
      ratiosByDate ?? { '2026-11-04': { 1: ratio } },
    ),
    earnings: '127.68',
    ...inputs,
  });
}

test('each day of a period counts as its share of its own month', () => {
  const { dayCount, monthCount } = measurePeriod(buildRange('2027-01-01', '2027-02-14'));

  expect([dayCount.toNumber(), monthCount.toNumber()]).toEqual([45, 1.5]);
});

describe('daily profit', () => {
  test('matches the worked example', () => {
    expect(estimateDay()).toMatchObject({
      averageWatts: 1000,
      breakdown: { earnings: '18.24', electricity: '3.60', fixed: '2.00', net: '12.64' },
      breakEven: { price: '0.12', assumesFullOccupancy: false, isAboveListedPrice: false },
    });
  });

  test('an idle machine loses its idle power and fixed cost', () => {
    expect(estimateDay({ ratio: 0, earnings: '0' }).breakdown.net).toBe('-2.72');
  });

  test('without earnings the costs are known and the net is not', () => {
    const { breakdown } = estimateDay({ earnings: null });

    expect(breakdown).toMatchObject({ earnings: null, electricity: '3.60', net: null });
  });

  test('an average stands in for unknown earnings', () => {
    expect(estimateDay({ earnings: null, averageEarnings: '27.54' }).breakdown.net).toBe('21.94');
  });

  test('a machine that joined two days ago is averaged over two days', () => {
    const ratiosByDate = { '2026-11-08': { 2: 1 }, '2026-11-09': { 1: 0.5, 2: 1 } };

    expect(estimateDay({ ratiosByDate, earnings: '36.48' })).toMatchObject({
      range: buildRange('2026-11-09', '2026-11-10'),
      breakdown: { net: '12.64' },
    });
  });

  test('a machine that joined today has no estimate', () => {
    const ratiosByDate = { '2026-11-10': { 2: 1 }, '2026-11-11': { 1: 0.5, 2: 1 } };

    expect(estimateDay({ ratiosByDate, earnings: '0' })).toBeNull();
  });

  test('the displayed terms add up to the net', () => {
    const amount = fc.nat(1e6).map((value) => String(value / 1e4));
    fc.assert(
      fc.property(amount, amount, fc.nat(100), (weekEarnings, fixedMonthlyCost, percent) => {
        const { earnings, electricity, fixed, net } = estimateDay({
          ratio: percent / 100,
          earnings: weekEarnings,
          costs: { fixedMonthlyCost },
        }).breakdown;
        expect(Decimal.sum(net, electricity, fixed).toFixed(2)).toBe(earnings);
      }),
      { seed: 1 },
    );
  });
});

describe('break-even', () => {
  const getBreakEven = (overrides) => estimateDay(overrides).breakEven;

  test('assumes full occupancy when nothing was rented', () => {
    expect(getBreakEven({ ratio: 0 })).toMatchObject({ price: '0.09', assumesFullOccupancy: true });
  });

  test.each([
    ['0.0749', true],
    ['0.075', false],
    [null, false],
  ])('of 0.075 against a listed price of %s warns: %s', (pricePerHour, expected) => {
    const breakEven = getBreakEven({
      machine: { pricePerHour },
      costs: { fixedMonthlyCost: null },
    });

    expect(breakEven.isAboveListedPrice).toBe(expected);
  });

  test('an exact cent is not rounded up at an occupancy of one third', () => {
    const costs = { idleWatts: '400', fullLoadWatts: '400', fixedMonthlyCost: '0' };

    expect(getBreakEven({ ratio: 1 / 3, costs, machine: { gpuCount: 1 } }).price).toBe('0.18');
  });

  test.each([null, 0])('is unknown with a GPU count of %s', (gpuCount) => {
    expect(getBreakEven({ machine: { gpuCount } })).toBeNull();
  });
});
