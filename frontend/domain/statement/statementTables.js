/** @import { Statement } from './statement' */
import escapeHtml from 'escape-html';
import { formatMoney, MISSING_VALUE } from '@/domain/app/formatNumber';
import { formatDateWithYear } from '@/domain/app/formatTime';
import { AMOUNT_COLUMNS } from '@/domain/earnings/earnings';
import { selectPeriodPayouts, sumPayouts } from '@/domain/payouts/payouts';

/**
 * A table of the PDF that can be divided between pages. `rows` and `totalRow` are HTML.
 * @typedef {{ title: string, className: string, headings: string[], rows: string[], totalRow: string }} StatementTable
 */

const renderCells = (cells) => cells.map((cell) => `<td>${cell}</td>`).join('');
const renderRow = (cells) => `<tr>${renderCells(cells)}</tr>`;
const renderTotalRow = (cells) => `<tr class="totals">${renderCells(cells)}</tr>`;
const renderEmptyRow = (text, headings) =>
  `<tr><td class="empty muted" colspan="${headings.length}">${text}</td></tr>`;

function buildMachineTable({ machineRows, report }) {
  const headings = ['Machine', 'ID', ...AMOUNT_COLUMNS.map(({ label }) => label)];
  const listAmounts = (amounts) => AMOUNT_COLUMNS.map(({ name }) => formatMoney(amounts[name]));
  const rows = machineRows.map((row) =>
    renderRow([
      `<div class="name">${escapeHtml(row.name)}</div>`,
      `<span class="muted">${escapeHtml(row.key)}</span>`,
      ...listAmounts(row),
    ]),
  );
  return {
    title: 'Earnings by machine',
    className: 'machines',
    headings,
    rows: rows.length > 0 ? rows : [renderEmptyRow('No earnings in this period', headings)],
    totalRow: renderTotalRow(['Total', '', ...listAmounts(report.totals)]),
  };
}

function buildPayoutTable(title, payouts) {
  const headings = ['Paid', 'Invoiced', 'Invoice', 'Method', 'Amount'];
  const rows = payouts.map(({ paidAt, invoicedAt, invoiceId, method, amount }) =>
    renderRow([
      paidAt ? formatDateWithYear(paidAt) : 'Pending',
      formatDateWithYear(invoicedAt),
      invoiceId ?? MISSING_VALUE,
      method ?? MISSING_VALUE,
      formatMoney(amount),
    ]),
  );
  return {
    title,
    className: 'payouts',
    headings,
    rows: rows.length > 0 ? rows : [renderEmptyRow('No payouts in this period', headings)],
    totalRow: renderTotalRow(['Total', '', '', '', formatMoney(sumPayouts(payouts))]),
  };
}

/**
 * Lists the tables of the PDF: earnings by machine, then the payouts if they are known.
 * @param {Statement} statement
 * @returns {StatementTable[]}
 */
export function listStatementTables(statement) {
  const tables = [buildMachineTable(statement)];
  if (!statement.payoutList) return tables;
  const { paid, outstanding } = selectPeriodPayouts(statement.payoutList.payouts, statement.report);
  tables.push(buildPayoutTable('Payouts paid in the period', paid));
  if (outstanding.length > 0) {
    tables.push(buildPayoutTable('Payouts invoiced but not paid by its end', outstanding));
  }
  return tables;
}
