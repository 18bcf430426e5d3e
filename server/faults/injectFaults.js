import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@rackyield/core';
import { createRandom } from './createRandom.js';
import { changeFleet } from './fleets.js';

export const FAULT_PHASE_MS = 110 * SECOND_MS;
const FLEET_CHANGE_INTERVAL_MS = 50;

/** @typedef {{ mode: 'fast' | 'immediate', startedAtMs: number, endedAtMs: number }} DatabaseOutage */

function createWorkerFaults(workerPool) {
  return ['SIGKILL', 'SIGKILL', 'SIGTERM'].map((signal) => ({
    name: `worker ${signal}`,
    async injectFault(random) {
      workerPool.signalWorker(random.drawItem(workerPool.listRunningWorkers()), signal);
      await workerPool.startWorker();
    },
  }));
}

function createDatabaseFaults(cluster, outages) {
  return ['fast', 'immediate'].map((mode) => ({
    name: `PostgreSQL ${mode} shutdown`,
    async injectFault(random) {
      const startedAtMs = Date.now();
      await cluster.stop(mode);
      await sleep(random.drawInteger(SECOND_MS, 4 * SECOND_MS));
      await cluster.start();
      outages.push({ mode, startedAtMs, endedAtMs: Date.now() });
    },
  }));
}

/**
 * Changes the fleets at random while every component fails on its own schedule. Resolves when the
 * last fault has ended.
 * @param {object} environment The components that `run.js` started.
 * @returns {Promise<DatabaseOutage[]>}
 */
export async function injectFaults(environment) {
  const { seed, fleets, cluster, marketplace, pushEndpoints, workerPool, recordFault } =
    environment;
  const endsAtMs = Date.now() + FAULT_PHASE_MS;
  const databaseOutages = [];

  // Faults follow in rotation from a random index, so every run has each kind.
  async function runSchedule(streamName, faults, meanDelayMs) {
    const random = createRandom(seed, streamName);
    for (let index = random.drawInteger(0, faults.length - 1); ; index += 1) {
      const delayMs = random.drawInteger(meanDelayMs / 2, meanDelayMs * 1.5);
      if (Date.now() + delayMs >= endsAtMs) return;
      await sleep(delayMs);
      const { name, injectFault } = faults[index % faults.length];
      recordFault(name);
      await injectFault(random);
    }
  }

  async function changeFleets() {
    const random = createRandom(seed, 'fleets');
    while (Date.now() < endsAtMs) {
      const keyIndex = random.drawInteger(0, fleets.length - 1);
      fleets[keyIndex] = changeFleet(fleets[keyIndex], random);
      await sleep(FLEET_CHANGE_INTERVAL_MS);
    }
  }

  marketplace.setFaultsEnabled(true);
  await Promise.all([
    changeFleets(),
    runSchedule('workers', createWorkerFaults(workerPool), 4 * SECOND_MS),
    runSchedule('database', createDatabaseFaults(cluster, databaseOutages), 18 * SECOND_MS),
    runSchedule('apns', pushEndpoints.apnsFaults, 8 * SECOND_MS),
    runSchedule('fcm', pushEndpoints.fcmFaults, 8 * SECOND_MS),
  ]);
  marketplace.setFaultsEnabled(false);
  return databaseOutages;
}
