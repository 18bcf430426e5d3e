import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createMarketplaceClient } from './createMarketplaceClient.js';
import { parseContracts } from './parseContracts.js';

const ROW = {
  contract_id: 31,
  rental_type: 'ondemand',
  state: 'running',
  num_gpus: 2,
  gpu_slots: [0, 3],
  gpu_price_dph: 0.41,
  end_date: 1_800_000_000,
  auto_renew: false,
  disk_size_gb: 64,
  vol_size_gb: 100,
  charge_types: ['gpu', 'disk'],
};
const parseRow = (fields) => parseContracts({ contracts: [{ ...ROW, ...fields }] }).contracts[0];

test('a running contract has its type, GPUs, locked price, end and disk', () => {
  assert.deepEqual(parseRow(), {
    id: '31',
    rentalType: 'on_demand',
    isStorageOnly: false,
    gpuCount: 2,
    gpuIndexes: [0, 3],
    pricePerHour: '0.41',
    endsAt: '2027-01-15T08:00:00.000Z',
    isRenewing: false,
    diskGb: 164,
  });
});

for (const [description, fields] of [
  ['without GPUs', { num_gpus: 0 }],
  ['that is charged for disk only', { charge_types: ['disk'] }],
  ['that is stopped and lists no charges', { state: 'stopped', charge_types: undefined }],
]) {
  test(`a contract ${description} holds storage only`, () => {
    assert.equal(parseRow(fields).isStorageOnly, true);
  });
}

test('a running contract with 0 GPUs in a degraded response has an unknown GPU count', () => {
  const body = { contracts: [{ ...ROW, num_gpus: 0, gpu_slots: [] }], aggregation_degraded: true };

  const [{ gpuCount, isStorageOnly }] = parseContracts(body).contracts;

  assert.deepEqual({ gpuCount, isStorageOnly }, { gpuCount: null, isStorageOnly: false });
});

test('an omitted disk size is unknown', () => {
  assert.equal(parseRow({ disk_size_gb: undefined, vol_size_gb: null }).diskGb, null);
});

for (const fields of [{ truncated: true }, { omitted_count: 1 }, { contracts: [ROW, {}] }]) {
  test(`a list with ${Object.keys(fields)} left out is incomplete`, () => {
    assert.equal(parseContracts({ contracts: [ROW], ...fields }).isIncomplete, true);
  });
}

test('an HTML body is rejected', () => {
  assert.throws(() => parseContracts('<html>'), /body.contracts must be an array/);
});

test('any value of one field leaves the contract in the list', () => {
  const fieldArbitrary = fc.constantFrom(...Object.keys(ROW).slice(1));
  const property = fc.property(fieldArbitrary, fc.jsonValue(), (field, value) => {
    assert.equal(parseRow({ [field]: value }).id, '31');
  });
  fc.assert(property, { seed: 1 });
});

test('the request is repeated with a trailing slash after a redirect', async () => {
  async function get(path) {
    if (!path.endsWith('/')) throw Object.assign(new Error(), { response: { status: 301 } });
    return { status: 200, data: { contracts: [ROW] } };
  }
  const client = createMarketplaceClient({ httpClient: { get } });

  const { contracts } = await client.fetchContracts({ apiKey: 'key', machineId: '7' });

  assert.equal(contracts.length, 1);
});
