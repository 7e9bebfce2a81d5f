export const CREATE_MAIL = `
CREATE TABLE mailboxes (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- NULL for the destination of a queued move that the server has not created yet.
  remote_name TEXT,
  display_name TEXT NOT NULL,
  role TEXT NOT NULL,
  uid_validity INTEGER,
  -- The UIDs above backfill_uid, up to highest_uid, are stored. Both are NULL before the first page.
  highest_uid INTEGER,
  backfill_uid INTEGER,
  message_count INTEGER NOT NULL DEFAULT 0,
  -- The server's counters at the time of the last complete comparison.
  synced_status_json TEXT,
  UNIQUE (account_id, remote_name)
) STRICT;

CREATE TABLE conversations (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  participant_key TEXT NOT NULL,
  -- Set while the conversation is empty because regrouping moved its messages to that conversation.
  merged_into_id INTEGER,
  archived_at INTEGER NOT NULL,
  is_pinned INTEGER NOT NULL DEFAULT 0,
  is_muted INTEGER NOT NULL DEFAULT 0,
  -- Set by "Mark as spam"; see matchesSpamRecord.
  is_spam_recorded INTEGER NOT NULL DEFAULT 0,
  -- The first dialogue folder that matches.
  folder_id INTEGER,
  -- The remaining columns are derived from the messages.
  state TEXT NOT NULL DEFAULT 'hidden' CHECK (state IN ('active', 'archived', 'hidden')),
  receiving_address TEXT,
  last_message_id INTEGER,
  last_message_at INTEGER,
  unread_count INTEGER NOT NULL DEFAULT 0,
  UNIQUE (account_id, participant_key)
) STRICT;
CREATE INDEX conversations_by_state
  ON conversations (state, is_pinned, last_message_at, last_message_id, account_id);
CREATE INDEX conversations_by_folder
  ON conversations (folder_id, state, is_pinned, last_message_at, last_message_id, account_id)
  WHERE folder_id IS NOT NULL;
CREATE INDEX conversations_unread_by_date
  ON conversations (is_pinned, last_message_at, last_message_id) WHERE unread_count > 0;
CREATE INDEX conversations_unread ON conversations (folder_id, account_id, unread_count) WHERE unread_count > 0;
CREATE INDEX conversations_spam_recorded ON conversations (account_id) WHERE is_spam_recorded;
CREATE INDEX conversations_merged ON conversations (merged_into_id) WHERE merged_into_id IS NOT NULL;

CREATE TABLE messages (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- The Message-ID, or a substitute when the message has none.
  lookup_key TEXT NOT NULL,
  date INTEGER NOT NULL,
  size INTEGER NOT NULL,
  -- True once a copy has been in Sent, or in the Inbox or Spam. A later move does not clear them.
  has_sent_copy INTEGER NOT NULL,
  has_received_copy INTEGER NOT NULL,
  -- True for an outgoing message that has no server copy yet.
  is_local INTEGER NOT NULL,
  -- Derived by grouping.
  is_outgoing INTEGER NOT NULL,
  receiving_address TEXT NOT NULL,
  participant_key TEXT NOT NULL,
  parent_id INTEGER,
  conversation_id INTEGER NOT NULL,
  -- Derived from the locations and the queued operations.
  visibility TEXT NOT NULL CHECK (visibility IN ('feed', 'spam', 'trash', 'draft', 'none')),
  is_in_inbox INTEGER NOT NULL,
  is_seen INTEGER NOT NULL,
  is_flagged INTEGER NOT NULL,
  -- Derived from the body. has_body stays false until the server's version of the body is stored.
  has_attachments INTEGER NOT NULL,
  has_body INTEGER NOT NULL DEFAULT 0,
  snippet TEXT NOT NULL DEFAULT '',
  headers_json TEXT NOT NULL
) STRICT;
CREATE INDEX messages_by_lookup_key ON messages (account_id, lookup_key);
CREATE INDEX messages_by_conversation ON messages (conversation_id, visibility, date);
CREATE INDEX messages_by_parent ON messages (parent_id) WHERE parent_id IS NOT NULL;
CREATE INDEX messages_in_inbox ON messages (conversation_id, is_seen) WHERE is_in_inbox;
CREATE INDEX messages_outgoing ON messages (conversation_id, visibility, date) WHERE is_outgoing;
CREATE INDEX messages_outside_feed ON messages (visibility, date) WHERE visibility <> 'feed';
CREATE INDEX messages_flagged ON messages (date) WHERE is_flagged;
CREATE INDEX messages_unread ON messages (conversation_id) WHERE NOT is_seen;
CREATE INDEX messages_filed_unread ON messages (visibility, account_id) WHERE NOT is_seen AND NOT is_in_inbox;
CREATE INDEX messages_without_body ON messages (account_id, date) WHERE NOT has_body;

CREATE TABLE message_ancestors (
  message_id INTEGER NOT NULL REFERENCES messages ON DELETE CASCADE,
  ancestor_key TEXT NOT NULL,
  PRIMARY KEY (message_id, ancestor_key)
) STRICT, WITHOUT ROWID;
CREATE INDEX message_ancestors_by_key ON message_ancestors (ancestor_key);

CREATE TABLE message_bodies (
  message_id INTEGER PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
  body_json TEXT NOT NULL
) STRICT;

-- The copies of a message as the server has them, without the effect of queued operations.
CREATE TABLE locations (
  mailbox_id INTEGER NOT NULL REFERENCES mailboxes ON DELETE CASCADE,
  uid INTEGER NOT NULL,
  message_id INTEGER NOT NULL REFERENCES messages ON DELETE CASCADE,
  is_seen INTEGER NOT NULL,
  is_flagged INTEGER NOT NULL,
  is_draft INTEGER NOT NULL,
  PRIMARY KEY (mailbox_id, uid)
) STRICT, WITHOUT ROWID;
CREATE INDEX locations_by_message ON locations (message_id);

-- An operation names a message and not a UID, so it survives earlier moves and UIDVALIDITY changes.
CREATE TABLE operations (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  message_id INTEGER NOT NULL REFERENCES messages ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('seen', 'flagged', 'move', 'expunge')),
  is_set INTEGER,
  source_mailbox_id INTEGER REFERENCES mailboxes ON DELETE CASCADE,
  destination_mailbox_id INTEGER REFERENCES mailboxes ON DELETE CASCADE,
  -- The copies that the message had when the operation was queued.
  copy_count INTEGER NOT NULL,
  -- The copies that a move leaves in its source. Set before the first request, so that a repetition moves no other.
  remaining_count INTEGER
) STRICT;
CREATE INDEX operations_by_message ON operations (message_id);

CREATE TABLE discussion_lists (
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  list_id TEXT NOT NULL,
  name TEXT,
  -- Set only when a post named the List-Post address as a recipient.
  post_address TEXT,
  PRIMARY KEY (account_id, list_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE correspondents (
  email TEXT NOT NULL,
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  name TEXT NOT NULL,
  -- Orders the sources of a name; see rankName.
  name_rank INTEGER NOT NULL,
  last_message_at INTEGER NOT NULL,
  sent_count INTEGER NOT NULL,
  -- The folded words of the name and the address, each preceded by a space.
  search_text TEXT NOT NULL,
  PRIMARY KEY (email, account_id)
) STRICT, WITHOUT ROWID;
`;
