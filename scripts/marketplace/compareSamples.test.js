import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { buildMachineRow, ENDPOINT_NAMES } from '../../dev/fakes/createFakeMarketplace.js';
import { TEST_KEYS } from '../../dev/fakes/testKeys.js';
import { ASSUMPTION_CHECKS, MANUAL_CHECKS } from './assumptions.js';
import { compareSamples } from './compareSamples.js';
import { startMarketplace } from './testSupport.js';

const API_KEY = TEST_KEYS.fleet;
const ROW = buildMachineRow({
  id: 70707,
  hostname: 'private-hostname',
  geolocation: 'Private Region, NO',
  slots: 'DDRx',
  max_disk_space: 1759,
  alloc_disk_space: 249,
  disk_space: 1334,
  listed_min_gpu_count: 1,
  duration: 604_800,
  end_date: 1_900_000_000,
  num_reports: 2,
});
const OFFLINE_ROW = buildMachineRow({ id: 70708, slots: 'x', timeout: 50_000 });

// Replaces the machines of the built-in account, and keeps its earnings and payouts.
async function startAccount(context, machineFields = {}) {
  const stack = await startMarketplace(context);
  const { marketplace } = stack;
  for (const { id } of marketplace.getMachineRows(API_KEY)) marketplace.removeMachine(API_KEY, id);
  marketplace.addMachine(API_KEY, { ...ROW, ...machineFields });
  marketplace.addMachine(API_KEY, OFFLINE_ROW);
  return { ...stack, collectSamples: () => stack.collectAccountSamples(API_KEY) };
}

async function collectFakeSamples(context, machineFields) {
  return (await startAccount(context, machineFields)).collectSamples();
}

function getFinding(samples, name) {
  return compareSamples(samples).find((finding) => finding.name === name);
}

function setBilledAmount({ contracts }, priceRatio) {
  for (const row of contracts.body.contracts) {
    Object.assign(row, {
      start_date: 1_700_000_000,
      earn_day: priceRatio * row.gpu_price_dph * row.num_gpus * 24,
    });
  }
}

test('responses that follow every assumption match in every automatic check', async (context) => {
  const samples = await collectFakeSamples(context);
  setBilledAmount(samples, 1);

  const findings = compareSamples(samples).filter(({ name }) => !(name in MANUAL_CHECKS));

  assert.deepEqual(
    findings.filter(({ outcome }) => outcome !== 'match'),
    [],
  );
});

test('every endpoint is requested with GET and within its rate limit', async (context) => {
  const { marketplace, server, collectSamples } = await startAccount(context);
  const methods = new Set();
  server.on('request', ({ method }) => methods.add(method));

  await collectSamples();

  const requests = marketplace.getRequests();
  assert.deepEqual(methods, new Set(['GET']));
  assert.deepEqual(new Set(requests.map(({ status }) => status)), new Set([200]));
  assert.deepEqual(new Set(requests.map(({ endpoint }) => endpoint)), new Set(ENDPOINT_NAMES));
});

test('no request follows a 429', async (context) => {
  const { marketplace, collectSamples } = await startAccount(context);
  marketplace.setFailure('contracts', 'rateLimited');

  const samples = await collectSamples();

  assert.equal(marketplace.getRequests().at(-1).status, 429);
  assert.equal(getFinding(samples, 'request earnings').outcome, 'no data');
});

test('a discarded value is reported by field name and type', async (context) => {
  const samples = await collectFakeSamples(context, { reliability2: '0.99' });

  assert.deepEqual(getFinding(samples, 'fields machines'), {
    outcome: 'mismatch',
    name: 'fields machines',
    detail: 'reliability2 (string) is discarded in 1 of 2 rows',
  });
});

test('a field that no row has is reported', async (context) => {
  const samples = await collectFakeSamples(context, { duration: undefined });

  assert.equal(getFinding(samples, 'fields machines').detail, 'duration is absent');
});

test('the findings hold no key, identifier, personal text or amount', async (context) => {
  const samples = await collectFakeSamples(context, {
    num_gpus: 'private-text',
    earn_day: '43.21',
  });

  const output = JSON.stringify(compareSamples(samples));

  assert.match(output, /earn_day \(string\) is discarded/);
  assert.doesNotMatch(output, /test-fleet|test-host|private|nvidia-smi|Example|\d{3}|\d\.\d/i);
});

test('an account without machines confirms no assumption', async (context) => {
  const { collectAccountSamples } = await startMarketplace(context);

  const findings = compareSamples(await collectAccountSamples(TEST_KEYS.empty));

  const assumptionFindings = findings.filter(({ name }) => name in ASSUMPTION_CHECKS);
  assert.deepEqual(new Set(assumptionFindings.map(({ outcome }) => outcome)), new Set(['no data']));
});

const CONTRADICTIONS = {
  'offline-flag': ({ machines }) => machines.result.machines.pop(),
  'occupancy-letters': ({ machines }) => (machines.result.machines[0].gpus[0].rented = null),
  'rentable-disk': ({ machines }) => (machines.body.machines[0].disk_space = 1510),
  'listing-renewal': ({ machines }) => (machines.body.machines[0].end_date = 1_700_000_000),
  'last-rental-end': ({ contracts }) => (contracts.machine.lastRentalEndsAt = null),
  'contracts-path': ({ contracts }) => (contracts.requestCount = 2),
  'contract-gpus': ({ contracts }) => contracts.result.contracts.shift(),
  'contract-price': (samples) => setBilledAmount(samples, 0.75),
  'report-count': ({ reports }) => (reports.machine.reportCount = 0),
  'report-time': ({ reports }) => (reports.result[0].createdAt = null),
  'earnings-totals': ({ earnings }) => earnings.result.byDay.pop(),
  'earnings-range': (samples) => (samples.allTimeEarnings = samples.earnings),
  'payout-rows': ({ payouts }) => (payouts.body.results[0].type = 'transfer'),
  'payout-filter': ({ invoiceDayPayouts }) => (invoiceDayPayouts.result.payouts = []),
  'market-names': ({ marketHistory }) => (marketHistory.result = []),
  'market-history-range': ({ marketHistory }) =>
    marketHistory.result.forEach((history) => history.medianPrices.splice(0, 60)),
};

for (const name of Object.keys(ASSUMPTION_CHECKS)) {
  test(`samples that contradict ${name} are a mismatch`, async (context) => {
    const samples = await collectFakeSamples(context);

    CONTRADICTIONS[name](samples);

    assert.equal(getFinding(samples, name).outcome, 'mismatch');
  });
}

test('the checks are the assumptions of docs/marketplace.md', () => {
  const page = readFileSync(new URL('../../docs/marketplace.md', import.meta.url), 'utf8');
  const section = page.split('## Unconfirmed assumptions')[1];

  const documentedNames = section.match(/(?<=^\| `)[a-z]+(-[a-z]+)+(?=`)/gm);

  assert.deepEqual(documentedNames, Object.keys({ ...ASSUMPTION_CHECKS, ...MANUAL_CHECKS }));
});
