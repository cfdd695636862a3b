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

-- notify_change does not fit here, because a user row has no hostel id.
CREATE FUNCTION notify_user_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_change('staff', hostel_id::text), publish_change('me', hostel_id::text, user_id::text)
     FROM staff_members WHERE user_id = NEW.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER notify_user AFTER UPDATE OF name, photo_url ON users
  FOR EACH ROW EXECUTE FUNCTION notify_user_change();

CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE,
  hostel_id uuid NOT NULL REFERENCES hostels ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  -- used_at decides whether the invite is spent, because deleting the account clears used_by.
  used_at timestamptz,
  used_by uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX ON invites (hostel_id, expires_at);
CREATE INDEX ON invites (used_by);

CREATE TABLE password_resets (
  -- SHA-256 of the emailed token. The raw token is never stored.
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON password_resets (user_id);
