CREATE TABLE payment_requests (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  order_id TEXT NOT NULL REFERENCES orders,
  amount INTEGER NOT NULL CHECK (amount > 0),
  channel TEXT NOT NULL CHECK (channel IN ('email', 'sms')),
  token_hash TEXT NOT NULL UNIQUE,
  provider_ref TEXT,
  -- A pending request past expires_at is read as expired.
  status TEXT NOT NULL CHECK (status IN ('pending', 'paid', 'expired', 'failed')),
  delivery_status TEXT NOT NULL CHECK (delivery_status IN ('queued', 'shared')),
  created_at TEXT NOT NULL,
  sent_at TEXT NOT NULL,
  expires_at TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users
) STRICT;
CREATE INDEX payment_requests_by_order ON payment_requests (order_id);

CREATE TABLE payments (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  order_id TEXT NOT NULL REFERENCES orders,
  method TEXT NOT NULL CHECK (method IN ('link', 'cash', 'check', 'card_terminal', 'financing', 'refund')),
  amount INTEGER NOT NULL CHECK (iif(method = 'refund', amount < 0, amount > 0)),
  note TEXT NOT NULL,
  payment_request_id TEXT REFERENCES payment_requests,
  provider_ref TEXT,
  occurred_at TEXT NOT NULL,
  user_id TEXT REFERENCES users,
  UNIQUE (business_id, provider_ref)
) STRICT;
CREATE INDEX payments_by_order ON payments (order_id);

CREATE TRIGGER payments_reject_update BEFORE UPDATE ON payments
BEGIN SELECT RAISE(ABORT, 'payments is append-only'); END;
CREATE TRIGGER payments_reject_delete BEFORE DELETE ON payments
BEGIN SELECT RAISE(ABORT, 'payments is append-only'); END;
