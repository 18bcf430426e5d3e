import { SECOND_MS } from '@rackyield/core';
import { createMarketplaceFaults } from './createMarketplaceFaults.js';
import { MACHINE_CASES } from './machineCases.js';

/**
 * Creates the controls that involve both the fake marketplace and the notification server.
 * @param {object} dependencies
 * @param {ReturnType<import('../../fakes/createFakeMarketplace.js').createFakeMarketplace>} dependencies.marketplace
 * @param {import('../startNotificationServer.js').RunningServer} dependencies.server
 * @param {string} dependencies.serverUrl
 * @param {{ now: () => Date }} dependencies.clock
 */
export function createScenarios({ marketplace, server, serverUrl, clock }) {
  function getServerControls() {
    if (server.controls) return server.controls;
    throw new Error('This control needs the real notification server, which is not running');
  }

  // The clock stays, and the past moves back: outages, idle periods and events become older.
  async function skipTime(apiKey, durationMs) {
    await getServerControls().backdateRecords(durationMs);
    for (const { id, timeout } of marketplace.getMachineRows(apiKey)) {
      if (timeout > 0) marketplace.setOffline(apiKey, id, timeout + durationMs / SECOND_MS);
    }
  }

  return {
    ...createMarketplaceFaults({ marketplace, serverUrl, getServerControls }),
    skipTime,
    waitForPoll: () => getServerControls().waitForPoll(),
    async runCase(apiKey, machineId, caseName) {
      if (!Object.hasOwn(MACHINE_CASES, caseName)) {
        const names = Object.keys(MACHINE_CASES).join(', ');
        throw new RangeError(`caseName must be one of ${names}, received ${caseName}`);
      }
      const [, ...steps] = MACHINE_CASES[caseName];
      const context = {
        row: marketplace.getMachineRows(apiKey).find(({ id }) => `${id}` === `${machineId}`),
        updateRow: (fields) => marketplace.updateMachine(apiKey, machineId, fields),
        startProblem: (kind) => marketplace.startProblem(apiKey, machineId, kind),
        getUnixSeconds: (offsetMs) => Math.floor((clock.now().getTime() + offsetMs) / SECOND_MS),
        waitForPoll: () => getServerControls().waitForPoll(),
        skipTime: (durationMs) => skipTime(apiKey, durationMs),
      };
      for (const runStep of steps) await runStep(context);
    },
    setLocationPower(apiKey, location, isOn) {
      const setStatus = isOn ? marketplace.setOnline : marketplace.setOffline;
      const rows = marketplace.getMachineRows(apiKey).filter((row) => row.geolocation === location);
      rows.forEach(({ id }) => setStatus(apiKey, id));
    },
  };
}
