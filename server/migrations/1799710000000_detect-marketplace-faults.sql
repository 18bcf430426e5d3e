-- Up Migration

ALTER TABLE marketplace_key
  -- What the last scheduled poll showed that could also be a fault of the marketplace.
  ADD COLUMN symptom text CHECK (symptom IN ('invalid_key', 'offline', 'missing')),
  ADD COLUMN symptom_since timestamptz,
  -- The last scheduled poll that returned a list or "invalid key".
  ADD COLUMN observed_at timestamptz,
  -- Set while `next_poll_at` is an extra poll that confirms an outage; the schedule resumes from it.
  ADD COLUMN scheduled_poll_at timestamptz;

-- One row for each symptom that is currently attributed to the marketplace.
CREATE TABLE marketplace_fault (
  symptom text PRIMARY KEY,
  last_detected_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE marketplace_fault;

ALTER TABLE marketplace_key
  DROP COLUMN symptom,
  DROP COLUMN symptom_since,
  DROP COLUMN observed_at,
  DROP COLUMN scheduled_poll_at;
