/**
 * @import { GpuMarket, Problem } from '@rackyield/core'
 * @import { FleetMachine } from '@/domain/fleet/fleet'
 */
import { ALERT_KINDS, createMachineHistory, findMachineProblems } from '@rackyield/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { groupByKey, reuseUnchangedItems } from '@/domain/app/collections';
import { getLiveMachines } from '@/domain/fleet/fleet';
import { findGpuMarket } from '@/domain/market/market';

/**
 * @typedef {object} ProblemInputs
 * @property {FleetMachine[] | null} machines
 * @property {number} tempThresholdC
 * @property {Problem[]} [serverProblems] From `GET /problems`.
 * @property {GpuMarket[]} [markets]
 * @property {Record<string, string>} [readReportTimes] By machine id, the `since` of the last
 *   `reported` problem that the user has read.
 */

/**
 * Lists the live machines' problems in fleet order, each machine's most severe first.
 * @param {ProblemInputs & { currentTime: Date }} inputs
 * @returns {Problem[]}
 */
export function listProblems(inputs) {
  const { serverProblems = [], markets = [], readReportTimes = {} } = inputs;
  const { machines, tempThresholdC, currentTime } = inputs;
  const serverProblemsByMachineId = groupByKey(serverProblems, (problem) => problem.machineId);
  const marketsByGpuName = new Map();

  function getMarket(gpuName) {
    if (!marketsByGpuName.has(gpuName)) {
      marketsByGpuName.set(gpuName, findGpuMarket(markets, gpuName));
    }
    return marketsByGpuName.get(gpuName);
  }

  function findProblems(machine) {
    if (machine.absentSince && machine.status !== 'offline') return [createMissingProblem(machine)];
    const trackedProblems = serverProblemsByMachineId.get(machine.id) ?? [];
    const history = createMachineHistory(trackedProblems);
    const market = getMarket(machine.gpuName);
    return [
      ...findMachineProblems({ machine, currentTime, tempThresholdC, history, market }),
      // The server is deployed ahead of the installed apps, so it can find a kind that is new.
      ...trackedProblems.filter(({ kind }) => !(kind in ALERT_KINDS)),
    ];
  }

  const isReadReport = ({ kind, machineId, since }) =>
    kind === 'reported' && readReportTimes[machineId] === since;
  return getLiveMachines(machines)
    .flatMap(findProblems)
    .filter((problem) => !isReadReport(problem));
}

/**
 * Creates a memoised `listProblems`. It evaluates the rules once per fetch or change of input, and
 * reuses each unchanged problem and an unchanged list.
 * @param {{ now: () => Date }} clock
 * @returns {(inputs: ProblemInputs & { fetchedAt: string | null }) => Problem[]}
 */
export function createProblemSelector(clock) {
  let lastInputs = {};
  let problems = [];
  return (inputs) => {
    if (Object.keys(inputs).some((name) => inputs[name] !== lastInputs[name])) {
      lastInputs = inputs;
      const nextProblems = listProblems({ ...inputs, currentTime: clock.now() });
      problems = reuseUnchangedItems(problems, nextProblems, {
        getKey: getProblemKey,
        reuseItem: replaceEqualDeep,
      });
    }
    return problems;
  };
}

/**
 * Returns a key that identifies a problem within the fleet.
 * @param {Problem} problem
 * @returns {string}
 */
export function getProblemKey({ machineId, kind }) {
  return `${machineId}:${kind}`;
}

function createMissingProblem({ id, absentSince }) {
  return { machineId: id, kind: 'missing', severity: 'critical', since: absentSince, details: {} };
}
