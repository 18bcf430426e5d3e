-- Up Migration

-- A copy of finished uptime_day rows in the form in which a large fleet is read. Each row has
-- consecutive days of one month and one GPU model. A machine's rows cover all its days up to the
-- greatest last_date. Truncating the table loses nothing, and the daily job fills it again.
CREATE TABLE uptime_rollup (
  machine_id text COLLATE "C" NOT NULL,
  -- The first day of the month.
  month date NOT NULL,
  last_date date NOT NULL,
  gpu_name text,
  -- The subscript is the day of the month. The days before the row's first are 0.
  rented_slot_sums integer[] NOT NULL,
  known_slot_sums integer[] NOT NULL,
  -- The API's UptimeDay objects, separated by commas.
  days_json text NOT NULL,
  days_with_slots_json text NOT NULL,
  PRIMARY KEY (machine_id, last_date),
  -- Whatever deletes uptime deletes the copy with it.
  FOREIGN KEY (machine_id, last_date) REFERENCES uptime_day ON DELETE CASCADE
);

-- Down Migration

DROP TABLE uptime_rollup;
