/**
 * @import { Machine } from '@rackyield/core'
 * @import { Site } from '@/domain/sites/sites'
 * @import { CostsState } from './costs'
 * @import { Samples } from './occupancy'
 * @import { Period, ProfitBreakdown } from './profit'
 */
import { isZeroAmount, sumRoundedMoney } from '@/domain/earnings/earnings';
import { groupMachinesBySite } from '@/domain/sites/sites';
import { getCosts } from './costs';
import { summarizeSamples } from './occupancy';
import { computeBreakdown, findFirstChargedDay, measurePeriod } from './profit';

/** @typedef {Pick<Machine, 'id' | 'name' | 'gpuCount' | 'pricePerHour'>} ProfitMachine */
/** @typedef {ProfitBreakdown & { id: string, name: string, sampleCount: number }} ProfitRow */

/**
 * @typedef {object} FleetProfit
 * @property {ProfitRow[]} rows Lowest net first.
 * @property {ProfitBreakdown | null} totals Null without rows.
 * @property {(ProfitBreakdown & { name: string })[]} siteTotals Empty unless
 *   the rows form at least two groups.
 * @property {number} sampleCount
 * @property {ProfitMachine[]} machinesWithoutCosts
 * @property {number} unsampledCount Machines that have costs and no occupancy, or that joined the
 *   fleet after the period.
 * @property {number} removedCount Machines that have earnings and are no longer in the fleet.
 */

function sumBreakdowns(rows) {
  const sumField = (field) => sumRoundedMoney(rows.map((row) => row[field]));
  return Object.fromEntries(
    ['earnings', 'electricity', 'fixed', 'net'].map((field) => [field, sumField(field)]),
  );
}

function sumBySite(sites, rows) {
  const groups = groupMachinesBySite(sites, rows);
  if (groups.length < 2) return [];
  return groups.map(({ name, machines }) => ({
    name,
    ...sumBreakdowns(machines),
  }));
}

/**
 * Estimates each machine's profit over the period of `report`. A machine without costs or occupancy
 * is excluded together with its earnings.
 * @param {object} inputs
 * @param {ProfitMachine[]} inputs.machines
 * @param {CostsState} inputs.costsState
 * @param {Site[]} inputs.sites
 * @param {Period & { byMachine: { machineId: string, total: string }[] }} inputs.report
 * @param {Samples} inputs.samples
 * @returns {FleetProfit}
 */
export function estimateFleetProfit({ machines, costsState, sites, report, samples }) {
  const earningsById = new Map(report.byMachine.map((row) => [row.machineId, row.total]));
  const fullDuration = measurePeriod(report);
  const rows = [];
  const machinesWithoutCosts = [];
  for (const machine of machines) {
    const { id, name } = machine;
    const costs = getCosts(costsState, sites, id);
    if (costs === null) machinesWithoutCosts.push(machine);
    const occupancy = costs && summarizeSamples(samples, id, report);
    if (!occupancy) continue;
    // The marketplace can omit a machine that earned nothing.
    const earnings = earningsById.get(id) ?? '0';
    const { joinDay, ratio: occupancyRatio, sampleCount } = occupancy;
    const startDay = findFirstChargedDay({ machine, period: report, joinDay, earnings });
    if (startDay > report.endDay) continue;
    const duration =
      startDay === report.startDay ? fullDuration : measurePeriod({ ...report, startDay });
    rows.push({
      id,
      name,
      sampleCount,
      ...computeBreakdown({ earnings, costs, occupancyRatio, duration }),
    });
  }
  rows.sort((first, second) => Number(first.net) - Number(second.net));
  const fleetIds = new Set(machines.map(({ id }) => id));
  const removedRows = report.byMachine.filter(
    ({ machineId, total }) => !fleetIds.has(machineId) && !isZeroAmount(total),
  );
  return {
    rows,
    totals: rows.length === 0 ? null : sumBreakdowns(rows),
    siteTotals: sumBySite(sites, rows),
    sampleCount: rows.reduce((count, row) => count + row.sampleCount, 0),
    machinesWithoutCosts,
    unsampledCount: machines.length - rows.length - machinesWithoutCosts.length,
    removedCount: removedRows.length,
  };
}
