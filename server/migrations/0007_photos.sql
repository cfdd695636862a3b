CREATE TABLE photos (
  url text PRIMARY KEY,
  -- Not foreign keys: a row outlives its hostel and uploader until its files are deleted.
  hostel_id uuid,
  uploader_id uuid NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON photos (hostel_id);
CREATE INDEX ON photos (uploader_id);

CREATE INDEX ON activities USING gin (photos);
CREATE INDEX ON hostels (cover_photo_url) WHERE cover_photo_url IS NOT NULL;
CREATE INDEX ON memberships (photo_url) WHERE photo_url IS NOT NULL;
CREATE INDEX ON users (photo_url) WHERE photo_url IS NOT NULL;

CREATE VIEW unused_photos AS
SELECT * FROM photos
 WHERE NOT EXISTS (SELECT FROM activities WHERE activities.photos @> ARRAY[url])
   AND NOT EXISTS (SELECT FROM hostels WHERE cover_photo_url = url)
   AND NOT EXISTS (SELECT FROM memberships WHERE photo_url = url)
   AND NOT EXISTS (SELECT FROM users WHERE photo_url = url);
