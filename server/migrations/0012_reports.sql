-- Open reports only: resolving one deletes it. Names and message text are joined when it is read.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hostel_id uuid NOT NULL REFERENCES hostels ON DELETE CASCADE,
  reporter_id uuid REFERENCES memberships ON DELETE SET NULL,
  message_id uuid REFERENCES messages ON DELETE CASCADE,
  -- The reported guest, or the guest who wrote the message. Not a foreign key: with the device hash, it lets
  -- staff bar or mute a guest who has since deleted their data.
  guest_id uuid,
  guest_device_hash text,
  target_id uuid GENERATED ALWAYS AS (coalesce(message_id, guest_id)) STORED,
  reason text NOT NULL,
  note text,
  created_at timestamptz NOT NULL,
  CHECK (num_nonnulls(message_id, guest_id) > 0),
  CHECK ((guest_id IS NULL) = (guest_device_hash IS NULL)),
  UNIQUE (reporter_id, target_id)
);
CREATE INDEX ON reports (hostel_id, created_at);
CREATE INDEX ON reports (message_id);
CREATE INDEX ON reports (guest_id);

CREATE TRIGGER notify_reports AFTER INSERT OR UPDATE OR DELETE ON reports
  FOR EACH ROW EXECUTE FUNCTION notify_change('reports', 'hostel_id');
-- An open queue must stop showing the text of a message that has been deleted.
CREATE TRIGGER notify_reports AFTER UPDATE OF deleted ON messages
  FOR EACH ROW WHEN (NEW.deleted AND NOT OLD.deleted) EXECUTE FUNCTION notify_change('reports', 'hostel_id');
