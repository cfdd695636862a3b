CREATE TABLE blocks (
  hostel_id uuid NOT NULL REFERENCES hostels ON DELETE CASCADE,
  blocker_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
  -- A membership id, but not a foreign key: the block outlives the blocked guest's "Delete my data".
  blocked_id uuid NOT NULL,
  blocked_device_hash text NOT NULL,
  -- True when the blocker chose another stay of the same device.
  inherited boolean NOT NULL DEFAULT false,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);
CREATE INDEX ON blocks (hostel_id, blocked_device_hash);

CREATE TABLE blocked_word_lists (
  hostel_id uuid PRIMARY KEY REFERENCES hostels ON DELETE CASCADE,
  words text[] NOT NULL
);

CREATE TRIGGER notify_blocker AFTER INSERT OR DELETE ON blocks
  FOR EACH ROW EXECUTE FUNCTION notify_change('guests', 'hostel_id', 'blocker_id');
CREATE TRIGGER notify_blocked AFTER INSERT OR DELETE ON blocks
  FOR EACH ROW EXECUTE FUNCTION notify_change('guests', 'hostel_id', 'blocked_id');
CREATE TRIGGER notify_reports AFTER INSERT OR UPDATE ON blocked_word_lists
  FOR EACH ROW EXECUTE FUNCTION notify_change('reports', 'hostel_id');

-- A mute is keyed by device, so its row has no recipient column for notify_change.
CREATE FUNCTION notify_muted_guest() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('changes', json_build_object('topic', 'me', 'hostelId', hostel_id, 'recipientId', id)::text)
     FROM memberships
    WHERE hostel_id = NEW.hostel_id AND device_hash = NEW.device_hash AND status <> 'ended';
  RETURN NULL;
END
$$;
CREATE TRIGGER notify_muted_guest AFTER INSERT OR UPDATE OF muted_until ON device_restrictions
  FOR EACH ROW EXECUTE FUNCTION notify_muted_guest();

-- Set when the profile of an ended stay is erased, 90 days after ended_at.
ALTER TABLE memberships ADD COLUMN erased_at timestamptz;
CREATE INDEX memberships_awaiting_erasure ON memberships (ended_at) WHERE status = 'ended' AND erased_at IS NULL;
