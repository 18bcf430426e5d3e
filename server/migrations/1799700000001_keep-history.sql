-- Up Migration

-- What remains of a registration whose history is kept. It holds no key and no token.
CREATE TABLE ended_registration (
  -- The id that the registration had, which its events still refer to.
  id bigint PRIMARY KEY,
  -- Both hashes are null from the request to erase the history until its last row is deleted.
  installation_hash bytea,
  push_token_hash bytea,
  machine_ids text[] NOT NULL,
  ended_at timestamptz NOT NULL
);

CREATE INDEX ended_registration_installation_hash ON ended_registration (installation_hash);
CREATE INDEX ended_registration_push_token_hash ON ended_registration (push_token_hash);

ALTER TABLE machine_event DROP CONSTRAINT machine_event_registration_id_fkey;

-- The machines of each registration: those that its key lists, and the absent ones in its state.
CREATE VIEW registration_machine AS
SELECT registration.id AS registration_id, machine.id AS machine_id
FROM registration JOIN marketplace_key ON marketplace_key.id = key_id, LATERAL (
  SELECT unnest(machine_ids) UNION SELECT json_object_keys(alert_state -> 'machines')
) AS machine (id);

-- Down Migration

DROP VIEW registration_machine;
DELETE FROM machine_event WHERE registration_id NOT IN (SELECT id FROM registration);
ALTER TABLE machine_event ADD FOREIGN KEY (registration_id) REFERENCES registration ON DELETE CASCADE;
DROP TABLE ended_registration;
