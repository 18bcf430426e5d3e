import { USD } from '@/domain/sites/currencies';
import { convertCostTexts, getCostTexts, parseCostForm } from './costForm';
import { parseQuantity } from './parseQuantity';
import { createMonthlyCostField } from './quantityFields';

const VALID_TEXTS = {
  electricityPrice: '0.15',
  idleWatts: '10',
  fullLoadWatts: '30000',
  fixedMonthlyCost: '',
  purchasePrice: '',
  hostingStartDate: '',
};
const EUR = { currency: 'EUR', usdPerUnit: '1.25' };

function parseForm(overrides, context) {
  return parseCostForm({ ...VALID_TEXTS, ...overrides }, { denomination: USD, ...context });
}
const parseValue = (field, text) => parseForm({ [field]: text }).costs?.[field];
const getErrorMessage = (field, text) => parseForm({ [field]: text }).errorMessages[field];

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
    '0.15 kWh',
    '0.15 a kwh',
    '15c/kWh',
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
    ['0.15c', /less than one cent/],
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

  test('"10,200" means 10200 W, because watts have at most two decimals', () => {
    expect(parseValue('fullLoadWatts', '10,200')).toBe('10200');
  });

  test.each(['10', '30000'])('the limit %s W is accepted', (text) => {
    expect(parseValue('fullLoadWatts', text)).toBe(text);
  });

  test.each([
    ['9.9', /under 10 W/],
    ['0', /under 10 W/],
    ['30001', /over 30,000 W/],
    ['120,000', /over 30,000 W/],
    ['450²', /“²” is not a unit/],
    ['45½', /“½” is not a unit/],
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
    const { costs } = parseForm({ idleWatts: '900', fullLoadWatts: '900' });

    expect(costs.idleWatts).toBe('900');
  });

  test('idle power above full-load power is rejected', () => {
    const result = parseForm({ idleWatts: '1000', fullLoadWatts: '999' });

    expect(result).toMatchObject({
      costs: null,
      errorMessages: { idleWatts: expect.stringContaining('(1000 W) is above full load (999 W)') },
    });
  });
});

describe('fixed monthly cost', () => {
  test.each([
    [' ', null],
    ['$40/month', '40'],
    ['40,-', '40'],
    ['$ 40.–', '40'],
    ['49,90', '49.9'],
    ['$1,200', '1200'],
    ['1,000', '1000'],
    ['1,234', '1234'],
    ['1.200,-', '1200'],
    ['$1,200.50', '1200.5'],
    ['1.2k', '1200'],
    ['41.6670', '41.67'],
    ['100000', '100000'],
  ])('%j is accepted as %s', (text, expected) => {
    expect(parseValue('fixedMonthlyCost', text)).toBe(expected);
  });

  test.each([
    ['120,000', /over \$100,000/],
    ['100000.01', /over \$100,000/],
    ['480/year', /not a unit/],
    ['40-', /negative/],
    ['41.667', /could mean 41\.67 or 41667/],
    ['$8.333 a month', /could mean 8\.33 or 8333/],
    ['40,-50', /not a single number/],
    ['€40', /another currency/],
  ])('%j is rejected with %s', (text, expected) => {
    expect(getErrorMessage('fixedMonthlyCost', text)).toMatch(expected);
  });

  test('in euros, the comma of "41,667" is ambiguous and the point of "1.234" is not', () => {
    const field = createMonthlyCostField({ currency: 'EUR', usdPerUnit: '1.09' });

    expect(parseQuantity('41,667', field)).toMatchObject({ error: 'ambiguous' });
    expect(parseQuantity('1.234', field)).toEqual({ value: '1234' });
  });

  test('a saved 41.667 reopens as 41.67 and not as thousands', () => {
    const byMachineId = { 7: { idleWatts: '10', fullLoadWatts: '20', fixedMonthlyCost: '41.667' } };

    const texts = getCostTexts({ electricityPrice: '0.1', byMachineId }, '7', USD);

    expect(texts).toMatchObject({ electricityPrice: '0.10', fixedMonthlyCost: '41.67' });
  });
});

test('a purchase price of "120,000" is 120000', () => {
  expect(parseValue('purchasePrice', '120,000')).toBe('120000');
});

test('a start date without a purchase price is not saved', () => {
  expect(parseValue('hostingStartDate', '2026-01-05')).toBeNull();
});

test('each valid field states its value as understood', () => {
  const texts = { electricityPrice: '15c', idleWatts: '1.2 kW', fixedMonthlyCost: '1,200' };

  expect(parseForm(texts).valueMessages).toEqual({
    electricityPrice: 'That is $0.15 a kWh.',
    idleWatts: 'That is 1,200 W.',
    fullLoadWatts: 'That is 30,000 W.',
    fixedMonthlyCost: 'That is $1,200.00 a month.',
  });
});

describe('at a site in euros', () => {
  const context = { denomination: EUR, hasSitePrice: true };

  test('an amount is saved with its currency and rate, and the default price is not edited', () => {
    const { costs } = parseForm({ electricityPrice: '', fixedMonthlyCost: '€40,-' }, context);

    expect(costs).toMatchObject({ fixedMonthlyCost: '40', ...EUR });
    expect(costs).not.toHaveProperty('electricityPrice');
  });

  test('the value as understood includes dollars', () => {
    const { valueMessages } = parseForm({ fixedMonthlyCost: '40' }, context);

    expect(valueMessages.fixedMonthlyCost).toBe('That is €40.00 a month, or $50.00.');
  });

  test('an amount in dollars is rejected', () => {
    const { errorMessages } = parseForm({ fixedMonthlyCost: '$40' }, context);

    expect(errorMessages.fixedMonthlyCost).toMatch(/another currency\. Enter EUR/);
  });

  test('amounts typed in dollars are converted, and other text is unchanged', () => {
    const texts = { ...VALID_TEXTS, fixedMonthlyCost: '$50', purchasePrice: '€9000' };

    expect(convertCostTexts(texts, USD, EUR)).toEqual({ ...texts, fixedMonthlyCost: '40' });
  });
});
