export const CREATE_OUTBOX = `
CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  conversation_id INTEGER,
  revision INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  -- The Message-ID of the copy in the Drafts mailbox. NULL until the first upload starts.
  server_key TEXT,
  -- The DraftVersion of each recent upload, newest first. A confirmed one also has its mailbox.
  server_versions_json TEXT NOT NULL DEFAULT '[]',
  uploaded_revision INTEGER,
  snippet TEXT NOT NULL,
  content_json TEXT NOT NULL
) STRICT;

-- Copies in the Drafts mailbox that must be deleted. Sync may not have stored them yet.
CREATE TABLE obsolete_server_drafts (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  server_key TEXT NOT NULL,
  server_versions_json TEXT NOT NULL
) STRICT;

CREATE TABLE outbox_items (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  draft_id TEXT NOT NULL UNIQUE REFERENCES drafts ON DELETE CASCADE,
  message_id INTEGER REFERENCES messages ON DELETE SET NULL,
  idempotency_key TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('queued', 'sending', 'sent', 'failed', 'deliveryUnknown')),
  undo_until INTEGER NOT NULL,
  -- NULL when no request is scheduled.
  next_attempt_at INTEGER,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  -- True from the start of a request until a response proves that the message was not accepted.
  is_possibly_sent INTEGER NOT NULL DEFAULT 0,
  -- True once the user has sent the message again, so that an earlier key may have delivered it.
  is_resent INTEGER NOT NULL DEFAULT 0,
  last_error_json TEXT,
  refused_recipients_json TEXT NOT NULL DEFAULT '[]',
  -- The OutgoingMessage, fixed so that every repeated request is identical.
  message_json TEXT NOT NULL
) STRICT;
CREATE INDEX outbox_items_by_message ON outbox_items (message_id);
`;
