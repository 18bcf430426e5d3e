import Decimal from 'decimal.js';

/**
 * @typedef {object} QuantityFormat
 * @property {string[]} markers Lowercase names of the base unit, accepted before or after the digits.
 * @property {{ markers: string[], factor: Decimal.Value }[]} [scaledUnits] Accepted after the digits.
 * @property {RegExp} [periodPattern] Matches an ignored ending such as "/kwh", without spaces.
 * @property {number} decimalCount The value is rounded to this many decimals.
 * @property {RegExp} [extraDecimalPattern] Matches digits that can mean three decimals, although
 *   `decimalCount` is lower.
 * @property {Decimal.Value} minimum
 * @property {Decimal.Value} maximum
 */

/**
 * @typedef {{ value: string, error?: undefined }
 *   | { error: 'empty' | 'not_a_number' | 'negative' | 'fractional_subunit' }
 *   | { error: 'unknown_unit', marker: string }
 *   | { error: 'too_small' | 'too_large' | 'ambiguous', candidates: string[] }} QuantityResult
 */

const MAX_TEXT_LENGTH = 40;
// A point after a letter ends an abbreviation, as in "Rs.500", and is not a decimal separator.
const QUANTITY_PATTERN = /^([a-z]+\. ?|[^\d.,]*)([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\D*)$/;
const NEGATIVE_PATTERN = /^[-−–]|[-−–]$|^\(.*\)$/;
const DECIMAL_PATTERN = /^\d*[.,]?\d*$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const GROUP_DIGIT_COUNT = 3;

// A phone's decimal keypad produces the digits and the separator of its locale. NFKC is limited to
// full-width characters, because it would also turn "450²" into 4502.
function normalizeText(text) {
  return text
    .replace(/[\uff01-\uffee]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u200b-\u200f]/g, '')
    .replace(/\s/g, ' ')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/’/g, "'")
    .replace(/(\d)[.,][-–—]{1,2}(?![-–—\d])/, '$1')
    .trim()
    .toLowerCase();
}

// The separator of "1,200" marks thousands, or decimals if the quantity can have three of them.
function listInterpretations(digits, canHaveThreeDecimals) {
  const decimalValues = DECIMAL_PATTERN.test(digits) ? [digits.replace(',', '.')] : [];
  const [, integerPart, , fractionPart = ''] = digits.match(GROUPED_PATTERN) ?? [];
  if (!integerPart) return decimalValues;
  const groupedValue = `${integerPart.replace(/\D/g, '')}.${fractionPart}`;
  return canHaveThreeDecimals ? [...decimalValues, groupedValue] : [groupedValue];
}

function selectValue(values, { minimum, maximum }) {
  const validValues = values.filter((value) => value.gte(minimum) && value.lte(maximum));
  if (validValues.length === 1) return { value: validValues[0].toFixed() };
  const candidates = values.map((value) => value.toFixed());
  if (validValues.length > 1) return { error: 'ambiguous', candidates };
  return { error: values.at(-1).gt(maximum) ? 'too_large' : 'too_small', candidates };
}

/**
 * Parses a typed, non-negative quantity to a decimal string in the base unit. A separator with two
 * interpretations is accepted only if exactly one of them is within the format's range.
 * @param {string} text
 * @param {QuantityFormat} format
 * @returns {QuantityResult}
 */
export function parseQuantity(text, format) {
  const { markers, scaledUnits = [], periodPattern = /$/, decimalCount } = format;
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return { error: 'empty' };
  const match = normalizedText.length <= MAX_TEXT_LENGTH && normalizedText.match(QUANTITY_PATTERN);
  if (!match) return { error: 'not_a_number' };

  const prefix = match[1].replaceAll(' ', '');
  const suffix = match[3].replaceAll(' ', '').replace(periodPattern, '');
  const scaledUnit = scaledUnits.find((unit) => unit.markers.includes(suffix));
  const factor = new Decimal(scaledUnit?.factor ?? 1);
  const thirdDecimalValue = factor.dividedBy(10 ** GROUP_DIGIT_COUNT);
  const canHaveThreeDecimals =
    thirdDecimalValue.decimalPlaces() <= decimalCount || format.extraDecimalPattern?.test(match[2]);
  const values = listInterpretations(match[2], canHaveThreeDecimals);
  if (values.length === 0) return { error: 'not_a_number' };
  if (NEGATIVE_PATTERN.test(prefix + suffix)) return { error: 'negative' };
  const unknownMarker = (scaledUnit ? [prefix] : [prefix, suffix]).find(
    (marker) => marker !== '' && !markers.includes(marker),
  );
  if (unknownMarker) return { error: 'unknown_unit', marker: unknownMarker };

  // "0.15c" is literally $0.0015, and is typed by people who mean 15 cents.
  const typedValue = new Decimal(values[0]);
  if (factor.lt(1) && typedValue.gt(0) && typedValue.lt(1)) return { error: 'fractional_subunit' };
  const baseValues = values.map((value) => factor.times(value).toDecimalPlaces(decimalCount));
  return selectValue(baseValues, format);
}

/**
 * Returns text that `parseQuantity` parses to `value`, rounded to the decimals of `format`.
 * @param {string | null | undefined} value
 * @param {Pick<QuantityFormat, 'decimalCount'> & { currency?: string }} format
 * @returns {string} Empty without a value.
 */
export function formatQuantityText(value, { decimalCount, currency }) {
  if (value === null || value === undefined) return '';
  const text = new Decimal(value).toDecimalPlaces(decimalCount).toFixed();
  // A trailing zero restores the cents of "0.10", and distinguishes "1.444" from 1444.
  const isPadded = GROUPED_PATTERN.test(text) || (currency !== undefined && /\.\d$/.test(text));
  return isPadded ? `${text}0` : text;
}
