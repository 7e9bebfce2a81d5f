// These tables are derived from collection_objects. A search_text has folded words, each preceded by a space.
export const CREATE_TASKS_AND_CONTACTS = `
CREATE TABLE tasks (
  object_id INTEGER PRIMARY KEY REFERENCES collection_objects ON DELETE CASCADE,
  title TEXT NOT NULL,
  -- A date, or an instant in UTC.
  due TEXT,
  is_done INTEGER NOT NULL,
  is_repeating INTEGER NOT NULL,
  completed_at INTEGER,
  -- The lookup key of the message that the task was created from.
  message_key TEXT,
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX tasks_by_state ON tasks (is_done, completed_at);

CREATE TABLE contacts (
  object_id INTEGER PRIMARY KEY REFERENCES collection_objects ON DELETE CASCADE,
  title TEXT NOT NULL,
  subtitle TEXT NOT NULL,
  -- The first address, which selects the same avatar color as in mail.
  email TEXT,
  section TEXT NOT NULL,
  sort_key TEXT NOT NULL,
  photo_key TEXT,
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX contacts_by_sort_key ON contacts (sort_key);

CREATE TABLE contact_emails (
  email TEXT NOT NULL,
  object_id INTEGER NOT NULL REFERENCES contacts ON DELETE CASCADE,
  -- Empty when the contact has neither a name nor an organization.
  name TEXT NOT NULL,
  search_text TEXT NOT NULL,
  PRIMARY KEY (email, object_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX contact_emails_by_contact ON contact_emails (object_id);

CREATE TABLE contact_photos (
  object_id INTEGER PRIMARY KEY REFERENCES contacts ON DELETE CASCADE,
  -- Random, so that a cached photo is never stale.
  photo_key TEXT NOT NULL UNIQUE,
  uri TEXT NOT NULL
) STRICT;
`;
