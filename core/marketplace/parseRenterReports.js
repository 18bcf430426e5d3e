import { SECOND_MS } from '../time.js';
import { readText, readTimestamp } from './fields.js';

/**
 * A renter's complaint about a machine. Both texts are a stranger's.
 * @typedef {object} RenterReport
 * @property {string | null} problem
 * @property {string | null} message
 * @property {string | null} createdAt
 */

const MAX_MESSAGE_LENGTH = 4000;
const DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:\.\d+)?(Z|[+-]\d\d:\d\d)?$/;

/**
 * Converts a machine's reports response, newest first. A report without a time goes last.
 * @param {unknown} body
 * @returns {RenterReport[]}
 * @throws {TypeError} If `body` is not an array.
 */
export function parseRenterReports(body) {
  if (!Array.isArray(body)) throw new TypeError(`body must be an array, received ${typeof body}`);
  return body
    .map((row) => ({
      problem: readText(row?.problem),
      message: readText(row?.message, MAX_MESSAGE_LENGTH),
      createdAt: parseCreationTime(row?.created_at),
    }))
    .filter((report) => Object.values(report).some((value) => value !== null))
    .sort((first, second) => new Date(second.createdAt) - new Date(first.createdAt));
}

// The documentation gives a date-time string, and other clients read Unix seconds. A string without
// an offset is UTC, which `Date` would read as local time.
function parseCreationTime(value) {
  if (typeof value !== 'string') return readTimestamp(value);
  const [, date, time, offset = 'Z'] = DATE_TIME_PATTERN.exec(value) ?? [];
  return date ? readTimestamp(Date.parse(`${date}T${time}${offset}`) / SECOND_MS) : null;
}
