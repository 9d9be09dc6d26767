CREATE TABLE products (
  -- The search index refers to this key, which VACUUM does not renumber.
  search_key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  business_id TEXT NOT NULL REFERENCES businesses,
  sku TEXT NOT NULL COLLATE NOCASE,
  name TEXT NOT NULL COLLATE NOCASE,
  manufacturer TEXT NOT NULL,
  collection TEXT,
  category TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('goods', 'service')),
  unit TEXT NOT NULL CHECK (unit IN ('sqft', 'unit')),
  price INTEGER NOT NULL CHECK (price >= 0),
  cost INTEGER CHECK (cost >= 0),
  coverage_per_box INTEGER CHECK (coverage_per_box > 0),
  roll_width INTEGER CHECK (roll_width > 0),
  taxable INTEGER NOT NULL CHECK (taxable IN (0, 1)),
  barcode TEXT,
  specs TEXT NOT NULL CHECK (json_valid(specs)),
  image_urls TEXT NOT NULL CHECK (json_valid(image_urls)),
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  external_id TEXT,
  search_text TEXT NOT NULL,
  UNIQUE (business_id, sku)
) STRICT;
CREATE INDEX products_by_name ON products (business_id, archived, name, id, search_text);
