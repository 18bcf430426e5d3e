-- Up Migration

-- One row per marketplace API key, shared by every registration that uses it.
CREATE TABLE marketplace_key (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  key_hash bytea NOT NULL UNIQUE,
  key_ciphertext bytea NOT NULL,
  -- The machines of the last successful poll, sorted. They authorize uptime reads.
  machine_ids text[] NOT NULL,
  next_poll_at timestamptz NOT NULL,
  -- Set while a process polls the key. A result is saved only under the matching token.
  lease_token uuid,
  lease_expires_at timestamptz,
  last_success_at timestamptz NOT NULL,
  last_sampled_at timestamptz,
  failure_count integer NOT NULL DEFAULT 0,
  polling_error text,
  invalid_key_since timestamptz
-- Each row is updated twice per poll; free space keeps the new version on the same page.
) WITH (fillfactor = 50);

CREATE INDEX marketplace_key_next_poll_at ON marketplace_key (next_poll_at);

CREATE TABLE registration (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  installation_hash bytea NOT NULL UNIQUE,
  key_id bigint NOT NULL REFERENCES marketplace_key,
  -- Incremented by every PUT. Background work that read an older revision is discarded.
  revision integer NOT NULL DEFAULT 1,
  saved_at timestamptz NOT NULL,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  apns_environment text NOT NULL CHECK (apns_environment IN ('production', 'sandbox')),
  push_token_hash bytea NOT NULL UNIQUE,
  push_token_ciphertext bytea NOT NULL,
  delivery_error text CHECK (delivery_error IN ('invalid_token', 'rejected')),
  delivery_error_at timestamptz,
  alert_settings json NOT NULL,
  -- json, not jsonb: it keeps the text, which the poller compares to skip unchanged state.
  alert_state json NOT NULL,
  -- True from the "status is unknown" push until the next successful poll.
  is_status_unknown boolean NOT NULL DEFAULT false,
  store text NOT NULL CHECK (store IN ('app_store', 'play_store')),
  -- Identifies the purchase across renewals, to limit its registrations.
  subscription_hash bytea NOT NULL,
  subscription_ciphertext bytea NOT NULL,
  next_subscription_check_at timestamptz NOT NULL,
  store_unavailable_since timestamptz
) WITH (fillfactor = 70);

CREATE INDEX registration_key_id ON registration (key_id);
CREATE INDEX registration_subscription_hash ON registration (subscription_hash);
CREATE INDEX registration_next_subscription_check_at ON registration (next_subscription_check_at);

CREATE TABLE machine_event (
  id bigint GENERATED ALWAYS AS IDENTITY,
  registration_id bigint NOT NULL REFERENCES registration ON DELETE CASCADE,
  occurred_at timestamptz NOT NULL,
  kind text NOT NULL,
  machine_id text COLLATE "C" NOT NULL,
  machine_name text NOT NULL,
  details json NOT NULL,
  PRIMARY KEY (registration_id, occurred_at, id)
);

CREATE INDEX machine_event_machine ON machine_event (registration_id, machine_id, occurred_at, id);

-- Keyed by machine and not by key, so the history survives a replaced key.
CREATE TABLE uptime_day (
  machine_id text COLLATE "C" NOT NULL,
  date date NOT NULL,
  -- A sample counts only in a later 5-minute slot, so each slot counts once.
  last_slot_index smallint NOT NULL,
  total_samples smallint NOT NULL,
  online_samples smallint NOT NULL,
  occupancy_samples smallint NOT NULL,
  rented_slot_sum integer NOT NULL,
  known_slot_sum integer NOT NULL,
  PRIMARY KEY (machine_id, date)
) WITH (fillfactor = 70);

-- Down Migration

DROP TABLE uptime_day, machine_event, registration, marketplace_key;
