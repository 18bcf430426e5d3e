/** @import { AlertKind } from '../alertKinds.js' */
import { countRentedGpus } from '../../machine.js';
import { countRentedSlots, FREE_SLOT } from '../slots.js';
import { formatNounCount } from './wording.js';

const RENTAL_TYPE_LABELS = {
  on_demand: 'on demand',
  interruptible: 'interruptible',
  reserved: 'reserved',
};

/** @type {AlertKind} */
export const rented = {
  toggle: 'rented',
  detectRentalChange({ machine, previous, current }) {
    const { gpus } = machine;
    const addedGpus = gpus.filter(
      (gpu, index) => gpu.rented && previous.slots[index] === FREE_SLOT,
    );
    if (addedGpus.length === 0) return null;
    const hasRisen = countRentedSlots(current.slots) > countRentedSlots(previous.slots);
    if (isRenumbered(previous, current) && !hasRisen) return null;

    const { rentalType = null } = addedGpus[0];
    return {
      addedGpuCount: addedGpus.length,
      rentedGpuCount: countRentedGpus(machine),
      gpuCount: gpus.length,
      rentalType: addedGpus.every((gpu) => gpu.rentalType === rentalType) ? rentalType : null,
    };
  },
  wording: {
    plural: 'rented',
    describeOne({ addedGpuCount, rentedGpuCount, gpuCount, rentalType }) {
      const added = formatNounCount(
        addedGpuCount,
        rentedGpuCount > addedGpuCount ? 'more GPU' : 'GPU',
      );
      const rental = rentalType ? `${added} ${RENTAL_TYPE_LABELS[rentalType]}` : added;
      return ['rented', `${rental}, now ${rentedGpuCount}/${gpuCount}`];
    },
  },
};

/** @type {AlertKind} */
export const rentalEnded = {
  toggle: 'rentalEnded',
  detectRentalChange({ previous, current }) {
    if (current.rentalStatus !== 'running' || isRenumbered(previous, current)) return null;
    const rentedGpuCount = countRentedSlots(current.slots);
    const endedGpuCount = countRentedSlots(previous.slots) - rentedGpuCount;
    if (endedGpuCount <= 0) return null;
    return { endedGpuCount, rentedGpuCount, gpuCount: current.slots.length };
  },
  wording: {
    plural: 'finished a rental',
    describeOne: ({ endedGpuCount, rentedGpuCount, gpuCount }) => [
      'finished a rental',
      `${formatNounCount(endedGpuCount, 'GPU')} freed, now ${rentedGpuCount}/${gpuCount}`,
    ],
  },
};

/** @type {AlertKind} */
export const stopped = {
  toggle: 'stopped',
  detectRentalChange: ({ previous, current }) =>
    previous.rentalStatus === 'running' && current.rentalStatus === 'stopped' ? {} : null,
  wording: { plural: 'stopped', describeOne: () => ['stopped', 'Its last rental ended'] },
};

// Adding or losing a GPU renumbers the slots, which can move or remove a running rental's index.
function isRenumbered(previous, current) {
  return current.slots.length !== previous.slots.length;
}
