import fc from 'fast-check';
import Papa from 'papaparse';
import { formatMoney } from '@/domain/app/formatNumber';
import { listMachineRows, listSiteRows } from '@/domain/earnings/earningsTable';
import { buildRange, buildReport } from '../../../tests/support/app/reports';
import { buildDailyCsv, buildMachineCsv, buildSiteCsv } from './statementCsv';
import { buildStatementHtml } from './statementHtml';

const RANGE = buildRange('2026-11-01', '2026-11-18');
const GENERATED_AT = new Date('2026-11-18T14:05:00Z');
const SITES = [{ id: 'a', name: '=Berlin', machineIds: ['1', '3'] }];
const NO_BUSINESS = { name: '', address: '', taxNumber: '' };

function buildStatement(machines, { fetchedAt, ...overrides } = {}) {
  const fleet = machines.map((machine, index) => ({ name: 'rig', ...machine, id: `${index + 1}` }));
  const entries = fleet.map((machine) => ({ gpu: '10', ...machine, machineId: machine.id }));
  const report = buildReport(RANGE, entries, fetchedAt);
  return {
    report,
    machineRows: listMachineRows(report, fleet),
    siteRows: listSiteRows(report, SITES),
    payoutList: null,
    business: NO_BUSINESS,
    ...overrides,
  };
}

const buildHtml = (...statementArguments) =>
  buildStatementHtml(buildStatement(...statementArguments), GENERATED_AT);
const parseCsv = (statement, buildCsv = buildMachineCsv) =>
  Papa.parse(buildCsv(statement), { skipEmptyLines: true }).data;
const parseCents = (text) => Number(text.replace(/[$,.]/g, ''));
const sumCents = (values) => values.reduce((sum, value) => sum + value, 0);

function parseHtmlAmounts(html) {
  const rows = [...html.matchAll(/<tr[^]*?<\/tr>/g)].map(([row]) => [
    ...row.matchAll(/<td>(-?\$[\d,.]+)<\/td>/g),
  ]);
  return rows
    .filter((cells) => cells.length > 0)
    .map((cells) => cells.map(([, text]) => parseCents(text)));
}

describe('for any report', () => {
  const buildAmountArbitrary = (min) =>
    fc.integer({ min, max: 2e9 }).map((value) => (value / 1e4).toFixed(4));
  const amount = buildAmountArbitrary(0);
  const machine = fc.record({
    dayNumber: fc.integer({ min: RANGE.startDay, max: RANGE.endDay }),
    name: fc.string({ unit: 'grapheme', minLength: 1 }),
    gpu: amount,
    storage: amount,
    upload: amount,
    download: amount,
    serviceLevel: fc.oneof(fc.constant('0'), buildAmountArbitrary(-2e9)),
  });
  const statements = fc
    .array(machine, { maxLength: 60, size: 'max' })
    .map((machines) => buildStatement(machines));
  const assertProperty = (predicate) =>
    fc.assert(fc.property(statements, predicate), { seed: 5, numRuns: 30 });
  const listAmountGrids = (statement) => [
    parseHtmlAmounts(buildStatementHtml(statement, GENERATED_AT)),
    ...[buildMachineCsv, buildDailyCsv, buildSiteCsv].map((buildCsv) =>
      parseCsv(statement, buildCsv)
        .slice(1)
        .map((cells) => cells.slice(-4).map(parseCents)),
    ),
  ];

  test('the dashboard, the PDF and each CSV have the same totals', () => {
    assertProperty((statement) => {
      const { gpu, storage, bandwidth, total } = statement.report.totals;
      const dashboardCents = [gpu, storage, bandwidth, total].map((value) =>
        parseCents(formatMoney(value)),
      );
      for (const grid of listAmountGrids(statement)) {
        expect(grid.at(-1)).toEqual(dashboardCents);
      }
    });
  });

  test('every row of the PDF and each CSV adds up', () => {
    assertProperty((statement) => {
      const rows = listAmountGrids(statement).flat();
      expect(rows.map((row) => sumCents(row.slice(0, -1)))).toEqual(rows.map((row) => row.at(-1)));
    });
  });

  test('every column of the PDF and each CSV adds up', () => {
    assertProperty((statement) => {
      for (const grid of listAmountGrids(statement)) {
        const sums = grid[0].map((_, column) =>
          sumCents(grid.slice(0, -1).map((row) => row[column])),
        );
        expect(sums).toEqual(grid.at(-1));
      }
    });
  });
});

