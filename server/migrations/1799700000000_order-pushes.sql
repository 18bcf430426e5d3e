-- Up Migration

-- The pushes of one registration are delivered one at a time, in the order of their ids.
CREATE TABLE pending_push (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- No foreign key: the last push of an ended registration is sent after its deletion.
  registration_id bigint NOT NULL,
  destination json,
  message json NOT NULL,
  -- A push that can be superseded is dropped once later ones cover all of its subjects.
  subjects text[] NOT NULL,
  can_be_superseded boolean NOT NULL,
  collapse_id text NOT NULL,
  expires_at timestamptz NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL DEFAULT '-infinity',
  -- Set while a process sends the push.
  lease_token uuid,
  lease_expires_at timestamptz NOT NULL DEFAULT '-infinity'
);

CREATE INDEX pending_push_registration ON pending_push (registration_id, id);

ALTER TABLE registration ADD fcm_message_type text NOT NULL DEFAULT 'notification'
  CHECK (fcm_message_type IN ('data', 'notification'));

-- Version 1.0.0 queued pushes in pg-boss, unordered. A job that the stored state contradicts was
-- superseded by a push that may have been delivered already, so it is not copied.
DO $$
BEGIN
  IF to_regclass('pgboss.job') IS NULL THEN
    RETURN;
  END IF;

  INSERT INTO pending_push (registration_id, destination, message, subjects, can_be_superseded,
    collapse_id, expires_at)
  SELECT (data ->> 'registrationId')::bigint, data -> 'destination', data -> 'message',
    array_remove(ARRAY[subject], NULL), subject IS NOT NULL,
    data ->> 'collapseId', (data ->> 'expiresAt')::timestamptz
  FROM pgboss.job
  LEFT JOIN registration ON registration.id = (data ->> 'registrationId')::bigint,
  LATERAL (
    SELECT data #>> '{message,data,kind}' AS kind, data #>> '{message,data,machineId}' AS machine_id
  ) AS reported,
  LATERAL (SELECT CASE kind WHEN 'offline' THEN machine_id || ':offline' END AS subject) AS known,
  LATERAL (
    SELECT EXISTS (
      SELECT FROM json_each(alert_state -> 'machines') AS machine
      WHERE machine.key = coalesce(machine_id, machine.key)
        AND machine.value #>> '{outage,phase}' = 'pushed') AS has_pushed_outage
  ) AS stored
  WHERE name = 'push' AND state IN ('created', 'retry', 'active') AND CASE kind
    WHEN 'offline' THEN has_pushed_outage
    WHEN 'online' THEN machine_id IS NULL OR NOT has_pushed_outage
    WHEN 'status_unknown' THEN is_status_unknown
    WHEN 'status_recovered' THEN NOT is_status_unknown
    ELSE true END
  -- A retry was a new job, so only the expiry time shows when a push was created.
  ORDER BY data ->> 'expiresAt';

  DELETE FROM pgboss.job WHERE name = 'push';
  PERFORM pgboss.delete_queue(name) FROM pgboss.queue WHERE name = 'push';
END $$;

-- Down Migration

ALTER TABLE registration DROP fcm_message_type;
DROP TABLE pending_push;
