/** @import { AlertKind } from '../alertKinds.js' */
import { isOffline } from '../../machine.js';
import { formatDuration } from '../formatTime.js';
import { formatNounCount } from './wording.js';

/** @type {AlertKind} `availabilityRules.js` confirms the outage across reports. */
export const offline = {
  toggle: 'offline',
  incidentKind: 'offline',
  isUrgent: true,
  problem: {
    severity: 'critical',
    isDecidable: () => true,
    detect: ({ machine }) => (isOffline(machine) ? {} : null),
    getStartTime: ({ machine }) => machine.lastSeenAt,
  },
  wording: {
    adjective: 'offline',
    plural: 'went offline',
    reminderPlural: 'are still offline',
    describeOne: ({ rentedGpuCount, isReminder, outageDurationMs }) =>
      isReminder
        ? ['is still offline', `No contact for ${formatDuration(outageDurationMs)}`]
        : ['went offline', describeLastRentals(rentedGpuCount)],
    describeSite: ({ siteMachineCount, isReminder, outageDurationMs }) => [
      'is offline',
      isReminder
        ? `No contact with ${siteMachineCount} machines for ${formatDuration(outageDurationMs)}`
        : `${siteMachineCount} machines lost contact. Check its power and network`,
    ],
  },
};

/** @type {AlertKind} */
export const missing = {
  toggle: 'offline',
  incidentKind: 'offline',
  wording: {
    plural: 'are missing',
    describeOne: () => ['is missing', 'It is no longer reported by the marketplace'],
  },
};

/** @type {AlertKind} */
export const online = {
  toggle: 'offline',
  incidentKind: 'offline',
  wording: {
    plural: 'are back online',
    describeOne: ({ outageDurationMs }) => [
      'is back online',
      `It was offline for ${formatDuration(outageDurationMs)}`,
    ],
    describeSite: ({ siteMachineCount, outageDurationMs }) => [
      'is back online',
      `${siteMachineCount} machines were offline for ${formatDuration(outageDurationMs)}`,
    ],
  },
};

function describeLastRentals(rentedGpuCount) {
  if (rentedGpuCount === undefined) return 'The marketplace lost contact with it';
  if (rentedGpuCount === 0) return 'No GPUs were rented';
  const verb = rentedGpuCount === 1 ? 'was' : 'were';
  return `${formatNounCount(rentedGpuCount, 'GPU')} ${verb} rented`;
}
