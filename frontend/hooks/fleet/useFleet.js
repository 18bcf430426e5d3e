/** @import { FleetMachine } from '@/domain/fleet/fleet' */
import { DEFAULT_ALERT_SETTINGS } from '@rackyield/core';
import { useShallow } from 'zustand/react/shallow';
import { describeMarketplaceError, OFFLINE_FAILURE } from '@/domain/app/marketplaceFailure';
import { refreshFleet } from '@/runtime/fleet/fleetQuery';
import { useAction } from '@/hooks/app/useAction';
import { useSession, useStoreValue } from '@/hooks/app/useRuntime';

/**
 * Returns the fleet in the user's order, or null before the first response.
 * @returns {FleetMachine[] | null}
 */
export function useFleet() {
  return useStoreValue('fleet', (fleet) => fleet.machines);
}

function useMachineField(field) {
  const selectValues = ({ machines }) => (machines ?? []).map((machine) => machine[field]);
  return useStoreValue('fleet', useShallow(selectValues));
}

/**
 * Returns each machine's id and name in the user's order. Unlike the result of `useFleet`, it does
 * not change when only readings do.
 * @returns {Pick<FleetMachine, 'id' | 'name'>[]}
 */
export function useMachineNames() {
  const ids = useMachineField('id');
  const names = useMachineField('name');
  return ids.map((id, index) => ({ id, name: names[index] }));
}

/**
 * Returns one machine, or undefined if the fleet does not have it.
 * @param {string} machineId
 * @returns {FleetMachine | undefined}
 */
export function useMachine(machineId) {
  return useStoreValue('fleet', (fleet) => fleet.machines?.find(({ id }) => id === machineId));
}

/**
 * Returns why the fleet on screen may be out of date, or null if the last refresh succeeded.
 * @returns {import('@/domain/app/marketplaceFailure').MarketplaceFailure | null}
 */
export function useFleetFailure() {
  const error = useStoreValue('fleet', (fleet) => fleet.error);
  const isConnected = useStoreValue('device', (device) => device.isConnected);
  if (!isConnected) return OFFLINE_FAILURE;
  return error && describeMarketplaceError(error);
}

/** Returns the action that refreshes the fleet at the user's request. */
export function useFleetRefresh() {
  const session = useSession();
  return useAction(() => refreshFleet(session));
}

/**
 * Returns the temperature in °C from which a GPU counts as hot: the user's alert threshold.
 * @returns {number}
 */
export function useTemperatureThreshold() {
  return useStoreValue(
    'alerts',
    (alerts) => (alerts.savedSettings ?? DEFAULT_ALERT_SETTINGS).tempThresholdC,
  );
}
