/**
 * @import { Denomination } from '@/domain/sites/currencies'
 * @import { CostsState, MachineCosts } from './costs'
 */
import Decimal from 'decimal.js';
import { convertAmount, USD } from '@/domain/sites/currencies';
import { AMOUNT_FIELDS, convertMachineCosts } from './costs';
import { formatQuantityText } from './parseQuantity';
import {
  createElectricityPriceField,
  createMonthlyCostField,
  createPurchasePriceField,
  parseQuantityFields,
  POWER_FIELD,
} from './quantityFields';

/**
 * @typedef {object} CostTexts
 * @property {string} electricityPrice The default price, always in USD.
 * @property {string} idleWatts
 * @property {string} fullLoadWatts
 * @property {string} fixedMonthlyCost
 * @property {string} purchasePrice
 * @property {string} hostingStartDate `YYYY-MM-DD`, or empty.
 */

function createMachineFields(denomination) {
  return {
    idleWatts: POWER_FIELD,
    fullLoadWatts: POWER_FIELD,
    fixedMonthlyCost: createMonthlyCostField(denomination),
    purchasePrice: createPurchasePriceField(denomination),
  };
}

const DEFAULT_PRICE_FIELDS = { electricityPrice: createElectricityPriceField(USD) };

/**
 * Validates the form.
 * @param {CostTexts} texts
 * @param {{ denomination: Denomination, hasSitePrice: boolean }} context `denomination` applies to
 *   the fixed cost and the purchase price. With a site price, the default price is not edited.
 * @returns {{ costs: (MachineCosts & { electricityPrice?: string }) | null, errorMessages: Partial<CostTexts>, valueMessages: Partial<CostTexts> }}
 *   `costs` is null if any field has an error.
 */
export function parseCostForm(texts, { denomination, hasSitePrice }) {
  const fields = {
    ...(!hasSitePrice && DEFAULT_PRICE_FIELDS),
    ...createMachineFields(denomination),
  };
  const { values, errorMessages, valueMessages } = parseQuantityFields(fields, texts);
  const { idleWatts, fullLoadWatts, purchasePrice } = values;
  if (idleWatts && fullLoadWatts && new Decimal(idleWatts).gt(fullLoadWatts)) {
    errorMessages.idleWatts = `Idle power (${idleWatts} W) is above full load (${fullLoadWatts} W). Are they swapped?`;
  }
  const costs = {
    ...values,
    hostingStartDate: (purchasePrice !== null && texts.hostingStartDate) || null,
    currency: denomination.currency,
    usdPerUnit: denomination.usdPerUnit,
  };
  const isValid = Object.keys(errorMessages).length === 0;
  return { costs: isValid ? costs : null, errorMessages, valueMessages };
}

/**
 * Returns the form's text for a machine's saved values, with amounts converted to `denomination`.
 * @param {CostsState} costsState
 * @param {string} machineId
 * @param {Denomination} denomination
 * @returns {CostTexts}
 */
export function getCostTexts({ electricityPrice, byMachineId }, machineId, denomination) {
  const values = { electricityPrice, ...convertMachineCosts(byMachineId[machineId], denomination) };
  const fields = { ...DEFAULT_PRICE_FIELDS, ...createMachineFields(denomination) };
  const entries = Object.entries(fields).map(([name, field]) => [
    name,
    formatQuantityText(values[name], field),
  ]);
  return { ...Object.fromEntries(entries), hostingStartDate: values.hostingStartDate ?? '' };
}

/**
 * Returns `texts` with each valid amount converted from `source` to `target`.
 * @param {CostTexts} texts
 * @param {Denomination} source
 * @param {Denomination} target
 * @returns {CostTexts}
 */
export function convertCostTexts(texts, source, target) {
  const fields = createMachineFields(source);
  const { values } = parseQuantityFields(fields, texts);
  const entries = AMOUNT_FIELDS.filter((name) => values[name] !== null).map((name) => [
    name,
    formatQuantityText(convertAmount(values[name], source, target), fields[name]),
  ]);
  return { ...texts, ...Object.fromEntries(entries) };
}
