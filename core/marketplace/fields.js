import { SECOND_MS } from '../time.js';

const MAX_TEXT_LENGTH = 500;
const MAX_UNIX_SECONDS = Date.UTC(9999, 0) / SECOND_MS;

/**
 * Reads a finite number.
 * @param {unknown} value
 * @returns {number | null}
 */
export function readNumber(value) {
  return Number.isFinite(value) ? value : null;
}

/**
 * Reads a finite number from 0 to `maximum`.
 * @param {unknown} value
 * @param {number} [maximum]
 * @returns {number | null}
 */
export function readQuantity(value, maximum = Number.MAX_SAFE_INTEGER) {
  return Number.isFinite(value) && value >= 0 && value <= maximum ? value : null;
}

/**
 * Reads an integer from 0 to `maximum`.
 * @param {unknown} value
 * @param {number} [maximum]
 * @returns {number | null}
 */
export function readCount(value, maximum) {
  return Number.isInteger(value) ? readQuantity(value, maximum) : null;
}

/**
 * Reads an id. Responses carry integers, and the provider's schema declares strings.
 * @param {unknown} value
 * @returns {string | null}
 */
export function readId(value) {
  const isNumericString = typeof value === 'string' && /^\d{1,16}$/.test(value);
  return isNumericString || readCount(value) !== null ? String(value) : null;
}

/**
 * Reads non-empty text of bounded length. Control characters and unpaired surrogates become
 * spaces, because PostgreSQL's JSON types reject them.
 * @param {unknown} value
 * @param {number} [maxLength]
 * @returns {string | null}
 */
export function readText(value, maxLength = MAX_TEXT_LENGTH) {
  if (typeof value !== 'string') return null;
  const text = value.slice(0, maxLength).replace(/[\p{Cc}\p{Cs}]/gu, ' ');
  return text.trim() || null;
}

/**
 * Reads an amount as a decimal string without exponent. Nine decimals remove binary rounding noise
 * such as 0.43000000000000005.
 * @param {unknown} value
 * @returns {string | null}
 */
export function readMoney(value) {
  if (!Number.isFinite(value) || Math.abs(value) >= 1e12) return null;
  const amount = Number(value.toFixed(9));
  return amount !== 0 && Math.abs(amount) < 1e-6 ? amount.toFixed(9) : String(amount);
}

/**
 * Reads Unix seconds as an ISO 8601 timestamp.
 * @param {unknown} value
 * @returns {string | null}
 */
export function readTimestamp(value) {
  const seconds = readQuantity(value, MAX_UNIX_SECONDS);
  return seconds ? new Date(seconds * SECOND_MS).toISOString() : null;
}
