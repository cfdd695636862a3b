CREATE TABLE blocks (
  hostel_id uuid NOT NULL REFERENCES hostels ON DELETE CASCADE,
  blocker_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);
CREATE INDEX ON blocks (hostel_id);

CREATE TABLE blocked_word_lists (
  hostel_id uuid PRIMARY KEY REFERENCES hostels ON DELETE CASCADE,
  words text[] NOT NULL
);
