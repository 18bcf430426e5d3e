import { readCount, readId, readMoney, readQuantity, readTimestamp } from './fields.js';

/**
 * One rental of a machine. An omitted value is null.
 * @typedef {object} Contract
 * @property {string} id
 * @property {'on_demand' | 'interruptible' | 'reserved' | null} rentalType
 * @property {boolean} isStorageOnly It is stopped or has no GPU, and holds only disk space.
 * @property {number | null} gpuCount
 * @property {number[]} gpuIndexes
 * @property {string | null} pricePerHour The locked price in USD per GPU-hour, after the fee.
 * @property {string | null} endsAt
 * @property {boolean} isRenewing
 * @property {number | null} diskGb Its disk and volume together.
 */

/**
 * @typedef {object} ContractList
 * @property {Contract[]} contracts
 * @property {boolean} isIncomplete Whether the marketplace or the parser left any out.
 */

const MAX_CONTRACT_COUNT = 500;
const RENTAL_TYPES = new Map([
  ['ondemand', 'on_demand'],
  ['interruptible', 'interruptible'],
  ['reserved', 'reserved'],
]);

/**
 * Converts a machine's contracts response. An invalid field affects no other field or row.
 * @param {unknown} body
 * @returns {ContractList}
 * @throws {TypeError} If `body.contracts` is not an array.
 */
export function parseContracts(body) {
  const rows = body?.contracts;
  if (!Array.isArray(rows)) {
    throw new TypeError(`body.contracts must be an array, received ${typeof rows}`);
  }
  const contracts = rows
    .slice(0, MAX_CONTRACT_COUNT)
    .filter((row) => readId(row?.contract_id) !== null)
    .map((row) => parseContract(row, body.aggregation_degraded === true));
  const isIncomplete =
    body.truncated === true || readCount(body.omitted_count) > 0 || contracts.length < rows.length;
  return { contracts, isIncomplete };
}

function parseContract(row, isAggregationDegraded) {
  // A degraded response reports 0 for a contract whose GPUs the marketplace could not look up.
  const gpuCount = isAggregationDegraded && row.num_gpus === 0 ? null : readCount(row.num_gpus);
  const sizesGb = [readQuantity(row.disk_size_gb), readQuantity(row.vol_size_gb)];
  // `state` is what the renter requested, so the charges decide where they are given.
  const isGpuCharged = Array.isArray(row.charge_types)
    ? row.charge_types.includes('gpu')
    : row.state !== 'stopped';
  return {
    id: readId(row.contract_id),
    rentalType: RENTAL_TYPES.get(row.rental_type) ?? null,
    isStorageOnly: gpuCount === 0 || !isGpuCharged,
    gpuCount,
    gpuIndexes: Array.isArray(row.gpu_slots) ? row.gpu_slots.filter(Number.isInteger) : [],
    pricePerHour: readMoney(row.gpu_price_dph),
    endsAt: readTimestamp(row.end_date),
    isRenewing: row.auto_renew === true,
    diskGb: sizesGb.every((sizeGb) => sizeGb === null) ? null : sizesGb[0] + sizesGb[1],
  };
}
