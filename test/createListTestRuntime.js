import { createTestRuntime } from './createTestRuntime';
import { listConversationRows } from '../src/database/conversation-list/conversationRows';
import { getConversationTitle } from '../src/i18n/names';

/** Returns the result of `createTestRuntime` with functions that read the list and the fake server. */
export async function createListTestRuntime() {
  const context = await createTestRuntime();
  const { database, mailStore } = context;

  function listRows(kind = 'main', viewOptions = {}) {
    return database.read((connection) => listConversationRows(connection, { kind, ...viewOptions }, 2000));
  }

  return {
    ...context,
    listRows,
    listTitles: async (...view) => (await listRows(...view)).map(getConversationTitle),

    /** Runs `action(connection, conversationIds, ...parameters)` on all conversations of the view `kind`. */
    async applyAction(kind, action, ...parameters) {
      const conversationIds = (await listRows(kind)).map(({ id }) => id);
      return database.write((connection) => action(connection, conversationIds, ...parameters));
    },

    /** Returns the sorted message texts of each server mailbox that is not empty. */
    getServerTexts() {
      const entries = [...mailStore.mailboxes.values()]
        .filter(({ messages }) => messages.length > 0)
        .map(({ name, messages }) => [name, messages.map(({ body }) => body.visibleText).sort()]);
      return Object.fromEntries(entries);
    },
  };
}
