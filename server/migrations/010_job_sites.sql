CREATE TABLE job_sites (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  customer_id TEXT NOT NULL REFERENCES customers,
  address TEXT NOT NULL,
  rooms TEXT NOT NULL CHECK (json_valid(rooms))
) STRICT;