describe('CSV', () => {
  test("by day has the statement's total when the marketplace's days and machines differ", () => {
    const statement = buildStatement([{ gpu: '10.01', storage: '0.50' }]);
    statement.report.byDay = buildReport(RANGE, [{ gpu: '10.03', storage: '0.49' }]).byDay;

    expect(parseCsv(statement, buildDailyCsv).slice(-2)).toEqual([
      ['Rounding difference', '-0.02', '0.01', '0.00', '-0.01'],
      ['Total', '10.01', '0.50', '0.00', '10.51'],
    ]);
  });

  test.each(['=1+1', '+1', '-5.00', '@SUM(A1)', ' =1', '\t=1', '=1\n+2'])(
    'the name %j stays text',
    (name) => {
      expect(parseCsv(buildStatement([{ name }]))[1][0]).toBe(`'${name}`);
    },
  );

  test.each(['rig-1', 'Zoë, "Café"', 'a;=1'])('the name %j is unchanged', (name) => {
    expect(parseCsv(buildStatement([{ name }]))[1][0]).toBe(name);
  });

  test('the file by site has a row per site, with its name as text', () => {
    expect(parseCsv(buildStatement([{}, {}, {}]), buildSiteCsv).slice(1)).toEqual([
      ["'=Berlin", '2', '2026-11-01', '2026-11-18', '20.00', '0.00', '0.00', '20.00'],
      ['No site', '1', '2026-11-01', '2026-11-18', '10.00', '0.00', '0.00', '10.00'],
      ['Total', '3', '2026-11-01', '2026-11-18', '30.00', '0.00', '0.00', '30.00'],
    ]);
  });

  test('the file has a byte order mark, the period, and negative amounts as numbers', () => {
    const csv = buildMachineCsv(buildStatement([{ serviceLevel: '-12.5' }]));

    expect(csv.split('\r\n')).toEqual([
      '\uFEFF"Machine",Machine ID,From (UTC),To (UTC),GPU (USD),Storage (USD),Bandwidth (USD),Total (USD)',
      '"rig",1,2026-11-01,2026-11-18,-2.50,0.00,0.00,-2.50',
      '"Total",,2026-11-01,2026-11-18,-2.50,0.00,0.00,-2.50',
      '',
    ]);
  });
});

describe('PDF', () => {
  test('it states the period and the generation time', () => {
    expect(buildHtml([{}])).toMatch(/Nov 1 – Nov 18, 2026[^]*Nov 18, 2026, 14:05 UTC/);
  });

  test.each(Object.keys(NO_BUSINESS))('the business field %s is escaped', (fieldName) => {
    const business = { ...NO_BUSINESS, [fieldName]: '<i>A & B' };

    expect(buildHtml([{}], { business })).toContain('&lt;i&gt;A &amp; B');
  });

  test('a machine name is escaped', () => {
    expect(buildHtml([{ name: '<img src=x> & "b"' }])).toContain(
      '&lt;img src=x&gt; &amp; &quot;b&quot;',
    );
  });

  test.each([
    [0, 1],
    [19, 1],
    [20, 2],
    [600, 23],
  ])('%i machines take %i pages, each with the table header', (machineCount, pageCount) => {
    expect(buildHtml(Array(machineCount).fill({})).match(/<thead>/g)).toHaveLength(pageCount);
  });

  test.each([
    ['2026-11-18T23:59:59Z', true],
    ['2026-11-19T00:00:00Z', false],
  ])('for amounts fetched at %s, the note on an incomplete day is %s', (fetchedAt, expected) => {
    expect(buildHtml([{}], { fetchedAt }).includes('had not ended')).toBe(expected);
  });
});
