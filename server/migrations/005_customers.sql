CREATE TABLE customers (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  name TEXT NOT NULL,
  phone TEXT,
  email TEXT,
  address TEXT,
  notes TEXT NOT NULL,
  tax_exempt INTEGER NOT NULL CHECK (tax_exempt IN (0, 1)),
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX customers_by_business ON customers (business_id);

CREATE TABLE comm_entries (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  customer_id TEXT NOT NULL REFERENCES customers,
  channel TEXT NOT NULL CHECK (channel IN ('email', 'sms', 'call', 'note')),
  summary TEXT NOT NULL,
  -- NULL for a note or a call.
  delivery_status TEXT CHECK (delivery_status IN ('queued', 'sent', 'failed', 'shared')),
  occurred_at TEXT NOT NULL,
  user_id TEXT REFERENCES users
) STRICT;
CREATE INDEX comm_entries_by_customer ON comm_entries (customer_id);
