import fc from 'fast-check';
import { sumMoney, sumRoundedMoney } from './earnings';

describe('sumMoney', () => {
  test.each([
    [['0.1', '0.2'], '0.30'],
    [['1.005'], '1.01'],
    [['1.0049'], '1.00'],
    [['-1.005'], '-1.01'],
    [['-0.004'], '0.00'],
    [[], '0.00'],
  ])('%j is %s', (amounts, expected) => {
    expect(sumMoney(amounts)).toBe(expected);
  });
});

describe('sumRoundedMoney', () => {
  test('equals sumMoney for amounts with two decimals', () => {
    const amount = fc.integer({ min: -1e13, max: 1e13 }).map((cents) => sumMoney([`${cents}e-2`]));
    fc.assert(
      fc.property(fc.array(amount), (amounts) => {
        expect(sumRoundedMoney(amounts)).toBe(sumMoney(amounts));
      }),
      { seed: 1 },
    );
  });

  test('gives an unsigned zero for amounts that cancel', () => {
    expect(sumRoundedMoney(['-0.30', '0.10', '0.20', '-0.00'])).toBe('0.00');
  });
});
