/** @import { TableRow } from '@/domain/earnings/earningsTable' */
import { getDateOfDay } from '@/domain/app/dayRange';

/**
 * Whom a statement is for. Each field is empty until the user enters it.
 * @typedef {{ name: string, address: string, taxNumber: string }} BusinessDetails
 */

/**
 * @typedef {object} Statement
 * @property {import('@/domain/earnings/report').Report} report
 * @property {TableRow[]} machineRows
 * @property {TableRow[]} siteRows
 * @property {import('@/domain/payouts/payouts').PayoutList | null} payoutList Null if it could not
 *   be loaded.
 * @property {BusinessDetails} business
 * @property {boolean} isSample Whether the amounts come from Demo Mode.
 */

/** The limits keep the details within their space on the first page. */
export const BUSINESS_FIELD_LENGTHS = { name: 80, address: 200, taxNumber: 40 };

/** The files that a statement can be exported as. */
export const STATEMENT_FILES = {
  pdf: { format: 'pdf', nameSuffix: '' },
  machineCsv: { format: 'csv', nameSuffix: '' },
  dailyCsv: { format: 'csv', nameSuffix: '-by-day' },
  siteCsv: { format: 'csv', nameSuffix: '-by-site' },
};

/**
 * Returns a name such as `Rackyield-statement-2026-11-01-to-2026-11-18.pdf`.
 * @param {Statement} statement
 * @param {keyof typeof STATEMENT_FILES} fileKind
 * @returns {string}
 */
export function getStatementFileName({ report, isSample }, fileKind) {
  const { format, nameSuffix } = STATEMENT_FILES[fileKind];
  const period = [report.startDay, report.endDay].map(getDateOfDay).join('-to-');
  return `Rackyield-${isSample ? 'sample-' : ''}statement-${period}${nameSuffix}.${format}`;
}

/**
 * Returns the details that the user entered, each on one line and without surrounding spaces.
 * @param {BusinessDetails} business
 * @returns {BusinessDetails}
 */
export function normalizeBusinessDetails({ name, address, taxNumber }) {
  const addressLines = address.split(/[\n,]/).map((line) => line.trim());
  return {
    name: name.trim(),
    address: addressLines.filter(Boolean).join(', '),
    taxNumber: taxNumber.trim(),
  };
}
