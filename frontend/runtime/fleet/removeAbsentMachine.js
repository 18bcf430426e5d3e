import { markMachineRemoved } from '@/domain/fleet/knownMachines';
import { acknowledgeOutages } from '@/runtime/alerts/acknowledgeOutages';

/**
 * Removes a machine that the marketplace has dropped. If it returns it goes last, so it cannot
 * displace the free plan's new live machine.
 * @param {import('@/runtime/auth/createSession').Session} session
 * @param {string} machineId
 */
export function removeAbsentMachine(session, machineId) {
  const { stores } = session;
  stores.knownMachines.setState((knownMachines) => markMachineRemoved(knownMachines, machineId));
  stores.order.setState(({ machineIds }) => ({
    machineIds: machineIds.filter((id) => id !== machineId),
  }));
  // Otherwise later pushes would name it as still offline.
  if (stores.alerts.getState().isRegistered) acknowledgeOutages(session, [machineId]);
}
