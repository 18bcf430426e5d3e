import { formatCount, formatQuantity, MISSING_VALUE } from '@/domain/app/formatNumber';
import { formatLocalDateTime } from '@/domain/app/formatTime';
import { ATTENTION_LINK, FLEET_LINK, LINK_PREFIX } from '@/domain/app/links';
import {
  buildMessageDisplay,
  describeAge,
  describeValue,
  isPremiumAt,
  MESSAGES,
  STALE_AGE_MS,
} from './display';

// `targets/widgets/Logic/FleetDisplay.swift` has the same rules.

/**
 * @typedef {object} DisplayedFleet
 * @property {{ value: string, total: string }} rentedGpus
 * @property {{ value: string, total: string }} offlineMachines
 * @property {{ rented: number, free: number, offline: number, unknown: number }} gpuCounts
 * @property {string} subject With `predicate`, the worst problem or what is known without one.
 * @property {string} predicate
 * @property {'accent' | 'neutral' | 'warning' | 'danger'} tone
 * @property {string} note What the headline does not cover. Can be empty.
 */

/**
 * Returns what the fleet widget shows at `currentTime`.
 * @param {import('./snapshot').WidgetSnapshot} snapshot
 * @param {Date} currentTime
 * @returns {import('./display').WidgetDisplay}
 */
export function getFleetDisplay({ account }, currentTime) {
  if (!account) return buildMessageDisplay(MESSAGES.signedOut, LINK_PREFIX);
  if (!account.fleet?.overview) return buildMessageDisplay(MESSAGES.noFleet, FLEET_LINK);
  const { overview, machineCount, fetchedAt } = account.fleet;
  const age = describeAge(fetchedAt, currentTime);
  if (overview.machines.length === 0) {
    return { ...buildMessageDisplay(MESSAGES.noMachines, FLEET_LINK), ...age };
  }
  const machines = overview.machines.slice(0, isPremiumAt(account, currentTime) ? undefined : 1);
  const problems = machines.flatMap(({ problem }) => problem ?? []).sort(compareProblems);
  const lockedCount = machineCount - machines.length;
  const areChecksOutdated = Date.parse(fetchedAt) - Date.parse(overview.checkedAt) >= STALE_AGE_MS;
  const note = [
    problems.length > 1 && `${formatQuantity(problems.length)} need attention`,
    lockedCount > 0 && `${formatQuantity(lockedCount)} more not checked without Premium`,
    areChecksOutdated && `Last full check ${formatLocalDateTime(overview.checkedAt, currentTime)}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const fleet = {
    ...countFleet(machines),
    ...(problems.length > 0
      ? describeWorstProblem(problems[0])
      : describeAvailability(machines, { isStale: age.isStale, isPartial: note !== '' })),
    note,
  };
  return {
    ...age,
    fleet,
    link: problems.length > 0 ? ATTENTION_LINK : FLEET_LINK,
    accessibilityLabel: [...listSentences(fleet), age.footer].filter(Boolean).join('. '),
  };
}

// The order of `listCauses`.
function compareProblems(first, second) {
  return (
    Number(first.dailyLossDollars === null) - Number(second.dailyLossDollars === null) ||
    Number(second.isCritical) - Number(first.isCritical) ||
    second.dailyLossDollars - first.dailyLossDollars
  );
}

function filterByAvailability(machines, availability) {
  return machines.filter((machine) => machine.availability === availability);
}

function countFleet(machines) {
  const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);
  const offlineMachines = filterByAvailability(machines, 'offline');
  const gpuCount = sumField(machines, 'gpuCount');
  const rented = sumField(machines, 'rentedGpuCount');
  const free = sumField(machines, 'freeGpuCount');
  const offline = sumField(offlineMachines, 'gpuCount');
  const unknown = gpuCount - rented - free - offline;
  const isAvailabilityKnown =
    offlineMachines.length > 0 || filterByAvailability(machines, 'online').length > 0;
  return {
    rentedGpus: {
      value: unknown < gpuCount ? formatQuantity(rented) : MISSING_VALUE,
      total: formatQuantity(gpuCount),
    },
    offlineMachines: {
      value: isAvailabilityKnown ? formatQuantity(offlineMachines.length) : MISSING_VALUE,
      total: formatQuantity(machines.length),
    },
    gpuCounts: { rented, free, offline, unknown },
  };
}

function describeWorstProblem({ subject, predicate, isCritical }) {
  return { subject, predicate, tone: isCritical ? 'danger' : 'warning' };
}

// It claims only that the machines are online, because other kinds can be unchecked.
function describeAvailability(machines, { isStale, isPartial }) {
  const unknownCount = filterByAvailability(machines, 'unknown').length;
  if (unknownCount > 0) {
    const predicate = unknownCount === 1 ? 'reports no status' : 'report no status';
    return { subject: formatCount(unknownCount, 'machine'), predicate, tone: 'warning' };
  }
  const tone = isStale || isPartial ? 'neutral' : 'accent';
  if (machines.length === 1) {
    return { subject: machines[0].name, predicate: isStale ? 'was online' : 'is online', tone };
  }
  const subject = `All ${formatCount(machines.length, 'machine')}`;
  return { subject, predicate: isStale ? 'were online' : 'are online', tone };
}

function listSentences({ rentedGpus, offlineMachines, subject, predicate, note }) {
  return [
    `${subject} ${predicate}`,
    note,
    `GPUs rented: ${describeValue(rentedGpus.value)} of ${rentedGpus.total}`,
    `Machines offline: ${describeValue(offlineMachines.value)} of ${offlineMachines.total}`,
  ];
}
