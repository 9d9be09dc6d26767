-- Running totals of stock_movements and reservations, updated in the same transaction.
CREATE TABLE stock_levels (
  product_id TEXT NOT NULL REFERENCES products (id),
  location_id TEXT NOT NULL REFERENCES locations,
  business_id TEXT NOT NULL REFERENCES businesses,
  on_hand INTEGER NOT NULL DEFAULT 0,
  reserved INTEGER NOT NULL DEFAULT 0 CHECK (reserved >= 0),
  incoming INTEGER NOT NULL DEFAULT 0 CHECK (incoming >= 0),
  -- NULL: the product is never low at this location.
  reorder_point INTEGER CHECK (reorder_point >= 0),
  PRIMARY KEY (product_id, location_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE stock_movements (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  product_id TEXT NOT NULL REFERENCES products (id),
  location_id TEXT NOT NULL REFERENCES locations,
  delta INTEGER NOT NULL,
  reason TEXT NOT NULL CHECK (reason IN ('sale', 'transfer', 'receipt', 'adjust', 'return')),
  ref_id TEXT,
  lot TEXT,
  note TEXT NOT NULL,
  occurred_at TEXT NOT NULL,
  user_id TEXT REFERENCES users
) STRICT;
CREATE INDEX stock_movements_by_product ON stock_movements (product_id);

CREATE TRIGGER stock_movements_reject_update BEFORE UPDATE ON stock_movements
BEGIN SELECT RAISE(ABORT, 'stock_movements is append-only'); END;
CREATE TRIGGER stock_movements_reject_delete BEFORE DELETE ON stock_movements
BEGIN SELECT RAISE(ABORT, 'stock_movements is append-only'); END;

CREATE TABLE reservations (
  id INTEGER PRIMARY KEY,
  order_id TEXT NOT NULL REFERENCES orders,
  line_id TEXT NOT NULL,
  product_id TEXT NOT NULL REFERENCES products (id),
  location_id TEXT NOT NULL REFERENCES locations,
  lot TEXT,
  qty INTEGER NOT NULL CHECK (qty > 0)
) STRICT;
CREATE INDEX reservations_by_order ON reservations (order_id);
CREATE INDEX reservations_by_product ON reservations (product_id, location_id);
