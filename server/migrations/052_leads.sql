CREATE TABLE leads (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  location_id TEXT NOT NULL REFERENCES locations,
  customer_id TEXT NOT NULL REFERENCES customers,
  salesperson_id TEXT NOT NULL REFERENCES users,
  stage TEXT NOT NULL
    CHECK (stage IN ('consultation', 'measured', 'quoted', 'won', 'installed', 'completed', 'lost')),
  source TEXT NOT NULL,
  value INTEGER NOT NULL CHECK (value >= 0),
  notes TEXT NOT NULL,
  lost_reason TEXT CHECK ((lost_reason IS NOT NULL) = (stage = 'lost')),
  quote_id TEXT REFERENCES quotes,
  order_id TEXT REFERENCES orders,
  product_id TEXT REFERENCES products (id),
  stage_changed_at TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX leads_by_business ON leads (business_id);
CREATE INDEX leads_by_customer ON leads (customer_id);

-- The stages that a quote, order or appointment has reached. Each advances a lead once, so that a
-- later change of the same record does not undo a manual move.
CREATE TABLE lead_milestones (
  record_id TEXT NOT NULL,
  stage TEXT NOT NULL,
  PRIMARY KEY (record_id, stage)
) STRICT, WITHOUT ROWID;
