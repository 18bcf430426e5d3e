import { listCauses } from '@/domain/attention/causes';
import { describeProblem } from '@/domain/attention/describeProblem';
import { getOutageLoss } from '@/domain/attention/loss';
import { listProblems } from '@/domain/attention/problems';
import { summarizeFleet } from '@/domain/fleet/fleet';

/**
 * An entry of Needs attention, with the values that order it.
 * @typedef {object} WidgetProblem
 * @property {string} kind
 * @property {string} subject The name of the machine or of its site.
 * @property {string} predicate
 * @property {boolean} isCritical
 * @property {number | null} dailyLossDollars Null without a loss, and 0 if its amount is unknown.
 */

/**
 * @typedef {object} OverviewMachine
 * @property {string} id
 * @property {string} name
 * @property {'online' | 'offline' | 'missing' | 'unknown'} availability
 * @property {number} gpuCount
 * @property {number} rentedGpuCount
 * @property {number} freeGpuCount
 * @property {{ since: string | null, dailyLossDollars: number }} [outage]
 * @property {WidgetProblem} [problem] Its worst.
 */

/**
 * The input of the fleet widget. It lists machines instead of totals, because the iOS extension
 * compares them with its own machine list, and a plan can expire between two snapshots.
 * @typedef {object} WidgetOverview
 * @property {string} checkedAt The time of the oldest input of the problems.
 * @property {OverviewMachine[]} machines Every live machine, in the user's order.
 * @property {{ name: string, machineIds: string[] }[]} sites
 */

/**
 * Builds the overview with the rules of Fleet's summary and Needs attention.
 * @param {Omit<Parameters<typeof listProblems>[0], 'serverProblems'> & {
 *   fetchedAt: string,
 *   sites: import('@/domain/sites/sites').Site[],
 *   problemList?: import('@/services/api').components['schemas']['ProblemList'],
 * }} inputs `machines` are the live ones.
 * @returns {WidgetOverview}
 */
export function buildOverview({ fetchedAt, sites, problemList, ...inputs }) {
  const { machines, currentTime } = inputs;
  const problems = listProblems({ ...inputs, serverProblems: problemList?.problems });
  const problemsByMachineId = new Map(
    // Reversed, so that a machine's worst cause overwrites its others.
    listCauses({ problems, machines, sites })
      .reverse()
      .flatMap((cause) => {
        const problem = buildProblem(cause, currentTime);
        return cause.machines.map(({ id }) => [id, problem]);
      }),
  );
  const isProblemListOlder = Date.parse(problemList?.checkedAt) < Date.parse(fetchedAt);
  return {
    checkedAt: isProblemListOlder ? new Date(problemList.checkedAt).toISOString() : fetchedAt,
    machines: machines.map((machine) => buildMachine(machine, problemsByMachineId.get(machine.id))),
    sites: sites.map(({ name, machineIds }) => ({ name, machineIds })),
  };
}

function buildProblem({ problems, machines, site, lossType, dailyLossDollars }, currentTime) {
  const [problem] = problems;
  const [machine] = machines;
  return {
    kind: problem.kind,
    subject: (site ?? machine).name,
    // `fleet` affects only the advice, which a widget omits.
    predicate: describeProblem(problem, { machine, fleet: [], currentTime }).predicate,
    isCritical: problem.severity === 'critical',
    dailyLossDollars: lossType === null ? null : (dailyLossDollars ?? 0),
  };
}

function buildMachine(machine, problem) {
  const { gpuCounts, totalGpuCount } = summarizeFleet([machine]);
  const availability = getAvailability(machine);
  return {
    id: machine.id,
    name: machine.name,
    availability,
    gpuCount: totalGpuCount,
    rentedGpuCount: gpuCounts.rented,
    freeGpuCount: gpuCounts.free,
    ...(availability === 'offline' && {
      outage: { since: machine.lastSeenAt, dailyLossDollars: getOutageLoss([machine]) ?? 0 },
    }),
    ...(problem && { problem }),
  };
}

function getAvailability({ status, absentSince }) {
  if (status === 'offline') return 'offline';
  if (absentSince) return 'missing';
  return status === null ? 'unknown' : 'online';
}
