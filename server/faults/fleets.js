/** @import { Random } from './createRandom.js' */
import { getMachineId } from '../benchmark/fleets.js';
import { buildMachineRow } from '../test/support/machineRows.js';

// A push names at most three machines per kind.
const MACHINES_PER_KEY = 3;
const GPU_COUNT = 2;

/**
 * Immutable, so a report can keep a reference to it.
 * @typedef {object} SimulatedMachine
 * @property {number} id
 * @property {number} revision Incremented by each change.
 * @property {boolean[]} rentedSlots
 * @property {number} secondsWithoutContact 0 while online.
 * @property {number} tempC
 * @property {boolean} isDeverified
 * @property {boolean} hasError
 */

function toggleRental({ rentedSlots }, random) {
  const index = random.drawInteger(0, GPU_COUNT - 1);
  return { rentedSlots: rentedSlots.with(index, !rentedSlots[index]) };
}

// The values are on both sides of the 10-minute rule, the threshold and the re-arm temperature.
const MACHINE_CHANGES = [
  toggleRental,
  toggleRental,
  toggleRental,
  (machine, random) => ({ secondsWithoutContact: random.drawItem([60, 60, 900]) }),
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
    secondsWithoutContact: 0,
    tempC: 65,
    isDeverified: false,
    hasError: false,
  }));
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
  const isReconnecting = machine.secondsWithoutContact > 0 && random.drawFraction() < 0.7;
  const change = isReconnecting
    ? { secondsWithoutContact: 0 }
    : random.drawItem(MACHINE_CHANGES)(machine, random);
  return fleet.with(index, { ...machine, ...change, revision: machine.revision + 1 });
}

/**
 * Returns the hostname. It contains the revision, so a push identifies the change that caused it.
 * @param {SimulatedMachine} machine
 */
export function getHostname({ id, revision }) {
  return `rig-${id}-${revision}`;
}

/**
 * Converts a machine to a row of the marketplace's machine list.
 * @param {SimulatedMachine} machine
 */
export function toMachineRow(machine) {
  return buildMachineRow({
    id: machine.id,
    hostname: getHostname(machine),
    num_gpus: GPU_COUNT,
    gpu_occupancy: machine.rentedSlots.map((isRented) => (isRented ? 'D ' : 'x ')).join(''),
    timeout: machine.secondsWithoutContact,
    gpu_max_cur_temp: machine.tempC,
    verification: machine.isDeverified ? 'deverified' : 'verified',
    error_description: machine.hasError ? 'Driver failure' : null,
  });
}
