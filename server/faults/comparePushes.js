/**
 * @import { Report } from './listReports.js'
 * @import { Delivery } from './startPushEndpoints.js'
 */
import { checkMachineClaims } from './checkMachineClaims.js';
import { parseClaims } from './parseClaims.js';

const NOTICE_KINDS = ['status_unknown', 'status_recovered'];

/** @typedef {ReturnType<typeof checkMachineClaims>} Comparison */

/**
 * Compares the pushes of one phone with the reports of its key.
 * @param {Report[]} reports The first is the baseline.
 * @param {Delivery[]} deliveries In the order of delivery.
 * @param {{ machineId: string, until: string }[]} [mutes]
 * @returns {Comparison}
 */
export function comparePushes(reports, deliveries, mutes = []) {
  const machineIds = reports[0].fleet.map(({ id }) => id);
  const claims = deliveries.flatMap((delivery) => parseClaims(delivery, machineIds));
  const results = machineIds.map((id, index) => {
    const mute = mutes.find(({ machineId }) => machineId === `${id}`);
    return checkMachineClaims({
      reports: reports.map(({ fleet, ...report }) => ({ ...report, machine: fleet[index] })),
      claims: claims.filter(({ machineId }) => machineId === id),
      mutedUntilMs: mute && Date.parse(mute.until),
    });
  });
  const comparison = Object.fromEntries(
    Object.keys(results[0]).map((name) => [name, results.flatMap((result) => result[name])]),
  );

  const notices = claims.filter(({ machineId }) => machineId === undefined);
  comparison.false.push(...notices.filter(({ kind }) => !NOTICE_KINDS.includes(kind)));
  if (notices.at(-1)?.kind === 'status_unknown') comparison.wrongLastState.push(notices.at(-1));
  return comparison;
}
