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
 * Creates the persistent stores from their records. Each later change is written back.
 * @param {import('@/services/createRecordStorage').RecordStorage} records
 * @returns {Promise<Pick<Stores, keyof typeof PERSISTENT_STATES>>}
 */
export async function loadPersistentStores(records) {
  const names = Object.keys(PERSISTENT_STATES);
  const storedStates = await records.read(names);
  return Object.fromEntries(
    names.map((name, index) => {
      const store = createStore(() => mergeState(PERSISTENT_STATES[name], storedStates[index]));
      store.subscribe((state) => saveState(records, name, state));
      return [name, store];
    }),
  );
}

/**
 * After a failed write, writes every store that changed since launch again.
 * @param {{ stores: Stores, records: import('@/services/createRecordStorage').RecordStorage }} runtime
 */
export function retryFailedWrites({ stores, records }) {
  if (!stores.device.getState().hasFailedWrite) return;
  stores.device.setState({ hasFailedWrite: false });
  Object.keys(PERSISTENT_STATES)
    .filter((name) => stores[name].getState() !== stores[name].getInitialState())
    .forEach((name) => saveState(records, name, stores[name].getState()));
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

function saveState(records, name, state) {
  if (state === PERSISTENT_STATES[name]) records.remove((recordName) => recordName === name);
  else records.write(name, state);
}

// A field of the wrong type falls back to its initial value without discarding the others.
function mergeState(initialState, storedState) {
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
