import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseRow } from './testSupport.js';

function testField(cases, getValue) {
  for (const [description, overrides, expected] of cases) {
    test(description, () => assert.deepEqual(getValue(parseRow(overrides)), expected));
  }
}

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
      ['is rounded to whole degrees', { num_gpus: 1, gpu_max_cur_temp: 79.6 }, [80, 80]],
      ['is rounded down under half a degree', { num_gpus: 1, gpu_max_cur_temp: 79.4 }, [79, 79]],
      ['is null at 510 °C', { num_gpus: 1, gpu_max_cur_temp: 510 }, [null, null]],
      ['is null at -256 °C', { num_gpus: 1, gpu_max_cur_temp: -256 }, [null, null]],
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

test('rentable disk space is 0 on an overcommitted disk', () => {
  assert.equal(parseRow({ disk_space: -40 }).diskRentableGb, 0);
});

test('a listing whose end date has passed is unlisted', () => {
  assert.equal(parseRow({ listed: true, end_date: 1_800_000_000 }).listed, false);
});

describe('a listing', () => {
  testField(
    [
      ['is indefinite while it renews itself', { duration: 604_800 }, [true, 604_800]],
      ['is indefinite with a null end date', { end_date: null }, [true, null]],
      ['is not known to be indefinite without the field', { end_date: undefined }, [null, null]],
    ],
    ({ isListingIndefinite, listingRenewalSeconds }) => [
      isListingIndefinite,
      listingRenewalSeconds,
    ],
  );
});

describe('the report count', () => {
  testField(
    [
      ['is 0 for null', { num_reports: null }, 0],
      ['is unknown when the field is absent', { num_reports: undefined }, null],
    ],
    ({ reportCount }) => reportCount,
  );
});

describe('the location', () => {
  testField(
    [
      ['is the country without a region', { geolocation: ', NO' }, 'NO'],
      ['is unknown without either', { geolocation: ', ' }, null],
    ],
    ({ location }) => location,
  );
});
