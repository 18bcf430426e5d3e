import { readCount, readId, readMoney } from './fields.js';

/**
 * Unrounded USD amounts as decimal strings. A component that a row omits is "0".
 * @typedef {object} EarningsAmounts
 * @property {string} gpu
 * @property {string} storage
 * @property {string} upload
 * @property {string} download
 * @property {string} serviceLevel The whole income of service-level rentals, none of which is in
 *   `gpu`. Negative after a correction.
 */

/**
 * Earnings for one range of UTC days. It holds none of the response's personal fields.
 * @typedef {object} EarningsReport
 * @property {string | null} balance
 * @property {(EarningsAmounts & { machineId: string })[]} byMachine Summed over the range.
 * @property {(EarningsAmounts & { dayNumber: number })[]} byDay Summed over all machines; a day
 *   without earnings can be absent.
 */

/**
 * Converts an earnings response to a report. Unlike the machine list, one invalid row fails the
 * whole response, because skipping it would produce a wrong total.
 * @param {unknown} body
 * @returns {EarningsReport}
 * @throws {TypeError} If a list, a row's identifier or an amount is invalid.
 */
export function parseEarnings(body) {
  return {
    balance: readMoney(body?.current?.balance),
    byMachine: getRows(body, 'per_machine').map((row) => ({
      machineId: readRequiredField(row, 'machine_id', readId),
      ...parseAmounts(row),
    })),
    byDay: getRows(body, 'per_day').map((row) => ({
      dayNumber: readRequiredField(row, 'day', readCount),
      ...parseAmounts(row),
    })),
  };
}

function getRows(body, fieldName) {
  const rows = body?.[fieldName];
  if (Array.isArray(rows)) return rows;
  throw new TypeError(`body.${fieldName} must be an array, received ${typeof rows}`);
}

function readRequiredField(row, fieldName, readValue) {
  const value = readValue(row?.[fieldName]);
  if (value !== null) return value;
  throw new TypeError(
    `Earnings field ${fieldName} is invalid, received ${typeof row?.[fieldName]}`,
  );
}

function parseAmounts(row) {
  const readAmount = (fieldName) =>
    (row[fieldName] ?? null) === null ? '0' : readRequiredField(row, fieldName, readMoney);
  return {
    gpu: readAmount('gpu_earn'),
    storage: readAmount('sto_earn'),
    upload: readAmount('bwu_earn'),
    download: readAmount('bwd_earn'),
    serviceLevel: readAmount('sla_earn'),
  };
}
