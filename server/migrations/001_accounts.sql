-- Conventions for every migration:
--   Money, quantities and percentages are integers scaled by 1e4; tax rates by 1e6.
--   Times are ISO 8601 strings in UTC. Booleans are 0 or 1.

CREATE TABLE businesses (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  currency TEXT NOT NULL,
  owner_id TEXT NOT NULL,
  color TEXT NOT NULL,
  logo_url TEXT,
  terms TEXT NOT NULL,
  payment_instructions TEXT NOT NULL,
  quote_expiry_days INTEGER NOT NULL CHECK (quote_expiry_days > 0),
  deposit_percent INTEGER NOT NULL CHECK (deposit_percent BETWEEN 0 AND 1000000),
  waste_presets TEXT NOT NULL CHECK (json_valid(waste_presets)),
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE locations (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  name TEXT NOT NULL,
  address TEXT NOT NULL,
  tax_rate INTEGER NOT NULL CHECK (tax_rate BETWEEN 0 AND 300000),
  time_zone TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX locations_by_business ON locations (business_id);

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  email TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('admin', 'sales', 'inventory', 'installer')),
  password_hash TEXT NOT NULL,
  is_active INTEGER NOT NULL DEFAULT 1 CHECK (is_active IN (0, 1)),
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX users_by_business ON users (business_id);

CREATE TABLE user_locations (
  user_id TEXT NOT NULL REFERENCES users,
  location_id TEXT NOT NULL REFERENCES locations,
  PRIMARY KEY (user_id, location_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users,
  device_name TEXT NOT NULL,
  generation INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  last_used_at TEXT NOT NULL
) STRICT;
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE refresh_tokens (
  token_hash TEXT PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id);

CREATE TABLE invites (
  id TEXT PRIMARY KEY,
  business_id TEXT NOT NULL REFERENCES businesses,
  email TEXT NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('admin', 'sales', 'inventory', 'installer')),
  location_ids TEXT NOT NULL CHECK (json_valid(location_ids)),
  token_hash TEXT NOT NULL UNIQUE,
  status TEXT NOT NULL CHECK (status IN ('pending', 'accepted', 'revoked')),
  created_at TEXT NOT NULL,
  expires_at TEXT NOT NULL
) STRICT;
