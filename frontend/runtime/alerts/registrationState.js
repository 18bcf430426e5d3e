/** @import { States, Stores } from '@/stores/loadStores' */
import { PERSISTENT_STATES } from '@/stores/storeDefinitions';

/**
 * - `off`: alerts are not set up.
 * - `suspended`: settings are saved, and the server does not have the key.
 * - `submitted`: a PUT was sent, so the server may have the key.
 * - `registered`: the server accepted the saved settings.
 * @typedef {'off' | 'suspended' | 'submitted' | 'registered'} RegistrationState
 */

const UNREGISTERED = {
  isRegistered: false,
  registeredInputs: null,
  submittedInstallationToken: null,
};

// The states in which each event applies, and the fields of the `alerts` store that it sets.
const TRANSITIONS = {
  submit: { from: ['off', 'suspended'], fields: { hasAccountChangeNotice: false } },
  accept: { from: ['submitted', 'registered'], fields: { isRegistered: true } },
  invalidate: { from: ['registered'], fields: { isRegistered: false } },
  suspend: {
    from: ['submitted', 'registered'],
    fields: { ...UNREGISTERED, hasServerHistory: true },
  },
  recover: { from: ['off'] },
  changeAccount: {
    from: ['suspended'],
    fields: { savedSettings: null, hasAccountChangeNotice: true },
  },
  restoreAccount: { from: ['off'], fields: { hasAccountChangeNotice: false } },
  erase: {
    from: ['off', 'suspended', 'submitted', 'registered'],
    fields: PERSISTENT_STATES.alerts,
  },
};

/**
 * Returns the state that the fields of the `alerts` store encode.
 * @param {States['alerts']} alerts
 * @returns {RegistrationState}
 */
export function getRegistrationState({ savedSettings, isRegistered, submittedInstallationToken }) {
  if (isRegistered) return 'registered';
  if (submittedInstallationToken !== null) return 'submitted';
  return savedSettings === null ? 'off' : 'suspended';
}

/**
 * Applies `event` if the current state allows it, so a late response cannot undo a later event.
 * @param {Stores} stores
 * @param {keyof typeof TRANSITIONS} event
 * @param {Partial<States['alerts']>} [eventFields]
 * @returns {Promise<boolean> | undefined} Whether the new state was stored; undefined if ignored.
 */
export function applyRegistrationEvent({ alerts }, event, eventFields) {
  const { from, fields } = TRANSITIONS[event];
  if (!from.includes(getRegistrationState(alerts.getState()))) return undefined;
  return alerts.setState({ ...fields, ...eventFields });
}
