CREATE TABLE quotes (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  location_id TEXT NOT NULL REFERENCES locations,
  customer_id TEXT NOT NULL REFERENCES customers,
  salesperson_id TEXT NOT NULL REFERENCES users,
  number TEXT NOT NULL,
  -- `expired` is derived from expires_at on read.
  status TEXT NOT NULL CHECK (status IN ('draft', 'sent', 'accepted', 'declined', 'converted')),
  revision INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  expires_at TEXT NOT NULL,
  UNIQUE (business_id, number)
) STRICT;
CREATE INDEX quotes_by_location ON quotes (location_id);

CREATE TABLE quote_revisions (
  quote_id TEXT NOT NULL REFERENCES quotes,
  revision INTEGER NOT NULL,
  content_id INTEGER NOT NULL REFERENCES document_contents,
  author_id TEXT NOT NULL REFERENCES users,
  created_at TEXT NOT NULL,
  PRIMARY KEY (quote_id, revision)
) STRICT, WITHOUT ROWID;
