/** @import { AccountOptions } from './accounts.js' */
import { DAY_MS, HOUR_MS, SECOND_MS } from '@rackyield/core';
import { generateEarningsRows } from '../../../frontend/demo/sampleData/earnings.js';
import {
  buildMachineRow,
  buildOccupancyFields,
} from '../../../frontend/demo/sampleData/machineRows.js';

const OFFLINE_TIMEOUT_SECONDS = 10;

const getSlotLetters = (row) =>
  (row.gpu_occupancy ?? '').replace(/\s/g, '').padEnd(row.num_gpus ?? 0, 'x');
const getUnixSeconds = (time, offsetMs = 0) => Math.floor((time.getTime() + offsetMs) / SECOND_MS);

/** For each problem, a function of the row and the time that returns the fields that cause it. */
const PROBLEM_FIELD_BUILDERS = {
  offline: () => ({ timeout: 15 }),
  temperature: () => ({ gpu_max_cur_temp: 96 }),
  error: () => ({ error_description: 'GPU 1 has fallen off the bus (Xid 79)' }),
  deverified: () => ({ verification: 'deverified' }),
  unlisted: (row) => ({
    listed: false,
    ...buildOccupancyFields(`${getSlotLetters(row).slice(0, -1)}x`),
  }),
  listing_ending: (row, time) => ({ listed: true, end_date: getUnixSeconds(time, 3 * DAY_MS) }),
  low_disk: (row) => ({ avail_disk_space: Math.floor(row.max_disk_space * 0.04) }),
  gpu_missing: (row) => buildOccupancyFields(getSlotLetters(row).slice(0, -1)),
  reported: (row) => ({ num_reports: (row.num_reports ?? 0) + 1 }),
  reliability_drop: (row) => ({ reliability2: Number((row.reliability2 - 0.036).toFixed(4)) }),
  underpriced: (row) => ({ listed: true, listed_gpu_cost: row.listed_gpu_cost / 10 }),
  idle: (row) => ({ listed: true, ...buildOccupancyFields('x'.repeat(row.num_gpus)) }),
};
const PROBLEM_KINDS = Object.keys(PROBLEM_FIELD_BUILDERS);

/**
 * Holds the fake marketplace's accounts. `controls` changes them; each machine control takes the
 * API key and the machine id first.
 * @param {{ clock: { now: () => Date } }} dependencies
 */
