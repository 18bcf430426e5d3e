/** @import { Statement } from './statement' */
import escapeHtml from 'escape-html';
import { STATEMENT_CSS } from '@/styles/statementStyles';
import { countDays } from '@/domain/app/dayRange';
import { formatMoney, formatQuantity } from '@/domain/app/formatNumber';
import { formatDateWithYear } from '@/domain/app/formatTime';
import { AMOUNT_COLUMNS } from '@/domain/earnings/earnings';
import { isComplete } from '@/domain/earnings/freshness';
import { normalizeBusinessDetails } from './statement';
import { formatPeriod } from './statementPeriod';
import { listStatementTables } from './statementTables';

// The iOS print engine does not repeat a table's header, so each page gets its own tables. Heights
// are in table rows, and leave room for the notes on iOS, whose A4 page holds the fewest CSS pixels.
const PAGE_HEIGHT = 30;
const SUMMARY_HEIGHT = 8;
const BUSINESS_HEIGHT = 3;
// A table's title, its header and its total.
const TABLE_FRAME_HEIGHT = 3;

const LOGO = `<svg width="24" height="24" viewBox="0 0 100 100" aria-hidden="true">
<rect width="44" height="44" rx="12"/><rect x="56" width="44" height="44" rx="12"/>
<rect y="56" width="44" height="44" rx="12"/><rect x="56" y="56" width="44" height="44" rx="12"/></svg>`;

// Returns the HTML of the tables on each page.
function paginateTables(tables, firstPageHeight) {
  const pages = [[]];
  let remainingHeight = firstPageHeight;
  for (const table of tables) {
    let startIndex = 0;
    while (startIndex < table.rows.length) {
      if (remainingHeight <= TABLE_FRAME_HEIGHT) {
        pages.push([]);
        remainingHeight = PAGE_HEIGHT;
      }
      const rows = table.rows.slice(startIndex, startIndex + remainingHeight - TABLE_FRAME_HEIGHT);
      startIndex += rows.length;
      remainingHeight -= rows.length + TABLE_FRAME_HEIGHT;
      const isLastPart = startIndex === table.rows.length;
      pages.at(-1).push(renderTable(table, isLastPart ? [...rows, table.totalRow] : rows));
    }
  }
  return pages;
}

function formatUtcTime(time) {
  const timestamp = new Date(time).toISOString();
  return `${formatDateWithYear(timestamp.slice(0, 10))}, ${timestamp.slice(11, 16)} UTC`;
}

function renderHeader({ report, isSample }, pageNumber, pageCount) {
  const sampleNote = isSample ? '<span class="sample">Sample data</span> · ' : '';
  return `<header><div class="brand">${LOGO}Rackyield</div>
<p><b>${formatPeriod(report)}</b><br><span class="muted">${sampleNote}Page ${pageNumber} of ${pageCount}</span></p></header>`;
}

function renderBusiness(business) {
  const { name, address, taxNumber } = normalizeBusinessDetails(business);
  const lines = [
    name && `<b>${escapeHtml(name)}</b>`,
    escapeHtml(address),
    taxNumber && `Tax number ${escapeHtml(taxNumber)}`,
  ].filter(Boolean);
  return lines.length > 0 ? `<p class="business">${lines.join('<br>')}</p>` : '';
}

function renderSummary({ report, machineRows, business }, generatedAt) {
  const renderValue = (label, value) => `<span class="label">${label}</span><b>${value}</b>`;
  const facts = [
    renderValue('Period (UTC)', formatPeriod(report)),
    renderValue('Days', countDays(report)),
    renderValue('Machines', formatQuantity(machineRows.length)),
    renderValue('Currency', 'USD'),
    renderValue('Generated', formatUtcTime(generatedAt)),
  ];
  const tiles = AMOUNT_COLUMNS.map(({ name, label }) =>
    renderValue(label, formatMoney(report.totals[name])),
  );
  return `<h1>Earnings statement</h1><p class="muted">GPU hosting on Vast.ai</p>${renderBusiness(business)}
<div class="facts">${facts.map((fact) => `<p>${fact}</p>`).join('')}</div>
<div class="tiles">${tiles.map((tile) => `<p class="tile">${tile}</p>`).join('')}</div>`;
}

function renderTable({ title, className, headings }, rows) {
  return `<h2>${title}</h2><table class="${className}"><thead><tr>${headings.map((heading) => `<th>${heading}</th>`).join('')}</tr></thead>
<tbody>${rows.join('\n')}</tbody></table>`;
}

function describeSource(subject, datedRange) {
  const source = `${subject} as reported by Vast.ai on ${formatUtcTime(datedRange.fetchedAt)}`;
  return isComplete(datedRange) ? `${source}.` : `${source}, when the period had not ended.`;
}

function renderNotes({ report, payoutList }) {
  const payoutNote = payoutList
    ? describeSource('Payouts', { ...report, fetchedAt: payoutList.fetchedAt })
    : 'Payouts could not be loaded and are not included.';
  return `<footer><p>${describeSource('Earnings', report)} ${payoutNote}
Days end at midnight UTC. The total is rounded once, and its cents are allocated so that the rows add up.
A payout follows the earnings that it covers, so the two totals differ.</p>
<p>This statement is not an invoice. Rackyield is not affiliated with Vast.ai.</p></footer>`;
}

/**
 * Returns the statement as a paginated A4 HTML document that loads no other resource.
 * @param {Statement} statement
 * @param {Date} generatedAt
 * @returns {string}
 */
export function buildStatementHtml(statement, generatedAt) {
  const businessHeight = renderBusiness(statement.business) ? BUSINESS_HEIGHT : 0;
  const firstPageHeight = PAGE_HEIGHT - SUMMARY_HEIGHT - businessHeight;
  const tablesByPage = paginateTables(listStatementTables(statement), firstPageHeight);
  const pages = tablesByPage.map((tables, index, { length: pageCount }) => {
    const isLast = index === pageCount - 1;
    return `<section class="page">${renderHeader(statement, index + 1, pageCount)}
${index === 0 ? renderSummary(statement, generatedAt) : ''}
${tables.join('\n')}
${isLast ? renderNotes(statement) : '<footer>Continued on the next page</footer>'}</section>`;
  });
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
<title>Earnings statement, ${formatPeriod(statement.report)}</title><style>${STATEMENT_CSS}</style></head>
<body>${pages.join('\n')}</body></html>`;
}
