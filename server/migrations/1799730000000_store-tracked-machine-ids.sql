-- Up Migration

-- A generated column cannot contain a subquery, but it can call a function that does.
CREATE FUNCTION list_tracked_machine_ids(alert_state json) RETURNS text[] LANGUAGE sql IMMUTABLE
RETURN ARRAY(SELECT json_object_keys(alert_state -> 'machines'));

-- Stored, so that listing a registration's machines does not parse its state.
ALTER TABLE registration ADD tracked_machine_ids text[] NOT NULL
  GENERATED ALWAYS AS (list_tracked_machine_ids(alert_state)) STORED;

CREATE OR REPLACE VIEW registration_machine AS
SELECT registration.id AS registration_id, machine.id AS machine_id
FROM registration JOIN marketplace_key ON marketplace_key.id = key_id, LATERAL (
  SELECT unnest(machine_ids) UNION SELECT unnest(tracked_machine_ids)
) AS machine (id);

-- Down Migration

CREATE OR REPLACE VIEW registration_machine AS
SELECT registration.id AS registration_id, machine.id AS machine_id
FROM registration JOIN marketplace_key ON marketplace_key.id = key_id, LATERAL (
  SELECT unnest(machine_ids) UNION SELECT json_object_keys(alert_state -> 'machines')
) AS machine (id);

ALTER TABLE registration DROP tracked_machine_ids;
DROP FUNCTION list_tracked_machine_ids;
