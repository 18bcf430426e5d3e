/** @import { Site } from './sites' */
import { parseNickname } from '@/domain/machine/nickname';
import { formatQuantityText, parseQuantity } from '@/domain/profit/parseQuantity';
import {
  createElectricityPriceField,
  createExchangeRateField,
  parseQuantityFields,
} from '@/domain/profit/quantityFields';
import { listCurrencyCodes, USD } from './currencies';
import { isSameSiteName, MAX_SITE_NAME_LENGTH, NO_SITE_NAME } from './sites';

/**
 * The form's state. `electricityPrice` and `usdPerUnit` are the text as typed.
 * @typedef {{ name: string, electricityPrice: string, currency: string, usdPerUnit: string, machineIds: string[] }} SiteDraft
 */

/**
 * Returns the draft of a saved site, or of a new one.
 * @param {Site | undefined} site
 * @returns {SiteDraft}
 */
export function createSiteDraft(site) {
  const { name = '', machineIds = [], currency = USD.currency } = site ?? {};
  return {
    name,
    electricityPrice: formatQuantityText(site?.electricityPrice, createElectricityPriceField(USD)),
    currency,
    usdPerUnit: formatQuantityText(site?.usdPerUnit, createExchangeRateField(currency)),
    machineIds,
  };
}

/**
 * Returns the draft in another currency. The rate and a saved price refer to the previous
 * currency, so both are cleared; a price typed since the form opened is kept.
 * @param {SiteDraft} draft
 * @param {string} currency
 * @param {SiteDraft} savedDraft
 * @returns {SiteDraft}
 */
export function changeDraftCurrency(draft, currency, savedDraft) {
  if (currency === draft.currency) return draft;
  const isSavedCurrency = currency === savedDraft.currency;
  const isSavedPrice =
    draft.currency === savedDraft.currency &&
    draft.electricityPrice === savedDraft.electricityPrice;
  const typedPrice = isSavedPrice ? '' : draft.electricityPrice;
  return {
    ...draft,
    currency,
    electricityPrice: typedPrice || (isSavedCurrency ? savedDraft.electricityPrice : ''),
    usdPerUnit: isSavedCurrency ? savedDraft.usdPerUnit : '',
  };
}

/**
 * Returns the draft with a new price text. Text that names exactly one other currency, such as
 * "€0,28", selects that currency.
 * @param {SiteDraft} draft
 * @param {string} text
 * @param {SiteDraft} savedDraft
 * @returns {SiteDraft}
 */
export function changeDraftPrice(draft, text, savedDraft) {
  const field = createElectricityPriceField({ ...USD, currency: draft.currency });
  const codes = listCurrencyCodes(parseQuantity(text, field).marker);
  const currency = codes.length === 1 ? codes[0] : draft.currency;
  return { ...changeDraftCurrency(draft, currency, savedDraft), electricityPrice: text };
}

function parseSiteName(text, otherSites) {
  const { nickname: name, errorMessage } = parseNickname(text);
  if (errorMessage || name?.length > MAX_SITE_NAME_LENGTH) {
    return { errorMessage: `Use ${MAX_SITE_NAME_LENGTH} characters or fewer.` };
  }
  if (name === null) return { errorMessage: 'Enter a name, like Berlin or Garage.' };
  const usedNames = [NO_SITE_NAME, ...otherSites.map((site) => site.name)];
  const usedName = usedNames.find((other) => isSameSiteName(other, name));
  return usedName ? { errorMessage: `“${usedName}” is in use. Choose another name.` } : { name };
}

function parseExchangeRate(draft) {
  if (draft.currency === USD.currency) return { values: { usdPerUnit: USD.usdPerUnit } };
  return parseQuantityFields({ usdPerUnit: createExchangeRateField(draft.currency) }, draft);
}

/**
 * Validates the form. The price is checked only once the rate is valid, because its limit is in USD.
 * @param {SiteDraft} draft
 * @param {Site[]} otherSites
 * @returns {{ values: Omit<Site, 'id'> | null, errorMessages: Partial<Record<keyof SiteDraft, string>>, priceMessage?: string, rateMessage?: string }}
 *   `values` is null if any field has an error. The messages state a value as understood.
 */
export function parseSiteForm(draft, otherSites) {
  const { currency, machineIds } = draft;
  const { name, errorMessage: nameError } = parseSiteName(draft.name, otherSites);
  const rate = parseExchangeRate(draft);
  const { usdPerUnit } = rate.values;
  const priceFields = usdPerUnit && {
    electricityPrice: {
      ...createElectricityPriceField({ currency, usdPerUnit }),
      isOptional: true,
    },
  };
  const price = parseQuantityFields(priceFields ?? {}, draft);
  const errorMessages = {
    ...(nameError && { name: nameError }),
    ...price.errorMessages,
    ...rate.errorMessages,
  };
  const isValid = Object.keys(errorMessages).length === 0;
  return {
    values: isValid ? { name, machineIds, currency, usdPerUnit, ...price.values } : null,
    errorMessages,
    priceMessage: price.valueMessages.electricityPrice,
    rateMessage: rate.valueMessages?.usdPerUnit,
  };
}
