export const CURRENT_TIME = new Date('2027-01-10T12:00:00Z');
export const FIXED_CLOCK = { now: () => CURRENT_TIME };
export const PREVIOUS_DAY = new Date('2027-01-09T12:00:00Z');
export const PERIOD_END = new Date('2027-02-10T12:00:00Z');
export const NEXT_PERIOD_END = new Date('2027-03-10T12:00:00Z');

/**
 * Builds a push request that expires six hours after `CURRENT_TIME`.
 * @param {object} [overrides] `overrides.message` is merged into the default message.
 */
export function buildPushRequest(overrides = {}) {
  return {
    pushToken: 'ab'.repeat(32),
    apnsEnvironment: 'production',
    collapseId: 'alert-1',
    expiresAt: new Date('2027-01-10T18:00:00Z'),
    ...overrides,
    message: {
      title: 'rig-1 is offline',
      body: 'Last seen 11:58 UTC',
      data: { kind: 'offline', machineId: '42' },
      ...overrides.message,
    },
  };
}
