/**
 * @import { AlertState } from '@rackyield/core'
 * @import { Push } from '../push/enqueuePushes.js'
 * @import { ClaimedRegistration } from './claimDueKeys.js'
 */
import { createNoticeMessage, isAnyAlertEnabled } from '@rackyield/core';
import { createPush } from '../push/enqueuePushes.js';

/**
 * Creates a push about the polling itself for each registration that has an alert enabled.
 * @param {(ClaimedRegistration & { alertState: AlertState })[]} registrations
 * @param {{ kind: 'status_unknown' | 'status_recovered', currentTime: Date, occurredAt?: Date }} notice
 * @returns {Push[]}
 */
export function createNotices(registrations, notice) {
  return registrations
    .filter(({ alertSettings }) => isAnyAlertEnabled(alertSettings))
    .map(({ id, alertSettings, alertState }) =>
      createPush({
        registrationId: id,
        message: createNoticeMessage({
          ...notice,
          alertSettings,
          alertState,
        }),
        currentTime: notice.currentTime,
      }),
    );
}
