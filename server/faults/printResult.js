/**
 * @import { Comparison } from './comparePushes.js'
 * @import { Report } from './listReports.js'
 */

const MAX_EXAMPLE_COUNT = 5;
const MISMATCH_LABELS = {
  lostPushes: 'lost',
  falsePushes: 'false',
  duplicatePushes: 'repeats with a different collapse id',
};

const printRow = (label, value) => console.log(`  ${label.padEnd(40)}${`${value}`.padStart(6)}`);

/**
 * Prints the fault counts and the comparison, with examples of each mismatch.
 * @param {object} result
 * @param {Record<string, number>} result.faultCounts
 * @param {Report[]} result.reports
 * @param {Comparison[]} result.comparisons
 * @param {number} result.abnormalExitCount
 * @param {boolean} result.isDrained
 * @returns {boolean} Whether the run passed.
 */
export function printResult({ faultCounts, reports, comparisons, abnormalExitCount, isDrained }) {
  const sumProperty = (name) => comparisons.reduce((sum, comparison) => sum + comparison[name], 0);

  console.log('\nFaults');
  for (const name of Object.keys(faultCounts).sort()) printRow(name, faultCounts[name]);

  console.log('\nReports');
  printRow('served', reports.length);
  printRow('in doubt', reports.filter(({ isInDoubt }) => isInDoubt).length);
  printRow('in doubt and assumed unsaved', sumProperty('unsavedReportCount'));

  console.log('\nPushes');
  printRow('expected', sumProperty('expectedCount'));
  printRow('repeats with the same collapse id', sumProperty('repeatCount'));
  let mismatchCount = 0;
  for (const [name, label] of Object.entries(MISMATCH_LABELS)) {
    const signatures = comparisons.flatMap((comparison) => comparison[name]);
    mismatchCount += signatures.length;
    printRow(label, signatures.length);
    for (const signature of signatures.slice(0, MAX_EXAMPLE_COUNT)) console.log(`    ${signature}`);
  }

  console.log('\nServer');
  printRow('abnormal worker exits', abnormalExitCount);
  printRow('polling resumed and queue drained', isDrained ? 'yes' : 'no');

  const isPassed =
    mismatchCount === 0 && abnormalExitCount === 0 && isDrained && sumProperty('expectedCount') > 0;
  console.log(`\n${isPassed ? 'PASSED' : 'FAILED'} in ${Math.round(process.uptime())} s`);
  return isPassed;
}
