CREATE INDEX orders_by_date ON orders (location_id, created_at);
CREATE INDEX quotes_by_date ON quotes (location_id, created_at);
CREATE INDEX payments_by_date ON payments (business_id, occurred_at);
