/** @import { Services } from '../createServices.js' */
import { MarketplaceError, SECOND_MS } from '@rackyield/core';
import { createTaskSet } from '../jobs/createTaskSet.js';
import { startLoop } from '../jobs/startLoop.js';
import { claimDueKeys, countKeys, LEASE_DURATION_MS } from './claimDueKeys.js';
import { createFleetSpacer, MIN_LARGE_FLEET_SIZE } from './createFleetSpacer.js';
import { createOutcomeBuffer } from './createOutcomeBuffer.js';
import { createPollRate } from './createPollRate.js';
import { createTokenBucket } from './createTokenBucket.js';
import { evaluateFailedPoll } from './evaluateFailedPoll.js';
import { evaluateSuccessfulPoll } from './evaluatePoll.js';

// Small claims spread the responses, so parsing them never blocks API requests for long. Each claim
// and each save also has a fixed cost, so with few keys they are half a second apart.
const TARGET_CLAIM_SIZE = 20;
const MAX_CLAIM_SIZE = 64;
const MIN_CLAIM_INTERVAL_MS = 25;
const MAX_CLAIM_INTERVAL_MS = 500;
const FLUSH_INTERVAL_MS = 500;
const MAX_UNSAVED_POLLS = 2000;
const POLL_TIMEOUT_MS = LEASE_DURATION_MS - 5 * SECOND_MS;

/**
 * Creates the poller. Each key is fetched on its own, outside any transaction, and results are
 * saved on a timer, so a slow or failing key delays no other.
 * @param {Services} services
 * @param {() => number} [getMonotonicMs] Times the request rate.
 */
