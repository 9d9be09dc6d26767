CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  location_id TEXT NOT NULL REFERENCES locations,
  title TEXT NOT NULL,
  -- NULL for a checklist item that belongs to all assignees of its job.
  assignee_id TEXT REFERENCES users,
  -- A calendar date (yyyy-MM-dd) at the location.
  due_date TEXT,
  customer_id TEXT REFERENCES customers,
  order_id TEXT REFERENCES orders,
  appointment_id TEXT REFERENCES appointments,
  completed_at TEXT,
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  created_by TEXT NOT NULL REFERENCES users,
  created_at TEXT NOT NULL,
  CHECK (assignee_id IS NOT NULL OR appointment_id IS NOT NULL)
) STRICT;
CREATE INDEX tasks_by_business ON tasks (business_id);
CREATE INDEX tasks_by_customer ON tasks (customer_id);
CREATE INDEX tasks_by_appointment ON tasks (appointment_id);
