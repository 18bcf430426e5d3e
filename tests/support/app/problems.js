import { parseMachineList } from '@rackyield/core';
import { buildMachineRow } from '@/demo/sampleData/machineRows';
import { buildFleet } from '@/domain/fleet/fleet';

export const CURRENT_TIME = new Date('2026-11-18T14:00:00Z');
export const IDLE_PROBLEM = {
  machineId: '1',
  kind: 'idle',
  since: '2026-11-18T05:00:00Z',
  details: {},
};
export const DEVERIFIED = { verification: 'deverified' };
export const LOW_DISK = { avail_disk_space: 10 };

/** Builds the inputs of `listProblems` for machines with these row fields and the ids 1, 2 and so on. */
export function createInputs(rowFields, { isPremium = true, ...inputs } = {}) {
  const rows = rowFields.map((fields, index) => buildMachineRow({ id: index + 1, ...fields }));
  const parsedMachines = parseMachineList({ machines: rows }, CURRENT_TIME);
  const machines = buildFleet({
    machines: parsedMachines,
    machineIds: [],
    nicknames: {},
    isPremium,
  });
  return { machines, tempThresholdC: 80, currentTime: CURRENT_TIME, ...inputs };
}
