export const CREATE_COLLECTIONS = `
-- A server of collections: a vendor account, or a CalDAV or CardDAV login.
CREATE TABLE collection_sources (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  account_id INTEGER UNIQUE REFERENCES accounts ON DELETE CASCADE,
  dav_json TEXT,
  -- The keychain key of the DAV password.
  credential_ref TEXT,
  name TEXT NOT NULL,
  last_sync_at INTEGER,
  error_json TEXT,
  CHECK ((account_id IS NULL) <> (dav_json IS NULL))
) STRICT;

CREATE TABLE collections (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  -- NULL for a collection that exists only on the device. Its name is empty, and the UI translates one.
  source_id INTEGER REFERENCES collection_sources ON DELETE CASCADE,
  remote_id TEXT,
  name TEXT NOT NULL,
  color TEXT NOT NULL,
  kinds_json TEXT NOT NULL,
  is_read_only INTEGER NOT NULL DEFAULT 0,
  is_hidden INTEGER NOT NULL DEFAULT 0,
  has_server_scheduling INTEGER NOT NULL DEFAULT 0,
  sync_token TEXT,
  UNIQUE (source_id, remote_id)
) STRICT;
INSERT INTO collections (id, name, color, kinds_json) VALUES
  (1, '', '#3D8BFF', '["event"]'), (2, '', '#3D8BFF', '["task"]'), (3, '', '#3D8BFF', '["contact"]');

CREATE TABLE collection_objects (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  collection_id INTEGER NOT NULL REFERENCES collections ON DELETE CASCADE,
  -- The resource name on the server.
  name TEXT NOT NULL,
  -- 'unsupported' is a valid object that the app does not show, such as a journal entry or a contact group.
  kind TEXT NOT NULL CHECK (kind IN ('event', 'task', 'contact', 'unsupported', 'malformed')),
  uid TEXT,
  -- The server version on which the text is based. NULL before the first upload.
  etag TEXT,
  is_upload_pending INTEGER NOT NULL DEFAULT 0,
  -- A local edit that lost a conflict. It is not uploaded until the user saves it again.
  is_conflict INTEGER NOT NULL DEFAULT 0,
  upload_error_json TEXT,
  -- The text of an upload whose result is unknown.
  unconfirmed_text TEXT,
  text TEXT NOT NULL,
  UNIQUE (collection_id, name)
) STRICT;
CREATE INDEX collection_objects_by_uid ON collection_objects (uid);
CREATE INDEX collection_objects_pending ON collection_objects (collection_id) WHERE is_upload_pending;
CREATE INDEX collection_objects_by_kind ON collection_objects (collection_id, kind, is_conflict);

-- Objects that were deleted or moved on the device and may still exist on the server.
CREATE TABLE collection_deletions (
  collection_id INTEGER NOT NULL REFERENCES collections ON DELETE CASCADE,
  name TEXT NOT NULL,
  etag TEXT,
  unconfirmed_text TEXT,
  PRIMARY KEY (collection_id, name)
) STRICT;
`;
