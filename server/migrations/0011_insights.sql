-- Counts only: no row refers to a guest.
CREATE TABLE insight_counts (
  hostel_id uuid NOT NULL REFERENCES hostels ON DELETE CASCADE,
  -- The calendar date in the hostel's time zone.
  date date NOT NULL,
  metric text NOT NULL
    CHECK (metric IN ('guestsJoined', 'reservationOpens', 'extensions', 'extensionNights', 'reviewOpens')),
  count integer NOT NULL,
  PRIMARY KEY (hostel_id, date, metric)
);
