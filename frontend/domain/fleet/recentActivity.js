/** @import { ActivityEvent } from '@/domain/activity/activity' */
import { AVAILABILITY_KINDS, MINUTE_MS } from '@rackyield/core';
import { formatCount, formatQuantity } from '@/domain/app/formatNumber';
import { formatLocalDateTime } from '@/domain/app/formatTime';

/** A shorter absence continues the visit, so that answering a message does not reset the summary. */
export const MIN_ABSENCE_MS = 15 * MINUTE_MS;
const MAX_CHECK_AGE_MS = 10 * MINUTE_MS;
const RENTAL_END_KINDS = ['stopped', 'rental_ended'];

/**
 * The period in which the server has checked the machines without a gap.
 * @typedef {object} Coverage
 * @property {string} [checkedSince]
 * @property {string} [checkedAt]
 * @property {number} fetchedAtMs When the phone received these times.
 */

// A recovery counts too, because its outage may have started before the period.
function countDownMachines(events) {
  const outageEvents = events.filter(({ kind }) => AVAILABILITY_KINDS.includes(kind));
  return new Set(outageEvents.map((event) => event.machineId)).size;
}

function describeGap({ checkedSince, checkedAt, fetchedAtMs }, since, currentTime) {
  if (!checkedSince || !checkedAt) return 'not fully checked';
  if (fetchedAtMs - Date.parse(checkedAt) > MAX_CHECK_AGE_MS) {
    return `not checked after ${formatLocalDateTime(checkedAt, currentTime)}`;
  }
  const hasGap = Date.parse(checkedSince) > Date.parse(since);
  return hasGap
    ? `fully checked only from ${formatLocalDateTime(checkedSince, currentTime)}`
    : null;
}

/**
 * Summarises what happened after `since`, such as "3 rentals, 1 ended, no outage". It says "no
 * outage" only if the server checked the whole period and `events` cover it.
 * @param {object} inputs
 * @param {ActivityEvent[]} inputs.events Newest first.
 * @param {boolean} inputs.hasOlderEvents Whether the server has a further page.
 * @param {boolean} inputs.hasAbsentMachine
 * @param {string} inputs.since
 * @param {Coverage} inputs.coverage
 * @param {Date} inputs.currentTime
 * @returns {{ text: string, isAllClear: boolean }}
 */
export function describeRecentActivity(inputs) {
  const { events, hasOlderEvents, hasAbsentMachine, since, coverage, currentTime } = inputs;
  const recentEvents = events.filter((event) => Date.parse(event.occurredAt) > Date.parse(since));
  const countEvents = (kinds) => recentEvents.filter(({ kind }) => kinds.includes(kind)).length;
  const downCount = countDownMachines(recentEvents);
  const rentalCount = countEvents(['rented']);
  const endCount = countEvents(RENTAL_END_KINDS);
  const problemCount =
    recentEvents.length - countEvents(AVAILABILITY_KINDS) - rentalCount - endCount;
  const isTruncated = hasOlderEvents && recentEvents.length === events.length;
  const gap = describeGap(coverage, since, currentTime);
  const hasNoOutage = downCount === 0 && !gap && !isTruncated && !hasAbsentMachine;
  const parts = [
    downCount > 0 && `${formatCount(downCount, 'machine')} had an outage`,
    problemCount > 0 && formatCount(problemCount, 'problem'),
    rentalCount > 0 && formatCount(rentalCount, 'rental'),
    endCount > 0 &&
      (rentalCount > 0
        ? formatQuantity(endCount, 'ended')
        : `${formatCount(endCount, 'rental')} ended`),
    isTruncated && 'and more',
    hasNoOutage ? 'no outage' : gap,
  ].filter(Boolean);
  return {
    text: parts.join(', ') || 'no new activity',
    isAllClear: hasNoOutage && problemCount === 0,
  };
}
