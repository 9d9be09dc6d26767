CREATE TABLE quotes (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  location_id TEXT NOT NULL REFERENCES locations,
  -- The customer of the current revision.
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
  -- Chosen by the device, which cannot know the revision's number while offline. The first is the quote's id.
  id TEXT NOT NULL UNIQUE,
  customer_id TEXT NOT NULL REFERENCES customers,
  content_id INTEGER NOT NULL REFERENCES document_contents,
  author_id TEXT NOT NULL REFERENCES users,
  created_at TEXT NOT NULL,
  link_token_hash TEXT UNIQUE,
  sent_at TEXT,
  sent_channel TEXT CHECK (sent_channel IN ('email', 'sms', 'shared')),
  viewed_at TEXT,
  acceptance TEXT CHECK (json_valid(acceptance)),
  decline TEXT CHECK (json_valid(decline)),
  PRIMARY KEY (quote_id, revision)
) STRICT;
