/**
 * @import { Denomination } from '@/domain/sites/currencies'
 * @import { QuantityFormat } from './parseQuantity'
 */
import Decimal from 'decimal.js';
import { formatMoney, formatQuantity } from '@/domain/app/formatNumber';
import {
  convertToUsd,
  formatCurrency,
  formatUnitPrice,
  getCurrency,
  listCurrencyCodes,
  USD,
} from '@/domain/sites/currencies';
import { parseQuantity } from './parseQuantity';

/**
 * The rules and messages of one numeric field, shared by the cost form and the site form.
 * @typedef {QuantityFormat & FieldMessages} QuantityField
 */

/**
 * @typedef {object} FieldMessages
 * @property {string} [currency] Set for an amount of money.
 * @property {boolean} [isOptional]
 * @property {string} instruction
 * @property {(value: string) => string} describeValue
 * @property {(result: { error: 'too_small' | 'too_large', candidates: string[] }) => string} describeRangeError
 */

const MAX_USD_PER_KWH = 1.5;
const MAX_USD_PER_MONTH = 100_000;
const MAX_PURCHASE_USD = 5_000_000;
// Of the currencies in which monthly costs are small enough to be typed with decimals.
const DECIMAL_SEPARATORS = {
  USD: '.',
  GBP: '.',
  AUD: '.',
  CAD: '.',
  CHF: '.',
  NZD: '.',
  SGD: '.',
  EUR: ',',
  BRL: ',',
  PLN: ',',
  RON: ',',
};
const MIN_WATTS = 10;
const MAX_WATTS = 30_000;
const MIN_USD_PER_UNIT = '0.00001';
// The default limit rejects an inverted rate, such as 1.37 for CAD.
const MAX_USD_PER_UNIT = { default: 1.2, EUR: 2.5, GBP: 2.5, CHF: 2.5 };

/** @type {QuantityField} */
export const POWER_FIELD = {
  markers: ['w', 'watt', 'watts'],
  scaledUnits: [{ markers: ['kw', 'kilowatt', 'kilowatts'], factor: 1000 }],
  decimalCount: 2,
  minimum: MIN_WATTS,
  maximum: MAX_WATTS,
  instruction: 'Enter watts, like 450.',
  describeValue: (watts) => formatQuantity(Number(watts), 'W'),
  describeRangeError: ({ error }) =>
    error === 'too_small'
      ? `That is under ${MIN_WATTS} W. Enter watts, not kilowatts: 1.2 kW is 1200.`
      : `That is over ${formatQuantity(MAX_WATTS, 'W')}. Enter the watts of this one machine.`,
};

function describeUnit(currency) {
  return currency === USD.currency ? 'US dollars' : currency;
}

// Limits are defined in USD, so that they hold in every currency.
function convertLimit(usdLimit, { usdPerUnit }) {
  return new Decimal(usdLimit).dividedBy(usdPerUnit);
}

/**
 * Creates the field of a price per kWh.
 * @param {Denomination} denomination
 * @returns {QuantityField}
 */
export function createElectricityPriceField(denomination) {
  const { currency } = denomination;
  const { markers, subunitMarkers } = getCurrency(currency);
  const maximum = convertLimit(MAX_USD_PER_KWH, denomination);
  const instruction = `Enter ${describeUnit(currency)} per kWh, like 0.15.`;
  return {
    currency,
    markers,
    scaledUnits: [{ markers: subunitMarkers, factor: '0.01' }],
    periodPattern: /(\/|per|pro|an?)?kw\/?h$/,
    decimalCount: 6,
    minimum: 0,
    maximum,
    instruction,
    describeValue(price) {
      const priceText = `${formatUnitPrice(price, currency)} a kWh`;
      if (currency === USD.currency) return priceText;
      return `${priceText}, or ${formatMoney(convertToUsd(price, denomination), 3)}`;
    },
    describeRangeError({ candidates: [price] }) {
      const priceFromCents = new Decimal(price).dividedBy(100);
      return subunitMarkers.length > 0 && priceFromCents.lte(maximum)
        ? `That is ${formatCurrency(price, currency)} per kWh. For ${price} cents, enter ${priceFromCents}.`
        : `That is over ${formatMoney(MAX_USD_PER_KWH)} per kWh. ${instruction}`;
    },
  };
}

