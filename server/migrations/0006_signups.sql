CREATE TABLE signups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hostel_id uuid NOT NULL REFERENCES hostels ON DELETE CASCADE,
  activity_id uuid NOT NULL REFERENCES activities ON DELETE CASCADE,
  membership_id uuid REFERENCES memberships ON DELETE SET NULL,
  name text,
  email text,
  source text NOT NULL CHECK (source IN ('guest', 'staff')),
  paid boolean NOT NULL DEFAULT false,
  amount_paid numeric NOT NULL DEFAULT 0 CHECK (amount_paid >= 0),
  note text,
  confirmation_sent_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (activity_id, membership_id)
);
CREATE INDEX ON signups (membership_id);
CREATE INDEX ON signups (hostel_id, created_at);

CREATE TABLE waitlist_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  hostel_id uuid NOT NULL REFERENCES hostels ON DELETE CASCADE,
  activity_id uuid NOT NULL REFERENCES activities ON DELETE CASCADE,
  membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
  UNIQUE (activity_id, membership_id)
);
CREATE INDEX ON waitlist_entries (membership_id);

CREATE TRIGGER notify_signups AFTER INSERT OR UPDATE OR DELETE ON signups
  FOR EACH ROW EXECUTE FUNCTION notify_change('signups', 'hostel_id');
