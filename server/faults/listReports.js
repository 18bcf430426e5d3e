/**
 * @import { Worker } from './createWorkerPool.js'
 * @import { SimulatedMachine } from './fleets.js'
 * @import { DatabaseOutage } from './injectFaults.js'
 * @import { Poll } from './startFaultyMarketplace.js'
 */
import { SECOND_MS } from '@rackyield/core';

// A claim commits asynchronously, and PostgreSQL writes it within 3 × wal_writer_delay (600 ms).
const CLAIM_DURABILITY_DELAY_MS = SECOND_MS;

/**
 * @typedef {object} Report
 * @property {SimulatedMachine[]} fleet
 * @property {number} requestedAtMs
 * @property {boolean} isInDoubt An injected fault can have prevented the server from saving it.
 */

// SIGTERM saves every report, unless PostgreSQL is down during the shutdown.
function isTerminatedAbruptly({ signal, signaledAtMs, exitedAtMs }, databaseOutages) {
  const overlapsShutdown = ({ startedAtMs, endedAtMs }) =>
    startedAtMs <= exitedAtMs && signaledAtMs <= endedAtMs;
  return signal === 'SIGKILL' || (signal === 'SIGTERM' && databaseOutages.some(overlapsShutdown));
}

function isClaimInDoubt({ requestedAtMs }, databaseOutages) {
  return databaseOutages.some(
    ({ mode, startedAtMs, endedAtMs }) =>
      mode === 'immediate' &&
      startedAtMs - CLAIM_DURABILITY_DELAY_MS <= requestedAtMs &&
      requestedAtMs <= endedAtMs,
  );
}

/**
 * Returns the reports among one key's polls. A report is in doubt if its worker terminated abruptly
 * before the key's next poll, or if a PostgreSQL crash can have lost its lease.
 * @param {Poll[]} polls
 * @param {{ workers: Worker[], databaseOutages: DatabaseOutage[] }} faultHistory
 * @returns {Report[]}
 */
export function listReports(polls, { workers, databaseOutages }) {
  return polls.flatMap((poll, index) => {
    if (!poll.fleet) return [];
    const worker = workers[poll.workerId];
    const nextPollAtMs = polls[index + 1]?.requestedAtMs ?? Infinity;
    const isInterrupted =
      isTerminatedAbruptly(worker, databaseOutages) && worker.signaledAtMs <= nextPollAtMs;
    const isInDoubt = isInterrupted || isClaimInDoubt(poll, databaseOutages);
    return [{ fleet: poll.fleet, requestedAtMs: poll.requestedAtMs, isInDoubt }];
  });
}
