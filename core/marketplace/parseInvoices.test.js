import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseInvoices } from './parseInvoices.js';

const ROW = {
  type: 'payout',
  amount: 2071.95,
  start: Date.UTC(2027, 0, 8) / 1000,
  end: Date.UTC(2027, 0, 15) / 1000,
  source: 'host@example.invalid',
  description: 'Payout to Test Host',
  metadata: { invoice_id: 2185418, service: 'wise_manual' },
};
const EXPECTED = {
  invoiceId: '2185418',
  amount: '2071.95',
  invoicedAt: '2027-01-08T00:00:00.000Z',
  paidAt: '2027-01-15T00:00:00.000Z',
  method: 'Wise',
};

const parseRow = (overrides) => parseInvoices({ results: [{ ...ROW, ...overrides }] }).payouts[0];

test('a page maps to payouts without personal fields, and the next token', () => {
  assert.deepEqual(parseInvoices({ success: true, results: [ROW], next_token: 'abc=' }), {
    payouts: [EXPECTED],
    nextToken: 'abc=',
  });
});

test('a payout without an end is pending', () => {
  assert.equal(parseRow({ end: null }).paidAt, null);
});

test('the method comes from the source when the metadata lacks it', () => {
  assert.equal(parseRow({ metadata: null, source: 'PayPal' }).method, 'PayPal');
});

for (const type of ['credit', 'transfer', 'refund', 'reserved', 'unpublished_type']) {
  test(`a row of type ${type} is not a payout`, () => {
    assert.equal(parseRow({ type }), undefined);
  });
}

test('success: false is a failure and not an empty list', () => {
  assert.throws(() => parseInvoices({ success: false, results: [] }), /success is false/);
});

test('a body without results is a failure', () => {
  assert.throws(() => parseInvoices('<html></html>'), /results must be an array/);
});

test('an unreadable next token is a failure and not the last page', () => {
  assert.throws(() => parseInvoices({ results: [], next_token: { id: 1 } }), /next_token/);
});

test('a row without a type is a failure, because it could be a payout', () => {
  assert.throws(() => parseRow({ type: undefined }), /type is invalid/);
});

test('an unreadable payment time is a failure and not a pending payout', () => {
  assert.throws(() => parseRow({ end: 'last Friday' }), /end is invalid/);
});

test('a payout without any time is a failure', () => {
  assert.throws(() => parseRow({ start: null, end: null }), /start is invalid/);
});

test('an amount that is not a number is unknown and affects no other field', () => {
  const invalidAmount = fc.jsonValue().filter((value) => !Number.isFinite(value));
  fc.assert(
    fc.property(invalidAmount, (amount) => {
      assert.deepEqual(parseRow({ amount }), { ...EXPECTED, amount: null });
    }),
    { seed: 1 },
  );
});

test('any JSON value as the metadata or source leaves the amount and the times', () => {
  fc.assert(
    fc.property(fc.jsonValue(), fc.jsonValue(), (metadata, source) => {
      const { invoiceId, method } = EXPECTED;
      assert.deepEqual({ ...parseRow({ metadata, source }), invoiceId, method }, EXPECTED);
    }),
    { seed: 1 },
  );
});
