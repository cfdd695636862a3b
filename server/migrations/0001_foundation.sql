-- Row trigger that publishes a change to every server process when the transaction commits.
-- Arguments: the topic, the column with the hostel id, and optionally the column with the only recipient's id.
-- PostgreSQL delivers identical payloads of one transaction once, so a bulk update sends one notification.
CREATE FUNCTION notify_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed_row jsonb := to_jsonb(coalesce(NEW, OLD));
BEGIN
  PERFORM pg_notify('changes', json_build_object(
    'topic', TG_ARGV[0],
    'hostelId', changed_row ->> TG_ARGV[1],
    'recipientId', changed_row ->> TG_ARGV[2]
  )::text);
  RETURN NULL;
END
$$;

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
