-- One row per seat. Every statement that inserts or deletes rows also updates activities.signup_count.
CREATE TABLE signups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hostel_id uuid NOT NULL REFERENCES hostels ON DELETE CASCADE,
  activity_id uuid NOT NULL REFERENCES activities ON DELETE CASCADE,
  membership_id uuid REFERENCES memberships ON DELETE SET NULL,
  client_id uuid,
  -- Null once the guest has deleted their data.
  name text,
  email text,
  source text NOT NULL CHECK (source IN ('guest', 'staff')),
  paid boolean NOT NULL DEFAULT false,
  amount_paid numeric NOT NULL DEFAULT 0 CHECK (amount_paid >= 0),
  paid_at timestamptz,
  note text,
  arrived boolean NOT NULL DEFAULT false,
  -- True for a paid seat that was kept when the guest's stay expired.
  stay_ended boolean NOT NULL DEFAULT false,
  confirmation_sent_at timestamptz,
  -- A key of FAILURE_MESSAGES. SMTP replies are not stored, because they quote the address.
  confirmation_failure text,
  -- Set while one request sends the confirmation, so that a concurrent request skips the row.
  confirmation_locked_until timestamptz,
  created_at timestamptz NOT NULL,
  CONSTRAINT signups_one_per_membership UNIQUE (activity_id, membership_id)
);
CREATE UNIQUE INDEX ON signups (activity_id, client_id) WHERE client_id IS NOT NULL;
CREATE INDEX ON signups (membership_id);
CREATE INDEX ON signups (hostel_id, created_at);

-- Payments that no longer belong to a seat.
CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hostel_id uuid NOT NULL REFERENCES hostels ON DELETE CASCADE,
  activity_id uuid NOT NULL REFERENCES activities ON DELETE CASCADE,
  membership_id uuid REFERENCES memberships ON DELETE SET NULL,
  name text,
  email text,
  note text,
  amount numeric NOT NULL CHECK (amount > 0),
  reason text NOT NULL CHECK (reason IN ('guest_cancelled', 'stay_ended', 'removed', 'activity_cancelled')),
  status text NOT NULL DEFAULT 'due' CHECK (status IN ('due', 'refunded', 'kept')),
  paid_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON refunds (activity_id);
CREATE INDEX ON refunds (membership_id);
CREATE INDEX ON refunds (hostel_id);

CREATE TABLE waitlist_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  hostel_id uuid NOT NULL REFERENCES hostels ON DELETE CASCADE,
  activity_id uuid NOT NULL REFERENCES activities ON DELETE CASCADE,
  membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
  UNIQUE (activity_id, membership_id)
);
CREATE INDEX ON waitlist_entries (membership_id);
CREATE INDEX ON waitlist_entries (hostel_id);

-- An unpaid row keeps its last amount, which would be misread in another currency.
CREATE FUNCTION reset_unpaid_amounts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE signups SET amount_paid = 0 WHERE activity_id = NEW.id AND NOT paid;
  RETURN NULL;
END
$$;
CREATE TRIGGER reset_unpaid_amounts AFTER UPDATE OF currency ON activities
  FOR EACH ROW WHEN (OLD.currency <> NEW.currency) EXECUTE FUNCTION reset_unpaid_amounts();

-- A delivery failure describes one address, whether the guest or staff change it.
CREATE FUNCTION reset_confirmation_failure() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.confirmation_failure := NULL;
  RETURN NEW;
END
$$;
CREATE TRIGGER reset_confirmation_failure BEFORE UPDATE OF email ON signups
  FOR EACH ROW WHEN (OLD.email IS DISTINCT FROM NEW.email) EXECUTE FUNCTION reset_confirmation_failure();

CREATE TRIGGER notify_signups AFTER INSERT OR UPDATE OR DELETE ON signups
  FOR EACH ROW EXECUTE FUNCTION notify_change('signups', 'hostel_id');
CREATE TRIGGER notify_signups AFTER INSERT OR UPDATE ON refunds
  FOR EACH ROW EXECUTE FUNCTION notify_change('signups', 'hostel_id');
-- An entry changes the waitlistPosition of other guests' activity records.
CREATE TRIGGER notify_activities AFTER INSERT OR DELETE ON waitlist_entries
  FOR EACH ROW EXECUTE FUNCTION notify_change('activities', 'hostel_id');
