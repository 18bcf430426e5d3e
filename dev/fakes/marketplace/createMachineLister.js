import { DAY_MS, HOUR_MS, SECOND_MS } from '@rackyield/core';

// How long an offline machine stays in the list, without and with `include_offline`.
const DEFAULT_CUTOFF_MS = 10 * HOUR_MS;
const INCLUDE_OFFLINE_CUTOFF_MS = 3 * DAY_MS;

const setTimeouts = (rows, timeout) =>
  rows.map((row) => ({ ...row, timeout: Math.max(row.timeout ?? 0, timeout) }));

/** Faults of the marketplace that change every account's list, whatever its machines do. */
const LIST_FAULTS = {
  allOffline: (rows, { elapsedSeconds }) => setTimeouts(rows, 15 + elapsedSeconds),
  emptyLists: () => [],
  // After an outage of its own, the marketplace answers before the machines have reconnected.
  staleFirstList: (rows, { isFirstList }) => (isFirstList ? setTimeouts(rows, 660) : rows),
};
export const LIST_FAULT_NAMES = Object.keys(LIST_FAULTS);

/**
 * Decides which of an account's machines the machine list shows, and how.
 * @param {{ clock: { now: () => Date } }} dependencies
 */
export function createMachineLister({ clock }) {
  let fault = null;

  function applyFault(rows, apiKey) {
    const elapsedSeconds = Math.floor((clock.now() - fault.startedAt) / SECOND_MS);
    const isFirstList = !fault.servedKeys.has(apiKey);
    fault.servedKeys.add(apiKey);
    return LIST_FAULTS[fault.name](rows, { elapsedSeconds, isFirstList });
  }

  return {
    listMachineRows(rows, { apiKey, query }) {
      const cutoffMs = query.include_offline ? INCLUDE_OFFLINE_CUTOFF_MS : DEFAULT_CUTOFF_MS;
      const listedRows = rows.filter(({ timeout }) => (timeout ?? 0) * SECOND_MS < cutoffMs);
      return fault ? applyFault(listedRows, apiKey) : listedRows;
    },
    /** @param {string | null} name One of `LIST_FAULT_NAMES`; null ends the fault. */
    setListFault(name) {
      if (name !== null && !LIST_FAULT_NAMES.includes(name)) {
        const names = LIST_FAULT_NAMES.join(', ');
        throw new RangeError(`name must be null or one of ${names}, received ${name}`);
      }
      fault = name && { name, startedAt: clock.now(), servedKeys: new Set() };
    },
    getListFault: () => fault?.name ?? null,
  };
}
