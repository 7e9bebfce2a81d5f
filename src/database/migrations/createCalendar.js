export const CREATE_CALENDAR = `
-- Derived from the text of each event object, so that no view parses iCalendar.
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

-- The messages that carry an invitation, an update or a cancellation.
CREATE TABLE invitation_messages (
  message_id INTEGER PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
  uid TEXT NOT NULL,
  -- The message was in Spam or Trash when its body arrived, so it has not been applied.
  is_deferred INTEGER NOT NULL
) STRICT;
CREATE INDEX invitation_messages_by_uid ON invitation_messages (uid);
CREATE INDEX invitation_messages_deferred ON invitation_messages (message_id) WHERE is_deferred;
`;
