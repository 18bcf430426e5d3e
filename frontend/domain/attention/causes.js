/**
 * @import { Problem } from '@rackyield/core'
 * @import { LiveMachine } from '@/domain/fleet/fleet'
 * @import { Site } from '@/domain/sites/sites'
 */
import { compareSeverity, countFreeGpus, findSiteOutages } from '@rackyield/core';
import { groupByKey } from '@/domain/app/collections';
import { getOutageLoss, getUnsoldLoss, sumEstimates } from './loss';
import { getProblemKey } from './problems';

/**
 * One entry of Needs attention: the problems that have one cause.
 * @typedef {object} Cause
 * @property {string} key
 * @property {Problem[]} problems The first names the cause.
 * @property {LiveMachine[]} machines Several only in the outage of a site.
 * @property {{ name: string, machineIds: string[], since: string }} [site] Set for its outage.
 * @property {'lost' | 'unsold' | null} lossType Null if the cause costs nothing yet.
 * @property {number | null} dailyLossDollars Null without a loss, or if its amount is unknown.
 */

// In causal order: an error makes a GPU disappear, which deverifies the machine, which leaves it idle.
const UNRENTABLE_KINDS = ['error', 'gpu_missing', 'deverified', 'unlisted', 'idle'];

/**
 * Groups the problems by cause. Causes that lose money come first; then they are ordered by
 * severity, by loss and in fleet order.
 * @param {{ problems: Problem[], machines: LiveMachine[], sites: Site[] }} inputs
 * @returns {Cause[]}
 */
export function listCauses({ problems, machines, sites }) {
  const problemsByMachineId = groupByKey(problems, (problem) => problem.machineId);
  const machineCauses = machines.flatMap((machine) =>
    listMachineCauses(machine, problemsByMachineId.get(machine.id) ?? []),
  );
  return mergeSiteOutages(machineCauses, machines, sites).sort(
    (first, second) =>
      Number(first.lossType === null) - Number(second.lossType === null) ||
      compareSeverity(first.problems[0], second.problems[0]) ||
      (second.dailyLossDollars ?? 0) - (first.dailyLossDollars ?? 0),
  );
}

/**
 * Totals the causes. `lostDollars` equals `getOutageLoss` of the fleet.
 * @param {Cause[]} causes
 * @returns {{ machineCount: number, lostDollars: number | null, unsoldDollars: number | null }}
 */
export function summarizeCauses(causes) {
  const sumLosses = (lossType) =>
    sumEstimates(
      causes.filter((cause) => cause.lossType === lossType).map((cause) => cause.dailyLossDollars),
    );
  return {
    machineCount: new Set(causes.flatMap((cause) => cause.machines)).size,
    lostDollars: sumLosses('lost'),
    unsoldDollars: sumLosses('unsold'),
  };
}

function listMachineCauses(machine, problems) {
  const findProblem = (kind) => problems.find((problem) => problem.kind === kind);
  const isDiskTheCause = findProblem('idle')?.details.diskRentableGb !== undefined;
  const unrentableProblems = [...UNRENTABLE_KINDS, ...(isDiskTheCause ? ['low_disk'] : [])]
    .map(findProblem)
    // An error that is only a warning does not take the machine off the market.
    .filter((problem) => problem && !(problem.kind === 'error' && problem.severity === 'warning'));
  const causes = problems
    .filter((problem) => !unrentableProblems.includes(problem))
    .map((problem) => createCause(machine, [problem], getDowntimeLoss(machine, problem)));
  if (unrentableProblems.length === 0) return causes;
  const loss = getUnrentableLoss(machine, findProblem('gpu_missing'));
  return [createCause(machine, unrentableProblems, loss), ...causes];
}

function createCause(machine, problems, loss) {
  const key = getProblemKey(problems[0]);
  return { key, problems, machines: [machine], lossType: null, dailyLossDollars: null, ...loss };
}

function getDowntimeLoss(machine, { kind }) {
  if (kind !== 'offline') return null;
  return { lossType: 'lost', dailyLossDollars: getOutageLoss([machine]) };
}

// Rented GPUs are paid for whatever else is wrong, and an outage already counts the whole machine.
function getUnrentableLoss(machine, missingGpuProblem) {
  const { expectedGpuCount = 0, gpuCount = 0 } = missingGpuProblem?.details ?? {};
  const unsoldGpuCount = countFreeGpus(machine) + expectedGpuCount - gpuCount;
  if (machine.status === 'offline' || unsoldGpuCount === 0) return null;
  return { lossType: 'unsold', dailyLossDollars: getUnsoldLoss(machine, unsoldGpuCount) };
}

function mergeSiteOutages(causes, machines, sites) {
  const causesByKey = new Map(causes.map((cause) => [cause.key, cause]));
  // A machine that left the list while it was online says nothing about its site.
  const offlineTimes = machines
    .filter(({ status, absentSince }) => status === 'offline' || !absentSince)
    .map(({ id, status, lastSeenAt }) => ({
      id,
      offlineSince: status === 'offline' ? lastSeenAt : null,
    }));
  for (const { siteId, siteName, machineIds, since } of findSiteOutages(sites, offlineTimes)) {
    const keys = machineIds.map((machineId) => getProblemKey({ machineId, kind: 'offline' }));
    const memberCauses = keys.map((key) => causesByKey.get(key));
    const members = memberCauses.flatMap((cause) => cause.machines);
    keys.forEach((key) => causesByKey.delete(key));
    causesByKey.set(`site:${siteId}`, {
      key: `site:${siteId}`,
      problems: memberCauses.flatMap((cause) => cause.problems),
      machines: members,
      site: { name: siteName, machineIds, since },
      lossType: 'lost',
      dailyLossDollars: getOutageLoss(members),
    });
  }
  return [...causesByKey.values()];
}
