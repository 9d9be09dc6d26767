CREATE TABLE orders (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  location_id TEXT NOT NULL REFERENCES locations,
  customer_id TEXT NOT NULL REFERENCES customers,
  salesperson_id TEXT NOT NULL REFERENCES users,
  quote_id TEXT REFERENCES quotes,
  number TEXT NOT NULL,
  content_id INTEGER NOT NULL REFERENCES document_contents,
  fulfillment TEXT NOT NULL
    CHECK (fulfillment IN ('new', 'reserved', 'picked', 'delivered', 'installed', 'cancelled')),
  external_id TEXT,
  created_at TEXT NOT NULL,
  UNIQUE (business_id, number)
) STRICT;
CREATE INDEX orders_by_location ON orders (location_id);
CREATE INDEX orders_by_customer ON orders (customer_id);

-- The fulfillment steps after the order was placed.
CREATE TABLE order_events (
  order_id TEXT NOT NULL REFERENCES orders,
  fulfillment TEXT NOT NULL,
  occurred_at TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users
) STRICT;
CREATE INDEX order_events_by_order ON order_events (order_id);
