CREATE TABLE appointments (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  location_id TEXT NOT NULL REFERENCES locations,
  customer_id TEXT NOT NULL REFERENCES customers,
  order_id TEXT REFERENCES orders,
  type TEXT NOT NULL CHECK (type IN ('consultation', 'measurement', 'installation')),
  status TEXT NOT NULL CHECK (status IN ('scheduled', 'in_progress', 'done', 'problem', 'cancelled')),
  address TEXT NOT NULL,
  starts_at TEXT NOT NULL,
  ends_at TEXT NOT NULL CHECK (ends_at > starts_at),
  notes TEXT NOT NULL,
  sign_off TEXT CHECK (json_valid(sign_off)),
  created_by TEXT NOT NULL REFERENCES users,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX appointments_by_business ON appointments (business_id);
CREATE INDEX appointments_by_customer ON appointments (customer_id);
CREATE INDEX appointments_by_order ON appointments (order_id);

-- A row outlives its assignment, so that a former assignee's queued notes and photos are accepted.
CREATE TABLE appointment_assignees (
  appointment_id TEXT NOT NULL REFERENCES appointments,
  user_id TEXT NOT NULL REFERENCES users,
  -- NULL for a former assignee.
  assignee_index INTEGER,
  PRIMARY KEY (appointment_id, user_id)
) STRICT, WITHOUT ROWID;

-- The job log: notes and status changes. Rows are never updated.
CREATE TABLE appointment_events (
  id TEXT PRIMARY KEY,
  appointment_id TEXT NOT NULL REFERENCES appointments,
  kind TEXT NOT NULL CHECK (kind IN ('note', 'in_progress', 'done', 'problem', 'cancelled')),
  text TEXT NOT NULL,
  occurred_at TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users
) STRICT;
CREATE INDEX appointment_events_by_appointment ON appointment_events (appointment_id);

CREATE TABLE appointment_photos (
  id TEXT PRIMARY KEY,
  appointment_id TEXT NOT NULL REFERENCES appointments,
  url TEXT NOT NULL,
  occurred_at TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users
) STRICT;
CREATE INDEX appointment_photos_by_appointment ON appointment_photos (appointment_id);
