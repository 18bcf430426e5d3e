import fc from 'fast-check';
import { getCostTexts, parseCostForm } from './costForm';
import { assignCosts } from './costs';

const VALID_TEXTS = {
  electricityPrice: '0.15',
  idleWatts: '10',
  fullLoadWatts: '30000',
  fixedMonthlyCost: '',
};
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const parseValue = (field, text) => parseCostForm({ ...VALID_TEXTS, [field]: text }).costs?.[field];
const getErrorMessage = (field, text) =>
  parseCostForm({ ...VALID_TEXTS, [field]: text }).errorMessages[field];

describe('electricity price', () => {
  test.each([
    '0.15',
    '0,15',
    '$0.15',
    ' .15',
    ',15',
    '0.15 $',
    '$ 0.150',
    'US$0.15',
    '0.15 USD',
    '$0.15/kWh',
    '0.15 per KWH',
    '15¢',
    '15 cents',
    '０．１５',
    '٠٫١٥',
    '۰٫۱۵',
    '\u00a00.15\n',
  ])('%j means 0.15', (text) => {
    expect(parseValue('electricityPrice', text)).toBe('0.15');
  });

  test.each([
    ['0', '0'],
    ['0,125', '0.125'],
    ['1.50', '1.5'],
  ])('%j is accepted as %s', (text, expected) => {
    expect(parseValue('electricityPrice', text)).toBe(expected);
  });

  test.each([
    ['', /^Enter US dollars per kWh/],
    ['15', /\$15\.00 per kWh\. For 15 cents, enter 0\.15\./],
    ['1.51', /\$1\.51 per kWh/],
    ['900', /over \$1\.50 per kWh/],
    ['€0.15', /another currency/],
    ['0,15 EUR', /another currency/],
    ['£0.15', /another currency/],
    ['C$0.15', /another currency/],
    ['-0.15', /negative/],
    ['$−0.15', /negative/],
    ['(0.15)', /negative/],
    ['0.15-', /negative/],
    ['0.15/MWh', /not a unit/],
    ['about 0.15', /not a unit/],
    ['0.10-0.15', /not a single number/],
    ['0.1.5', /not a single number/],
    ['0 15', /not a single number/],
    ['1.5e-1', /not a single number/],
    ['NaN', /not a single number/],
    ['.', /not a single number/],
  ])('%j is rejected with %s', (text, expected) => {
    expect(getErrorMessage('electricityPrice', text)).toMatch(expected);
  });
});

describe('power', () => {
  test.each([
    '1200',
    '1 200',
    '1\u202f200',
    "1'200",
    '1’200',
    '1,200',
    '1.200',
    '1200.0',
    '1200.',
    '1,200.00',
    '1.200,00',
    '1200 W',
    '1200watts',
    '1.2 kW',
    '1,200 kW',
  ])('%j means 1200 W', (text) => {
    expect(parseValue('fullLoadWatts', text)).toBe('1200');
  });

  test.each(['10', '30000'])('the limit %s W is accepted', (text) => {
    expect(parseValue('fullLoadWatts', text)).toBe(text);
  });

  test.each([
    ['9.9', /under 10 W/],
    ['0', /under 10 W/],
    ['30001', /over 30,000 W/],
    ['10,200', /could mean 10\.2 or 10200/],
    ['12 00', /not a single number/],
    ['1,200,5', /not a single number/],
    ['$450', /not a unit/],
    ['450 kWh', /not a unit/],
  ])('%j is rejected with %s', (text, expected) => {
    expect(getErrorMessage('fullLoadWatts', text)).toMatch(expected);
  });

  test('a million digits are rejected', () => {
    expect(getErrorMessage('fullLoadWatts', '1'.repeat(1e6))).toMatch(/not a single number/);
  });

  test('idle power may equal full-load power', () => {
    const { costs } = parseCostForm({ ...VALID_TEXTS, idleWatts: '900', fullLoadWatts: '900' });

    expect(costs.idleWatts).toBe('900');
  });

  test('idle power above full-load power is rejected', () => {
    const result = parseCostForm({ ...VALID_TEXTS, idleWatts: '1000', fullLoadWatts: '999' });

    expect(result).toEqual({
      costs: null,
      errorMessages: { idleWatts: expect.stringContaining('(1000 W) is above full load (999 W)') },
    });
  });
});

describe('fixed monthly cost', () => {
  test.each([
    [' ', null],
    ['$40/month', '40'],
    ['49,90', '49.9'],
    ['$1,200.50', '1200.5'],
    ['100000', '100000'],
  ])('%j is accepted as %s', (text, expected) => {
    expect(parseValue('fixedMonthlyCost', text)).toBe(expected);
  });

  test.each([
    ['1,200', /could mean 1\.2 or 1200/],
    ['100000.01', /over \$100,000/],
    ['480/year', /not a unit/],
  ])('%j is rejected with %s', (text, expected) => {
    expect(getErrorMessage('fixedMonthlyCost', text)).toMatch(expected);
  });
});

test('any text yields either a plain decimal or a message', () => {
  const numericText = fc.string({ unit: fc.constantFrom(...'00123459.., -$wk') });
  const text = fc.oneof(numericText, fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(VALID_TEXTS)), text, (field, fieldText) => {
      const { costs, errorMessages } = parseCostForm({ ...VALID_TEXTS, [field]: fieldText });
      if (costs === null) expect(errorMessages[field]).toEqual(expect.any(String));
      else expect(costs[field] ?? '0').toMatch(/^\d+(\.\d+)?$/);
    }),
    PROPERTY_OPTIONS,
  );
});

test('saved values return to the form as text that parses to the same values', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(10_000_000), (priceInMills, costInCents) => {
      const { costs } = parseCostForm({
        ...VALID_TEXTS,
        electricityPrice: (priceInMills / 1000).toFixed(3),
        fixedMonthlyCost: (costInCents / 100).toFixed(2),
      });
      const texts = getCostTexts(assignCosts({ byMachineId: {} }, ['7'], costs), '7');
      expect(parseCostForm(texts)).toEqual({ costs, errorMessages: {} });
    }),
    PROPERTY_OPTIONS,
  );
});
