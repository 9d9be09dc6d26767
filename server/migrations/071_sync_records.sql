-- The change-feed version up to which records were queued.
ALTER TABLE integrations ADD COLUMN feed_version INTEGER NOT NULL DEFAULT 0;
-- The POS's cursor after the last counter sale that was queued.
ALTER TABLE integrations ADD COLUMN sales_cursor TEXT;
ALTER TABLE integrations ADD COLUMN consecutive_failure_count INTEGER NOT NULL DEFAULT 0;

-- The queue and the log of a connection: the latest state of each record that it exchanges.
CREATE TABLE sync_records (
  id INTEGER PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  kind TEXT NOT NULL CHECK (kind IN ('payment', 'pos', 'accounting')),
  resource TEXT NOT NULL
    CHECK (resource IN (
      'products', 'stock', 'sales', 'customers', 'invoices', 'credits', 'payments', 'checkouts', 'events'
    )),
  record_id TEXT NOT NULL,
  label TEXT NOT NULL,
  payload TEXT NOT NULL CHECK (json_valid(payload)),
  status TEXT NOT NULL CHECK (status IN ('pending', 'synced', 'failed')),
  error TEXT,
  -- Set only for a failed checkout or event of the payment connection.
  error_code TEXT,
  updated_at TEXT NOT NULL,
  UNIQUE (business_id, resource, record_id)
) STRICT;
CREATE INDEX sync_records_by_status ON sync_records (business_id, kind, status, updated_at);
CREATE INDEX pending_sync_records ON sync_records (business_id, resource) WHERE status = 'pending';
