export const CREATE_ORGANIZATION = `
CREATE TABLE dialogue_folders (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  name TEXT NOT NULL,
  position INTEGER NOT NULL,
  rules_json TEXT NOT NULL
) STRICT;

-- One row. The conversations from next_conversation_id on await sorting by the current rules; NULL means none.
CREATE TABLE folder_sorting (next_conversation_id INTEGER) STRICT;
INSERT INTO folder_sorting VALUES (NULL);

-- The mailboxes from which the user moved a message's copies to mailbox_id.
CREATE TABLE move_sources (
  message_id INTEGER NOT NULL REFERENCES messages ON DELETE CASCADE,
  mailbox_id INTEGER NOT NULL,
  source_mailbox_ids_json TEXT NOT NULL,
  PRIMARY KEY (message_id, mailbox_id)
) STRICT, WITHOUT ROWID;
`;
