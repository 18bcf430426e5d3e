import { within } from '@testing-library/react-native';
import Papa from 'papaparse';
import { generateEarningsRows } from '@/demo/sampleData/earnings';
import { getDateOfDay } from '@/domain/app/dayRange';
import { TWO_SITE_ROWS } from '../../dev/fakes/marketplace/twoSiteRows';
import { press } from '../support/app/driver';
import {
  advanceRequests,
  getHtmlTotals,
  getSection,
  launchWithEarnings,
  openDashboard,
  selectPeriod,
} from '../support/app/earnings';
import { buildRange } from '../support/app/reports';
import { addSuggestedSites } from '../support/app/sites';

const COLUMN_FIELDS = [['gpu_earn', 'sla_earn'], ['sto_earn'], ['bwu_earn', 'bwd_earn']];
const MICRODOLLARS_PER_CENT = 10_000;
const OCTOBER_ROWS = generateEarningsRows({
  machineRows: TWO_SITE_ROWS,
  ...buildRange('2026-10-01', '2026-10-31'),
  currentTime: new Date('2026-11-01'),
}).map((row) => ({ ...row, sla_earn: row.day % 5 === 0 ? 1.234567 : 0 }));

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const parseCents = (text) => Number(text.replace(/[$,.]/g, ''));

// Integer microdollars, so that the expected amounts do not depend on the app's money code.
function sumExactCents(rows, fieldNames = COLUMN_FIELDS.flat()) {
  const amounts = rows.flatMap((row) => fieldNames.map((name) => Math.round(row[name] * 1e6)));
  return sumValues(amounts) / MICRODOLLARS_PER_CENT;
}

/** Asserts that GPU, storage, bandwidth and total are near the exact sums of `rows`. */
function expectAmounts(amountTexts, rows, toleranceCents) {
  const exactCents = [...COLUMN_FIELDS, undefined].map((names) => sumExactCents(rows, names));
  const errors = exactCents.map((cents, index) => Math.abs(parseCents(amountTexts[index]) - cents));
  expect(Math.max(...errors)).toBeLessThan(toleranceCents);
}

/** Asserts every row of a CSV against the marketplace's rows that `isInRow` selects. */
function expectCsvRows({ text }, { rowCount, isInRow, toleranceCents = 1 }) {
  const csvRows = Papa.parse(text, { skipEmptyLines: true }).data.slice(1, -1);
  expect(csvRows).toHaveLength(rowCount);
  for (const cells of csvRows) {
    const rows = OCTOBER_ROWS.filter((row) => isInRow(row, cells));
    expectAmounts(cells.slice(-4), rows, toleranceCents);
  }
}

test("a closed month has the marketplace's amounts on screen and in every file", async () => {
  const account = { machines: TWO_SITE_ROWS, earnings: OCTOBER_ROWS };
  const { documents } = await launchWithEarnings(account);
  await addSuggestedSites();
  await openDashboard();
  await selectPeriod('Month');
  await press('Previous month');
  await advanceRequests(2);
  const totalRow = within(getSection('total-row'));
  const [total, ...components] = totalRow.getAllByText(/\$/).map(({ children }) => children.at(-1));
  await press('Export statement');
  await advanceRequests(2);

  for (const name of ['PDF', 'CSV', 'CSV by day', 'CSV by site']) await press(`Share ${name}`);

  const [pdf, machineCsv, dailyCsv, siteCsv] = documents.getSharedFiles();
  const totals = [...components, total];
  expect(parseCents(total)).toBe(Math.round(sumExactCents(OCTOBER_ROWS)));
  expectAmounts(totals, OCTOBER_ROWS, 1);
  expect(getHtmlTotals(pdf.html)).toEqual(totals);
  for (const { text } of [machineCsv, dailyCsv, siteCsv]) {
    expect(text.trim().split(',').slice(-4).map(parseCents)).toEqual(totals.map(parseCents));
  }
  expectCsvRows(machineCsv, { rowCount: 25, isInRow: (row, [, id]) => `${row.machine_id}` === id });
  expectCsvRows(dailyCsv, {
    rowCount: 31,
    isInRow: (row, [date]) => getDateOfDay(row.day) === date,
  });
  // A site is the sum of its machines' allocated cents, so that it matches the CSV by machine.
  expectCsvRows(siteCsv, {
    rowCount: 2,
    isInRow: (row, [name]) => (row.machine_id < 62_000 ? 'Berlin' : 'Helsinki') === name,
    toleranceCents: 3,
  });
});
