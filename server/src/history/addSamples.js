/**
 * @import { Database } from '../database/pool.js'
 * @import { UptimeSample } from '../uptime/createUptimeSamples.js'
 */
import { toColumns } from '../database/pool.js';

const SAMPLE_FIELDS = [
  'machineId',
  'date',
  'slotIndex',
  'isOnline',
  'rentedSlotCount',
  'knownSlotCount',
  'tempC',
  'reliability',
  'pricePerHour',
  'gpuName',
];

// Two keys can list one machine. DISTINCT ON keeps one sample per row, as ON CONFLICT requires,
// and the fixed order keeps concurrent writers from deadlocking.
const SAMPLES_SQL = `
  SELECT DISTINCT ON (machine_id COLLATE "C", date) *, ARRAY[slot_index / 12] AS hour
  FROM unnest($1::text[], $2::date[], $3::int[], $4::boolean[], $5::int[], $6::int[], $7::int[],
      $8::real[], $9::real[], $10::text[])
    AS input (machine_id, date, slot_index, is_online, rented_count, known_count, temp_c,
      reliability, price_per_hour, gpu_name)
  ORDER BY machine_id COLLATE "C", date, slot_index DESC`;

const ADD_TO_DAYS_SQL = `
  INSERT INTO uptime_day AS day (machine_id, date, last_slot_index, sampled_slots, total_samples,
    online_samples, occupancy_samples, rented_slot_sum, known_slot_sum, temp_samples, temp_sum,
    max_temp_c, reliability, price_per_hour, gpu_name)
  SELECT machine_id, date, slot_index, int4multirange(int4range(slot_index, slot_index + 1)), 1,
    is_online::int, (known_count > 0)::int, rented_count, known_count, num_nonnulls(temp_c),
    coalesce(temp_c, 0), temp_c, reliability, price_per_hour, gpu_name
  FROM sample
  ON CONFLICT (machine_id, date) DO UPDATE SET
    last_slot_index = excluded.last_slot_index,
    sampled_slots = day.sampled_slots + excluded.sampled_slots,
    total_samples = day.total_samples + 1,
    online_samples = day.online_samples + excluded.online_samples,
    occupancy_samples = day.occupancy_samples + excluded.occupancy_samples,
    rented_slot_sum = day.rented_slot_sum + excluded.rented_slot_sum,
    known_slot_sum = day.known_slot_sum + excluded.known_slot_sum,
    temp_samples = day.temp_samples + excluded.temp_samples,
    temp_sum = day.temp_sum + excluded.temp_sum,
    max_temp_c = greatest(day.max_temp_c, excluded.max_temp_c),
    reliability = coalesce(excluded.reliability, day.reliability),
    price_per_hour = coalesce(excluded.price_per_hour, day.price_per_hour),
    gpu_name = coalesce(excluded.gpu_name, day.gpu_name)
  WHERE excluded.last_slot_index > day.last_slot_index
  RETURNING machine_id, date`;

// Each inserted array has one element, whose subscript is the sample's hour.
const createHourArray = (value) => `array_fill(${value}, '{1}', hour)`;
const HOUR = 'array_lower(excluded.total_samples, 1)';
const combineHour = (column, combine) =>
  `${column}[${HOUR}] = ${combine(`hours.${column}[${HOUR}]`, `excluded.${column}[${HOUR}]`)}`;
const addValues = (stored, added) => `coalesce(${stored}, 0) + ${added}`;
const keepGreater = (stored, added) => `greatest(${stored}, ${added})`;
const keepLatest = (stored, added) => `coalesce(${added}, ${stored})`;

/** Each column of `machine_hours`, its value in one sample, and how a later sample changes it. */
const HOUR_COLUMNS = [
  ['total_samples', '1', addValues],
  ['online_samples', 'is_online::int', addValues],
  ['occupancy_samples', '(known_count > 0)::int', addValues],
  ['rented_slot_sum', 'rented_count', addValues],
  ['known_slot_sum', 'known_count', addValues],
  ['temp_samples', 'num_nonnulls(temp_c)', addValues],
  ['temp_sum', 'coalesce(temp_c, 0)', addValues],
  ['max_temp_c', 'temp_c', keepGreater],
  ['reliability', 'reliability', keepLatest],
  ['price_per_hour', 'price_per_hour', keepLatest],
];

const ADD_SAMPLES_SQL = `
  WITH sample AS MATERIALIZED (${SAMPLES_SQL}), counted AS (${ADD_TO_DAYS_SQL})
  INSERT INTO machine_hours AS hours (machine_id, date, ${HOUR_COLUMNS.map(([column]) => column)})
  SELECT machine_id, date, ${HOUR_COLUMNS.map(([, value]) => createHourArray(value))}
  FROM counted JOIN sample USING (machine_id, date)
  ON CONFLICT (machine_id, date) DO UPDATE SET
    ${HOUR_COLUMNS.map(([column, , combine]) => combineHour(column, combine))}`;

/**
 * Adds samples to the daily and hourly totals in one statement. A sample in a slot that already
 * has one is ignored.
 * @param {Database} database
 * @param {UptimeSample[]} samples
 * @returns {Promise<void>}
 */
export async function addSamples(database, samples) {
  if (samples.length === 0) return;
  await database.query(ADD_SAMPLES_SQL, toColumns(samples, SAMPLE_FIELDS));
}