export function createPoller(services, getMonotonicMs = () => performance.now()) {
  const { pool, cipher, clock, config, logger, marketplace, metrics } = services;
  const { pollIntervalMs, maxPollsPerSecond } = config;
  // Large fleets are saved apart, because their samples would delay the others' pushes.
  const buffers = [createOutcomeBuffer(services), createOutcomeBuffer(services)];
  const [ordinaryBuffer, largeFleetBuffer] = buffers;
  const polls = createTaskSet((error) => logger.error({ err: error }, 'Poll abandoned'));
  const pollRate = createPollRate({
    maxPollsPerSecond,
    countKeys: () => countKeys(pool),
    getMonotonicMs,
  });
  const tokenBucket = createTokenBucket(pollRate.getPollsPerSecond, getMonotonicMs);
  const fleetSpacer = createFleetSpacer(getMonotonicMs);
  let claimIntervalMs = MIN_CLAIM_INTERVAL_MS;

  // The client's own timeout restarts with every byte, so a trickling response would outlast the lease.
  async function fetchMachines({ keyCiphertext }) {
    const apiKey = cipher.decrypt(keyCiphertext);
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), POLL_TIMEOUT_MS);
    try {
      return (await marketplace.fetchMachines({ apiKey, signal: controller.signal })).machines;
    } finally {
      clearTimeout(timer);
    }
  }

  async function pollKey(key) {
    let outcome;
    fleetSpacer.recordPollStart(key.machineCount);
    try {
      const machines = await fetchMachines(key);
      outcome = evaluateSuccessfulPoll(key, machines, clock.now());
      pollRate.recordPoll({ isRateLimited: false });
    } catch (error) {
      logger[getLogLevel(error, key)]({ err: error, keyId: key.id }, 'Poll failed');
      const failure = error instanceof MarketplaceError ? error : { kind: 'provider_error' };
      outcome = evaluateFailedPoll(key, failure, clock.now());
      pollRate.recordPoll({ isRateLimited: error.status === 429 });
    }
    fleetSpacer.recordPollEnd(key.machineCount);
    metrics.pollResults.inc({ result: outcome.keyUpdate.pollingError ?? 'success' });
    if (outcome.isMarketplaceFault) metrics.faultPolls.inc();
    const buffer = key.machineCount < MIN_LARGE_FLEET_SIZE ? ordinaryBuffer : largeFleetBuffer;
    buffer.addOutcome(outcome);
  }

  async function startPolls({ limit, allowLargeFleet }) {
    const currentTime = clock.now();
    const keys = await claimDueKeys(pool, { currentTime, limit, pollIntervalMs, allowLargeFleet });
    for (const key of keys) {
      metrics.pollLag.observe((currentTime.getTime() - key.dueAtMs) / SECOND_MS);
      polls.addTask(pollKey(key));
    }
    return keys.length;
  }

  // Returns the delay before the next call.
  async function startAllowedPolls() {
    await pollRate.updateRate();
    metrics.pollRate.set(pollRate.getPollsPerSecond());
    const bufferedCount = ordinaryBuffer.countOutcomes() + largeFleetBuffer.countOutcomes();
    const capacity = MAX_UNSAVED_POLLS - polls.countTasks() - bufferedCount;
    const limit = Math.min(MAX_CLAIM_SIZE, capacity, tokenBucket.countTokens());
    if (limit < 1) return MIN_CLAIM_INTERVAL_MS;
    const allowLargeFleet = fleetSpacer.isClaimAllowed();
    const claimedCount = await startPolls({ limit, allowLargeFleet });
    tokenBucket.takeTokens(claimedCount);
    if (claimedCount === MAX_CLAIM_SIZE) return 0;
    if (claimedCount === limit) return MIN_CLAIM_INTERVAL_MS;
    // The keys of this claim became due since the last one, which predicts the next.
    const intervalMs = (claimIntervalMs * TARGET_CLAIM_SIZE) / claimedCount;
    claimIntervalMs = Math.min(
      Math.max(intervalMs, MIN_CLAIM_INTERVAL_MS),
      2 * claimIntervalMs,
      MAX_CLAIM_INTERVAL_MS,
    );
    if (allowLargeFleet && fleetSpacer.isClaimAllowed()) return claimIntervalMs;
    // A large fleet can be waiting for the spacing, also for one that ended during the claim.
    return Math.min(claimIntervalMs, fleetSpacer.getDelayMs());
  }

  async function finishPolls() {
    await polls.waitForTasks();
    for (const buffer of buffers) await buffer.flushOutcomes();
  }

  function startFlushLoop(buffer) {
    const runIteration = () => buffer.flushOutcomes().then(() => FLUSH_INTERVAL_MS);
    return startLoop({ name: 'flush', runIteration, logger });
  }

  return {
    /** Polls the keys that one claim gives, without the rate cap, and saves the outcomes. */
    async pollDueKeys() {
      await startPolls({ limit: MAX_UNSAVED_POLLS, allowLargeFleet: fleetSpacer.isClaimAllowed() });
      await finishPolls();
    },

    /** Polls the due keys that the rate cap allows now, and saves the outcomes. */
    async pollAllowedKeys() {
      let delayMs = 0;
      while (delayMs === 0) delayMs = await startAllowedPolls();
      await finishPolls();
    },

    /**
     * Polls continuously.
     * @returns {() => Promise<void>} Stops after saving the polls in progress.
     */
    start() {
      const stopClaimLoop = startLoop({ name: 'claim', runIteration: startAllowedPolls, logger });
      const stopFlushLoops = buffers.map(startFlushLoop);
      return async () => {
        await stopClaimLoop();
        await polls.waitForTasks();
        await Promise.all(stopFlushLoops.map((stopLoop) => stopLoop()));
        // Unsaved outcomes leave the state unchanged, so the next process finds the same changes.
        await finishPolls().catch((error) =>
          logger.error({ err: error }, 'Final poll outcomes not saved'),
        );
      };
    },
  };
}

// A single 429 is a collision with another client, such as the app's refresh after each push.
function getLogLevel(error, { failureCount }) {
  if (!(error instanceof MarketplaceError)) return 'error';
  return error.status === 429 && failureCount === 0 ? 'debug' : 'warn';
}
