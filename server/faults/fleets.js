/** @import { Random } from './createRandom.js' */
import { getMachineId } from '../benchmark/fleets.js';
import { buildMachineRow } from '../test/support/machineRows.js';

export const TEMP_THRESHOLD_C = 80;
export const REARM_TEMP_C = TEMP_THRESHOLD_C - 5;

// A push gives only the size of most groups, and with two machines that identifies them.
const MACHINES_PER_KEY = 2;
const GPU_COUNT = 2;
// A fourth start would be flapping, which holds the condition's pushes.
const MAX_START_COUNT = 3;

/**
 * Immutable, so a report can keep a reference to it.
 * @typedef {object} SimulatedMachine
 * @property {number} id
 * @property {number} revision Incremented by each change.
 * @property {boolean[]} rentedSlots
 * @property {boolean} isOffline
 * @property {number} tempC
 * @property {boolean} isOverheating From the threshold down to the re-arm temperature.
 * @property {boolean} isDeverified
 * @property {boolean} hasError
 * @property {Record<string, number>} startCounts How often each kind of `START_RULES` has started.
 */

/** By kind of push, whether it starts between two states of a machine. */
export const START_RULES = {
  offline: (before, after) => after.isOffline && !before.isOffline,
  temperature: (before, after) => after.isOverheating && !before.isOverheating,
  error: (before, after) => after.hasError && !before.hasError,
  deverified: (before, after) => after.isDeverified && !before.isDeverified,
  rented: (before, after) =>
    after.rentedSlots.some((isRented, index) => isRented && !before.rentedSlots[index]),
  stopped: (before, after) =>
    before.rentedSlots.includes(true) && !after.rentedSlots.includes(true),
};
export const CONDITION_KINDS = ['offline', 'temperature', 'error', 'deverified'];

function toggleRental({ rentedSlots }, random) {
  const index = random.drawInteger(0, GPU_COUNT - 1);
  return { rentedSlots: rentedSlots.with(index, !rentedSlots[index]) };
}

// The temperatures are on both sides of the threshold and the re-arm temperature.
const MACHINE_CHANGES = [
  toggleRental,
  toggleRental,
  toggleRental,
  () => ({ isOffline: true }),
  (machine, random) => ({ tempC: random.drawItem([75, 76, 79, 80, 90]) }),
  ({ isDeverified }) => ({ isDeverified: !isDeverified }),
  ({ hasError }) => ({ hasError: !hasError }),
];

/**
 * Creates a key's machines: online, healthy and partly rented.
 * @param {number} keyIndex
 * @returns {SimulatedMachine[]}
 */
export function createFleet(keyIndex) {
  return Array.from({ length: MACHINES_PER_KEY }, (_, machineIndex) => ({
    id: getMachineId(keyIndex, machineIndex),
    revision: 0,
    rentedSlots: [true, false],
    isOffline: false,
    tempC: 65,
    isOverheating: false,
    isDeverified: false,
    hasError: false,
    startCounts: Object.fromEntries(Object.keys(START_RULES).map((kind) => [kind, 0])),
  }));
}

/**
 * Returns the next revision of `machine`, or `machine` if the change would make it flap.
 * @param {SimulatedMachine} machine
 * @param {Partial<SimulatedMachine>} change
 * @returns {SimulatedMachine}
 */
export function changeMachine(machine, change) {
  const { tempC = machine.tempC } = change;
  const isOverheating = machine.isOverheating ? tempC > REARM_TEMP_C : tempC >= TEMP_THRESHOLD_C;
  const changed = { ...machine, ...change, isOverheating, revision: machine.revision + 1 };
  const startCounts = { ...machine.startCounts };
  for (const [kind, isStart] of Object.entries(START_RULES)) {
    if (isStart(machine, changed)) startCounts[kind] += 1;
  }
  const isFlapping = CONDITION_KINDS.some((kind) => startCounts[kind] > MAX_START_COUNT);
  return isFlapping ? machine : { ...changed, startCounts };
}

/**
 * Returns a copy of `fleet` with one random change to one machine.
 * @param {SimulatedMachine[]} fleet
 * @param {Random} random
 * @returns {SimulatedMachine[]}
 */
export function changeFleet(fleet, random) {
  const index = random.drawInteger(0, fleet.length - 1);
  const machine = fleet[index];
  const isReconnecting = machine.isOffline && random.drawFraction() < 0.7;
  const change = isReconnecting
    ? { isOffline: false }
    : random.drawItem(MACHINE_CHANGES)(machine, random);
  return fleet.with(index, changeMachine(machine, change));
}

/**
 * Converts a machine to a row of the marketplace's machine list. The hostname contains the
 * revision, so a push identifies the state that caused it.
 * @param {SimulatedMachine} machine
 */
export function toMachineRow(machine) {
  return buildMachineRow({
    id: machine.id,
    hostname: `rig-${machine.id}-${machine.revision}`,
    num_gpus: GPU_COUNT,
    gpu_occupancy: machine.rentedSlots.map((isRented) => (isRented ? 'D ' : 'x ')).join(''),
    timeout: machine.isOffline ? 60 : 0,
    gpu_max_cur_temp: machine.tempC,
    verification: machine.isDeverified ? 'deverified' : 'verified',
    error_description: machine.hasError ? 'Driver failure' : null,
  });
}
