-- When the payment gateway last answered a lookup of every recent checkout.
ALTER TABLE integrations ADD COLUMN last_lookup_at TEXT;
CREATE INDEX checkouts_by_time ON sync_records (business_id, updated_at) WHERE resource = 'checkouts';
