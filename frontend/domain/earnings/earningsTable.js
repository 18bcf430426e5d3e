/**
 * @import { Amounts } from './earnings'
 * @import { Report } from './report'
 */
import { groupMachinesBySite } from '@/domain/sites/sites';
import { sumColumns } from './earnings';
import { getChangePercent } from './periods';

/**
 * A machine or a site. `machineIds` has one id for a machine.
 * @typedef {Amounts & { key: string, name: string, machineIds: string[] }} TableRow
 */

/**
 * Lists a report's machines with their names. One that `fleet` does not list is labelled by id.
 * @param {Report} report
 * @param {{ id: string, name: string }[]} fleet
 * @returns {TableRow[]}
 */
export function listMachineRows(report, fleet) {
  const namesById = new Map(fleet.map((machine) => [machine.id, machine.name]));
  return report.byMachine.map(({ machineId, ...amounts }) => ({
    ...amounts,
    key: machineId,
    name: namesById.get(machineId) ?? `Machine #${machineId}`,
    machineIds: [machineId],
  }));
}

/**
 * Reports whether totals by site are offered. With one site or none they would add nothing.
 * @param {import('@/domain/sites/sites').Site[]} sites
 * @returns {boolean}
 */
export function canTotalBySite(sites) {
  return sites.length > 1;
}

/**
 * Totals a report by site, by descending total. The rows add up to the report's totals.
 * @param {Report} report
 * @param {import('@/domain/sites/sites').Site[]} sites
 * @returns {TableRow[]}
 */
export function listSiteRows(report, sites) {
  return groupMachinesBySite(sites, report.byMachine, (row) => row.machineId)
    .map(({ site, name, machines }) => ({
      ...sumColumns(machines),
      key: site?.id ?? '',
      name,
      machineIds: machines.map((row) => row.machineId),
    }))
    .sort((first, second) => second.total - first.total);
}

/**
 * Returns the change of each row between the two reports of a comparison.
 * @param {{ current: Report, previous: Report }} comparison
 * @param {(report: Report) => TableRow[]} listRows
 * @returns {Map<string, number | null>} Percentages by row key.
 */
export function getChangesByKey({ current, previous }, listRows) {
  const totalsByKey = new Map(listRows(current).map(({ key, total }) => [key, total]));
  return new Map(
    listRows(previous).map(({ key, total }) => [
      key,
      getChangePercent(totalsByKey.get(key) ?? '0', total),
    ]),
  );
}
