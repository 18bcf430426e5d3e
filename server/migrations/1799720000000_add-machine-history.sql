-- Up Migration

ALTER TABLE uptime_day
  -- The slots that have a sample. The phone keeps its own samples of the others.
  ADD sampled_slots int4multirange NOT NULL DEFAULT '{}',
  ADD temp_samples smallint NOT NULL DEFAULT 0,
  ADD max_temp_c smallint,
  ADD temp_sum integer NOT NULL DEFAULT 0,
  -- The last known values of the day.
  ADD reliability real,
  ADD price_per_hour real,
  ADD gpu_name text;

-- Existing rows have only the count and the last slot, so their samples are taken as consecutive.
UPDATE uptime_day SET sampled_slots = int4multirange(
  int4range(greatest(0, last_slot_index + 1 - total_samples), last_slot_index + 1));

-- The hourly form of an uptime_day row. Each array's subscript is the UTC hour, and an hour without
-- a sample is NULL or out of bounds. A row per hour would take twice the space.
CREATE TABLE machine_hours (
  machine_id text COLLATE "C" NOT NULL,
  date date NOT NULL,
  total_samples smallint[] NOT NULL,
  online_samples smallint[] NOT NULL,
  occupancy_samples smallint[] NOT NULL,
  rented_slot_sum smallint[] NOT NULL,
  known_slot_sum smallint[] NOT NULL,
  temp_samples smallint[] NOT NULL,
  temp_sum smallint[] NOT NULL,
  max_temp_c smallint[] NOT NULL,
  reliability real[] NOT NULL,
  price_per_hour real[] NOT NULL,
  PRIMARY KEY (machine_id, date),
  -- Whatever deletes uptime deletes the history with it.
  FOREIGN KEY (machine_id, date) REFERENCES uptime_day ON DELETE CASCADE
-- Each sample rewrites a row. Frequent vacuums reuse that space, where a low fillfactor would leave
-- it empty in the pages of the 35 finished days.
) WITH (autovacuum_vacuum_scale_factor = 0.05);

-- Down Migration

DROP TABLE machine_hours;

ALTER TABLE uptime_day DROP sampled_slots, DROP temp_samples, DROP max_temp_c, DROP temp_sum,
  DROP reliability, DROP price_per_hour, DROP gpu_name;
