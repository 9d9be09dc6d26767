CREATE TABLE vendors (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  name TEXT NOT NULL,
  email TEXT,
  phone TEXT,
  -- The manufacturers whose products are ordered from this vendor.
  manufacturers TEXT NOT NULL CHECK (json_valid(manufacturers))
) STRICT;
CREATE INDEX vendors_by_business ON vendors (business_id);

CREATE TABLE transfers (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  number TEXT NOT NULL,
  from_location_id TEXT NOT NULL REFERENCES locations,
  to_location_id TEXT NOT NULL REFERENCES locations CHECK (to_location_id != from_location_id),
  order_id TEXT REFERENCES orders,
  status TEXT NOT NULL CHECK (status IN ('draft', 'sent', 'received', 'cancelled')),
  expected_at TEXT,
  notes TEXT NOT NULL,
  short_reason TEXT,
  created_at TEXT NOT NULL,
  created_by TEXT NOT NULL REFERENCES users,
  sent_at TEXT,
  sent_by TEXT REFERENCES users,
  received_at TEXT,
  received_by TEXT REFERENCES users,
  UNIQUE (business_id, number)
) STRICT;
CREATE INDEX transfers_by_order ON transfers (order_id);

CREATE TABLE transfer_lines (
  transfer_id TEXT NOT NULL REFERENCES transfers,
  id TEXT NOT NULL,
  product_id TEXT NOT NULL REFERENCES products (id),
  lot TEXT,
  qty INTEGER NOT NULL CHECK (qty > 0),
  qty_received INTEGER NOT NULL CHECK (qty_received BETWEEN 0 AND qty),
  UNIQUE (transfer_id, id)
) STRICT;
CREATE INDEX transfer_lines_by_product ON transfer_lines (product_id);

-- The lots that left the source for each line.
CREATE TABLE transfer_sent_lots (
  transfer_id TEXT NOT NULL REFERENCES transfers,
  line_id TEXT NOT NULL,
  lot TEXT,
  qty INTEGER NOT NULL CHECK (qty > 0)
) STRICT;
CREATE INDEX transfer_sent_lots_by_line ON transfer_sent_lots (transfer_id, line_id);

CREATE TABLE purchase_orders (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  number TEXT NOT NULL,
  vendor_id TEXT REFERENCES vendors CHECK (vendor_id IS NOT NULL OR sent_at IS NULL),
  location_id TEXT NOT NULL REFERENCES locations,
  order_id TEXT REFERENCES orders,
  status TEXT NOT NULL CHECK (status IN ('draft', 'sent', 'partial', 'received', 'cancelled')),
  expected_at TEXT,
  notes TEXT NOT NULL,
  created_at TEXT NOT NULL,
  created_by TEXT NOT NULL REFERENCES users,
  sent_at TEXT,
  sent_by TEXT REFERENCES users,
  emailed_to TEXT,
  UNIQUE (business_id, number)
) STRICT;
CREATE INDEX purchase_orders_by_order ON purchase_orders (order_id);

CREATE TABLE purchase_order_lines (
  purchase_order_id TEXT NOT NULL REFERENCES purchase_orders,
  id TEXT NOT NULL,
  product_id TEXT NOT NULL REFERENCES products (id),
  qty_ordered INTEGER NOT NULL CHECK (qty_ordered > 0),
  qty_received INTEGER NOT NULL CHECK (qty_received >= 0),
  unit_cost INTEGER CHECK (unit_cost >= 0),
  UNIQUE (purchase_order_id, id)
) STRICT;
CREATE INDEX purchase_order_lines_by_product ON purchase_order_lines (product_id);

CREATE INDEX stock_movements_by_ref ON stock_movements (ref_id) WHERE ref_id IS NOT NULL;

-- The unreceived remainder of every line that is on its way to a location.
CREATE VIEW stock_arrivals AS
SELECT 'transfer' AS document_type, transfers.id AS document_id, number, order_id, expected_at, product_id,
  from_location_id, to_location_id, qty
FROM transfer_lines JOIN transfers ON transfers.id = transfer_id
WHERE status = 'sent'
UNION ALL
SELECT 'purchaseOrder', purchase_orders.id, number, order_id, expected_at, product_id,
  NULL, location_id, qty_ordered - qty_received
FROM purchase_order_lines JOIN purchase_orders ON purchase_orders.id = purchase_order_id
WHERE status IN ('sent', 'partial') AND qty_ordered > qty_received;
