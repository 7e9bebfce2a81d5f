export const CREATE_ACCOUNTS = `
CREATE TABLE accounts (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL CHECK (kind IN ('vendor', 'imap')),
  email TEXT NOT NULL UNIQUE,
  display_name TEXT NOT NULL,
  -- The vendor server, or the gateway of an IMAP account.
  server_url TEXT NOT NULL,
  imap_json TEXT,
  smtp_json TEXT,
  -- The keychain key of the password or the vendor session.
  credential_ref TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'needsLogin', 'error')),
  -- Set while the account's data is being deleted.
  is_removed INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  has_synced INTEGER NOT NULL DEFAULT 0
) STRICT;

-- Each refresh writes this time. In accounts, it would make every query on that table run again.
CREATE TABLE account_sync_times (
  account_id INTEGER PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  last_sync_at INTEGER NOT NULL
) STRICT;

CREATE TABLE identities (
  id INTEGER PRIMARY KEY,
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  address TEXT NOT NULL,
  color TEXT NOT NULL,
  signature TEXT NOT NULL DEFAULT '',
  -- A removed identity keeps its row, so that alias discovery does not add it again.
  is_removed INTEGER NOT NULL DEFAULT 0,
  is_regroup_pending INTEGER NOT NULL DEFAULT 1,
  UNIQUE (account_id, address)
) STRICT;
`;
