import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { MAX_MACHINE_COUNT, parseMachineList } from './parseMachineList.js';

const FETCHED_AT = new Date('2027-01-15T08:00:00Z');
const ROW = {
  id: 512,
  hostname: 'rack-7',
  gpu_name: 'RTX 4090',
  num_gpus: 2,
  gpu_occupancy: 'D x ',
  gpu_max_cur_temp: 66,
  current_rentals_running: 1,
  timeout: 0,
  total_flops: 163.2,
  reliability2: 0.9931,
  cpu_name: 'AMD EPYC 7402',
  cpu_cores: 48,
  cpu_ram: 128_500,
  disk_name: 'NVMe 2TB',
  avail_disk_space: 1400,
  disk_space: 1250,
  max_disk_space: 1900,
  inet_up: 410.5,
  inet_down: 930.1,
  listed: true,
  listed_gpu_cost: 0.1 + 0.2,
  verification: 'verified',
  earn_hour: 3e-40,
  earn_day: 11.25,
  end_date: 1_800_086_400,
  error_description: null,
  machine_maintenance: null,
};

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
  disk_space: [],
  max_disk_space: ['diskTotalGb'],
  inet_up: ['netUpMbps'],
  inet_down: ['netDownMbps'],
  listed: ['listed'],
  listed_gpu_cost: ['pricePerHour'],
  verification: ['verified'],
  earn_hour: ['avgEarnPerHour'],
  earn_day: ['avgEarnPerDay'],
  end_date: ['listingEndsAt'],
  error_description: ['errorText'],
  machine_maintenance: ['maintenanceWindows'],
  geolocation: [],
  num_recent_reports: [],
};

const parseRows = (rows) => parseMachineList({ machines: rows }, FETCHED_AT);
const parseRow = (overrides) => parseRows([{ ...ROW, ...overrides }])[0];
const listIds = (rows) => parseRows(rows).map(({ id }) => id);

function testField(cases, getValue) {
  for (const [description, overrides, expected] of cases) {
    test(description, () => assert.deepEqual(getValue(parseRow(overrides)), expected));
  }
}

test('a complete row maps to a machine', () => {
  assert.deepEqual(parseRow({ public_ipaddr: '192.0.2.1', geolocation: 'Oslo, NO' }), {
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

describe('occupancy', () => {
  testField(
    [
      ['ignores spaces', { num_gpus: 4, gpu_occupancy: 'D x x x ' }, [true, false, false, false]],
      ['parses without spaces', { gpu_occupancy: 'xD' }, [false, true]],
      ['counts I and R as rented', { gpu_occupancy: 'I R ' }, [true, true]],
      ['is unknown for an unknown letter', { gpu_occupancy: 'Q x ' }, [null, false]],
      ['is unknown for a missing position', { gpu_occupancy: 'D ' }, [true, null]],
      ['ignores extra positions', { gpu_occupancy: 'x x D ' }, [false, false]],
      ['is unknown when null', { gpu_occupancy: null }, [null, null]],
      ['gives the slots without a GPU count', { num_gpus: null }, [true, false]],
    ],
    ({ gpus }) => gpus.map((gpu) => gpu.rented),
  );

  test('names the rental type of each letter', () => {
    const { gpus } = parseRow({ num_gpus: 3, gpu_occupancy: 'D I R ' });

    assert.deepEqual(
      gpus.map((gpu) => gpu.rentalType),
      ['on_demand', 'interruptible', 'reserved'],
    );
  });

  test('one rental can hold all eight GPUs of an unlisted machine', () => {
    const machine = parseRow({ num_gpus: 8, gpu_occupancy: 'D '.repeat(8), listed: false });

    assert.equal(machine.gpus.filter((gpu) => gpu.rented).length, 8);
    assert.equal(machine.status, 'running');
  });
});

describe('status', () => {
  const buildState = (occupancy, runningCount) => ({
    gpu_occupancy: occupancy,
    current_rentals_running: runningCount,
  });
  const stoppedRental = { current_rentals_on_demand: 2, current_rentals_resident: 2 };
  testField(
    [
      ['is not offline under 10 seconds without contact', { timeout: 9.9 }, 'running'],
      ['is offline at 10 seconds without contact', { timeout: 10 }, 'offline'],
      ['is not offline without a timeout', { timeout: null }, 'running'],
      ['is running with a running rental alone', buildState('x x ', 1), 'running'],
      ['is running with a rented GPU alone', buildState('D x ', 0), 'running'],
      ['is stopped with a rental count of 0', buildState(null, 0), 'stopped'],
      ['is stopped when every slot is free', buildState('x x ', null), 'stopped'],
      [
        'is stopped with stopped rentals',
        { ...buildState('x x ', 0), ...stoppedRental },
        'stopped',
      ],
      ['is unknown with an unknown slot and no count', buildState('x ? ', null), null],
    ],
    ({ status }) => status,
  );

  test('the last contact is the fetch time minus the timeout', () => {
    assert.equal(parseRow({ timeout: 900 }).lastSeenAt, '2027-01-15T07:45:00.000Z');
  });
});

describe('temperature', () => {
  testField(
    [
      ['of the only GPU is the maximum', { num_gpus: 1 }, [66, 66]],
      ['of each of several GPUs is unknown', {}, [66, null, null]],
      ['is null when omitted', { num_gpus: 1, gpu_max_cur_temp: undefined }, [null, null]],
    ],
    ({ maxTempC, gpus }) => [maxTempC, ...gpus.map((gpu) => gpu.tempC)],
  );
});

describe('the error text', () => {
  testField(
    [
      ['is the description', { error_description: 'GPU 1 lost' }, 'GPU 1 lost'],
      ['is empty for an empty description', { error_description: '' }, ''],
      ['is unknown when the field is absent', { error_description: undefined }, null],
    ],
    ({ errorText }) => errorText,
  );
});

describe('maintenance', () => {
  const entry = { start_time: 1_800_003_600, duration_hours: 1.5 };
  const expected = { startsAt: '2027-01-15T09:00:00.000Z', endsAt: '2027-01-15T10:30:00.000Z' };
  testField(
    [
      ['is empty for null', { machine_maintenance: null }, []],
      ['is empty for a string', { machine_maintenance: 'planned' }, []],
      ['lists the valid entries of an array', { machine_maintenance: [null, entry] }, [expected]],
      ['skips a cancelled entry', { machine_maintenance: [{ ...entry, cancelled_at: 1 }] }, []],
    ],
    ({ maintenanceWindows }) => maintenanceWindows,
  );
});

test('free disk space falls back to disk_space', () => {
  assert.equal(parseRow({ avail_disk_space: null }).diskFreeGb, 1250);
});

test('an unrecognized verification state is unknown', () => {
  assert.equal(parseRow({ verification: 'pending' }).verified, null);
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
