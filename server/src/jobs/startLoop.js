import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@rackyield/core';

const ERROR_DELAY_MS = SECOND_MS;

/**
 * Calls `runIteration` repeatedly, never concurrently. An error is logged and the loop continues.
 * @param {object} options
 * @param {string} options.name Identifies the loop in logs.
 * @param {(signal: AbortSignal) => Promise<number>} options.runIteration Resolves to the delay in
 *   milliseconds before the next call. `signal` aborts when the loop is stopping.
 * @param {import('pino').Logger} options.logger
 * @returns {() => Promise<void>} Stops the loop after the iteration in progress.
 */
export function startLoop({ name, runIteration, logger }) {
  const controller = new AbortController();
  const { signal } = controller;

  async function runLoop() {
    while (!signal.aborted) {
      const delayMs = await runIteration(signal).catch((error) => {
        logger.error({ err: error, loop: name }, 'Loop iteration failed');
        return ERROR_DELAY_MS;
      });
      // The delay rejects only when the loop is stopped.
      await sleep(delayMs, undefined, { signal }).catch(() => {});
    }
  }

  const loopPromise = runLoop();
  return () => {
    controller.abort();
    return loopPromise;
  };
}
