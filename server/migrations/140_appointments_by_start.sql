CREATE INDEX appointments_by_start ON appointments (business_id, starts_at, ends_at);
