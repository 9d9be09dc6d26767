-- One row. A restore replaces the epoch, which makes every device reload its cache.
CREATE TABLE database_epoch (epoch TEXT NOT NULL) STRICT;
INSERT INTO database_epoch VALUES (lower(hex(randomblob(8))));

-- The change feed: one row per record, holding its latest version.
CREATE TABLE changes (
  version INTEGER PRIMARY KEY AUTOINCREMENT,
  business_id TEXT NOT NULL,
  partition_name TEXT NOT NULL,
  record_id TEXT NOT NULL,
  changed_at TEXT NOT NULL,
  UNIQUE (record_id, partition_name)
) STRICT;
CREATE INDEX changes_by_partition ON changes (business_id, partition_name);

CREATE TABLE idempotency_records (
  user_id TEXT NOT NULL,
  key TEXT NOT NULL,
  request_hash TEXT NOT NULL,
  record_id TEXT NOT NULL,
  PRIMARY KEY (user_id, key)
) STRICT, WITHOUT ROWID;

-- The last editor of each field, named in an edit conflict.
CREATE TABLE field_edits (
  record_id TEXT NOT NULL,
  field TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users,
  PRIMARY KEY (record_id, field)
) STRICT, WITHOUT ROWID;

CREATE TABLE document_counters (
  business_id TEXT NOT NULL REFERENCES businesses,
  prefix TEXT NOT NULL,
  last_number INTEGER NOT NULL,
  PRIMARY KEY (business_id, prefix)
) STRICT, WITHOUT ROWID;
