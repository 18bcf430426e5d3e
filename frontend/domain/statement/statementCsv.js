/** @import { Statement } from './statement' */
import Papa from 'papaparse';
import { getDateOfDay } from '@/domain/app/dayRange';
import {
  AMOUNT_COLUMNS,
  isZeroAmount,
  sumColumns,
  sumRoundedMoney,
} from '@/domain/earnings/earnings';
import { listDailyAmounts } from '@/domain/earnings/report';

const PERIOD_HEADINGS = ['From (UTC)', 'To (UTC)'];
// A spreadsheet evaluates a cell that starts with one of these. Papa's `escapeFormulae` applies to
// every column, so it would turn negative amounts into text too.
const FORMULA_PATTERN = /^\s*[=+\-@]/;

const listPeriodCells = ({ startDay, endDay }) => [startDay, endDay].map(getDateOfDay);

// Writes a header, `rows` and their total. A row's `name` and `cells` precede its amounts.
function buildCsv({ headings, rows, totalCells }) {
  const listCells = (row) => [
    FORMULA_PATTERN.test(row.name) ? `'${row.name}` : row.name,
    ...row.cells,
    ...AMOUNT_COLUMNS.map(({ name }) => row[name]),
  ];
  const csv = Papa.unparse(
    {
      fields: [...headings, ...AMOUNT_COLUMNS.map(({ label }) => `${label} (USD)`)],
      data: [...rows, { ...sumColumns(rows), name: 'Total', cells: totalCells }].map(listCells),
    },
    // A quoted name stays one cell where a spreadsheet also splits on semicolons or tabs.
    { quotes: [true] },
  );
  // The byte order mark makes Excel read the file as UTF-8.
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}

/**
 * Returns CSV with a row per machine.
 * @param {Statement} statement
 * @returns {string}
 */
export function buildMachineCsv({ report, machineRows }) {
  const periodCells = listPeriodCells(report);
  return buildCsv({
    headings: ['Machine', 'Machine ID', ...PERIOD_HEADINGS],
    rows: machineRows.map((row) => ({ ...row, cells: [row.key, ...periodCells] })),
    totalCells: ['', ...periodCells],
  });
}

/**
 * Returns CSV with a row per site.
 * @param {Statement} statement
 * @returns {string}
 */
export function buildSiteCsv({ report, siteRows, machineRows }) {
  const periodCells = listPeriodCells(report);
  return buildCsv({
    headings: ['Site', 'Machines', ...PERIOD_HEADINGS],
    rows: siteRows.map((row) => ({ ...row, cells: [row.machineIds.length, ...periodCells] })),
    totalCells: [machineRows.length, ...periodCells],
  });
}

// The marketplace rounds its days and its machines separately, so their sums can differ by cents.
function listDifferenceRows(totals, dailyRows) {
  const dailyTotals = sumColumns(dailyRows);
  const entries = AMOUNT_COLUMNS.map(({ name }) => [
    name,
    sumRoundedMoney([totals[name], -dailyTotals[name]]),
  ]);
  if (entries.every(([, amount]) => isZeroAmount(amount))) return [];
  return [{ ...Object.fromEntries(entries), name: 'Rounding difference', cells: [] }];
}

/**
 * Returns CSV with a row for every day of the period, and the same total as the other files.
 * @param {Statement} statement
 * @returns {string}
 */
export function buildDailyCsv({ report }) {
  const addDate = (row) => ({ ...row, name: getDateOfDay(row.dayNumber), cells: [] });
  const dailyRows = listDailyAmounts(report).map(addDate);
  return buildCsv({
    headings: ['Date (UTC)'],
    rows: [...dailyRows, ...listDifferenceRows(report.totals, dailyRows)],
    totalCells: [],
  });
}
