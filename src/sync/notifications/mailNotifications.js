/** Builds notifications from the results of `listNotifiableMessages`. */
import { i18n } from '../../i18n';
import { getConversationTitle, getParticipantShortName } from '../../i18n/names';

const MAX_LINE_COUNT = 4;
const MAX_TITLE_COUNT = 8;

const describeCount = (messages) => i18n.t('notifications:newMessages', { count: messages.length });
const listIds = (messages) => messages.map(({ id }) => id);

function addSenderPrefix(message, text) {
  return message.kind === 'direct' || !message.sender ? text : `${getParticipantShortName(message)}: ${text}`;
}

function buildPreview(messages) {
  if (messages.length === 1) {
    const [message] = messages;
    const text = [message.subject, message.snippet].filter(Boolean).join('\n');
    return addSenderPrefix(message, text || describeCount(messages));
  }
  const lines = messages
    .filter(({ snippet, subject }) => snippet || subject)
    .slice(-MAX_LINE_COUNT)
    .reverse()
    .map((message) => addSenderPrefix(message, message.snippet || message.subject));
  return [describeCount(messages), ...lines].join('\n');
}

/** `messages` belong to one conversation. The fixed id makes it replace that conversation's last notification. */
export function buildConversationNotification(messages, showsPreview) {
  const [{ conversationId }] = messages;
  return {
    id: `conversation-${conversationId}`,
    channel: 'mail',
    title: getConversationTitle(messages[0]),
    body: showsPreview ? buildPreview(messages) : describeCount(messages),
    target: { kind: 'conversation', conversationId, messageIds: listIds(messages) },
  };
}

/** `messages` belong to many conversations. */
export function buildSummaryNotification(messages) {
  const titles = [...new Set(messages.map(getConversationTitle).reverse())];
  return {
    id: `summary-${messages[0].id}`,
    channel: 'mail',
    title: describeCount(messages),
    body: titles.slice(0, MAX_TITLE_COUNT).join(' · '),
    target: { kind: 'conversationList', messageIds: listIds(messages) },
  };
}
