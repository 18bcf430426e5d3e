/** @import { EventKind, MachineEvent } from './alertState.js' */
import { IDLE_DURATION_MS } from '../problems/problemRules.js';
import { DAY_MS } from '../time.js';
import { formatDuration } from './formatTime.js';

const RENTAL_TYPE_LABELS = {
  on_demand: 'on demand',
  interruptible: 'interruptible',
  reserved: 'reserved',
};

/**
 * The wording of each event kind, most urgent first. `describeOne` completes a sentence that starts
 * with the machine's name, and `plural` one that starts with "3 machines".
 * @type {Record<EventKind, { plural: string, describeOne: (details: object, event: MachineEvent) => [string, string] }>}
 */
export const EVENT_TEXTS = {
  offline: {
    plural: 'went offline',
    describeOne: ({ rentedGpuCount }) => ['went offline', describeLastRentals(rentedGpuCount)],
  },
  temperature: {
    plural: 'are running hot',
    describeOne: ({ tempC, tempThresholdC }) => [
      `reached ${Math.round(tempC)}°C`,
      `Your limit is ${tempThresholdC}°C`,
    ],
  },
  missing: {
    plural: 'are missing',
    describeOne: () => ['is missing', 'It is no longer reported by the marketplace'],
  },
  error: {
    plural: 'report an error',
    describeOne: ({ errorText }) => ['reports an error', errorText],
  },
  deverified: {
    plural: 'were deverified',
    describeOne: () => ['was deverified', 'Most renters will not see it in search'],
  },
  gpu_missing: {
    plural: 'lost GPUs',
    describeOne: ({ gpuCount, expectedGpuCount }) => [
      `lost ${formatGpuCount(expectedGpuCount - gpuCount)}`,
      `It now reports ${gpuCount} of ${expectedGpuCount}`,
    ],
  },
  low_disk: {
    plural: 'are low on disk space',
    describeOne: ({ diskFreeGb, diskTotalGb }) => [
      'is low on disk space',
      `${Math.floor(diskFreeGb)} GB free of ${Math.round(diskTotalGb)} GB`,
    ],
  },
  listing_ending: {
    plural: 'will be unlisted soon',
    describeOne: ({ listingEndsAt }, { occurredAt }) => [
      'will be unlisted soon',
      `Listing ends in ${formatRemainingTime(Date.parse(listingEndsAt) - Date.parse(occurredAt))}`,
    ],
  },
  stopped: { plural: 'stopped', describeOne: () => ['stopped', 'Its last rental ended'] },
  idle: {
    plural: 'are idle',
    describeOne: () => ['is idle', `No GPU was rented for ${formatDuration(IDLE_DURATION_MS)}`],
  },
  online: {
    plural: 'are back online',
    describeOne: ({ outageDurationMs }) => [
      'is back online',
      `It was offline for ${formatDuration(outageDurationMs)}`,
    ],
  },
  rented: { plural: 'rented', describeOne: (details) => ['rented', describeRental(details)] },
};

/**
 * Returns the two lines that the Activity list and a push show for an event.
 * @param {MachineEvent} event
 * @returns {{ title: string, detail: string }}
 */
export function describeEvent(event) {
  const [predicate, detail] = EVENT_TEXTS[event.kind].describeOne(event.details, event);
  return { title: `${event.machineName} ${predicate}`, detail };
}

function formatGpuCount(gpuCount, qualifier = '') {
  return `${gpuCount} ${qualifier}${gpuCount === 1 ? 'GPU' : 'GPUs'}`;
}

// The event usually comes seconds after the 7-day mark, where "6 d 23 h" would read oddly.
function formatRemainingTime(remainingMs) {
  if (remainingMs < 2 * DAY_MS) return formatDuration(remainingMs);
  return `${Math.round(remainingMs / DAY_MS)} days`;
}

function describeLastRentals(rentedGpuCount) {
  if (rentedGpuCount === undefined) return 'The marketplace lost contact with it';
  if (rentedGpuCount === 0) return 'No GPUs were rented';
  return `${formatGpuCount(rentedGpuCount)} ${rentedGpuCount === 1 ? 'was' : 'were'} rented`;
}

function describeRental({ addedGpuCount, rentedGpuCount, gpuCount, rentalType }) {
  const added = formatGpuCount(addedGpuCount, rentedGpuCount > addedGpuCount ? 'more ' : '');
  const rental = rentalType ? `${added} ${RENTAL_TYPE_LABELS[rentalType]}` : added;
  return `${rental}, now ${rentedGpuCount}/${gpuCount}`;
}
