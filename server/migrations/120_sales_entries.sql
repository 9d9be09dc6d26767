-- The order's content when the credit was recorded. A later change order must not revalue the credit.
ALTER TABLE returns ADD COLUMN content_id INTEGER REFERENCES document_contents;
UPDATE returns SET content_id = coalesce(
  (SELECT previous_content_id FROM change_orders
   WHERE order_id = returns.order_id AND occurred_at > returns.occurred_at AND returns.kind = 'return'
   ORDER BY number),
  (SELECT content_id FROM orders WHERE id = returns.order_id)
);
CREATE INDEX returns_by_date ON returns (occurred_at);
CREATE INDEX change_orders_by_date ON change_orders (occurred_at);

-- Sales that the POS rang up. They have no order, customer or payment here.
CREATE TABLE counter_sales (
  id INTEGER PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  location_id TEXT NOT NULL REFERENCES locations,
  external_id TEXT NOT NULL,
  occurred_at TEXT NOT NULL,
  UNIQUE (business_id, external_id)
) STRICT;
CREATE INDEX counter_sales_by_date ON counter_sales (location_id, occurred_at);

CREATE TABLE counter_sale_lines (
  counter_sale_id INTEGER NOT NULL REFERENCES counter_sales,
  line_index INTEGER NOT NULL,
  product_id TEXT NOT NULL REFERENCES products (id),
  qty INTEGER NOT NULL CHECK (qty > 0),
  amount INTEGER NOT NULL CHECK (amount >= 0),
  tax INTEGER NOT NULL CHECK (tax >= 0),
  cost INTEGER,
  PRIMARY KEY (counter_sale_id, line_index)
) STRICT, WITHOUT ROWID;

-- No sale, credit or payment is dated on or before closed_through, a date in each location's time zone.
CREATE TABLE period_closings (
  business_id TEXT PRIMARY KEY REFERENCES businesses,
  closed_through TEXT NOT NULL
) STRICT, WITHOUT ROWID;
