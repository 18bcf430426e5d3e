import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 20_000;

/**
 * Resolves to the first truthy result of `getValue`, and rejects after 20 seconds.
 * @template Value
 * @param {() => Value | Promise<Value>} getValue
 * @returns {Promise<Value>}
 */
export async function waitUntil(getValue) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await sleep(20);
  }
  throw new Error(`Condition not met within ${TIMEOUT_MS} ms: ${getValue}`);
}

/** Returns a promise together with the function that resolves it. */
export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
