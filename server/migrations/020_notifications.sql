CREATE TABLE notifications (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  user_id TEXT NOT NULL REFERENCES users,
  location_id TEXT REFERENCES locations,
  kind TEXT NOT NULL,
  record_id TEXT,
  details TEXT NOT NULL CHECK (json_valid(details)),
  created_at TEXT NOT NULL,
  read_at TEXT
) STRICT;
CREATE INDEX notifications_by_user ON notifications (user_id, record_id);

-- The last value that a change listener saw, so that it notifies once per transition.
CREATE TABLE notification_states (
  record_id TEXT NOT NULL,
  topic TEXT NOT NULL,
  state TEXT NOT NULL,
  PRIMARY KEY (record_id, topic)
) STRICT, WITHOUT ROWID;

ALTER TABLE users ADD COLUMN push_token TEXT;