export function createAccountStore({ clock }) {
  const accounts = new Map();
  const findAccount = (apiKey) => accounts.get(apiKey);

  function getAccount(apiKey) {
    if (!accounts.has(apiKey)) throw new RangeError(`No account has apiKey=${apiKey}`);
    return accounts.get(apiKey);
  }

  function getMachine(apiKey, machineId) {
    const machine = getAccount(apiKey).machines.find(({ row }) => `${row.id}` === `${machineId}`);
    if (!machine) throw new RangeError(`apiKey=${apiKey} has no machineId=${machineId}`);
    return machine;
  }

  const createMachine = (row) => ({ row, initialRow: row, timeoutSetAt: clock.now() });

  function updateMachine(apiKey, machineId, fields) {
    const machine = getMachine(apiKey, machineId);
    machine.row = { ...machine.row, ...fields };
    if ('timeout' in fields) machine.timeoutSetAt = clock.now();
  }

  // Without `gpuIndex`, changes the first slot that is rented (to free it) or free (to rent it).
  function setSlotLetter(apiKey, machineId, gpuIndex, letter) {
    const letters = [...getSlotLetters(getMachine(apiKey, machineId).row)];
    const index = gpuIndex ?? letters.findIndex((other) => (other === 'x') !== (letter === 'x'));
    if (!(index in letters)) {
      throw new RangeError(`machineId=${machineId} has no slot to change, gpuIndex=${gpuIndex}`);
    }
    letters[index] = letter;
    updateMachine(apiKey, machineId, buildOccupancyFields(letters.join('')));
  }

  // The `timeout` of an offline machine counts the seconds without contact, so it grows.
  function getCurrentRow({ row, timeoutSetAt }) {
    if (!(row.timeout >= OFFLINE_TIMEOUT_SECONDS)) return row;
    const elapsedSeconds = Math.max(0, Math.floor((clock.now() - timeoutSetAt) / SECOND_MS));
    return { ...row, timeout: row.timeout + elapsedSeconds };
  }

  const controls = {
    /** @param {AccountOptions} options Replaces an account that has the same key. */
    addAccount({ apiKey, machines = [], permissions = ['machine_read', 'billing_read'], ...rest }) {
      const { earnings = generateEarningsRows, balance, invoices, requiresTwoFactor } = rest;
      const getEarningsRows = ({ startDay, endDay }) =>
        Array.isArray(earnings)
          ? earnings.filter(({ day }) => day >= startDay && day <= endDay)
          : earnings({ machineRows: machines, startDay, endDay, currentTime: clock.now() });
      accounts.set(apiKey, {
        id: apiKey,
        machines: machines.map(createMachine),
        permissions,
        requiresTwoFactor,
        isRevoked: false,
        balance,
        invoices,
        getEarningsRows,
      });
    },
    // A further key of `apiKey`'s account: it shares the machines and the rate limits.
    addKey(apiKey, newApiKey) {
      accounts.set(newApiKey, { ...getAccount(apiKey), isRevoked: false });
    },
    findAccount,
    revokeKey: (apiKey) => void Object.assign(getAccount(apiKey), { isRevoked: true }),
    restoreKey: (apiKey) => void Object.assign(getAccount(apiKey), { isRevoked: false }),
    isKeyRevoked: (apiKey) => getAccount(apiKey).isRevoked,
    setPermissions: (apiKey, permissions) =>
      void Object.assign(getAccount(apiKey), { permissions }),
    getMachineRows: (apiKey) => getAccount(apiKey).machines.map(getCurrentRow),
    // Without `row`, adds a healthy machine with the next free id.
    addMachine(apiKey, row) {
      const { machines } = getAccount(apiKey);
      const nextId = Math.max(1000, ...machines.map((machine) => machine.row.id)) + 1;
      machines.push(createMachine(row ?? buildMachineRow({ id: nextId })));
    },
    removeMachine(apiKey, machineId) {
      const { machines } = getAccount(apiKey);
      machines.splice(machines.indexOf(getMachine(apiKey, machineId)), 1);
    },
    updateMachine,
    resetMachine: (apiKey, machineId) =>
      updateMachine(apiKey, machineId, getMachine(apiKey, machineId).initialRow),
    rentGpu: (apiKey, machineId, gpuIndex, letter = 'D') =>
      setSlotLetter(apiKey, machineId, gpuIndex, letter),
    freeGpu: (apiKey, machineId, gpuIndex) => setSlotLetter(apiKey, machineId, gpuIndex, 'x'),
    setTemperature: (apiKey, machineId, tempC) =>
      updateMachine(apiKey, machineId, { gpu_max_cur_temp: tempC }),
    setOffline: (apiKey, machineId, timeoutSeconds = 15) =>
      updateMachine(apiKey, machineId, { timeout: timeoutSeconds }),
    setOnline: (apiKey, machineId) => updateMachine(apiKey, machineId, { timeout: 0 }),
    startProblem(apiKey, machineId, kind) {
      if (!PROBLEM_KINDS.includes(kind)) {
        throw new RangeError(`kind must be one of ${PROBLEM_KINDS.join(', ')}, received ${kind}`);
      }
      const { row } = getMachine(apiKey, machineId);
      updateMachine(apiKey, machineId, PROBLEM_FIELD_BUILDERS[kind](row, clock.now()));
    },
    scheduleMaintenance(apiKey, machineId, { startsInHours = 0, durationHours = 2 } = {}) {
      const maintenanceWindow = {
        machine_id: Number(machineId),
        start_time: getUnixSeconds(clock.now(), startsInHours * HOUR_MS),
        duration_hours: durationHours,
        maintenance_category: 'power',
      };
      updateMachine(apiKey, machineId, { machine_maintenance: [maintenanceWindow] });
    },
  };

  return { findAccount, controls };
}
