/** @import { Machine } from '../machine.js' */
import { countRentedGpus, isOccupancyKnown } from '../machine.js';
import { SECOND_MS } from '../time.js';
import {
  readCount,
  readId,
  readMoney,
  readNumber,
  readQuantity,
  readText,
  readTimestamp,
} from './fields.js';

export const MAX_MACHINE_COUNT = 5000;
const MAX_GPU_COUNT = 64;
const OFFLINE_TIMEOUT_SECONDS = 10;
// A failed sensor reports values such as 510 and -256.
const MIN_PLAUSIBLE_TEMP_C = -50;
const MAX_PLAUSIBLE_TEMP_C = 150;
const SECONDS_PER_HOUR = 3600;
// The provider's CLI divides by 1000, so the figure matches what hosts see there.
const MEGABYTES_PER_GIGABYTE = 1000;
const FREE_SLOT_LETTER = 'x';
const RENTAL_TYPES = { D: 'on_demand', I: 'interruptible', R: 'reserved' };
const VERIFICATION_STATES = ['verified', 'unverified', 'deverified'];

/**
 * Converts a machine list response to machines. Skips a row without an id or with a repeated one;
 * an invalid field becomes null and affects no other field or row.
 * @param {unknown} body
 * @param {Date} fetchedAt
 * @returns {Machine[]}
 * @throws {TypeError} If `body.machines` is not an array.
 * @throws {RangeError} If it has more than `MAX_MACHINE_COUNT` rows.
 */
export function parseMachineList(body, fetchedAt) {
  const rows = body?.machines;
  if (!Array.isArray(rows)) {
    throw new TypeError(`body.machines must be an array, received ${typeof rows}`);
  }
  if (rows.length > MAX_MACHINE_COUNT) {
    throw new RangeError(`body.machines has ${rows.length} rows, limit is ${MAX_MACHINE_COUNT}`);
  }
  const machinesById = new Map();
  for (const row of rows) {
    const id = readId(row?.id);
    if (id !== null && !machinesById.has(id)) {
      machinesById.set(id, parseMachine(id, row, fetchedAt));
    }
  }
  return [...machinesById.values()];
}

/**
 * Returns a machine of which nothing is known but its id and its number of GPUs.
 * @param {string} id
 * @param {number | null} gpuCount
 * @returns {Machine}
 */
export function createBlankMachine(id, gpuCount) {
  return parseMachine(id, { num_gpus: gpuCount }, new Date(0));
}

function parseMachine(id, row, fetchedAt) {
  const gpuCount = readCount(row.num_gpus, MAX_GPU_COUNT);
  const maxTempC = parseTemperature(row.gpu_max_cur_temp);
  const gpus = parseGpuSlots(row.gpu_occupancy, gpuCount, maxTempC);
  const timeoutSeconds = readQuantity(row.timeout);
  const ramMb = readQuantity(row.cpu_ram);
  const diskRentableGb = parseRentableDisk(row.disk_space);
  const listingEndsAt = readTimestamp(row.end_date);
  const listingRenewalSeconds = readQuantity(row.duration) || null;
  return {
    id,
    name: readText(row.hostname) ?? id,
    status: deriveStatus(timeoutSeconds, readCount(row.current_rentals_running), gpus),
    gpuName: readText(row.gpu_name),
    gpuCount,
    gpus,
    maxTempC,
    tflops: readQuantity(row.total_flops),
    reliability: readQuantity(row.reliability2, 1),
    cpuModel: readText(row.cpu_name),
    cpuCores: readCount(row.cpu_cores),
    ramGb: ramMb === null ? null : ramMb / MEGABYTES_PER_GIGABYTE,
    diskModel: readText(row.disk_name),
    diskFreeGb: readQuantity(row.avail_disk_space) ?? diskRentableGb,
    diskRentableGb,
    diskTotalGb: readQuantity(row.max_disk_space),
    netUpMbps: readQuantity(row.inet_up),
    netDownMbps: readQuantity(row.inet_down),
    pricePerHour: readMoney(row.listed_gpu_cost),
    verified: VERIFICATION_STATES.includes(row.verification) ? row.verification : null,
    avgEarnPerHour: readMoney(row.earn_hour),
    avgEarnPerDay: readMoney(row.earn_day),
    lastSeenAt: deriveLastSeenAt(timeoutSeconds, fetchedAt),
    listed: deriveListed(row, listingEndsAt, fetchedAt),
    listingEndsAt,
    listingRenewalSeconds,
    isListingIndefinite: deriveIsListingIndefinite(row, listingEndsAt, listingRenewalSeconds),
    minRentalGpuCount: readCount(row.listed_min_gpu_count, MAX_GPU_COUNT),
    lastRentalEndsAt: readTimestamp(row.client_end_date),
    residentRentalCount: readCount(row.current_rentals_resident),
    reportCount: row.num_reports === null ? 0 : readCount(row.num_reports),
    location: parseLocation(row.geolocation),
    errorText: parseErrorText(row.error_description),
    maintenanceWindows: parseMaintenanceWindows(row.machine_maintenance),
  };
}

