import { markMachineRemoved } from '@/domain/fleet/knownMachines';

/**
 * Removes a machine that the marketplace has dropped. If it returns it goes last, so it cannot
 * displace the free plan's new live machine.
 * @param {import('@/runtime/app/loadRuntime').Runtime} runtime
 * @param {string} machineId
 */
export function removeAbsentMachine({ stores }, machineId) {
  stores.knownMachines.setState((knownMachines) => markMachineRemoved(knownMachines, machineId));
  stores.order.setState(({ machineIds }) => ({
    machineIds: machineIds.filter((id) => id !== machineId),
  }));
}
