ALTER TABLE businesses ADD COLUMN is_setup_dismissed INTEGER NOT NULL DEFAULT 0 CHECK (is_setup_dismissed IN (0, 1));

CREATE INDEX pending_invites ON invites (business_id, email) WHERE status = 'pending';

-- One row per user: a new link replaces the previous one.
CREATE TABLE password_resets (
  user_id TEXT PRIMARY KEY REFERENCES users,
  token_hash TEXT NOT NULL UNIQUE,
  created_at TEXT NOT NULL,
  expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;
