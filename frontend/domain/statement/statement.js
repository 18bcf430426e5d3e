import Papa from 'papaparse';
import { getDateOfDay } from '@/domain/app/dayRange';
import { COMPONENTS } from '@/domain/earnings/earnings';

/**
 * @typedef {object} StatementDetails
 * @property {import('@/domain/app/dayRange').DayRange} range
 * @property {string} fetchedAt When the marketplace reported the amounts.
 * @property {boolean} isSample Whether the amounts come from Demo Mode.
 */

/** @typedef {import('@/domain/earnings/earnings').EarningsTable & StatementDetails} Statement */

// A spreadsheet evaluates a cell that starts with one of these. Papa's `escapeFormulae` applies to
// every column, so it would turn negative amounts into text too.
const FORMULA_PATTERN = /^\s*[=+\-@]/;

/**
 * Returns a name such as `Rackyield-statement-2026-11-01-to-2026-11-18.pdf`.
 * @param {Statement} statement
 * @param {'pdf' | 'csv'} format
 * @returns {string}
 */
export function getStatementFileName({ range, isSample }, format) {
  const period = [range.startDay, range.endDay].map(getDateOfDay).join('-to-');
  return `Rackyield-${isSample ? 'sample-' : ''}statement-${period}.${format}`;
}

/**
 * Returns the statement as CSV: a header, a row per machine and a total row. The byte order mark
 * makes Excel read it as UTF-8.
 * @param {Statement} statement
 * @returns {string}
 */
export function buildStatementCsv({ rows, totals, range }) {
  const amountColumns = [...COMPONENTS, { name: 'total', label: 'Total' }];
  const dates = [range.startDay, range.endDay].map(getDateOfDay);
  const listCells = (row) => [
    FORMULA_PATTERN.test(row.name) ? `'${row.name}` : row.name,
    row.machineId,
    ...dates,
    ...amountColumns.map(({ name }) => row[name]),
  ];
  const csv = Papa.unparse(
    {
      fields: [
        'Machine',
        'Machine ID',
        'From (UTC)',
        'To (UTC)',
        ...amountColumns.map(({ label }) => `${label} (USD)`),
      ],
      data: [...rows, { ...totals, name: 'Total', machineId: '' }].map(listCells),
    },
    // A quoted name stays one cell where a spreadsheet also splits on semicolons or tabs.
    { quotes: [true] },
  );
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