// Rounding here makes the figure on screen the one that is compared with the alert threshold.
function parseTemperature(value) {
  const tempC = readNumber(value);
  if (tempC === null || tempC < MIN_PLAUSIBLE_TEMP_C || tempC > MAX_PLAUSIBLE_TEMP_C) return null;
  return Math.floor(tempC + 0.5);
}

// `disk_space` is a difference, which is negative on an overcommitted disk.
function parseRentableDisk(value) {
  return readNumber(value) === null ? null : readQuantity(Math.max(0, value));
}

// Without a region, the marketplace sends ", NO".
function parseLocation(value) {
  return readText(value)?.replace(/^[\s,]+/, '') || null;
}

// `listed` stays true after the listing has expired.
function deriveListed(row, listingEndsAt, fetchedAt) {
  if (typeof row.listed !== 'boolean') return null;
  const hasExpired = listingEndsAt !== null && row.end_date * SECOND_MS <= fetchedAt.getTime();
  return row.listed && !hasExpired;
}

// A null `end_date` means that there is none. An absent one is no information.
function deriveIsListingIndefinite(row, listingEndsAt, listingRenewalSeconds) {
  if (listingRenewalSeconds !== null || row.end_date === null) return true;
  return listingEndsAt === null ? null : false;
}

function parseGpuSlots(occupancy, gpuCount, maxTempC) {
  const letters = typeof occupancy === 'string' ? occupancy.replace(/\s/g, '') : '';
  const slotCount = gpuCount ?? Math.min(letters.length, MAX_GPU_COUNT);
  const gpus = [];
  for (let index = 0; index < slotCount; index += 1) {
    const rentalType = RENTAL_TYPES[letters[index]] ?? null;
    const isKnown = rentalType !== null || letters[index] === FREE_SLOT_LETTER;
    gpus.push({
      index,
      rented: isKnown ? rentalType !== null : null,
      rentalType,
      tempC: slotCount === 1 ? maxTempC : null,
    });
  }
  return gpus;
}

function deriveStatus(timeoutSeconds, runningRentalCount, gpus) {
  if (timeoutSeconds >= OFFLINE_TIMEOUT_SECONDS) return 'offline';
  if (runningRentalCount > 0 || countRentedGpus({ gpus }) > 0) return 'running';
  if (runningRentalCount === 0 || isOccupancyKnown({ gpus })) return 'stopped';
  return null;
}

function deriveLastSeenAt(timeoutSeconds, fetchedAt) {
  if (timeoutSeconds === null) return null;
  const lastSeenMs = fetchedAt.getTime() - timeoutSeconds * SECOND_MS;
  return lastSeenMs > 0 ? new Date(lastSeenMs).toISOString() : null;
}

// A healthy machine reports null or "". An absent field is no information, which must not end an
// error that is in progress.
function parseErrorText(value) {
  if (value !== null && typeof value !== 'string') return null;
  return readText(value) ?? '';
}

function parseMaintenanceWindows(entries) {
  if (!Array.isArray(entries)) return [];
  return entries.flatMap((entry) => {
    const startsAt = readTimestamp(entry?.start_time);
    const durationHours = readQuantity(entry?.duration_hours);
    if (startsAt === null || durationHours === null || entry.cancelled_at) return [];
    const endsAt = readTimestamp(entry.start_time + durationHours * SECONDS_PER_HOUR);
    return endsAt === null ? [] : [{ startsAt, endsAt }];
  });
}
