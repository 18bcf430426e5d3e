import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MarketplaceError } from '@rackyield/core';
import { serializeError } from './createLogger.js';

test("an error's message and properties are omitted, even a message shaped like a stack", () => {
  const error = new Error('Unexpected token in\n    at secret-key');
  error.config = { headers: { Authorization: 'Bearer secret-key' } };

  assert.doesNotMatch(JSON.stringify(serializeError(error)), /secret-key/);
});

test("an error's type and location are kept", () => {
  const { type, stackFrames } = serializeError(new RangeError('text'));

  assert.equal(type, 'RangeError');
  assert.match(stackFrames[0], /createLogger\.test\.js/);
});

test('a marketplace error keeps its message and has no stack', () => {
  const { message, stackFrames } = serializeError(
    new MarketplaceError({ kind: 'transient', status: 502 }),
  );

  assert.equal(message, 'Marketplace request failed: kind=transient status=502');
  assert.equal(stackFrames, undefined);
});
