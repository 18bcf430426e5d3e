/** @import { FleetMachine } from '@/domain/fleet/fleet' */
import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { getNextLiveChangeTime } from '@/domain/fleet/freeTier';
import { applyVisibleOrder, moveItem } from '@/domain/fleet/order';
import { selectIsPremium } from '@/stores/storeDefinitions';
import { useRuntime } from '@/hooks/app/useRuntime';

/**
 * A reorder that would change the free plan's live machine and awaits the user's answer.
 * @typedef {object} LiveChange
 * @property {FleetMachine[]} machines In the requested order.
 * @property {Date | null} nextChangeTime Set when the change is not possible yet.
 * @property {Date} lockedUntil When the change after this one would be possible.
 */

/** Plays the feedback for picking up or dropping a card. A phone without haptics skips it. */
export function playDragFeedback() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(() => {});
}

/**
 * Returns the actions that reorder the fleet. They do not depend on the fleet's current value, so
 * passing them to a card does not render it again at each refresh.
 */
export function useReorder() {
  const { stores, services } = useRuntime();
  const [liveChange, setLiveChange] = useState(/** @type {LiveChange | null} */ (null));

  function saveOrder(machines, extraState) {
    const visibleIds = machines.map((machine) => machine.id);
    stores.order.setState(({ machineIds }) => ({
      machineIds: applyVisibleOrder(machineIds, visibleIds),
      ...extraState,
    }));
  }

  function reorderMachines(machines) {
    const savedMachines = stores.fleet.getState().machines ?? [];
    // A long press without a move also ends a drag.
    if (machines.every((machine, index) => machine.id === savedMachines[index]?.id)) return;
    const keepsLiveMachine = machines[0].id === savedMachines[0]?.id;
    if (keepsLiveMachine || selectIsPremium(stores.plan.getState())) {
      saveOrder(machines);
      return;
    }
    const { liveMachineChangedAt } = stores.order.getState();
    const currentTime = services.clock.now();
    setLiveChange({
      machines,
      nextChangeTime: getNextLiveChangeTime(liveMachineChangedAt, currentTime),
      lockedUntil: getNextLiveChangeTime(currentTime.toISOString(), currentTime),
    });
  }

  function moveMachine(machineId, offset) {
    const { machines } = stores.fleet.getState();
    const index = machines.findIndex((machine) => machine.id === machineId);
    if (index >= 0) reorderMachines(moveItem(machines, index, index + offset));
  }

  function confirmLiveChange() {
    saveOrder(liveChange.machines, { liveMachineChangedAt: services.clock.now().toISOString() });
    setLiveChange(null);
  }

  const cancelLiveChange = () => setLiveChange(null);

  return { reorderMachines, moveMachine, liveChange, confirmLiveChange, cancelLiveChange };
}
