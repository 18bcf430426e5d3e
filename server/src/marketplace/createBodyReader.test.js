import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import { setImmediate as runPendingWork } from 'node:timers/promises';
import { createBodyReader } from './createBodyReader.js';

// `result` resolves to the length of the body, or to the error's name.
async function startRead(reader, byteCount, maxBytes = 100) {
  const body = new PassThrough();
  const result = reader.readBody(body, maxBytes).then(
    ({ length }) => length,
    ({ name }) => name,
  );
  body.write(Buffer.alloc(byteCount));
  await runPendingWork();
  return { body, result };
}

function finishReads(reads) {
  for (const { body } of reads) body.end();
  return Promise.all(reads.map(({ result }) => result));
}

test('bodies that together reach the bound are all read', async () => {
  const reader = createBodyReader(100);
  const reads = [await startRead(reader, 60), await startRead(reader, 40)];

  assert.deepEqual(await finishReads(reads), [60, 40]);
});

test('beyond the bound the largest body is abandoned, and not the latest', async () => {
  const reader = createBodyReader(100);
  const reads = [];
  for (const byteCount of [30, 60, 11]) reads.push(await startRead(reader, byteCount));

  assert.deepEqual(await finishReads(reads), [30, 'RangeError', 11]);
});

test('a body over its own limit is abandoned', async () => {
  const read = await startRead(createBodyReader(100), 11, 10);

  assert.deepEqual(await finishReads([read]), ['RangeError']);
});

test('a finished or failed body no longer counts', async () => {
  const reader = createBodyReader(100);
  await finishReads([await startRead(reader, 50)]);
  const failedRead = await startRead(reader, 50);
  failedRead.body.destroy();
  await failedRead.result;

  assert.deepEqual(await finishReads([await startRead(reader, 100)]), [100]);
});
