CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hostel_id uuid NOT NULL REFERENCES hostels ON DELETE CASCADE,
  -- Keyed hash of the device id. The raw id is never stored.
  device_hash text NOT NULL,
  display_name text NOT NULL,
  email text,
  photo_url text,
  country text,
  interests text[] NOT NULL DEFAULT '{}',
  destinations text[] NOT NULL DEFAULT '{}',
  hidden boolean NOT NULL DEFAULT false,
  departure_date date,
  status text NOT NULL CHECK (status IN ('waiting', 'active', 'ended')),
  joined_at timestamptz NOT NULL,
  -- When the guest last gave the password or the QR key.
  verified_at timestamptz NOT NULL,
  access_ends_at timestamptz NOT NULL,
  ended_at timestamptz,
  end_reason text,
  -- Incrementing it invalidates every token issued before.
  session_version integer NOT NULL DEFAULT 0
);
CREATE INDEX ON memberships (hostel_id, device_hash);
CREATE INDEX memberships_open ON memberships (hostel_id, access_ends_at) WHERE status <> 'ended';
CREATE INDEX memberships_expiry ON memberships (access_ends_at) WHERE status <> 'ended';
CREATE UNIQUE INDEX memberships_one_open_per_device ON memberships (hostel_id, device_hash) WHERE status <> 'ended';

CREATE TRIGGER notify_guests AFTER INSERT OR UPDATE OR DELETE ON memberships
  FOR EACH ROW EXECUTE FUNCTION notify_change('guests', 'hostel_id');
CREATE TRIGGER notify_me AFTER UPDATE ON memberships
  FOR EACH ROW EXECUTE FUNCTION notify_change('me', 'hostel_id', 'id');

-- Keyed by device, not by membership, so that a restriction outlives "Delete my data".
CREATE TABLE device_restrictions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hostel_id uuid NOT NULL REFERENCES hostels ON DELETE CASCADE,
  device_hash text NOT NULL,
  barred_at timestamptz,
  approval_required boolean NOT NULL DEFAULT false,
  muted_until timestamptz,
  UNIQUE (hostel_id, device_hash)
);

CREATE TRIGGER notify_guests AFTER INSERT OR UPDATE OR DELETE ON device_restrictions
  FOR EACH ROW EXECUTE FUNCTION notify_change('guests', 'hostel_id');

-- One row per wrong guest password. Both hashes are keyed; see server/access/clientHashes.js.
CREATE TABLE password_failures (
  hostel_id uuid NOT NULL REFERENCES hostels ON DELETE CASCADE,
  device_hash text NOT NULL,
  address_hash text NOT NULL,
  failed_at timestamptz NOT NULL
);
CREATE INDEX ON password_failures (hostel_id);
CREATE INDEX ON password_failures (failed_at);

-- Substring search for the hostel drop-down. pg_trgm ships with PostgreSQL and needs no superuser.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX hostels_search ON hostels USING gin ((name_key || ' ' || city_key) gin_trgm_ops) WHERE listed;
CREATE INDEX hostels_name_prefix ON hostels (name_key text_pattern_ops) WHERE listed;
