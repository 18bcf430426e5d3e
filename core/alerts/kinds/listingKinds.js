/** @import { AlertKind } from '../alertKinds.js' */
import { countFreeGpus, countRentedGpus, isOffline } from '../../machine.js';
import { DAY_MS, getElapsedMs, HOUR_MS } from '../../time.js';
import { formatDuration, formatRemainingTime } from '../formatTime.js';
import { formatNounCount } from './wording.js';

const IDLE_DURATION_MS = 6 * HOUR_MS;
// Less than a container image and its data need.
const MIN_RENTAL_DISK_GB = 20;
const LISTING_WARNING_MS = 7 * DAY_MS;

/** @type {AlertKind} */
export const idle = {
  toggle: 'idle',
  problem: {
    severity: 'warning',
    isTracked: true,
    timerField: 'idleSince',
    isEndedByOutage: true,
    isDecidable: (machine) => isHalfUnrented(machine) !== null,
    updateHistory({ machine, history, currentTime }) {
      if (isHalfUnrented(machine)) history.idleSince ??= currentTime.toISOString();
      else delete history.idleSince;
    },
    restoreHistory: ({ since }) => ({ idleSince: since }),
    detect({ machine, currentTime, history }) {
      if (!history?.idleSince || !isHalfUnrented(machine)) return null;
      if (getElapsedMs(history.idleSince, currentTime) < IDLE_DURATION_MS) return null;
      const { gpus, minRentalGpuCount, diskRentableGb } = machine;
      const freeGpuCount = countUnrentedGpus(machine);
      const isDiskFull = Number.isFinite(diskRentableGb) && diskRentableGb < MIN_RENTAL_DISK_GB;
      return {
        freeGpuCount,
        gpuCount: gpus.length,
        ...(minRentalGpuCount > freeGpuCount && { minRentalGpuCount }),
        ...(isDiskFull && { diskRentableGb }),
      };
    },
    getStartTime: ({ history }) => history.idleSince,
  },
  wording: {
    adjective: 'idle',
    plural: 'have idle GPUs',
    describeOne: (details) => [
      details.freeGpuCount < details.gpuCount
        ? `has ${formatNounCount(details.freeGpuCount, 'idle GPU')}`
        : 'is idle',
      describeIdleCause(details),
    ],
  },
};

/** @type {AlertKind} */
export const unlisted = {
  problem: {
    severity: 'warning',
    isDecidable: (machine) => !isOffline(machine) && typeof machine.listed === 'boolean',
    detect({ machine }) {
      const freeGpuCount = machine.listed ? 0 : countFreeGpus(machine);
      return freeGpuCount > 0 ? { freeGpuCount } : null;
    },
  },
};

/** @type {AlertKind} A mistyped price gets locked into a contract. */
export const underpriced = {
  problem: {
    severity: 'warning',
    isDecidable: ({ listed, pricePerHour }) => listed === true && typeof pricePerHour === 'string',
    detect({ machine: { pricePerHour }, market }) {
      const isUnderpriced = market && 2 * Number(pricePerHour) < Number(market.priceP10);
      return isUnderpriced ? { pricePerHour, marketPriceP10: market.priceP10 } : null;
    },
  },
};

/** @type {AlertKind} */
export const listingEnding = {
  toggle: 'health',
  problem: {
    severity: 'warning',
    isTracked: true,
    isDecidable: (machine) =>
      hasNoUpcomingEnd(machine) || typeof machine.listingEndsAt === 'string',
    detect({ machine, currentTime }) {
      if (hasNoUpcomingEnd(machine)) return null;
      const { listingEndsAt } = machine;
      const remainingMs = -getElapsedMs(listingEndsAt, currentTime);
      return remainingMs > 0 && remainingMs <= LISTING_WARNING_MS ? { listingEndsAt } : null;
    },
  },
  wording: {
    adjective: 'about to be unlisted',
    plural: 'will be unlisted soon',
    describeOne: ({ listingEndsAt }, { occurredAt }) => [
      'will be unlisted soon',
      `Listing ends in ${formatRemainingTime(Date.parse(listingEndsAt) - Date.parse(occurredAt))}`,
    ],
  },
};

// A stopped machine has no rental, also where the report omits the occupancy.
function countUnrentedGpus(machine) {
  return machine.status === 'stopped' ? machine.gpus.length : countFreeGpus(machine);
}

// Whether the machine is listed with at least half of its GPUs free; null if the report does not say.
function isHalfUnrented(machine) {
  const gpuCount = machine.gpus.length;
  if (machine.listed === false || isOffline(machine)) return false;
  if (2 * countRentedGpus(machine) > gpuCount) return false;
  return machine.listed && gpuCount > 0 && 2 * countUnrentedGpus(machine) >= gpuCount ? true : null;
}

function hasNoUpcomingEnd({ listed, isListingIndefinite }) {
  return listed === false || isListingIndefinite === true;
}

function describeIdleCause({ minRentalGpuCount, diskRentableGb }) {
  if (minRentalGpuCount !== undefined) return `Its smallest rental is ${minRentalGpuCount} GPUs`;
  if (diskRentableGb !== undefined)
    return `Renters can get ${Math.floor(diskRentableGb)} GB of disk`;
  return `At least half free for ${formatDuration(IDLE_DURATION_MS)}`;
}
