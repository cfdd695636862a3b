-- One row per guest and link, so that Insights counts each guest once.
CREATE TABLE link_opens (
  membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
  link text NOT NULL CHECK (link IN ('reservation', 'review')),
  PRIMARY KEY (membership_id, link)
);
