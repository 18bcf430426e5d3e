import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CURRENT_TIME, buildPushRequest } from './fixtures.js';
import { buildApnsPayload, buildFcmMessage } from '../../src/push/senders/payloads.js';

function buildAlertBody(body) {
  return buildApnsPayload(buildPushRequest({ message: { body } }).message).aps.alert.body;
}

// 3072 bytes, less 43 for the default message's data.
test('keeps a body of 3029 bytes', () => {
  assert.equal(buildAlertBody('x'.repeat(3029)), 'x'.repeat(3029));
});

test('truncates a body of 3030 bytes with an ellipsis', () => {
  assert.equal(buildAlertBody('x'.repeat(3030)), `${'x'.repeat(3026)}…`);
});

test('truncates at a grapheme boundary', () => {
  assert.match(buildAlertBody('🇫🇮'.repeat(1000)), /^(🇫🇮)+…$/u);
});

test('both payloads fit 4096 bytes for any title and body, with up to 100 machine ids', () => {
  const text = fc
    .tuple(fc.string({ unit: 'binary' }), fc.nat(1000))
    .map(([unit, repeatCount]) => `${unit}"\u0001`.repeat(repeatCount));

  fc.assert(
    fc.property(text, text, fc.nat(100), (title, body, machineCount) => {
      const data = { kind: 'offline', machineIds: Array(machineCount).fill('9'.repeat(16)) };
      const request = buildPushRequest({ message: { title, body, data, isUrgent: true } });
      const payloads = [buildApnsPayload(request.message), buildFcmMessage(request, CURRENT_TIME)];
      return payloads.every((payload) => Buffer.byteLength(JSON.stringify(payload)) <= 4096);
    }),
    { seed: 1, numRuns: 40 },
  );
});
