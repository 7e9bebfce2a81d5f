import { createFolderMatcher, listValueSpellings } from '../../domain/folderRules';
import { listConversationRows } from '../conversation-list/conversationRows';

const PREVIEW_ROW_COUNT = 5;

/**
 * Returns the newest rows and the number of the active conversations that a folder with `rules` would
 * contain. `shadowedCount` is the number that match but belong to one of `precedingFolders`.
 */
export async function previewFolder(connection, rules, precedingFolders) {
  // The substring test only narrows the candidates; the matcher decides.
  const candidates = await connection.getAll(
    `WITH rule_values AS MATERIALIZED (SELECT value FROM json_each(?))
     SELECT id, participant_key, receiving_address FROM conversations
     WHERE state = 'active'
       AND EXISTS (SELECT 1 FROM rule_values WHERE receiving_address = value OR instr(participant_key, value))
     ORDER BY is_pinned DESC, last_message_at DESC`,
    [rules.flatMap(listValueSpellings)],
  );
  const matches = candidates.filter(createFolderMatcher([{ rules }]));
  const findPrecedingMatch = createFolderMatcher(precedingFolders);
  const memberIds = matches.filter((conversation) => !findPrecedingMatch(conversation)).map(({ id }) => id);
  const view = { kind: 'selection', conversationIds: memberIds.slice(0, PREVIEW_ROW_COUNT) };
  return {
    rows: await listConversationRows(connection, view, PREVIEW_ROW_COUNT),
    memberCount: memberIds.length,
    shadowedCount: matches.length - memberIds.length,
  };
}
