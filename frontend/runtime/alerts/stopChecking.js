import { deleteCachedQueries } from '@/runtime/app/queryCache';

// The first element of each query key, and the prefix of each record, with activity or uptime.
const HISTORY_QUERY_NAMES = [
  'events',
  'problems',
  'history',
  'uptime',
  'serverUptime',
  'uptimeImport',
];
const HISTORY_RECORD_PREFIXES = ['uptime.', 'serverUptime.'];

/**
 * Erases the alert settings, the activity and the uptime from the phone, and queues their deletion
 * from the server together with the key.
 * @param {import('@/runtime/auth/createSession').Session} session
 */
export function stopChecking({ stores, deregistrations, records, queryClient }) {
  deregistrations.erase();
  // Restoring an earlier account would otherwise turn alerts on again.
  stores.earlierAccounts.setState(({ items }) => ({
    items: items.map((account) => ({ ...account, savedSettings: null })),
  }));
  records.remove((name) => HISTORY_RECORD_PREFIXES.some((prefix) => name.startsWith(prefix)));
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey }) => HISTORY_QUERY_NAMES.includes(queryKey[0]) });
  // `resetQueries` would request the events again before the server has erased them.
  queries.forEach((query) => query.reset());
  deleteCachedQueries(records, queries);
}
