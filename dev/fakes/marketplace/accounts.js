/** @import { EarningsRow } from '../../../frontend/demo/sampleData/earnings.js' */
import { generateEarningsRows } from '../../../frontend/demo/sampleData/earnings.js';
import { SAMPLE_MACHINE_ROWS } from '../../../frontend/demo/sampleData/machineRows.js';
import { TEST_KEYS } from '../testKeys.js';
import { generateMachineRows, IRREGULAR_MACHINE_ROWS, NEW_MACHINE_ROW } from './machineRows.js';
import { TWO_SITE_ROWS } from './twoSiteRows.js';

/**
 * @typedef {object} AccountOptions
 * @property {string} apiKey
 * @property {object[]} [machines] Raw rows; see `buildMachineRow`.
 * @property {('machine_read' | 'billing_read')[]} [permissions] Both by default.
 * @property {boolean} [requiresTwoFactor]
 * @property {EarningsRow[] | ((range: object) => EarningsRow[])} [earnings] By default, generated
 *   around each machine's `earn_day`. A function takes the argument of `generateEarningsRows`.
 * @property {number} [balance] By default, the earnings since the last Friday.
 * @property {object[]} [invoices] Raw rows. By default, weekly payouts of the earnings.
 */

const DELETED_MACHINE_ROW = { id: 40999, earn_day: 9.4 };

// One machine has a service-level rental, whose income is corrected downwards once a week.
function moveIncomeToServiceLevel({ gpu_earn: income, ...row }) {
  return { ...row, gpu_earn: 0, sla_earn: row.day % 7 === 0 ? -3.75 : income };
}

// Adds a deleted machine and omits one day in nine.
function generateIrregularEarningsRows({ machineRows, ...range }) {
  return generateEarningsRows({ ...range, machineRows: [...machineRows, DELETED_MACHINE_ROW] })
    .filter((row) => row.day % 9 !== 0)
    .map((row) =>
      row.machine_id === IRREGULAR_MACHINE_ROWS[0].id ? moveIncomeToServiceLevel(row) : row,
    );
}

/** @type {AccountOptions[]} */
export const BUILT_IN_ACCOUNTS = [
  { apiKey: TEST_KEYS.fleet, machines: SAMPLE_MACHINE_ROWS },
  {
    apiKey: TEST_KEYS.quirks,
    machines: IRREGULAR_MACHINE_ROWS,
    earnings: generateIrregularEarningsRows,
  },
  { apiKey: TEST_KEYS.empty },
  { apiKey: TEST_KEYS.noBilling, machines: SAMPLE_MACHINE_ROWS, permissions: ['machine_read'] },
  { apiKey: TEST_KEYS.noMachineRead, permissions: ['billing_read'] },
  { apiKey: TEST_KEYS.twoFactor, requiresTwoFactor: true },
  { apiKey: TEST_KEYS.sites, machines: TWO_SITE_ROWS },
  { apiKey: TEST_KEYS.large, machines: generateMachineRows({ machineCount: 600 }) },
  { apiKey: TEST_KEYS.new, machines: [NEW_MACHINE_ROW], earnings: [] },
];
