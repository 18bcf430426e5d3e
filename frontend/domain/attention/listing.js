/** @import { Machine } from '@rackyield/core' */
import { formatDuration } from '@rackyield/core';
import { MISSING_VALUE } from '@/domain/app/formatNumber';
import {
  formatDateWithYear,
  formatLocalDateTime,
  formatLocalTime,
  getLocalDate,
} from '@/domain/app/formatTime';

/**
 * Describes whether a machine is listed, and until when.
 * @param {Pick<Machine, 'listed' | 'listingEndsAt' | 'listingRenewalSeconds'>} machine
 * @param {Date} currentTime
 * @returns {{ title: string, caption: string }}
 */
export function describeListing({ listed, listingEndsAt, listingRenewalSeconds }, currentTime) {
  if (listed === false) return { title: 'Not listed', caption: 'Closed to new rentals' };
  const title = listed ? 'Listed' : `Listing ${MISSING_VALUE}`;
  if (listingRenewalSeconds) return { title, caption: 'Renews automatically' };
  if (listingEndsAt === null) return { title, caption: 'No end date reported' };
  // A listing can end years from now, so the date needs its year.
  const date = getLocalDate(listingEndsAt);
  const endTime = `${formatDateWithYear(date)} at ${formatLocalTime(listingEndsAt)}`;
  const hasEnded = new Date(listingEndsAt) <= currentTime;
  return { title, caption: `${hasEnded ? 'Ended' : 'Ends'} ${endTime}` };
}

/**
 * Describes the maintenance windows that have not ended, earliest first.
 * @param {Pick<Machine, 'maintenanceWindows'>} machine
 * @param {Date} currentTime
 * @returns {{ title: string, caption: string }[]}
 */
export function describeMaintenance({ maintenanceWindows }, currentTime) {
  return maintenanceWindows
    .filter(({ endsAt }) => new Date(endsAt) > currentTime)
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt))
    .map(({ startsAt, endsAt }) => {
      if (new Date(startsAt) <= currentTime) {
        const caption = `Until ${formatLocalDateTime(endsAt, currentTime)}`;
        return { title: 'Maintenance in progress', caption };
      }
      const duration = formatDuration(Date.parse(endsAt) - Date.parse(startsAt));
      const caption = `${formatLocalDateTime(startsAt, currentTime)} for ${duration}`;
      return { title: 'Maintenance scheduled', caption };
    });
}
