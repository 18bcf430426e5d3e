/** @import { Costs, CostsState } from './costs' */
import Decimal from 'decimal.js';
import { formatMoney, formatQuantity } from '@/domain/app/formatNumber';
import { parseQuantity } from './parseQuantity';

/** @typedef {Record<keyof Costs, string>} CostTexts The text of each field of the form. */

const MAX_ELECTRICITY_PRICE = 1.5;
const MIN_WATTS = 10;
const MAX_WATTS = 30_000;
const MAX_MONTHLY_COST = 100_000;

const ELECTRICITY_PRICE_FORMAT = {
  units: [
    { pattern: /^(\$|us\$)?(usd|dollars?)?((\/|per)kwh)?$/, factor: 1 },
    { pattern: /^(¢|c|cents?)((\/|per)kwh)?$/, factor: '0.01' },
  ],
  minimum: 0,
  maximum: MAX_ELECTRICITY_PRICE,
  example: '0.15',
  unitName: 'US dollars per kWh',
  describeRangeError({ candidates: [price] }) {
    const priceFromCents = new Decimal(price).dividedBy(100);
    return priceFromCents.lte(MAX_ELECTRICITY_PRICE)
      ? `That is ${formatMoney(price)} per kWh. For ${price} cents, enter ${priceFromCents}.`
      : `That is over ${formatMoney(MAX_ELECTRICITY_PRICE)} per kWh. Enter US dollars, like 0.15.`;
  },
};

const POWER_FORMAT = {
  units: [
    { pattern: /^(w|watts?)?$/, factor: 1 },
    { pattern: /^(kw|kilowatts?)$/, factor: 1000 },
  ],
  minimum: MIN_WATTS,
  maximum: MAX_WATTS,
  example: '450',
  unitName: 'watts',
  describeRangeError: ({ error }) =>
    error === 'too_small'
      ? `That is under ${MIN_WATTS} W. Enter watts, not kilowatts: 1.2 kW is 1200.`
      : `That is over ${formatQuantity(MAX_WATTS, 'W')}. Enter the watts of this one machine.`,
};

const MONTHLY_COST_FORMAT = {
  units: [{ pattern: /^(\$|us\$)?(usd|dollars?)?((\/|per|a)(mo|month))?$/, factor: 1 }],
  minimum: 0,
  maximum: MAX_MONTHLY_COST,
  example: '40',
  unitName: 'US dollars per month',
  isOptional: true,
  describeRangeError: () =>
    `That is over ${formatMoney(MAX_MONTHLY_COST, 0)} a month. Enter the cost of this one machine.`,
};

const FIELD_FORMATS = {
  electricityPrice: ELECTRICITY_PRICE_FORMAT,
  idleWatts: POWER_FORMAT,
  fullLoadWatts: POWER_FORMAT,
  fixedMonthlyCost: MONTHLY_COST_FORMAT,
};

function describeError(result, { example, unitName, describeRangeError }) {
  const instruction = `Enter ${unitName}, like ${example}.`;
  switch (result.error) {
    case 'empty':
      return instruction;
    case 'not_a_number':
      return `That is not a single number. ${instruction}`;
    case 'negative':
      return `This cannot be negative. ${instruction}`;
    case 'foreign_currency':
      return `That is another currency. ${instruction}`;
    case 'unknown_unit':
      return `The text beside the number is not a unit for this field. ${instruction}`;
    case 'ambiguous':
      return `That could mean ${result.candidates.join(' or ')}. Leave out the thousands separator, or use up to two decimals.`;
    default:
      return describeRangeError(result);
  }
}

/**
 * Validates the form.
 * @param {CostTexts} texts
 * @returns {{ costs: Costs | null, errorMessages: Partial<CostTexts> }} `costs` is null if any field
 *   has an error.
 */
export function parseCostForm(texts) {
  const costs = {};
  const errorMessages = {};
  for (const [field, format] of Object.entries(FIELD_FORMATS)) {
    const result = parseQuantity(texts[field], format);
    const isOmitted = result.error === 'empty' && format.isOptional;
    costs[field] = result.value ?? null;
    if (result.error && !isOmitted) errorMessages[field] = describeError(result, format);
  }
  const { idleWatts, fullLoadWatts } = costs;
  if (idleWatts && fullLoadWatts && new Decimal(idleWatts).gt(fullLoadWatts)) {
    errorMessages.idleWatts = `Idle power (${idleWatts} W) is above full load (${fullLoadWatts} W). Are they swapped?`;
  }
  return { costs: Object.keys(errorMessages).length === 0 ? costs : null, errorMessages };
}

/**
 * Returns the form's text for a machine's saved values.
 * @param {CostsState} costsState
 * @param {string} machineId
 * @returns {CostTexts}
 */
export function getCostTexts({ electricityPrice, byMachineId }, machineId) {
  const { idleWatts, fullLoadWatts, fixedMonthlyCost } = byMachineId[machineId] ?? {};
  return {
    electricityPrice: formatAmountText(electricityPrice),
    idleWatts: idleWatts ?? '',
    fullLoadWatts: fullLoadWatts ?? '',
    fixedMonthlyCost: formatAmountText(fixedMonthlyCost),
  };
}

// Restores the trailing zero of "0.10", which the stored value omits.
function formatAmountText(amount) {
  return (amount ?? '').replace(/\.\d$/, '$&0');
}
