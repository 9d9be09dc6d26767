-- A kind without a row is disconnected.
CREATE TABLE integrations (
  business_id TEXT NOT NULL REFERENCES businesses,
  kind TEXT NOT NULL CHECK (kind IN ('payment', 'pos', 'accounting')),
  url TEXT,
  -- The webhook secret of a payment connection, or the API key of the others.
  encrypted_secret TEXT NOT NULL,
  last_sync_at TEXT,
  last_error_code TEXT,
  last_error TEXT,
  PRIMARY KEY (business_id, kind)
) STRICT, WITHOUT ROWID;
