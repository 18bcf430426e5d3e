import { Mutex } from 'async-mutex';

/**
 * Creates a queue that sends one request at a time, each `spacingMs` after the previous one ended.
 * @param {{ now: () => Date }} clock
 * @param {number} spacingMs
 * @returns {<Result>(request: { send: () => Promise<Result>, assertAllowed?: () => void, signal: AbortSignal }) => Promise<Result>}
 *   `assertAllowed` runs at the head of the queue and throws to skip the request. Aborting `signal`
 *   rejects the request and frees the queue.
 */
export function createRequestQueue(clock, spacingMs) {
  const mutex = new Mutex();
  let lastEndedAt = -Infinity;

  async function waitForSpacing(signal) {
    // The absolute value keeps a clock that was set back from extending the delay.
    const remainingMs = spacingMs - Math.abs(clock.now() - lastEndedAt);
    if (remainingMs <= 0) return;
    let timer;
    const delay = new Promise((resolve) => (timer = setTimeout(resolve, remainingMs)));
    await rejectOnAbort(delay, signal).finally(() => clearTimeout(timer));
  }

  return ({ send, assertAllowed, signal }) =>
    mutex.runExclusive(async () => {
      if (signal.aborted) throw createAbortError();
      assertAllowed?.();
      await waitForSpacing(signal);
      return rejectOnAbort(send(), signal).finally(() => (lastEndedAt = clock.now()));
    });
}

function createAbortError() {
  return new Error('The request was aborted');
}

function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(createAbortError());
    signal.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
