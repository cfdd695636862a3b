CREATE TABLE places (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hostel_id uuid NOT NULL REFERENCES hostels ON DELETE CASCADE,
  client_id uuid,
  name text NOT NULL,
  category text NOT NULL CHECK (category IN ('museum', 'restaurant', 'bar', 'sight', 'other')),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  address text,
  note text NOT NULL DEFAULT '',
  staff_pick boolean NOT NULL DEFAULT false,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  UNIQUE (hostel_id, client_id)
);
CREATE INDEX ON places (created_by);

CREATE TRIGGER notify_places AFTER INSERT OR UPDATE OR DELETE ON places
  FOR EACH ROW EXECUTE FUNCTION notify_change('places', 'hostel_id');
