-- The cumulative picked quantity of an order line. Picking moves no stock.
CREATE TABLE picked_lines (
  order_id TEXT NOT NULL REFERENCES orders,
  line_id TEXT NOT NULL,
  qty INTEGER NOT NULL CHECK (qty >= 0),
  PRIMARY KEY (order_id, line_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE deliveries (
  id TEXT PRIMARY KEY,
  order_id TEXT NOT NULL REFERENCES orders,
  occurred_at TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users
) STRICT;
CREATE INDEX deliveries_by_order ON deliveries (order_id);

CREATE TABLE delivery_lines (
  delivery_id TEXT NOT NULL REFERENCES deliveries,
  line_id TEXT NOT NULL,
  lot TEXT,
  qty INTEGER NOT NULL CHECK (qty > 0)
) STRICT;
CREATE INDEX delivery_lines_by_delivery ON delivery_lines (delivery_id);

-- Every credit on an order. A cancellation is the last one and credits the remainder.
CREATE TABLE returns (
  id TEXT PRIMARY KEY,
  order_id TEXT NOT NULL REFERENCES orders,
  kind TEXT NOT NULL CHECK (kind IN ('return', 'cancellation')),
  restock INTEGER NOT NULL CHECK (restock IN (0, 1)),
  credit INTEGER NOT NULL CHECK (credit >= 0),
  restocking_fee INTEGER NOT NULL CHECK (restocking_fee >= 0),
  reason TEXT NOT NULL,
  occurred_at TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users
) STRICT;
CREATE INDEX returns_by_order ON returns (order_id);

CREATE TABLE return_lines (
  return_id TEXT NOT NULL REFERENCES returns,
  line_id TEXT NOT NULL,
  lot TEXT,
  qty INTEGER NOT NULL CHECK (qty > 0)
) STRICT;
CREATE INDEX return_lines_by_return ON return_lines (return_id);

-- Numbered from 1. orders.content_id is the content_id of the latest one.
CREATE TABLE change_orders (
  order_id TEXT NOT NULL REFERENCES orders,
  number INTEGER NOT NULL CHECK (number > 0),
  previous_content_id INTEGER NOT NULL REFERENCES document_contents,
  content_id INTEGER NOT NULL REFERENCES document_contents,
  reason TEXT NOT NULL,
  signature TEXT CHECK (json_valid(signature) OR signature IS NULL),
  occurred_at TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users,
  PRIMARY KEY (order_id, number)
) STRICT;
