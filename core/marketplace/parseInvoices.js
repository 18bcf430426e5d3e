import { readId, readMoney, readText, readTimestamp } from './fields.js';

const PAYOUT_METHODS = ['Wise', 'PayPal', 'Stripe'];

/**
 * @typedef {object} Payout
 * @property {string | null} invoiceId
 * @property {string | null} amount USD. Null if unreadable, which makes any total of it unknown.
 * @property {string} invoicedAt
 * @property {string | null} paidAt When it was handed to the payout method; null while pending.
 * @property {'Wise' | 'PayPal' | 'Stripe' | null} method
 */

/**
 * @typedef {object} PayoutPage
 * @property {Payout[]} payouts
 * @property {string | null} nextToken Null on the last page.
 */

/**
 * Extracts the payouts from one page of invoices. It keeps neither `source` nor `description`,
 * which can hold an e-mail address or a card number.
 * @param {unknown} body
 * @returns {PayoutPage}
 * @throws {TypeError} If the body reports a failure, or is invalid in a way that would omit a
 *   payout or misstate whether it was paid.
 */
export function parseInvoices(body) {
  // A refused request answers 200 with empty results.
  if (body?.success === false) throw new TypeError('body.success is false');
  if (!Array.isArray(body?.results)) {
    throw new TypeError(`body.results must be an array, received ${typeof body?.results}`);
  }
  const nextToken = body.next_token || null;
  if (nextToken !== null && typeof nextToken !== 'string') {
    throw new TypeError(`body.next_token must be a string, received ${typeof nextToken}`);
  }
  return { payouts: body.results.filter(isPayoutRow).map(parsePayout), nextToken };
}

function isPayoutRow(row) {
  const type = readText(row?.type);
  if (type === null) throw new TypeError(`Invoice field type is invalid: ${typeof row?.type}`);
  return type.toLowerCase() === 'payout';
}

function parsePayout(row) {
  const paidAt = readTimestamp(row.end);
  const invoicedAt = readTimestamp(row.start) ?? paidAt;
  if (row.end && !paidAt) throw new TypeError(`Invoice field end is invalid: ${typeof row.end}`);
  if (!invoicedAt) throw new TypeError(`Invoice field start is invalid: ${typeof row.start}`);
  return {
    invoiceId: readId(row.metadata?.invoice_id),
    amount: readMoney(row.amount),
    invoicedAt,
    paidAt,
    method: findMethod(row.metadata?.service) ?? findMethod(row.source),
  };
}

function findMethod(value) {
  const serviceName = readText(value)?.toLowerCase().split('_')[0];
  return PAYOUT_METHODS.find((method) => method.toLowerCase() === serviceName) ?? null;
}
