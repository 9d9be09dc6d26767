-- The progress of each applied import, updated with every batch.
CREATE TABLE imports (
  id TEXT NOT NULL,
  business_id TEXT NOT NULL REFERENCES businesses,
  processed_count INTEGER NOT NULL,
  total_count INTEGER NOT NULL,
  PRIMARY KEY (business_id, id)
) STRICT, WITHOUT ROWID;
