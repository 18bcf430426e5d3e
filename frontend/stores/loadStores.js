import { replaceEqualDeep } from '@tanstack/react-query';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { MEMORY_STATES, PERSISTENT_STATES, RETAINED_STORE_NAME } from './storeDefinitions';

/**
 * @typedef {typeof PERSISTENT_STATES & typeof MEMORY_STATES} States
 * @typedef {{ [Name in keyof States]: import('zustand').StoreApi<States[Name]> }} Stores
 */

/**
 * Creates the stores that exist only in memory.
 * @returns {Pick<Stores, keyof typeof MEMORY_STATES>}
 */
export function createMemoryStores() {
  return Object.fromEntries(
    Object.entries(MEMORY_STATES).map(([name, state]) => [name, createStore(() => state)]),
  );
}

/**
 * Creates the persistent stores from their records. Their `setState` stores the new state, and
 * resolves to whether it was stored. A store in its initial state has no record.
 * @param {import('@/services/createRecordStorage').RecordStorage} records
 * @returns {Promise<Pick<Stores, keyof typeof PERSISTENT_STATES>>} Rejects if storage is unavailable.
 */
export async function loadPersistentStores(records) {
  const names = Object.keys(PERSISTENT_STATES);
  // `persist` ignores a failed read, and its next write would overwrite the unread record.
  const storedStates = await records.read(names);
  const storage = {
    getItem: (name) => ({ state: storedStates[names.indexOf(name)] }),
    setItem: (name, { state }) =>
      replaceEqualDeep(PERSISTENT_STATES[name], state) === PERSISTENT_STATES[name]
        ? records.remove((recordName) => recordName === name)
        : records.write(name, state),
  };
  const createPersistentStore = (name) =>
    createStore(persist(() => PERSISTENT_STATES[name], { name, storage, merge: mergeState }));
  return Object.fromEntries(names.map((name) => [name, createPersistentStore(name)]));
}

/**
 * After a failed write, writes every persistent store again.
 * @param {Stores} stores
 */
export function retryFailedWrites(stores) {
  if (!stores.device.getState().hasFailedWrite) return;
  stores.device.setState({ hasFailedWrite: false });
  Object.keys(PERSISTENT_STATES).forEach((name) => stores[name].setState((state) => state));
}

/**
 * Returns persistent stores to their initial state, which deletes their records.
 * @param {Stores} stores
 * @param {string[]} [names] Defaults to every store that sign-out deletes.
 */
export function resetStores(stores, names = Object.keys(PERSISTENT_STATES)) {
  names
    .filter((name) => name !== RETAINED_STORE_NAME)
    .forEach((name) => stores[name].setState(PERSISTENT_STATES[name], true));
}

// A field of the wrong type falls back to its initial value without discarding the others.
function mergeState(storedState, initialState) {
  return Object.fromEntries(
    Object.entries(initialState).map(([field, initialValue]) => {
      const storedValue = storedState?.[field] ?? initialValue;
      const isValid = initialValue === null || getType(storedValue) === getType(initialValue);
      return [field, isValid ? storedValue : initialValue];
    }),
  );
}

function getType(value) {
  return Array.isArray(value) ? 'array' : typeof value;
}
