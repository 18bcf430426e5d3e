import { parseMachineList } from '@rackyield/core';
import { upgradeReport } from '@/domain/earnings/upgradeReport';

/** Increment it when the data of a persisted query changes shape after a release. */
export const CACHE_VERSION = '2';

function addMissingMachineFields({ machines, fetchedAt }) {
  const [unknownMachine] = parseMachineList({ machines: [{ id: 1 }] }, new Date(fetchedAt));
  return { machines: machines.map((machine) => ({ ...unknownMachine, ...machine })), fetchedAt };
}

const keepData = (data) => data;

// By query key. A response without an entry is discarded and requested again.
const VERSION_1_MIGRATIONS = {
  machines: addMissingMachineFields,
  'earnings,recent': upgradeReport,
  'earnings,month': upgradeReport,
  'earnings,history': upgradeReport,
  'events,saved': keepData,
  problems: (problems) => ({ problems, outages: [] }),
  uptimeImport: keepData,
};

// Version 1 stored `{ queryKey, data, updatedAt }` without a version of its own.
function migrateVersion1({ queryKey, data, updatedAt }) {
  const migrateData = VERSION_1_MIGRATIONS[queryKey.join()];
  return {
    buster: migrateData ? CACHE_VERSION : '1',
    queryKey,
    queryHash: JSON.stringify(queryKey),
    state: { data: migrateData?.(data), dataUpdatedAt: updatedAt },
  };
}

/**
 * Converts a stored response to the persister's current format.
 * @param {object} record
 * @returns {import('@tanstack/query-persist-client-core').PersistedQuery}
 * @throws {TypeError} If `record` is corrupt, upon which the persister deletes it.
 */
export function migrateCachedQuery(record) {
  const query = record.buster === undefined ? migrateVersion1(record) : record;
  // A response stored while the clock was ahead would otherwise stay fresh until that time.
  const dataUpdatedAt = Math.min(query.state.dataUpdatedAt, Date.now());
  return { ...query, state: { ...query.state, dataUpdatedAt } };
}
