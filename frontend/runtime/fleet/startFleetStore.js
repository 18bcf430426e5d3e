import { hashKey, replaceEqualDeep } from '@tanstack/react-query';
import { buildFleet, reuseUnchangedMachines } from '@/domain/fleet/fleet';
import {
  addAveragesBeforeOutage,
  listAbsentMachines,
  updateKnownMachines,
} from '@/domain/fleet/knownMachines';
import { appendNewIds } from '@/domain/fleet/order';
import { onQuerySuccess } from '@/runtime/app/queryCache';
import { PROBLEMS_QUERY_KEY } from '@/runtime/attention/problemsQuery';
import { selectIsPremium } from '@/stores/storeDefinitions';
import { FLEET_QUERY_HASH, FLEET_QUERY_KEY } from './fleetQuery';

const PROBLEMS_QUERY_HASH = hashKey(PROBLEMS_QUERY_KEY);

/**
 * Keeps the fleet store equal to the last machine list and the machines that it has dropped, in the
 * user's order and under the user's plan.
 * @param {import('@/runtime/auth/createSession').Session} session
 * @returns {(() => void)[]} The functions that stop it and empty the store.
 */
export function startFleetStore({ queryClient, stores }) {
  let lastResponse;

  function listMachines() {
    const knownMachines = stores.knownMachines.getState();
    return [
      ...listAbsentMachines(knownMachines),
      ...addAveragesBeforeOutage(lastResponse.machines, knownMachines),
    ];
  }

  function updateFleet() {
    if (!lastResponse) return;
    const machines = buildFleet({
      machines: listMachines(),
      machineIds: stores.order.getState().machineIds,
      nicknames: stores.nicknames.getState().byMachineId,
      isPremium: selectIsPremium(stores.plan.getState()),
    });
    stores.fleet.setState((fleet) => ({
      machines: reuseUnchangedMachines(fleet.machines, machines),
      runningCount: lastResponse.machines.filter(({ status }) => status === 'running').length,
      fetchedAt: lastResponse.fetchedAt,
    }));
  }

  function recordMachines() {
    if (!lastResponse) return;
    const { isRegistered } = stores.alerts.getState();
    const outages = (isRegistered && queryClient.getQueryData(PROBLEMS_QUERY_KEY)?.outages) || [];
    const saved = stores.knownMachines.getState();
    const knownMachines = replaceEqualDeep(
      saved,
      updateKnownMachines(saved, lastResponse, outages),
    );
    if (knownMachines !== saved) stores.knownMachines.setState(knownMachines);
    // Saving ids as they appear keeps the marketplace's own order from moving cards later.
    const savedIds = stores.order.getState().machineIds;
    const machineIds = appendNewIds(
      savedIds,
      listMachines().map(({ id }) => id),
    );
    if (machineIds !== savedIds) stores.order.setState({ machineIds });
  }

  function applyQueryState({ data, error, fetchStatus }) {
    if (data !== lastResponse) {
      lastResponse = data;
      recordMachines();
      updateFleet();
    }
    // A retry clears the query's error; the store keeps it until the retry has an outcome.
    if (fetchStatus === 'idle' && error !== stores.fleet.getState().error) {
      stores.fleet.setState({ error });
    }
  }

  const inputStores = [stores.knownMachines, stores.order, stores.nicknames, stores.plan];
  const stopFunctions = [
    ...inputStores.map((store) => store.subscribe(updateFleet)),
    queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type === 'updated' && query.queryHash === FLEET_QUERY_HASH) applyQueryState(query.state);
    }),
    onQuerySuccess(queryClient, ({ queryHash }) => {
      if (queryHash === PROBLEMS_QUERY_HASH) recordMachines();
    }),
    () => stores.fleet.setState(stores.fleet.getInitialState()),
  ];
  const restoredState = queryClient.getQueryState(FLEET_QUERY_KEY);
  if (isMachineList(restoredState?.data)) applyQueryState(restoredState);
  else queryClient.removeQueries({ queryKey: FLEET_QUERY_KEY });
  return stopFunctions;
}

function isMachineList(data) {
  return Array.isArray(data?.machines) && data.machines.every((row) => Array.isArray(row?.gpus));
}
