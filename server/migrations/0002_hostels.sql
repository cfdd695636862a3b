CREATE TABLE hostels (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  city text NOT NULL,
  -- foldText(name) and foldText(city), for search and uniqueness.
  name_key text NOT NULL,
  city_key text NOT NULL,
  address text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  phones text[] NOT NULL DEFAULT '{}',
  emails text[] NOT NULL DEFAULT '{}',
  website text,
  reservation_url text NOT NULL,
  offer_text text,
  promo_code text,
  review_url text,
  timezone text NOT NULL,
  currency text NOT NULL,
  cover_photo_url text,
  wifi_name text,
  wifi_password text,
  -- Wall-clock time as HH:mm.
  checkout_time text,
  -- Ordered list of { title, body }.
  guide_sections jsonb NOT NULL DEFAULT '[]',
  password_hash text NOT NULL,
  password_changed_at timestamptz NOT NULL,
  join_key text NOT NULL UNIQUE,
  approval_required boolean NOT NULL DEFAULT false,
  listed boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL,
  CONSTRAINT hostels_name_city_unique UNIQUE (name_key, city_key)
);

CREATE TRIGGER notify_hostel AFTER UPDATE ON hostels
  FOR EACH ROW EXECUTE FUNCTION notify_change('hostel', 'id');
-- Activity times are sent with the hostel's offset.
CREATE TRIGGER notify_activities AFTER UPDATE OF timezone ON hostels
  FOR EACH ROW EXECUTE FUNCTION notify_change('activities', 'id');
