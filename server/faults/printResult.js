/**
 * @import { Comparison } from './comparePushes.js'
 * @import { Report } from './listReports.js'
 */

const MAX_EXAMPLE_COUNT = 5;
const MISMATCH_LABELS = {
  lost: 'lost',
  false: 'false',
  duplicate: 'repeated with a different collapse id',
  outOfOrder: 'delivered after a later push',
  wrongLastState: 'wrong last state on a phone',
};

const printRow = (label, value) => console.log(`  ${label.padEnd(44)}${`${value}`.padStart(6)}`);

/**
 * Prints the fault counts and the comparison, with examples of each mismatch.
 * @param {object} result
 * @param {Record<string, number>} result.faultCounts
 * @param {Report[]} result.reports
 * @param {Comparison[]} result.comparisons One for each phone.
 * @param {number} result.deliveryCount
 * @param {number} result.abnormalExitCount
 * @returns {boolean} Whether the run passed.
 */
export function printResult({
  faultCounts,
  reports,
  comparisons,
  deliveryCount,
  abnormalExitCount,
}) {
  const listItems = (name) => comparisons.flatMap((comparison) => comparison[name]);

  console.log('\nFaults');
  for (const name of Object.keys(faultCounts).sort()) printRow(name, faultCounts[name]);

  console.log('\nServer');
  printRow('reports served', reports.length);
  printRow('reports in doubt', reports.filter(({ isInDoubt }) => isInDoubt).length);
  printRow('pushes delivered', deliveryCount);
  printRow('abnormal worker exits', abnormalExitCount);

  console.log(`\nAlerts on ${comparisons.length} phones`);
  printRow('required', listItems('expected').length);
  for (const [name, label] of Object.entries(MISMATCH_LABELS)) {
    printRow(label, listItems(name).length);
    for (const item of listItems(name).slice(0, MAX_EXAMPLE_COUNT))
      console.log(`    ${JSON.stringify(item)}`);
  }

  const mismatchCount = Object.keys(MISMATCH_LABELS).flatMap(listItems).length;
  const isPassed =
    mismatchCount === 0 && abnormalExitCount === 0 && listItems('expected').length > 0;
  console.log(`\n${isPassed ? 'PASSED' : 'FAILED'} in ${Math.round(process.uptime())} s`);
  return isPassed;
}
