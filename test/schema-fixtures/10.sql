PRAGMA foreign_keys = OFF;
PRAGMA user_version = 10;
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
CREATE VIRTUAL TABLE message_search USING fts5 (text, content = '', contentless_delete = 1, tokenize = 'ascii');
CREATE VIRTUAL TABLE message_search_terms USING fts5vocab (message_search, instance);
CREATE TABLE image_permissions (
  sender_email TEXT PRIMARY KEY,
  policy TEXT NOT NULL CHECK (policy IN ('always', 'never'))
) STRICT, WITHOUT ROWID;
CREATE TABLE dialogue_folders (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  name TEXT NOT NULL,
  position INTEGER NOT NULL,
  rules_json TEXT NOT NULL
) STRICT;
CREATE TABLE folder_sorting (next_conversation_id INTEGER) STRICT;
CREATE TABLE move_sources (
  message_id INTEGER NOT NULL REFERENCES messages ON DELETE CASCADE,
  mailbox_id INTEGER NOT NULL,
  source_mailbox_ids_json TEXT NOT NULL,
  PRIMARY KEY (message_id, mailbox_id)
) STRICT, WITHOUT ROWID;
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
CREATE TABLE collection_deletions (
  collection_id INTEGER NOT NULL REFERENCES collections ON DELETE CASCADE,
  name TEXT NOT NULL,
  etag TEXT,
  unconfirmed_text TEXT,
  PRIMARY KEY (collection_id, name)
) STRICT;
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
CREATE TABLE event_series (
  object_id INTEGER PRIMARY KEY REFERENCES collection_objects ON DELETE CASCADE,
  -- Wall times in the zone of the event, which stay valid when the device changes its zone.
  first_start INTEGER NOT NULL,
  last_end INTEGER NOT NULL,
  -- How long before its event the earliest reminder fires. NULL without reminders.
  reminder_lead_ms INTEGER,
  -- [start, end, isFloating] of a single event that is neither cancelled nor declined, for the year view.
  plain_span_json TEXT,
  participants_json TEXT NOT NULL,
  search_text TEXT NOT NULL,
  series_json TEXT NOT NULL
) STRICT;
CREATE INDEX event_series_by_span ON event_series (last_end, first_start);
CREATE TABLE invitation_messages (
  message_id INTEGER PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
  uid TEXT NOT NULL,
  -- The message was in Spam or Trash when its body arrived, so it has not been applied.
  is_deferred INTEGER NOT NULL
) STRICT;
CREATE INDEX invitation_messages_by_uid ON invitation_messages (uid);
CREATE INDEX invitation_messages_deferred ON invitation_messages (message_id) WHERE is_deferred;
CREATE TABLE backup_state (
  revision INTEGER NOT NULL DEFAULT 0,
  saved_revision INTEGER NOT NULL DEFAULT 0,
  -- False until this database has read the snapshot of an earlier installation, or found none.
  is_restored INTEGER NOT NULL DEFAULT 0
) STRICT;
DELETE FROM account_sync_times;
INSERT INTO account_sync_times VALUES (1, 1799518711299);
DELETE FROM accounts;
INSERT INTO accounts VALUES (1, 'imap', 'sam@work.example', 'Sam Rivera', 'https://kithmail.example', '{"host":"mail.work.example","username":"sam@work.example","security":"ssl","certificateFingerprint":null,"port":993}', '{"host":"mail.work.example","username":"sam@work.example","security":"ssl","certificateFingerprint":null,"port":465}', 'account.sam_work.example', 'active', 0, 1799518711250, 1);
DELETE FROM backup_state;
INSERT INTO backup_state VALUES (3, 0, 0);
DELETE FROM collection_deletions;
INSERT INTO collection_deletions VALUES (6, '9c98845c72a6e63cd4edc3e391a7af66.vcf', '"2"', NULL);
DELETE FROM collection_objects;
INSERT INTO collection_objects VALUES (1, 6, 'f0728c02c313585db9204f7c31fb90c4.vcf', 'contact', 'Ada', '"1"', 0, 0, NULL, NULL, 'BEGIN:VCARD
VERSION:3.0
UID:Ada
FN:Ada Byrne
N:Ada Byrne;;;;
EMAIL:ada@studio.example
PHOTO;ENCODING=b;TYPE=PNG:iVBORw0KGgo=
END:VCARD
');
INSERT INTO collection_objects VALUES (3, 1, 'c312a824e1a3459d0dbf1c0bcc7a8fa7.ics', 'event', 'event-1', NULL, 0, 0, NULL, NULL, 'BEGIN:VCALENDAR
VERSION:2.0
PRODID:-//Test//EN
BEGIN:VEVENT
UID:event-1
SUMMARY:Review
DTSTART:20270301T090000Z
RRULE:FREQ=WEEKLY
BEGIN:VALARM
ACTION:DISPLAY
TRIGGER:-PT10M
END:VALARM
END:VEVENT
END:VCALENDAR
');
INSERT INTO collection_objects VALUES (4, 2, '0b86cb1e3fef2834084e85c894d437b4.ics', 'task', 'todo-1', NULL, 0, 0, NULL, NULL, 'BEGIN:VCALENDAR
VERSION:2.0
PRODID:-//Test//EN
BEGIN:VTODO
UID:todo-1
DTSTAMP:20270101T000000Z
SUMMARY:Renew the passport
DUE;VALUE=DATE:20270401
END:VTODO
END:VCALENDAR
');
DELETE FROM collection_sources;
INSERT INTO collection_sources VALUES (1, NULL, '{"type":"carddav","url":"dav.work.example","username":"sam","certificateFingerprint":null}', 'source.b9ab7403-75de-4ba2-959d-aad1ff76a9df', 'dav.work.example', 1799518711336, NULL);
DELETE FROM collections;
INSERT INTO collections VALUES (1, NULL, NULL, '', '#3D8BFF', '["event"]', 0, 0, 0, NULL);
INSERT INTO collections VALUES (2, NULL, NULL, '', '#3D8BFF', '["task"]', 0, 0, 0, NULL);
INSERT INTO collections VALUES (3, NULL, NULL, '', '#3D8BFF', '["contact"]', 0, 0, 0, NULL);
INSERT INTO collections VALUES (4, 1, 'calendar', 'Work', '#F59E42', '["event"]', 0, 0, 0, NULL);
INSERT INTO collections VALUES (5, 1, 'tasks', 'Errands', '#2FBF8F', '["task"]', 0, 0, 0, NULL);
INSERT INTO collections VALUES (6, 1, 'contacts', 'Team', '#A47BFF', '["contact"]', 0, 0, 0, NULL);
DELETE FROM contact_emails;
INSERT INTO contact_emails VALUES ('ada@studio.example', 1, 'Ada Byrne', ' ada byrne ada studio example');
DELETE FROM contact_photos;
INSERT INTO contact_photos VALUES (1, 'C01594462377DD0D', 'data:image/png;base64,iVBORw0KGgo=');
DELETE FROM contacts;
INSERT INTO contacts VALUES (1, 'Ada Byrne', 'ada@studio.example', 'ada@studio.example', 'A', 'ada byrne', 'C01594462377DD0D', ' ada byrne ada studio example');
DELETE FROM conversations;
INSERT INTO conversations VALUES (1, 1, 'ada@studio.example', NULL, 1799518711314, 1, 0, 0, NULL, 'archived', 'sam@work.example', 7, 1799518711302, 0);
INSERT INTO conversations VALUES (3, 1, 'list:choir.club.example', NULL, 1798309111250, 0, 0, 0, NULL, 'active', 'sam@work.example', 4, 1799432315144, 1);
DELETE FROM correspondents;
INSERT INTO correspondents VALUES ('ada@studio.example', 1, 'Ada Byrne', 1799432314144, 1799518711302, 2, ' ada byrne ada studio example');
INSERT INTO correspondents VALUES ('ben@shop.example', 1, 'Ben Okafor', 1799432315144, 1799432315144, 0, ' ben okafor ben shop example');
INSERT INTO correspondents VALUES ('choir@club.example', 1, '', 0, 1799432315144, 0, ' choir club example');
INSERT INTO correspondents VALUES ('sam@work.example', 1, 'Sam Rivera', 1799518711302, 1799518711302, 0, ' sam rivera sam work example');
DELETE FROM dialogue_folders;
INSERT INTO dialogue_folders VALUES (1, 'Work', 0, '[{"type":"domain","value":"studio.example"}]');
DELETE FROM discussion_lists;
INSERT INTO discussion_lists VALUES (1, 'choir.club.example', NULL, 'choir@club.example');
DELETE FROM drafts;
INSERT INTO drafts VALUES ('04490a33-541f-4c2d-b2c3-46227bf80505', 1, NULL, 0, 1799518711252, 'e71a44d8-76f4-41da-b02f-059f99497978@work.example', '[{"mailbox":"Drafts","uidValidity":1,"uid":1,"timestamp":1799518711}]', 0, 'Kept', '{"revision":0,"conversationId":null,"to":[{"name":"Ada Byrne","email":"ada@studio.example"}],"cc":[],"bcc":[],"subject":"Lunch","lines":[{"spans":[{"text":"Kept","styles":[],"href":null}],"quoteDepth":0,"listTag":null}],"attachments":[],"history":null,"answeredMessage":null,"inReplyTo":null,"references":[],"hasSignature":true,"hasEditedHeaders":false,"id":"04490a33-541f-4c2d-b2c3-46227bf80505","accountId":1,"senderAddress":"sam@work.example"}');
INSERT INTO drafts VALUES ('22c207c2-42e6-44eb-a1d0-a8ada02fd90e', 1, NULL, 0, 1799518711302, NULL, '[]', NULL, 'Unsent', '{"revision":0,"conversationId":null,"to":[{"name":"Ada Byrne","email":"ada@studio.example"}],"cc":[],"bcc":[],"subject":"Lunch","lines":[{"spans":[{"text":"Unsent","styles":[],"href":null}],"quoteDepth":0,"listTag":null}],"attachments":[],"history":null,"answeredMessage":null,"inReplyTo":null,"references":[],"hasSignature":true,"hasEditedHeaders":false,"id":"22c207c2-42e6-44eb-a1d0-a8ada02fd90e","accountId":1,"senderAddress":"sam@work.example"}');
DELETE FROM event_series;
INSERT INTO event_series VALUES (3, 1803891600000, 253402300799000, 600000, NULL, '[]', ' review', '{"master":{"title":"Review","location":"","start":{"wallTime":1803891600000,"isDate":false,"zone":{"offset":0}},"duration":{"wallMs":0,"exactMs":0},"alarms":[{"minutes":10}],"declinedBy":[],"isCancelled":false,"isTransparent":false},"rules":[{"text":"FREQ=WEEKLY","freq":"WEEKLY","interval":1,"weekStart":1,"count":null,"until":null,"end":253402300799000}],"addedInstances":[],"excludedIds":[],"overrides":[]}');
DELETE FROM folder_sorting;
INSERT INTO folder_sorting VALUES (0);
DELETE FROM identities;
INSERT INTO identities VALUES (1, 1, 'sam@work.example', '#3D8BFF', '', 0, 0);
DELETE FROM image_permissions;
INSERT INTO image_permissions VALUES ('ben@shop.example', 'always');
DELETE FROM invitation_messages;
INSERT INTO invitation_messages VALUES (3, 'event-1', 0);
DELETE FROM locations;
INSERT INTO locations VALUES (1, 1, 2, 0, 1, 0);
INSERT INTO locations VALUES (1, 2, 3, 0, 0, 0);
INSERT INTO locations VALUES (1, 3, 4, 0, 0, 0);
INSERT INTO locations VALUES (2, 1, 1, 0, 0, 0);
INSERT INTO locations VALUES (5, 1, 5, 1, 0, 1);
INSERT INTO locations VALUES (5, 2, 6, 1, 0, 1);
DELETE FROM mailboxes;
INSERT INTO mailboxes VALUES (1, 1, 'INBOX', 'INBOX', 'inbox', 1, 3, 0, 3, '{"name":"INBOX","role":"inbox","uidValidity":1,"uidNext":4,"displayName":"INBOX","messageCount":3,"unseenCount":3,"highestModseq":null}');
INSERT INTO mailboxes VALUES (2, 1, 'Sent', 'Sent', 'sent', 1, 1, 0, 1, '{"name":"Sent","role":"sent","uidValidity":1,"uidNext":2,"displayName":"Sent","messageCount":1,"unseenCount":1,"highestModseq":null}');
INSERT INTO mailboxes VALUES (5, 1, 'Drafts', 'Drafts', 'drafts', 1, 2, 0, 2, '{"highestModseq":null}');
INSERT INTO mailboxes VALUES (6, 1, NULL, '', 'archive', NULL, NULL, NULL, 0, NULL);
DELETE FROM message_ancestors;
INSERT INTO message_ancestors VALUES (1, 'message-1@mail.example');
DELETE FROM message_bodies;
INSERT INTO message_bodies VALUES (1, '{"status":"ok","snippet":"Hello","visibleText":"Hello","quotedText":"","blocks":[{"kind":"paragraph","spans":[{"text":"Hello","styles":[],"href":null}],"quoteDepth":0,"listDepth":0,"listMarker":null,"image":null}],"quotedBlocks":[],"html":null,"remoteImageUrls":[],"attachments":[],"unsubscribe":null,"calendarText":null}');
INSERT INTO message_bodies VALUES (2, '{"status":"ok","snippet":"Grüße, привет: it''s ''quoted''","visibleText":"Grüße, привет: it''s ''quoted''","quotedText":"","blocks":[{"kind":"paragraph","spans":[{"text":"Grüße, привет: it''s ''quoted''","styles":[],"href":null}],"quoteDepth":0,"listDepth":0,"listMarker":null,"image":null}],"quotedBlocks":[],"html":null,"remoteImageUrls":[],"attachments":[],"unsubscribe":null,"calendarText":null}');
INSERT INTO message_bodies VALUES (3, '{"status":"ok","snippet":"Hello","visibleText":"Hello","quotedText":"","blocks":[{"kind":"paragraph","spans":[{"text":"Hello","styles":[],"href":null}],"quoteDepth":0,"listDepth":0,"listMarker":null,"image":null}],"quotedBlocks":[],"html":null,"remoteImageUrls":[],"attachments":[],"unsubscribe":null,"calendarText":"BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Test//EN\r\nMETHOD:REQUEST\r\nBEGIN:VEVENT\r\nUID:event-1\r\nSUMMARY:Review\r\nDTSTAMP:20260101T000000Z\r\nDTSTART:20270301T090000Z\r\nDURATION:PT1H\r\nSEQUENCE:0\r\nORGANIZER;CN=Ada Byrne:mailto:ada@studio.example\r\nATTENDEE;RSVP=TRUE;PARTSTAT=NEEDS-ACTION:MAILTO:sam@work.example\r\nATTENDEE:mailto:ben@shop.example\r\nEND:VEVENT\r\nEND:VCALENDAR\r\n"}');
INSERT INTO message_bodies VALUES (4, '{"status":"ok","snippet":"Hello","visibleText":"Hello","quotedText":"","blocks":[{"kind":"paragraph","spans":[{"text":"Hello","styles":[],"href":null}],"quoteDepth":0,"listDepth":0,"listMarker":null,"image":null}],"quotedBlocks":[],"html":null,"remoteImageUrls":[],"attachments":[],"unsubscribe":null,"calendarText":null}');
INSERT INTO message_bodies VALUES (7, '{"status":"ok","snippet":"Unsent","visibleText":"Unsent","quotedText":"","blocks":[{"kind":"paragraph","spans":[{"text":"Unsent","styles":[],"href":null}],"quoteDepth":0,"listDepth":0,"listMarker":null,"image":null}],"quotedBlocks":[],"html":null,"remoteImageUrls":[],"attachments":[],"unsubscribe":null,"calendarText":null}');
DELETE FROM message_search_config;
INSERT INTO message_search_config VALUES ('version', 4);
DELETE FROM message_search_data;
INSERT INTO message_search_data VALUES (1, X'0C8101');
INSERT INTO message_search_data VALUES (10, X'00000000FF00000101070C00070101010101010101020101020201030303010103030000010401010404000003050101050500000206010106060101010701010707000001');
INSERT INTO message_search_data VALUES (137438953473, X'000000A50430616461E597EDBC9BFFFFFFFE04090401056279726E65E597EDBC9BFFFFFFFE020A01076578616D706C65E597EDBC9BFFFFFFFE0408070105706C616E73E597EDBC9BFFFFFFFE02030106726976657261E597EDBC9BFFFFFFFE0205010373616DE597EDBC9BFFFFFFFE0404040205747564696FE597EDBC9BFFFFFFFE020C0104776F726BE597EDBC9BFFFFFFFE02070103C2A731E597EDBC9BFFFFFFFE0202041112151213111211');
INSERT INTO message_search_data VALUES (274877906945, X'000001060430616461E597EDBC97FFFFFFFC0404049080808001040404010362656EE597EDBC93FFFFFFFB040404020479726E65E597EDBC97FFFFFFFC020590808080010205010563686F6972E597EDBC93FFFFFFFB020902036C7562E597EDBC93FFFFFFFB020A01076578616D706C65E597EDBC93FFFFFFFB040805888080800102089080808001020801066F6B61666F72E597EDBC93FFFFFFFB02050105706C616E73E597EDBC93FFFFFFFB02038880808001020390808080010203010473686F70E597EDBC93FFFFFFFB02070205747564696FE597EDBC97FFFFFFFC0207908080800102070103C2A731E597EDBC93FFFFFFFB020288808080010202908080800102020419111812102313201119');
INSERT INTO message_search_data VALUES (412316860417, X'000000B70430616461E597EDBC9BFFFFFFFE04090401056279726E65E597EDBC9BFFFFFFFE020A01076578616D706C65E597EDBC9BFFFFFFFE040807010568656C6C6FE597EDBC9BFFFFFFFE020E0105706C616E73E597EDBC9BFFFFFFFE02030106726976657261E597EDBC9BFFFFFFFE0205010373616DE597EDBC9BFFFFFFFE0404040205747564696FE597EDBC9BFFFFFFFE020C0104776F726BE597EDBC9BFFFFFFFE02070103C2A731E597EDBC9BFFFFFFFE020204111215121213111211');
INSERT INTO message_search_data VALUES (549755813889, X'0000017A0430616461E597EDBC97FFFFFFFC0404049080808001040404010362656EE597EDBC93FFFFFFFB040404020479726E65E597EDBC97FFFFFFFC020590808080010205010563686F6972E597EDBC93FFFFFFFB020902036C7562E597EDBC93FFFFFFFB020A01076578616D706C65E597EDBC93FFFFFFFB04080588808080010208908080800102080106677275737365E597EDBC9FFFFFFFFD0209010568656C6C6FE597EDBC93FFFFFFFB020C8880808001020901026974E597EDBC9FFFFFFFFD020B01066F6B61666F72E597EDBC93FFFFFFFB02050105706C616E73E597EDBC93FFFFFFFB02038880808001020390808080010203010671756F746564E597EDBC9FFFFFFFFD020D010173E597EDBC9FFFFFFFFD020C0203686F70E597EDBC93FFFFFFFB02070205747564696FE597EDBC97FFFFFFFC0207908080800102070103C2A731E597EDBC93FFFFFFFB02028880808001020290808080010202010CD0BFD180D0B8D0B2D0B5D182E597EDBC9FFFFFFFFD020A0419111812102313190F1320130E10191E');
INSERT INTO message_search_data VALUES (687194767361, X'000000C30430616461E597D8B0A3FFFFFFF90409040104090401056279726E65E597D8B0A3FFFFFFF9020A01020A01076578616D706C65E597D8B0A3FFFFFFF90408070104080701056C756E6368E597D8B0A3FFFFFFF902030102030106726976657261E597D8B0A3FFFFFFF90205010205010373616DE597D8B0A3FFFFFFF9040404010404040205747564696FE597D8B0A3FFFFFFF9020C01020C0104776F726BE597D8B0A3FFFFFFF902070102070103C2A731E597D8B0A3FFFFFFF90202010202041515191516151514');
INSERT INTO message_search_data VALUES (824633720833, X'000000A50430616461E597D8B0A3FFFFFFF804090401056279726E65E597D8B0A3FFFFFFF8020A01076578616D706C65E597D8B0A3FFFFFFF804080701056C756E6368E597D8B0A3FFFFFFF802030106726976657261E597D8B0A3FFFFFFF80205010373616DE597D8B0A3FFFFFFF80404040205747564696FE597D8B0A3FFFFFFF8020C0104776F726BE597D8B0A3FFFFFFF802070103C2A731E597D8B0A3FFFFFFF80202041112151213111211');
INSERT INTO message_search_data VALUES (962072674305, X'000000B80430616461E597D8B0A3FFFFFFF804090401056279726E65E597D8B0A3FFFFFFF8020A01076578616D706C65E597D8B0A3FFFFFFF804080701056C756E6368E597D8B0A3FFFFFFF802030106726976657261E597D8B0A3FFFFFFF80205010373616DE597D8B0A3FFFFFFF80404040205747564696FE597D8B0A3FFFFFFF8020C0106756E73656E74E597D8B0A3FFFFFFF8020E0104776F726BE597D8B0A3FFFFFFF802070103C2A731E597D8B0A3FFFFFFF8020204111215121311121311');
INSERT INTO message_search_data VALUES (9007336693694464, X'0800000000000001000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000CA5F6BC37FFFFFFE0000000000000000');
INSERT INTO message_search_data VALUES (9007474132647936, X'0800000000000003000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000CA5F6BC27FFFFFFBCA5F6BC2FFFFFFFCCA5F6BC3FFFFFFFD00000000000000000000000000000000');
INSERT INTO message_search_data VALUES (9008023888461824, X'0800000000000001000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000CA5EC3047FFFFFF80000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000000');
DELETE FROM message_search_docsize;
INSERT INTO message_search_docsize VALUES (-3864437006142537736, X'0D', 7);
INSERT INTO message_search_docsize VALUES (-3864437006142537735, X'0C', 5);
INSERT INTO message_search_docsize VALUES (-3864437006142537734, X'0C', 5);
INSERT INTO message_search_docsize VALUES (-3864251472145285125, X'0B', 4);
INSERT INTO message_search_docsize VALUES (-3864251469997801476, X'08', 4);
INSERT INTO message_search_docsize VALUES (-3864251467850317826, X'0D', 3);
INSERT INTO message_search_docsize VALUES (-3864251465702834179, X'0C', 4);
DELETE FROM message_search_idx;
INSERT INTO message_search_idx VALUES (1, X'', 2);
INSERT INTO message_search_idx VALUES (2, X'', 2);
INSERT INTO message_search_idx VALUES (3, X'', 2);
INSERT INTO message_search_idx VALUES (4, X'', 2);
INSERT INTO message_search_idx VALUES (5, X'', 2);
INSERT INTO message_search_idx VALUES (6, X'', 2);
INSERT INTO message_search_idx VALUES (7, X'', 2);
DELETE FROM messages;
INSERT INTO messages VALUES (1, 1, 'message-2@mail.example', 1799432313144, 5, 1, 0, 0, 1, 'sam@work.example', 'ada@studio.example', 2, 1, 'feed', 0, 0, 0, 0, 1, 'Hello', '{"messageId":"message-2@mail.example","inReplyTo":"message-1@mail.example","references":[],"sender":{"name":"Sam Rivera","email":"sam@work.example"},"replyTo":[],"to":[{"name":"Ada Byrne","email":"ada@studio.example"}],"cc":[],"bcc":[],"deliveredTo":[],"subject":"Plans","date":"2027-01-08T18:18:33.144Z","listId":null,"listName":null,"listPost":null,"isBulk":false,"hasAttachments":false}');
INSERT INTO messages VALUES (2, 1, 'message-1@mail.example', 1799432312144, 28, 0, 1, 0, 0, 'sam@work.example', 'ada@studio.example', NULL, 1, 'feed', 0, 0, 1, 0, 1, 'Grüße, привет: it''s ''quoted''', '{"messageId":"message-1@mail.example","inReplyTo":null,"references":[],"sender":{"name":"Ada Byrne","email":"ada@studio.example"},"replyTo":[],"to":[{"name":"Sam Rivera","email":"sam@work.example"}],"cc":[],"bcc":[],"deliveredTo":[],"subject":"Plans","date":"2027-01-08T18:18:32.144Z","listId":null,"listName":null,"listPost":null,"isBulk":false,"hasAttachments":false}');
INSERT INTO messages VALUES (3, 1, 'message-3@mail.example', 1799432314144, 5, 0, 1, 0, 0, 'sam@work.example', 'ada@studio.example', NULL, 1, 'feed', 0, 0, 0, 0, 1, 'Hello', '{"messageId":"message-3@mail.example","inReplyTo":null,"references":[],"sender":{"name":"Ada Byrne","email":"ada@studio.example"},"replyTo":[],"to":[{"name":"Sam Rivera","email":"sam@work.example"}],"cc":[],"bcc":[],"deliveredTo":[],"subject":"Plans","date":"2027-01-08T18:18:34.144Z","listId":null,"listName":null,"listPost":null,"isBulk":false,"hasAttachments":false}');
INSERT INTO messages VALUES (4, 1, 'message-4@mail.example', 1799432315144, 5, 0, 1, 0, 0, 'sam@work.example', 'list:choir.club.example', NULL, 3, 'feed', 1, 0, 0, 0, 1, 'Hello', '{"messageId":"message-4@mail.example","inReplyTo":null,"references":[],"sender":{"name":"Ben Okafor","email":"ben@shop.example"},"replyTo":[],"to":[{"name":"","email":"choir@club.example"}],"cc":[],"bcc":[],"deliveredTo":[],"subject":"Plans","date":"2027-01-08T18:18:35.144Z","listId":"choir.club.example","listName":null,"listPost":"choir@club.example","isBulk":false,"hasAttachments":false}');
INSERT INTO messages VALUES (5, 1, 'e71a44d8-76f4-41da-b02f-059f99497978@work.example', 1799518711000, 4, 0, 0, 0, 1, 'sam@work.example', 'ada@studio.example', NULL, 1, 'draft', 0, 1, 0, 0, 0, '', '{"messageId":"e71a44d8-76f4-41da-b02f-059f99497978@work.example","inReplyTo":null,"references":[],"sender":{"name":"Sam Rivera","email":"sam@work.example"},"replyTo":[],"to":[{"name":"Ada Byrne","email":"ada@studio.example"}],"cc":[],"bcc":[],"deliveredTo":[],"subject":"Lunch","date":"2027-01-09T18:18:31.000Z","listId":null,"listName":null,"listPost":null,"isBulk":false,"hasAttachments":false}');
INSERT INTO messages VALUES (6, 1, '86db0ed4-9d5d-415b-9223-9ba232b57582@work.example', 1799518711000, 9, 0, 0, 0, 1, 'sam@work.example', 'ada@studio.example', NULL, 1, 'draft', 0, 1, 0, 0, 0, '', '{"messageId":"86db0ed4-9d5d-415b-9223-9ba232b57582@work.example","inReplyTo":null,"references":[],"sender":{"name":"Sam Rivera","email":"sam@work.example"},"replyTo":[],"to":[{"name":"Ada Byrne","email":"ada@studio.example"}],"cc":[],"bcc":[],"deliveredTo":[],"subject":"Lunch","date":"2027-01-09T18:18:31.000Z","listId":null,"listName":null,"listPost":null,"isBulk":false,"hasAttachments":false}');
INSERT INTO messages VALUES (7, 1, '102547c6-b1ee-400b-b961-9e04f2aae917@work.example', 1799518711302, 0, 1, 0, 1, 1, 'sam@work.example', 'ada@studio.example', NULL, 1, 'feed', 0, 1, 0, 0, 0, 'Unsent', '{"messageId":"102547c6-b1ee-400b-b961-9e04f2aae917@work.example","sender":{"name":"Sam Rivera","email":"sam@work.example"},"to":[{"name":"Ada Byrne","email":"ada@studio.example"}],"cc":[],"bcc":[],"subject":"Lunch","inReplyTo":null,"references":[],"date":"2027-01-09T18:18:31.302Z","replyTo":[],"deliveredTo":[],"listId":null,"listName":null,"listPost":null,"isBulk":false,"hasAttachments":false}');
DELETE FROM move_sources;
INSERT INTO move_sources VALUES (2, 6, '[1]');
INSERT INTO move_sources VALUES (3, 6, '[1]');
DELETE FROM obsolete_server_drafts;
INSERT INTO obsolete_server_drafts VALUES (1, 1, '86db0ed4-9d5d-415b-9223-9ba232b57582@work.example', '[{"mailbox":"Drafts","uidValidity":1,"uid":2,"timestamp":1799518711}]');
DELETE FROM operations;
INSERT INTO operations VALUES (1, 1, 2, 'move', NULL, 1, 6, 1, NULL);
INSERT INTO operations VALUES (2, 1, 3, 'move', NULL, 1, 6, 1, NULL);
DELETE FROM outbox_items;
INSERT INTO outbox_items VALUES (1, 1, '22c207c2-42e6-44eb-a1d0-a8ada02fd90e', 7, '64e58d26-1f3a-4b69-ba0e-762fee753ad4', 'queued', 1799518716305, 1799518716305, 0, 0, 0, NULL, '[]', '{"messageId":"102547c6-b1ee-400b-b961-9e04f2aae917@work.example","sender":{"name":"Sam Rivera","email":"sam@work.example"},"to":[{"name":"Ada Byrne","email":"ada@studio.example"}],"cc":[],"bcc":[],"subject":"Lunch","html":"<div dir=\"auto\">Unsent</div>","inReplyTo":null,"references":[],"attachments":[]}');
DELETE FROM sqlite_sequence;
INSERT INTO sqlite_sequence VALUES ('collections', 12);
INSERT INTO sqlite_sequence VALUES ('accounts', 1);
INSERT INTO sqlite_sequence VALUES ('mailboxes', 6);
INSERT INTO sqlite_sequence VALUES ('conversations', 5);
INSERT INTO sqlite_sequence VALUES ('messages', 7);
INSERT INTO sqlite_sequence VALUES ('operations', 2);
INSERT INTO sqlite_sequence VALUES ('outbox_items', 1);
INSERT INTO sqlite_sequence VALUES ('obsolete_server_drafts', 1);
INSERT INTO sqlite_sequence VALUES ('dialogue_folders', 1);
INSERT INTO sqlite_sequence VALUES ('collection_sources', 1);
INSERT INTO sqlite_sequence VALUES ('collection_objects', 4);
DELETE FROM tasks;
INSERT INTO tasks VALUES (4, 'Renew the passport', '2027-04-01', 0, 0, NULL, NULL, ' renew the passport');
CREATE TRIGGER unindex_deleted_message AFTER DELETE ON messages BEGIN
  DELETE FROM message_search WHERE rowid = ~((((old.date) / 1000) << 31) | (old.id));
END;
CREATE TRIGGER unindex_redated_message AFTER UPDATE OF date ON messages WHEN old.date <> new.date BEGIN
  DELETE FROM message_search WHERE rowid = ~((((old.date) / 1000) << 31) | (old.id));
END;
CREATE TRIGGER count_folder_insert AFTER INSERT ON dialogue_folders BEGIN UPDATE backup_state SET revision = revision + 1; END;
CREATE TRIGGER count_folder_update AFTER UPDATE ON dialogue_folders BEGIN UPDATE backup_state SET revision = revision + 1; END;
CREATE TRIGGER count_folder_delete AFTER DELETE ON dialogue_folders BEGIN UPDATE backup_state SET revision = revision + 1; END;
CREATE TRIGGER count_local_collection_insert AFTER INSERT ON collections
  WHEN new.source_id IS NULL BEGIN UPDATE backup_state SET revision = revision + 1; END;
CREATE TRIGGER count_local_collection_update AFTER UPDATE OF name, color ON collections
  WHEN new.source_id IS NULL BEGIN UPDATE backup_state SET revision = revision + 1; END;
CREATE TRIGGER count_local_collection_delete AFTER DELETE ON collections
  WHEN old.source_id IS NULL BEGIN UPDATE backup_state SET revision = revision + 1; END;
CREATE TRIGGER count_local_object_insert AFTER INSERT ON collection_objects
  WHEN new.collection_id IN (SELECT id FROM collections WHERE source_id IS NULL) BEGIN UPDATE backup_state SET revision = revision + 1; END;
CREATE TRIGGER count_local_object_update AFTER UPDATE ON collection_objects
  WHEN new.collection_id IN (SELECT id FROM collections WHERE source_id IS NULL) OR old.collection_id IN (SELECT id FROM collections WHERE source_id IS NULL) BEGIN UPDATE backup_state SET revision = revision + 1; END;
CREATE TRIGGER count_local_object_delete AFTER DELETE ON collection_objects
  WHEN old.collection_id IN (SELECT id FROM collections WHERE source_id IS NULL) BEGIN UPDATE backup_state SET revision = revision + 1; END;
