/**
 * @typedef {object} GpuSlot
 * @property {number} index
 * @property {boolean | null} rented Null when the marketplace does not report the slot.
 * @property {'on_demand' | 'interruptible' | 'reserved' | null} rentalType
 * @property {number | null} tempC Known only on a one-GPU machine.
 */

/**
 * @typedef {object} MaintenanceWindow
 * @property {string} startsAt
 * @property {string} endsAt
 */

/**
 * One machine at fetch time. An omitted value is null, money is a decimal string in USD, and a
 * timestamp is an ISO 8601 string.
 * @typedef {object} Machine
 * @property {string} id
 * @property {string} name The hostname, or the id without one.
 * @property {'running' | 'stopped' | 'offline' | null} status
 * @property {string | null} gpuName
 * @property {number | null} gpuCount
 * @property {GpuSlot[]} gpus
 * @property {number | null} maxTempC Temperature of the hottest GPU, in whole degrees.
 * @property {number | null} tflops
 * @property {number | null} reliability From 0 to 1.
 * @property {string | null} cpuModel
 * @property {number | null} cpuCores
 * @property {number | null} ramGb
 * @property {string | null} diskModel
 * @property {number | null} diskFreeGb Not yet written, including space that rentals reserve.
 * @property {number | null} diskRentableGb What a new rental can still get.
 * @property {number | null} diskTotalGb
 * @property {number | null} netUpMbps
 * @property {number | null} netDownMbps
 * @property {string | null} pricePerHour Asking price per GPU-hour.
 * @property {'verified' | 'unverified' | 'deverified' | null} verified
 * @property {string | null} avgEarnPerHour
 * @property {string | null} avgEarnPerDay
 * @property {string | null} lastSeenAt
 * @property {boolean | null} listed Whether the machine is open for new rentals.
 * @property {string | null} listingEndsAt Moves forward daily while the listing renews itself.
 * @property {number | null} listingRenewalSeconds Null unless the listing renews itself.
 * @property {boolean | null} isListingIndefinite Whether it renews itself or has no end date.
 * @property {number | null} minRentalGpuCount The smallest rental that the listing accepts.
 * @property {string | null} lastRentalEndsAt When the latest contract ends.
 * @property {number | null} residentRentalCount Rentals, including stopped ones that hold storage.
 * @property {number | null} reportCount Renter reports so far.
 * @property {string | null} location Such as `Oslo, NO` or `NO`. The server never stores it.
 * @property {string | null} errorText The marketplace's error; empty when it reports none.
 * @property {MaintenanceWindow[]} maintenanceWindows
 */

/**
 * Counts the slots known to be rented.
 * @param {Pick<Machine, 'gpus'>} machine
 * @returns {number}
 */
export function countRentedGpus(machine) {
  return machine.gpus.filter((gpu) => gpu.rented === true).length;
}

/**
 * Counts the slots known to be free.
 * @param {Pick<Machine, 'gpus'>} machine
 * @returns {number}
 */
export function countFreeGpus(machine) {
  return machine.gpus.filter((gpu) => gpu.rented === false).length;
}

/**
 * Reports whether the machine has slots and each is known to be rented or free.
 * @param {Pick<Machine, 'gpus'>} machine
 * @returns {boolean}
 */
export function isOccupancyKnown(machine) {
  return machine.gpus.length > 0 && machine.gpus.every((gpu) => gpu.rented !== null);
}

/**
 * Reports whether the marketplace has lost contact with the machine.
 * @param {Pick<Machine, 'status'>} machine
 * @returns {boolean}
 */
export function isOffline({ status }) {
  return status === 'offline';
}

/**
 * Reports whether the report shows the machine online. A row with neither a status nor a last
 * contact shows nothing.
 * @param {Pick<Machine, 'status' | 'lastSeenAt'>} machine
 * @returns {boolean}
 */
export function isKnownOnline({ status, lastSeenAt }) {
  return status === null ? Boolean(lastSeenAt) : status !== 'offline';
}
