/** @import { FleetMachine } from './fleet' */
import { countFreeGpus } from '@rackyield/core';

/** @typedef {'all' | 'attention' | 'free' | 'offline'} FleetFilter */

/**
 * Returns the machines under each filter, in their given order.
 * @param {FleetMachine[]} machines
 * @param {Set<string>} problemMachineIds
 * @returns {Record<FleetFilter, FleetMachine[]>}
 */
export function groupByFilter(machines, problemMachineIds) {
  const hasFreeGpu = (machine) =>
    !machine.isLocked && machine.status !== 'offline' && countFreeGpus(machine) > 0;
  return {
    all: machines,
    attention: machines.filter((machine) => problemMachineIds.has(machine.id)),
    free: machines.filter(hasFreeGpu),
    offline: machines.filter((machine) => machine.status === 'offline'),
  };
}
