import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { MAX_MACHINE_COUNT, parseMachineList } from './parseMachineList.js';
import { FETCHED_AT, parseRow, parseRows, ROW } from './testSupport.js';

// The `Machine` fields that derive from each row field.
const DEPENDENT_FIELDS = {
  hostname: ['name'],
  gpu_name: ['gpuName'],
  num_gpus: ['gpuCount', 'gpus'],
  gpu_occupancy: ['gpus'],
  gpu_max_cur_temp: ['maxTempC'],
  current_rentals_running: [],
  timeout: ['status', 'lastSeenAt'],
  total_flops: ['tflops'],
  reliability2: ['reliability'],
  cpu_name: ['cpuModel'],
  cpu_cores: ['cpuCores'],
  cpu_ram: ['ramGb'],
  disk_name: ['diskModel'],
  avail_disk_space: ['diskFreeGb'],
  disk_space: ['diskRentableGb'],
  max_disk_space: ['diskTotalGb'],
  inet_up: ['netUpMbps'],
  inet_down: ['netDownMbps'],
  listed: ['listed'],
  listed_gpu_cost: ['pricePerHour'],
  verification: ['verified'],
  earn_hour: ['avgEarnPerHour'],
  earn_day: ['avgEarnPerDay'],
  end_date: ['listed', 'listingEndsAt', 'isListingIndefinite'],
  duration: ['listingRenewalSeconds', 'isListingIndefinite'],
  listed_min_gpu_count: ['minRentalGpuCount'],
  client_end_date: ['lastRentalEndsAt'],
  current_rentals_resident: ['residentRentalCount'],
  num_reports: ['reportCount'],
  error_description: ['errorText'],
  machine_maintenance: ['maintenanceWindows'],
  geolocation: ['location'],
  num_recent_reports: [],
};

const listIds = (rows) => parseRows(rows).map(({ id }) => id);

test('a complete row maps to a machine', () => {
  assert.deepEqual(parseRow({ public_ipaddr: '192.0.2.1' }), {
    id: '512',
    name: 'rack-7',
    status: 'running',
    gpuName: 'RTX 4090',
    gpuCount: 2,
    gpus: [
      { index: 0, rented: true, rentalType: 'on_demand', tempC: null },
      { index: 1, rented: false, rentalType: null, tempC: null },
    ],
    maxTempC: 66,
    tflops: 163.2,
    reliability: 0.9931,
    cpuModel: 'AMD EPYC 7402',
    cpuCores: 48,
    ramGb: 128.5,
    diskModel: 'NVMe 2TB',
    diskFreeGb: 1400,
    diskRentableGb: 1250,
    diskTotalGb: 1900,
    netUpMbps: 410.5,
    netDownMbps: 930.1,
    pricePerHour: '0.3',
    verified: 'verified',
    avgEarnPerHour: '0',
    avgEarnPerDay: '11.25',
    lastSeenAt: '2027-01-15T08:00:00.000Z',
    listed: true,
    listingEndsAt: '2027-01-16T08:00:00.000Z',
    listingRenewalSeconds: null,
    isListingIndefinite: false,
    minRentalGpuCount: 2,
    lastRentalEndsAt: '2027-01-15T20:00:00.000Z',
    residentRentalCount: 3,
    reportCount: 4,
    location: 'Oslo, NO',
    errorText: '',
    maintenanceWindows: [],
  });
});

test('a row with only an id is named by it and has no other value', () => {
  const knownFields = Object.entries(parseRows([{ id: 9 }])[0]).filter(
    ([, value]) => value !== null,
  );

  assert.deepEqual(Object.fromEntries(knownFields), {
    id: '9',
    name: '9',
    gpus: [],
    maintenanceWindows: [],
  });
});

describe('the list', () => {
  test('skips a malformed row and keeps the others', () => {
    assert.deepEqual(listIds([{ id: 1 }, null, 'row', { hostname: 'a' }, { id: 2 }]), ['1', '2']);
  });

  test('keeps the first row of a repeated id', () => {
    assert.deepEqual(parseRows([ROW, { id: '512' }]), [parseRow()]);
  });

  test('can be empty', () => assert.deepEqual(parseRows([]), []));

  for (const body of ['<html></html>', null, [], { success: false }, { machines: {} }]) {
    test(`is not an empty fleet when the body is ${JSON.stringify(body)}`, () => {
      assert.throws(() => parseMachineList(body, FETCHED_AT), /body\.machines must be an array/);
    });
  }

  test('is limited in length', () => {
    const rows = Array.from({ length: MAX_MACHINE_COUNT }, (_, id) => ({ id }));

    assert.equal(parseRows(rows).length, MAX_MACHINE_COUNT);
    assert.throws(() => parseRows([...rows, ROW]), RangeError);
  });
});

describe('any JSON value', () => {
  const number = fc.oneof(fc.double({ noNaN: true, noDefaultInfinity: true }), fc.nat(100));
  const entries = fc.array(fc.record({ start_time: number, duration_hours: number }));
  const jsonValue = fc.oneof(fc.jsonValue({ stringUnit: 'binary' }), number, entries);

  for (const [rowField, dependentFields] of Object.entries(DEPENDENT_FIELDS)) {
    test(`in ${rowField} affects no unrelated field`, () => {
      const omitDependentFields = (machine) =>
        Object.entries(machine).filter(([field]) => !dependentFields.includes(field));
      const expected = omitDependentFields(parseRow());
      fc.assert(
        fc.property(jsonValue, (value) =>
          assert.deepEqual(omitDependentFields(parseRow({ [rowField]: value })), expected),
        ),
        { seed: 1 },
      );
    });
  }

  test('as a row or its id affects no other row', () => {
    fc.assert(
      fc.property(jsonValue, (value) =>
        assert.deepEqual(parseRows([ROW, value, { id: value }])[0], parseRow()),
      ),
      { seed: 1 },
    );
  });
});