function createAmountField(denomination, { usdLimit, periodText, example }) {
  const { currency } = denomination;
  return {
    currency,
    markers: getCurrency(currency).markers,
    scaledUnits: [{ markers: ['k'], factor: 1000 }],
    decimalCount: 2,
    minimum: 0,
    maximum: convertLimit(usdLimit, denomination).toDecimalPlaces(2),
    isOptional: true,
    instruction: `Enter ${describeUnit(currency)}, like ${example}.`,
    describeValue(amount) {
      const amountText = formatCurrency(amount, currency) + periodText;
      if (currency === USD.currency) return amountText;
      return `${amountText}, or ${formatMoney(convertToUsd(amount, denomination))}`;
    },
    describeRangeError: () =>
      `That is over ${formatMoney(usdLimit, 0)}${periodText}. Enter the cost of this one machine.`,
  };
}

/**
 * Creates the field of a machine's fixed cost per month.
 * @param {Denomination} denomination
 * @returns {QuantityField}
 */
export function createMonthlyCostField(denomination) {
  const options = { usdLimit: MAX_USD_PER_MONTH, periodText: ' a month', example: 40 };
  const separator = DECIMAL_SEPARATORS[denomination.currency];
  return {
    ...createAmountField(denomination, options),
    periodPattern: /(\/|per|a)?(monthly|month|mo)\.?$|\/m$/,
    // "41.667" is 500 a year divided by 12, whereas nobody pads "1.200" to three decimals.
    extraDecimalPattern: separator && new RegExp(`[${separator}]\\d\\d[1-9]$`),
  };
}

/**
 * Creates the field of a machine's purchase price.
 * @param {Denomination} denomination
 * @returns {QuantityField}
 */
export function createPurchasePriceField(denomination) {
  const options = { usdLimit: MAX_PURCHASE_USD, periodText: '', example: 9000 };
  return createAmountField(denomination, options);
}

/**
 * Creates the field of the USD that one unit of `currency` is worth.
 * @param {string} currency
 * @returns {QuantityField}
 */
export function createExchangeRateField(currency) {
  const instruction = `Enter what 1 ${currency} is worth in US dollars.`;
  return {
    markers: getCurrency(USD.currency).markers,
    decimalCount: 9,
    minimum: MIN_USD_PER_UNIT,
    maximum: MAX_USD_PER_UNIT[currency] ?? MAX_USD_PER_UNIT.default,
    instruction,
    describeValue: (rate) => `${formatUnitPrice(rate, USD.currency)} for 1 ${currency}`,
    describeRangeError({ error, candidates }) {
      if (error === 'too_small') return `That is too small. ${instruction}`;
      const rate = candidates.at(-1);
      const inverseRate = new Decimal(1).dividedBy(rate).toSignificantDigits(4).toFixed();
      return `That is too large. If $1 is ${rate} ${currency}, enter ${inverseRate}.`;
    },
  };
}

function describeUnknownUnit(marker, { currency, instruction }) {
  if (!currency || listCurrencyCodes(marker).length === 0) {
    return `“${marker}” is not a unit for this field. ${instruction}`;
  }
  const advice = currency === USD.currency ? ' A site can have its own currency.' : '';
  return `That is another currency. ${instruction}${advice}`;
}

function describeError({ error, marker, candidates }, field) {
  const { instruction } = field;
  switch (error) {
    case 'empty':
      return instruction;
    case 'not_a_number':
      return `That is not a single number. ${instruction}`;
    case 'negative':
      return `This cannot be negative. ${instruction}`;
    case 'fractional_subunit':
      return `That is less than one cent. ${instruction}`;
    case 'unknown_unit':
      return describeUnknownUnit(marker, field);
    case 'ambiguous':
      return `That could mean ${candidates.join(' or ')}. Leave out the thousands separator, or use two or four decimals.`;
    default:
      return field.describeRangeError({ error, candidates });
  }
}

/**
 * Parses the text of each field.
 * @param {Record<string, QuantityField>} fields
 * @param {Record<string, string>} texts
 * @returns {{ values: Record<string, string | null>, errorMessages: Record<string, string>, valueMessages: Record<string, string> }}
 *   A value is null if its text is invalid or empty. `valueMessages` state each value as understood.
 */
export function parseQuantityFields(fields, texts) {
  const values = {};
  const errorMessages = {};
  const valueMessages = {};
  for (const [name, field] of Object.entries(fields)) {
    const result = parseQuantity(texts[name], field);
    const isOmitted = result.error === 'empty' && field.isOptional;
    values[name] = result.value ?? null;
    if (!result.error) valueMessages[name] = `That is ${field.describeValue(result.value)}.`;
    else if (!isOmitted) errorMessages[name] = describeError(result, field);
  }
  return { values, errorMessages, valueMessages };
}
