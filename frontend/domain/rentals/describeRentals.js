/** @import { Contract, Machine } from '@rackyield/core' */
import { formatRemainingTime } from '@rackyield/core';
import { formatCount, formatPrice, formatQuantity } from '@/domain/app/formatNumber';
import { formatDate, formatDateWithYear, getLocalDate } from '@/domain/app/formatTime';
import { getFreeFrom } from '@/domain/machine/freeFrom';

const TYPE_PHRASES = {
  on_demand: 'on demand',
  interruptible: 'interruptible',
  reserved: 'reserved',
};

function formatEndDate(time, currentTime) {
  const isCurrentYear = new Date(time).getFullYear() === currentTime.getFullYear();
  return (isCurrentYear ? formatDate : formatDateWithYear)(getLocalDate(time));
}

function describeLastContract(freeFrom, currentTime) {
  return {
    now: 'It has no rental, so you can take it down.',
    scheduled:
      freeFrom.time &&
      `The last contract ends in ${formatRemainingTime(Date.parse(freeFrom.time) - currentTime)}.`,
    openEnded: 'Vast.ai reports no end for its last contract.',
    unknown: 'Vast.ai does not report its rentals.',
  }[freeFrom.state];
}

// The machine list has one date, which a renewing or open-ended contract can exceed.
function describeLongerContract(contracts, { time }) {
  const canRunLonger = ({ endsAt, isRenewing }) => isRenewing || endsAt === null || endsAt > time;
  return time && contracts.some(canRunLonger) ? 'A contract below can run past that date.' : '';
}

function describeNewRentals(
  { listed, listingEndsAt, listingRenewalSeconds, isListingIndefinite },
  freeFrom,
  currentTime,
) {
  if (listed === null) return '';
  if (!listed) return 'It is not listed, so no new rental can start.';
  if (listingRenewalSeconds) return 'The listing renews itself, so new rentals can run longer.';
  if (isListingIndefinite) return 'The listing has no end date, so new rentals can run longer.';
  if (listingEndsAt === null) return '';
  const endDate = formatEndDate(listingEndsAt, currentTime);
  return Date.parse(listingEndsAt) <= Date.parse(freeFrom.time)
    ? `The listing ends on ${endDate}, so no new rental runs longer.`
    : `New rentals can run to ${endDate}, when the listing ends.`;
}

/**
 * Says when a machine's last contract ends, and whether its listing lets a new rental run longer.
 * @param {Machine} machine
 * @param {Date} currentTime
 * @param {Contract[]} [contracts]
 * @returns {string}
 */
export function describeAvailability(machine, currentTime, contracts = []) {
  const freeFrom = getFreeFrom(machine, currentTime);
  const sentences = [
    describeLastContract(freeFrom, currentTime),
    describeLongerContract(contracts, freeFrom),
    describeNewRentals(machine, freeFrom, currentTime),
  ];
  return sentences.filter(Boolean).join(' ');
}

function describeGpuRental({ gpuCount, rentalType, pricePerHour }) {
  const gpus = gpuCount === null ? 'GPUs' : formatCount(gpuCount, 'GPU');
  const price = pricePerHour === null ? null : `at ${formatPrice(pricePerHour)}`;
  return [gpus, TYPE_PHRASES[rentalType] ?? 'rented', price].filter(Boolean).join(' ');
}

/**
 * Returns the two lines of a contract's row.
 * @param {Contract} contract
 * @param {Date} currentTime
 * @returns {{ title: string, caption: string }}
 */
export function describeContract(contract, currentTime) {
  const { endsAt, isRenewing, diskGb, isStorageOnly } = contract;
  const details = [
    endsAt ? `Until ${formatEndDate(endsAt, currentTime)}` : 'No end date',
    isRenewing && 'renews',
    diskGb !== null && formatQuantity(diskGb, 'GB'),
  ];
  return {
    title: isStorageOnly ? 'Stopped, storage only' : describeGpuRental(contract),
    caption: details.filter(Boolean).join(' · '),
  };
}

/**
 * Lists the rentals as far as the machine list shows them, for when the contracts are unavailable.
 * @param {Machine} machine
 * @returns {string[]}
 */
export function listKnownRentals({ gpus }) {
  return Object.keys(TYPE_PHRASES)
    .map((rentalType) => ({
      rentalType,
      gpuCount: gpus.filter((gpu) => gpu.rentalType === rentalType).length,
      pricePerHour: null,
    }))
    .filter(({ gpuCount }) => gpuCount > 0)
    .map(describeGpuRental);
}

/**
 * Returns each contract's remaining time as a share of the longest; 1 without an end.
 * @param {Contract[]} contracts
 * @param {Date} currentTime
 * @returns {number[]}
 */
export function getRemainingShares(contracts, currentTime) {
  const remainingMs = contracts.map(({ endsAt }) => endsAt && Date.parse(endsAt) - currentTime);
  const longestMs = Math.max(1, ...remainingMs);
  return remainingMs.map((durationMs) => (durationMs === null ? 1 : durationMs / longestMs));
}

/**
 * Returns the locked price of the rental on a GPU, if exactly one contract of its type has it.
 * @param {import('@rackyield/core').GpuSlot} gpu
 * @param {Contract[]} contracts
 * @returns {string | null}
 */
export function findLockedPrice({ index, rentalType }, contracts) {
  const matches = contracts.filter(
    (contract) =>
      !contract.isStorageOnly &&
      contract.rentalType === rentalType &&
      contract.gpuIndexes.includes(index),
  );
  return matches.length === 1 ? matches[0].pricePerHour : null;
}
