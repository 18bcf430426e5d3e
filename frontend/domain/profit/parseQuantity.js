import Decimal from 'decimal.js';

/**
 * @typedef {object} QuantityFormat
 * @property {{ pattern: RegExp, factor: Decimal.Value }[]} units Each `pattern` matches the whole
 *   lowercase text around the digits, without spaces.
 * @property {Decimal.Value} minimum
 * @property {Decimal.Value} maximum
 */

/**
 * @typedef {{ value: string, error?: undefined }
 *   | { error: 'empty' | 'not_a_number' | 'negative' | 'foreign_currency' | 'unknown_unit' }
 *   | { error: 'too_small' | 'too_large' | 'ambiguous', candidates: string[] }} QuantityResult
 */

const MAX_TEXT_LENGTH = 40;
const QUANTITY_PATTERN = /^([^\d.,]*)([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\D*)$/;
const NEGATIVE_PATTERN = /^[-−–]|[-−–]$|^\(.*\)$/;
const FOREIGN_CURRENCY_PATTERN =
  /[£¥₠-₿]|^(ca?|au?|nz|hk|r)\$|^(eur|euros?|gbp|cad|aud|chf|jpy|cny|inr|pln|sek|nok|kr|zł|ct)(\/|per|$)/;
const DECIMAL_PATTERN = /^\d*[.,]?\d*$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

// A phone's decimal keypad produces the digits and the separator of its locale.
function normalizeText(text) {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/’/g, "'")
    .trim()
    .toLowerCase();
}

// "1,200" has two interpretations: the separator marks either decimals or thousands.
function listInterpretations(digits) {
  const interpretations = DECIMAL_PATTERN.test(digits) ? [digits.replace(',', '.')] : [];
  const [, integerPart, , fractionPart] = digits.match(GROUPED_PATTERN) ?? [];
  if (integerPart) interpretations.push(`${integerPart.replace(/\D/g, '')}.${fractionPart ?? ''}`);
  return interpretations;
}

/**
 * Parses a typed, non-negative quantity to a decimal string in the base unit. A separator with two
 * interpretations is accepted only if exactly one of them is within the format's range.
 * @param {string} text
 * @param {QuantityFormat} format
 * @returns {QuantityResult}
 */
export function parseQuantity(text, { units, minimum, maximum }) {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return { error: 'empty' };
  const match = normalizedText.length <= MAX_TEXT_LENGTH && normalizedText.match(QUANTITY_PATTERN);
  const interpretations = match ? listInterpretations(match[2]) : [];
  if (interpretations.length === 0) return { error: 'not_a_number' };

  const [prefix, suffix] = [match[1], match[3]].map((affix) => affix.replace(/\s/g, ''));
  const unitText = prefix + suffix;
  if (NEGATIVE_PATTERN.test(unitText)) return { error: 'negative' };
  if (FOREIGN_CURRENCY_PATTERN.test(unitText)) return { error: 'foreign_currency' };
  const unit = units.find(({ pattern }) => pattern.test(unitText));
  if (!unit) return { error: 'unknown_unit' };

  const values = interpretations.map((digits) => new Decimal(digits).times(unit.factor));
  const validValues = values.filter((value) => value.gte(minimum) && value.lte(maximum));
  if (validValues.length === 1) return { value: validValues[0].toFixed() };
  const candidates = values.map((value) => value.toFixed());
  if (validValues.length > 1) return { error: 'ambiguous', candidates };
  return { error: values.at(-1).gt(maximum) ? 'too_large' : 'too_small', candidates };
}
