-- The priced content of one revision of a quote or an order. Rows are never updated.
CREATE TABLE document_contents (
  id INTEGER PRIMARY KEY,
  discount_percent INTEGER CHECK (discount_percent BETWEEN 0 AND 1000000),
  discount_amount INTEGER CHECK (discount_amount >= 0),
  tax_rate INTEGER NOT NULL CHECK (tax_rate BETWEEN 0 AND 300000),
  subtotal INTEGER NOT NULL,
  discount INTEGER NOT NULL,
  tax INTEGER NOT NULL,
  total INTEGER NOT NULL CHECK (total = subtotal - discount + tax),
  job_site_address TEXT,
  notes TEXT NOT NULL
) STRICT;

CREATE TABLE document_lines (
  content_id INTEGER NOT NULL REFERENCES document_contents,
  line_index INTEGER NOT NULL,
  id TEXT NOT NULL,
  product_id TEXT REFERENCES products (id),
  sku TEXT,
  name TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('goods', 'service')),
  unit TEXT NOT NULL CHECK (unit IN ('sqft', 'unit')),
  requested_qty INTEGER NOT NULL CHECK (requested_qty > 0),
  waste_percent INTEGER NOT NULL CHECK (waste_percent >= 0),
  rooms TEXT NOT NULL CHECK (json_valid(rooms)),
  coverage_per_box INTEGER CHECK (coverage_per_box > 0),
  roll_width INTEGER CHECK (roll_width > 0),
  roll_direction TEXT CHECK (roll_direction IN ('length', 'width')),
  boxes INTEGER CHECK (boxes > 0),
  qty INTEGER NOT NULL CHECK (qty > 0),
  unit_price INTEGER NOT NULL CHECK (unit_price >= 0),
  list_price INTEGER NOT NULL CHECK (list_price >= 0),
  cost INTEGER,
  taxable INTEGER NOT NULL CHECK (taxable IN (0, 1)),
  amount INTEGER NOT NULL,
  PRIMARY KEY (content_id, line_index)
) STRICT, WITHOUT ROWID;
