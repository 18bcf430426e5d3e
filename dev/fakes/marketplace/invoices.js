import { getDayNumber, SECOND_MS } from '@rackyield/core';
import { generatePayoutRows } from '../../../frontend/demo/sampleData/invoices.js';
import { buildErrorResponse, buildResponse } from './responses.js';

// The default page size. No maximum is published, so a client cannot rely on a larger page.
const MAX_PAGE_SIZE = 60;
const TOKEN_PATTERN = /^offset\+(\d+)=$/;
const OTHER_INVOICES = [
  { type: 'credit', amount: -25, source: 'stripe', description: 'MASTERCARD ...7376' },
  { type: 'transfer', amount: 40, source: 'test-host@example.invalid', description: 'Transfer' },
];

// Payouts of the account's earnings, with rows of other types among them.
function generateInvoiceRows(account, currentTime) {
  const earningsRows = account.getEarningsRows({ startDay: 0, endDay: getDayNumber(currentTime) });
  const payoutRows = generatePayoutRows({ earningsRows, currentTime });
  const otherRows = payoutRows
    .slice(0, OTHER_INVOICES.length)
    .map(({ start }, index) => ({ ...OTHER_INVOICES[index], start, end: start, metadata: {} }));
  return [...payoutRows, ...otherRows];
}

function parseTimeFilter(filtersText) {
  try {
    return JSON.parse(filtersText).when ?? {};
  } catch {
    return {};
  }
}

/**
 * Builds one page of the account's invoices, latest first.
 * @param {{ invoices?: object[], getEarningsRows: (range: object) => object[] }} account
 * @param {Record<string, string>} query
 * @param {Date} currentTime
 * @returns {import('./responses.js').FakeResponse}
 */
export function buildInvoicesResponse(account, query, currentTime) {
  const { gte, lte } = parseTimeFilter(query.select_filters);
  if (!(gte <= lte)) {
    const emptyPage = { count: 0, total: 0, results: [], next_token: null };
    return buildResponse(200, { success: false, error: 'Invalid date range', ...emptyPage });
  }
  const offset = query.after_token ? Number(query.after_token.match(TOKEN_PATTERN)?.[1]) : 0;
  if (Number.isNaN(offset)) {
    return buildErrorResponse(400, 'Invalid pagination token', 'invalid_token');
  }
  const rows = (account.invoices ?? generateInvoiceRows(account, currentTime))
    .filter(({ start }) => start >= gte && start <= Math.min(lte, currentTime / SECOND_MS))
    .sort((first, second) => second.start - first.start);
  const endOffset = offset + Math.min(Number(query.limit ?? MAX_PAGE_SIZE), MAX_PAGE_SIZE);
  const results = rows.slice(offset, endOffset);
  return buildResponse(200, {
    success: true,
    count: results.length,
    total: rows.length,
    // Like a Base64 token, it is corrupted unless the client escapes it.
    next_token: endOffset < rows.length ? `offset+${endOffset}=` : null,
    results,
  });
}
