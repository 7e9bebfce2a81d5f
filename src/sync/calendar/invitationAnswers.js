import { storeAnswer } from '../../database/calendar/invitations';
import { buildThreadingFields } from '../../domain/replies';
import { i18n } from '../../i18n';
import { queueMessage } from '../outbox/queueMessage';

/**
 * Stores the event of `calendarText` and mails the iTIP reply.
 * @param {'ACCEPTED' | 'TENTATIVE' | 'DECLINED' | null} answer Null adds a published event without a reply.
 */
export async function sendAnswer(runtime, message, calendarText, answer) {
  const preferredCalendarId = runtime.settings.getState().lastCollectionIds.event;
  const reply = await runtime.database.write((connection) =>
    storeAnswer(connection, { message, calendarText, answer, preferredCalendarId, now: Date.now() }),
  );
  if (!reply) return;
  const title = reply.title.replace(/\s+/g, ' ').trim() || i18n.t('calendar:untitled');
  await queueMessage(runtime, {
    accountId: message.accountId,
    senderAddress: reply.senderAddress,
    to: [{ name: reply.organizer.name.replace(/\s+/g, ' '), email: reply.organizer.email }],
    subject: i18n.t(`calendar:invitation.replySubject.${answer}`, { title }),
    text: i18n.t(`calendar:invitation.replyText.${answer}`),
    ...buildThreadingFields(message.headers),
    textAttachments: [{ filename: 'reply.ics', mime: 'text/calendar; method=REPLY', text: reply.text }],
  });
}
