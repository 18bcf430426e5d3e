/** @import { Runtime } from '@/runtime/app/loadRuntime' */
import { hashKey } from '@tanstack/react-query';
import { buildWidgetSnapshot, SIGNED_OUT_SNAPSHOT } from '@/widgets/snapshot';
import { RECENT_QUERY } from '@/runtime/earnings/earningsQueries';
import { getRecentEarnings } from '@/runtime/earnings/earningsRefresh';
import { onQuerySuccess } from '@/runtime/app/queryCache';
import { PROBLEMS_QUERY_KEY } from '@/runtime/attention/problemsQuery';
import { MARKET_QUERY_KEY } from '@/runtime/market/marketQuery';

const INPUT_STORE_NAMES = ['auth', 'credential', 'plan', 'alerts', 'fleet', 'sites', 'readReports'];
const INPUT_QUERY_HASHES = [RECENT_QUERY.queryKey, PROBLEMS_QUERY_KEY, MARKET_QUERY_KEY].map(
  hashKey,
);

/**
 * Returns the snapshot of the runtime's current state.
 * @param {Runtime} runtime
 * @returns {import('@/widgets/snapshot').WidgetSnapshot | null} Null while the keychain is locked,
 *   because whether the user is signed in is then unknown.
 */
export function getWidgetSnapshot(runtime) {
  const { auth, ...states } = Object.fromEntries(
    INPUT_STORE_NAMES.map((name) => [name, runtime.stores[name].getState()]),
  );
  if (auth.isKeychainLocked) return null;
  if (!auth.session) return SIGNED_OUT_SNAPSHOT;
  const { queryClient } = auth.session;
  return buildWidgetSnapshot(states, {
    earnings: getRecentEarnings(auth.session),
    problemList: queryClient.getQueryData(PROBLEMS_QUERY_KEY),
    markets: queryClient.getQueryData(MARKET_QUERY_KEY),
    currentTime: runtime.services.clock.now(),
  });
}

/**
 * Publishes the widget snapshot at launch and whenever it changes. It makes no request.
 * @param {Runtime} runtime
 */
export function startWidgetSync(runtime) {
  const { services, stores } = runtime;
  // Without a credential the widgets already show the signed-out state, so nothing is written.
  let publishedJson = stores.credential.getState().installationToken
    ? null
    : JSON.stringify(SIGNED_OUT_SNAPSHOT);

  function publishIfChanged() {
    const snapshot = getWidgetSnapshot(runtime);
    const snapshotJson = JSON.stringify(snapshot);
    if (snapshot === null || snapshotJson === publishedJson) return;
    publishedJson = snapshotJson;
    // After a failure, the next change of any input publishes again.
    services.widgets.publish(snapshot).catch(() => (publishedJson = null));
  }

  // A sign-out or a refresh updates several stores in turn; only their final state is published.
  const schedulePublish = () => Promise.resolve().then(publishIfChanged);

  // The subscription ends with the session's query client.
  function observeQueries({ session }) {
    if (!session) return;
    onQuerySuccess(session.queryClient, ({ queryHash }) => {
      if (INPUT_QUERY_HASHES.includes(queryHash)) schedulePublish();
    });
  }

  schedulePublish();
  INPUT_STORE_NAMES.forEach((name) => stores[name].subscribe(schedulePublish));
  observeQueries(stores.auth.getState());
  stores.auth.subscribe(observeQueries);
}
