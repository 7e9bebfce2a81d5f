import { captureSettings, setSpamRecorded } from './conversationSettings';
import { listConversationCopies, listMessageCopies } from './copies';
import { moveInboxMail } from './filing';
import { moveCopiesToRole, restoreCopies } from './moves';
import { groupBy } from '../../domain/arrays';
import { filterCopiesByRole, listMessageIds, matchesSpamRecord } from '../../domain/triage';
import { recordCorrespondents } from '../correspondents';
import { getMessages } from '../messages';

function listSpamRecords(connection) {
  return connection.getAll(
    'SELECT id, account_id, participant_key FROM conversations WHERE is_spam_recorded',
  );
}

/** @returns {Promise<import('./reversal').Reversal>} */
export async function markSpam(connection, conversationIds, messageIds) {
  const reversal = await moveInboxMail(connection, conversationIds, 'spam', messageIds);
  await setSpamRecorded(connection, conversationIds, true);
  return reversal;
}

/**
 * Restores the conversations' spam, and removes every record that would send such mail to Spam again.
 * @returns {Promise<import('./reversal').Reversal>}
 */
export async function markNotSpam(connection, conversationIds, messageIds) {
  const copies = filterCopiesByRole(
    await listConversationCopies(connection, conversationIds, { kind: 'spam' }, messageIds),
    'spam',
  );
  const operations = await restoreCopies(connection, copies);
  const messages = await getMessages(connection, listMessageIds(copies));
  for (const [accountId, accountMessages] of groupBy(messages, (message) => message.accountId)) {
    await recordCorrespondents(connection, accountId, accountMessages);
  }

  const recordIds = (await listSpamRecords(connection))
    .filter(
      (record) =>
        conversationIds.includes(record.id) || messages.some((message) => matchesSpamRecord(message, record)),
    )
    .map(({ id }) => id);
  const settings = await captureSettings(connection, recordIds);
  await setSpamRecorded(connection, recordIds, false);
  return { operations, settings };
}

/**
 * Moves the new Inbox messages that match a spam record, and returns the ids of the others. Call it in the
 * transaction that stores them, so that no list, badge or notification ever includes them.
 */
export async function divertRecordedSpam(connection, messageIds) {
  const records = await listSpamRecords(connection);
  if (records.length === 0) return messageIds;
  const spamMessages = (await getMessages(connection, messageIds)).filter((message) =>
    records.some((record) => matchesSpamRecord(message, record)),
  );
  await moveCopiesToRole(connection, await listMessageCopies(connection, spamMessages), 'spam');
  return messageIds.filter((messageId) => !spamMessages.some(({ id }) => id === messageId));
}
