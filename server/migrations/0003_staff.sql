CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  email text NOT NULL UNIQUE,
  photo_url text,
  password_hash text NOT NULL,
  -- Incrementing it invalidates every token issued before.
  session_version integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);

CREATE TABLE staff_members (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  hostel_id uuid NOT NULL REFERENCES hostels ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'staff')),
  added_at timestamptz NOT NULL
);
CREATE INDEX ON staff_members (hostel_id);
CREATE UNIQUE INDEX staff_members_one_owner ON staff_members (hostel_id) WHERE role = 'owner';

CREATE TRIGGER notify_staff AFTER INSERT OR UPDATE OR DELETE ON staff_members
  FOR EACH ROW EXECUTE FUNCTION notify_change('staff', 'hostel_id');
CREATE TRIGGER notify_me AFTER UPDATE ON staff_members
  FOR EACH ROW EXECUTE FUNCTION notify_change('me', 'hostel_id', 'user_id');
CREATE TRIGGER notify_access AFTER UPDATE OR DELETE ON staff_members
  FOR EACH ROW EXECUTE FUNCTION notify_change('access', 'hostel_id', 'user_id');
