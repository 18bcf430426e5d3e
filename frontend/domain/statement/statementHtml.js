/** @import { Statement } from './statement' */
import { getDayNumber } from '@rackyield/core';
import escapeHtml from 'escape-html';
import { STATEMENT_CSS } from '@/styles/statementStyles';
import { getVisibleComponents } from '@/domain/earnings/earnings';
import { formatMoney, formatQuantity } from '@/domain/app/formatNumber';
import { formatDateWithYear } from '@/domain/app/formatTime';
import { countDays, formatPeriod } from './statementPeriod';

// The iOS print engine does not repeat a table's header, so each page gets its own table. These
// counts leave room for the total and the notes on iOS, whose A4 page holds the fewest CSS pixels.
const FIRST_PAGE_ROW_COUNT = 20;
const PAGE_ROW_COUNT = 28;

const LOGO = `<svg width="24" height="24" viewBox="0 0 100 100" aria-hidden="true">
<rect width="44" height="44" rx="12"/><rect x="56" width="44" height="44" rx="12"/>
<rect y="56" width="44" height="44" rx="12"/><rect x="56" y="56" width="44" height="44" rx="12"/></svg>`;

function splitIntoPages(rows) {
  const pages = [rows.slice(0, FIRST_PAGE_ROW_COUNT)];
  for (let index = FIRST_PAGE_ROW_COUNT; index < rows.length; index += PAGE_ROW_COUNT) {
    pages.push(rows.slice(index, index + PAGE_ROW_COUNT));
  }
  return pages;
}

function formatUtcTime(time) {
  const timestamp = new Date(time).toISOString();
  return `${formatDateWithYear(timestamp.slice(0, 10))}, ${timestamp.slice(11, 16)} UTC`;
}

function renderHeader({ range, isSample }, pageNumber, pageCount) {
  const sampleNote = isSample ? '<span class="sample">Sample data</span> · ' : '';
  return `<header><div class="brand">${LOGO}Rackyield</div>
<p><b>${formatPeriod(range)}</b><br><span class="muted">${sampleNote}Page ${pageNumber} of ${pageCount}</span></p></header>`;
}

function renderSummary({ range, rows, totals }, columns, generatedAt) {
  const renderValue = (label, value) => `<span class="label">${label}</span><b>${value}</b>`;
  const facts = [
    renderValue('Period (UTC)', formatPeriod(range)),
    renderValue('Days', countDays(range)),
    renderValue('Machines', formatQuantity(rows.length)),
    renderValue('Currency', 'USD'),
    renderValue('Generated', formatUtcTime(generatedAt)),
  ];
  const tiles = columns.map(({ name, label }) => renderValue(label, formatMoney(totals[name])));
  return `<h1>Earnings statement</h1><p class="muted">GPU hosting on Vast.ai</p>
<div class="facts">${facts.map((fact) => `<p>${fact}</p>`).join('')}</div>
<div class="tiles">${tiles.map((tile) => `<p class="tile">${tile}</p>`).join('')}</div>`;
}

function renderTable(rows, totals, columns) {
  const renderAmounts = (amounts) =>
    columns.map(({ name }) => `<td>${formatMoney(amounts[name])}</td>`).join('');
  const renderRow = (row) =>
    `<tr><td><div class="name">${escapeHtml(row.name)}</div></td><td class="muted">${escapeHtml(row.machineId)}</td>${renderAmounts(row)}</tr>`;
  const headings = ['Machine', 'ID', ...columns.map(({ label }) => label)];
  const emptyRow = `<tr><td class="empty muted" colspan="${headings.length}">No earnings in this period</td></tr>`;
  return `<table><thead><tr>${headings.map((heading) => `<th>${heading}</th>`).join('')}</tr></thead>
<tbody>${rows.map(renderRow).join('\n') || emptyRow}
${totals ? `<tr class="totals"><td>Total</td><td></td>${renderAmounts(totals)}</tr>` : ''}</tbody></table>`;
}

function renderNotes({ range, fetchedAt }) {
  const isIncomplete = range.endDay >= getDayNumber(new Date(fetchedAt));
  return `<footer><p>Amounts as reported by Vast.ai on ${formatUtcTime(fetchedAt)}.
${isIncomplete ? 'The last day of the period had not ended.' : ''}
Days end at midnight UTC. Each amount is rounded to the cent before it is added.</p>
<p>This statement shows earnings, not payouts, and is not an invoice. Rackyield is not affiliated with Vast.ai.</p></footer>`;
}

/**
 * Returns the statement as a paginated A4 HTML document that loads no other resource.
 * @param {Statement} statement
 * @param {Date} generatedAt
 * @returns {string}
 */
export function buildStatementHtml(statement, generatedAt) {
  const columns = [...getVisibleComponents(statement.rows), { name: 'total', label: 'Total' }];
  const pages = splitIntoPages(statement.rows).map((rows, index, { length: pageCount }) => {
    const isLast = index === pageCount - 1;
    return `<section class="page">${renderHeader(statement, index + 1, pageCount)}
${index === 0 ? renderSummary(statement, columns, generatedAt) : ''}
${renderTable(rows, isLast ? statement.totals : null, columns)}
${isLast ? renderNotes(statement) : '<footer>Continued on the next page</footer>'}</section>`;
  });
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
<title>Earnings statement, ${formatPeriod(statement.range)}</title><style>${STATEMENT_CSS}</style></head>
<body>${pages.join('\n')}</body></html>`;
}
