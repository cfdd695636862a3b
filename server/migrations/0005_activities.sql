CREATE TABLE activities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hostel_id uuid NOT NULL REFERENCES hostels ON DELETE CASCADE,
  client_id uuid,
  -- Shared by the occurrences of a repeated activity.
  series_id uuid,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  photos text[] NOT NULL DEFAULT '{}',
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  meeting_label text NOT NULL,
  meeting_lat double precision NOT NULL,
  meeting_lng double precision NOT NULL,
  price numeric NOT NULL CHECK (price >= 0),
  currency text NOT NULL,
  capacity integer CHECK (capacity > 0),
  signup_open boolean NOT NULL DEFAULT true,
  -- "past" is not stored: it is derived from end_at when a row is read.
  status text NOT NULL CHECK (status IN ('draft', 'published', 'cancelled')),
  signup_count integer NOT NULL DEFAULT 0 CHECK (signup_count >= 0),
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  CHECK (end_at > start_at),
  UNIQUE (hostel_id, client_id)
);
CREATE INDEX ON activities (hostel_id, end_at);
CREATE INDEX ON activities (hostel_id, status, start_at, id);
CREATE INDEX ON activities (series_id, start_at) WHERE series_id IS NOT NULL;
CREATE INDEX ON activities (created_by);

CREATE TRIGGER notify_activities AFTER INSERT OR UPDATE OR DELETE ON activities
  FOR EACH ROW EXECUTE FUNCTION notify_change('activities', 'hostel_id');
