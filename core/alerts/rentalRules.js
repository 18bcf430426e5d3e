/** @import { MachineState, Rule } from './alertState.js' */
import { countRentedGpus } from '../machine.js';

const RENTED = '1';
const FREE = '0';
const UNKNOWN = '?';

/**
 * Returns how many GPUs were rented when the machine was last online.
 * @param {MachineState} state
 * @returns {number | null} Null if a slot was never reported.
 */
export function countLastRentedGpus({ slots }) {
  return slots && !slots.includes(UNKNOWN) ? countRentedSlots(slots) : null;
}

/**
 * Emits `rented` when a slot that was last known to be free is rented.
 * @type {Rule}
 */
export function applyRentedRule(machine, { state, emitEvent }) {
  const { gpus } = machine;
  if (gpus.length === 0) return;
  const previousSlots = state.slots ?? '';
  let slots = '';
  gpus.forEach(({ rented }, index) => {
    if (rented === null) slots += previousSlots[index] ?? UNKNOWN;
    else slots += rented ? RENTED : FREE;
  });
  if (slots === previousSlots) return;
  state.slots = slots;

  const addedGpus = gpus.filter(({ rented }, index) => rented && previousSlots[index] === FREE);
  if (addedGpus.length === 0) return;
  // Adding or losing a GPU renumbers the slots, which can move an old rental onto a free index.
  const isRenumbered = slots.length !== previousSlots.length;
  if (isRenumbered && countRentedSlots(slots) <= countRentedSlots(previousSlots)) return;

  const { rentalType = null } = addedGpus[0];
  emitEvent({
    kind: 'rented',
    details: {
      addedGpuCount: addedGpus.length,
      rentedGpuCount: countRentedGpus(machine),
      gpuCount: gpus.length,
      rentalType: addedGpus.every((gpu) => gpu.rentalType === rentalType) ? rentalType : null,
    },
  });
}

/**
 * Emits `stopped` when a machine that was last known to be running is stopped.
 * @type {Rule}
 */
export function applyStoppedRule({ status }, { state, emitEvent }) {
  if (status === null) return;
  if (status === 'stopped' && state.rentalStatus === 'running') emitEvent({ kind: 'stopped' });
  state.rentalStatus = status;
}

function countRentedSlots(slots) {
  return slots.split(RENTED).length - 1;
}
