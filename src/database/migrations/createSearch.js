import { buildSearchKeySql } from '../search/searchKeys';

export const CREATE_SEARCH = `
-- Holds no copy of the text. The app folds and splits non-ASCII text before it reaches the tokenizer.
CREATE VIRTUAL TABLE message_search USING fts5 (text, content = '', contentless_delete = 1, tokenize = 'ascii');
CREATE VIRTUAL TABLE message_search_terms USING fts5vocab (message_search, instance);

CREATE TRIGGER unindex_deleted_message AFTER DELETE ON messages BEGIN
  DELETE FROM message_search WHERE rowid = ${buildSearchKeySql('old.id', 'old.date')};
END;

-- The date is part of the key. storeSummaries, which alone changes a date, indexes the message again.
CREATE TRIGGER unindex_redated_message AFTER UPDATE OF date ON messages WHEN old.date <> new.date BEGIN
  DELETE FROM message_search WHERE rowid = ${buildSearchKeySql('old.id', 'old.date')};
END;
`;
