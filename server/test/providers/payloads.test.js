import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CURRENT_TIME, buildPushRequest } from './fixtures.js';
import { buildApnsPayload, buildFcmMessage } from '../../src/push/senders/payloads.js';

function buildAlertBody(body) {
  return buildApnsPayload(buildPushRequest({ message: { body } }).message).aps.alert.body;
}

test('keeps a body of 2560 bytes', () => {
  assert.equal(buildAlertBody('x'.repeat(2560)), 'x'.repeat(2560));
});

test('truncates a body of 2561 bytes with an ellipsis', () => {
  assert.equal(buildAlertBody('x'.repeat(2561)), `${'x'.repeat(2557)}…`);
});

test('truncates at a grapheme boundary', () => {
  assert.match(buildAlertBody('🇫🇮'.repeat(1000)), /^(🇫🇮)+…$/u);
});

test('both payloads fit 4096 bytes for any title and body', () => {
  const text = fc
    .tuple(fc.string({ unit: 'binary' }), fc.nat(1000))
    .map(([unit, repeatCount]) => `${unit}"\u0001`.repeat(repeatCount));

  fc.assert(
    fc.property(text, text, (title, body) => {
      const request = buildPushRequest({ message: { title, body } });
      const payloads = [buildApnsPayload(request.message), buildFcmMessage(request, CURRENT_TIME)];
      return payloads.every((payload) => Buffer.byteLength(JSON.stringify(payload)) <= 4096);
    }),
    { seed: 1, numRuns: 40 },
  );
});
