/** @import { FleetMachine } from '@/domain/fleet/fleet' */
import { getStatusAppearance } from '@/components/machine/statusAppearance';
import { formatGpuModel, formatOccupancy, getSlotStates } from '@/domain/fleet/fleet';
import {
  formatMoney,
  formatPercent,
  formatQuantity,
  formatTemperature,
  MISSING_VALUE,
} from '@/domain/app/formatNumber';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'moveToTop', label: 'Move to top' },
];
const MOVE_OFFSETS = { moveUp: -1, moveDown: 1, moveToTop: -Infinity };

/**
 * Returns what a screen reader announces for a machine, without the values that are missing.
 * @param {FleetMachine} machine
 * @param {string} [note]
 * @returns {string}
 */
export function describeMachine(machine, note) {
  if (machine.isLocked) return `${machine.name}, ${formatGpuModel(machine)}, locked, needs Premium`;
  const details = [
    getStatusAppearance(machine).label,
    formatGpuModel(machine),
    machine.verified,
    machine.status !== 'offline' && formatOccupancy(getSlotStates(machine)).replace('/', ' of '),
    `hottest GPU ${formatTemperature(machine.maxTempC)}`,
    formatQuantity(machine.tflops, 'teraflops'),
    `reliability ${formatPercent(machine.reliability)}`,
    `${formatMoney(machine.pricePerHour)} per GPU-hour`,
    `averages ${formatMoney(machine.avgEarnPerHour)} per hour`,
    `${formatMoney(machine.avgEarnPerDay)} per day`,
    note,
  ].filter((detail) => detail && !detail.includes(MISSING_VALUE));
  return [machine.name, ...details].join(', ');
}

/**
 * Returns the props that let a screen reader user reorder a machine without dragging.
 * @param {string} machineId
 * @param {(machineId: string, offset: number) => void} onMove
 * @returns {import('react-native').AccessibilityProps}
 */
export function getMoveActionProps(machineId, onMove) {
  return {
    accessibilityActions: MOVE_ACTIONS,
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (actionName in MOVE_OFFSETS) onMove(machineId, MOVE_OFFSETS[actionName]);
    },
  };
}
