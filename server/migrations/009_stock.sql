-- Running totals of stock_movements and reservations, updated in the same transaction.
CREATE TABLE stock_levels (
  product_id TEXT NOT NULL REFERENCES products (id),
  location_id TEXT NOT NULL REFERENCES locations,
  business_id TEXT NOT NULL REFERENCES businesses,
  on_hand INTEGER NOT NULL DEFAULT 0,
  reserved INTEGER NOT NULL DEFAULT 0 CHECK (reserved >= 0),
  incoming INTEGER NOT NULL DEFAULT 0 CHECK (incoming >= 0),
  -- Sent from this location and not yet received.
  outgoing INTEGER NOT NULL DEFAULT 0 CHECK (outgoing >= 0),
  -- NULL: the product is never low at this location.
  reorder_point INTEGER CHECK (reorder_point >= 0),
  -- 0 until the first movement or a user sets reorder_point.
  is_reorder_point_initialized INTEGER NOT NULL DEFAULT 0 CHECK (is_reorder_point_initialized IN (0, 1)),
  PRIMARY KEY (product_id, location_id)
) STRICT, WITHOUT ROWID;

-- The same totals by dye lot. lot = '' holds the stock that has no lot.
CREATE TABLE stock_lots (
  product_id TEXT NOT NULL,
  location_id TEXT NOT NULL,
  lot TEXT NOT NULL,
  on_hand INTEGER NOT NULL DEFAULT 0,
  reserved INTEGER NOT NULL DEFAULT 0 CHECK (reserved >= 0),
  PRIMARY KEY (product_id, location_id, lot),
  FOREIGN KEY (product_id, location_id) REFERENCES stock_levels
) STRICT, WITHOUT ROWID;

CREATE TABLE stock_counts (
  product_id TEXT NOT NULL REFERENCES products (id),
  location_id TEXT NOT NULL REFERENCES locations,
  -- NULL: the count covers every lot.
  lot TEXT,
  qty INTEGER NOT NULL CHECK (qty >= 0),
  counted_at TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users
) STRICT;
CREATE INDEX stock_counts_by_product ON stock_counts (product_id, location_id, counted_at);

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
