-- Publishes a change to every server process when the transaction commits.
-- PostgreSQL delivers identical payloads of one transaction once, so a bulk update sends one notification.
CREATE FUNCTION publish_change(topic text, hostel_id text, recipient_id text DEFAULT NULL)
RETURNS void LANGUAGE sql AS $$
  SELECT pg_notify('changes', json_build_object(
    'topic', topic,
    'hostelId', hostel_id,
    'recipientId', recipient_id
  )::text)
$$;

-- Row trigger for publish_change.
-- Arguments: the topic, the column with the hostel id, and optionally the column with the only recipient's id.
CREATE FUNCTION notify_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed_row jsonb := to_jsonb(coalesce(NEW, OLD));
BEGIN
  PERFORM publish_change(TG_ARGV[0], changed_row ->> TG_ARGV[1], changed_row ->> TG_ARGV[2]);
  RETURN NULL;
END
$$;

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
