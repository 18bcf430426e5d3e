import Decimal from 'decimal.js';
import fc from 'fast-check';
import { CURRENCIES, USD } from '@/domain/sites/currencies';
import { formatQuantityText, parseQuantity } from './parseQuantity';
import {
  createElectricityPriceField,
  createExchangeRateField,
  createMonthlyCostField,
  createPurchasePriceField,
  parseQuantityFields,
  POWER_FIELD,
} from './quantityFields';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const RUPIAH = { currency: 'IDR', usdPerUnit: '0.00006' };
const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE', 'pl-PL', 'pt-BR'];

const fieldArbitrary = fc.constantFrom(
  POWER_FIELD,
  createExchangeRateField('EUR'),
  ...[USD, RUPIAH].flatMap((denomination) => [
    createElectricityPriceField(denomination),
    createMonthlyCostField(denomination),
    createPurchasePriceField(denomination),
  ]),
);

test('an amount written in any locale, with any marker of its currency, keeps its value', () => {
  const styleArbitrary = fc.record({
    currency: fc.constantFrom(...CURRENCIES),
    markerIndex: fc.nat(),
    locale: fc.constantFrom(...LOCALES),
    useGrouping: fc.boolean(),
    minimumFractionDigits: fc.constantFrom(0, 2),
    template: fc.constantFrom('#', ' # ', '¤#', '¤ #', '#¤', '#\u00a0¤', '\u200e¤# / month'),
    isUpperCase: fc.boolean(),
  });
  const centsArbitrary = fc.oneof(
    fc.nat(10_000_000),
    fc.nat(100_000).map((units) => units * 100),
  );
  fc.assert(
    fc.property(centsArbitrary, styleArbitrary, (cents, style) => {
      const { code, markers } = style.currency;
      const { useGrouping, minimumFractionDigits } = style;
      const digits = (cents / 100).toLocaleString(style.locale, {
        useGrouping,
        minimumFractionDigits,
      });
      const marker = markers[style.markerIndex % markers.length];
      const text = style.template.replace('#', digits).replace('¤', () => marker);
      const field = createMonthlyCostField({ currency: code, usdPerUnit: '1' });
      fc.pre(!field.extraDecimalPattern?.test(digits));

      const result = parseQuantity(style.isUpperCase ? text.toUpperCase() : text, field);

      expect(result).toEqual({ value: String(cents / 100) });
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text yields either a plain decimal within the limits or a message', () => {
  const numericText = fc.string({ unit: fc.constantFrom(...'00123459.., -$wkc²') });
  const textArbitrary = fc.oneof(numericText, fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(fieldArbitrary, textArbitrary, (field, text) => {
      const fields = { amount: { ...field, isOptional: false } };

      const { values, errorMessages } = parseQuantityFields(fields, { amount: text });

      if (values.amount === null) expect(errorMessages.amount).toEqual(expect.any(String));
      else {
        expect(values.amount).toMatch(/^\d+(\.\d+)?$/);
        expect(Number(values.amount)).toBeLessThanOrEqual(Number(field.maximum));
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('a saved value reopens as text that parses to the same value', () => {
  fc.assert(
    fc.property(fieldArbitrary, fc.nat(99_999), fc.nat(6), (field, digits, decimalCount) => {
      const value = new Decimal(digits).dividedBy(10 ** decimalCount);
      fc.pre(value.gte(field.minimum) && value.lte(field.maximum));

      const result = parseQuantity(formatQuantityText(value.toFixed(), field), field);

      expect(result).toEqual({ value: value.toDecimalPlaces(field.decimalCount).toFixed() });
    }),
    PROPERTY_OPTIONS,
  );
});

test('a separator with two readings within the limits is reported as ambiguous', () => {
  expect(parseQuantity('1.444', createElectricityPriceField(RUPIAH))).toEqual({
    error: 'ambiguous',
    candidates: ['1.444', '1444'],
  });
});
