import { buildFleet, reuseUnchangedMachines } from '@/domain/fleet/fleet';
import { appendNewIds } from '@/domain/fleet/order';
import { selectIsPremium } from '@/stores/storeDefinitions';
import { FLEET_QUERY_HASH, FLEET_QUERY_KEY } from './fleetQuery';

/**
 * Keeps the fleet store equal to the last machine list in the user's order, under the user's plan.
 * @param {import('@/runtime/auth/createSession').Session} session
 * @returns {(() => void)[]} The functions that stop it and empty the store.
 */
export function startFleetStore({ queryClient, stores }) {
  let lastResponse;

  function updateMachines() {
    const machines = lastResponse
      ? reuseUnchangedMachines(
          stores.fleet.getState().machines,
          buildFleet({
            machines: lastResponse.machines,
            machineIds: stores.order.getState().machineIds,
            nicknames: stores.nicknames.getState().byMachineId,
            isPremium: selectIsPremium(stores.plan.getState()),
          }),
        )
      : null;
    stores.fleet.setState({ machines, fetchedAt: lastResponse?.fetchedAt ?? null });
  }

  // Saving ids as they appear keeps the marketplace's own order from moving cards later.
  function saveNewMachineIds() {
    const savedIds = stores.order.getState().machineIds;
    const listedIds = lastResponse?.machines.map((machine) => machine.id) ?? [];
    const machineIds = appendNewIds(savedIds, listedIds);
    if (machineIds !== savedIds) stores.order.setState({ machineIds });
  }

  function applyQueryState({ data, error, fetchStatus }) {
    if (data !== lastResponse) {
      lastResponse = data;
      updateMachines();
      saveNewMachineIds();
    }
    // A retry clears the query's error; the store keeps it until the retry has an outcome.
    if (fetchStatus === 'idle' && error !== stores.fleet.getState().error) {
      stores.fleet.setState({ error });
    }
  }

  const restoredState = queryClient.getQueryState(FLEET_QUERY_KEY);
  if (isMachineList(restoredState?.data)) applyQueryState(restoredState);
  else queryClient.removeQueries({ queryKey: FLEET_QUERY_KEY });

  return [
    queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type === 'updated' && query.queryHash === FLEET_QUERY_HASH) applyQueryState(query.state);
    }),
    ...[stores.order, stores.nicknames, stores.plan].map((store) =>
      store.subscribe(updateMachines),
    ),
    () => stores.fleet.setState(stores.fleet.getInitialState()),
  ];
}

function isMachineList(data) {
  return Array.isArray(data?.machines) && data.machines.every((row) => Array.isArray(row?.gpus));
}
