import { formatListTimestamp } from '../../i18n/formats';
import { getConversationTitle, getParticipantShortName } from '../../i18n/names';

function getSenderPrefix(row, t) {
  const { kind, isOutgoing, sender, participants } = row;
  if (kind === 'self' || !sender) return null;
  if (isOutgoing) return t('row.youPrefix');
  const isNamedInTitle = kind === 'direct' && sender.email === participants[0].email;
  return isNamedInTitle ? null : `${getParticipantShortName(row)}:`;
}

/** The subject substitutes for a missing snippet, and for a newsletter's, which is mostly its masthead. */
function getPreviewText({ kind, isBulk, subject, snippet }) {
  return isBulk && kind === 'direct' ? subject || snippet : snippet || subject;
}

/** Returns the second line of a row. */
export function getRowPreview(row, t) {
  if (row.draftText) return { prefix: t('row.draftPrefix'), prefixColor: 'dangerText', text: row.draftText };
  return {
    prefix: getSenderPrefix(row, t),
    prefixColor: 'accentText',
    text: getPreviewText(row) || t(row.hasAttachments ? 'row.attachment' : 'row.noSubject'),
  };
}

/** Returns the accessibility label, which states everything that the row shows as an icon or a color. */
export function describeRow(row, t) {
  const { prefix, text } = getRowPreview(row, t);
  const parts = [
    getConversationTitle(row),
    row.unreadCount > 0 && t('row.unreadCount', { count: row.unreadCount }),
    row.hasFailedSend && t('row.failedSend'),
    prefix ? `${prefix} ${text}` : text,
    formatListTimestamp(row.date),
    row.hasAttachments && t('row.attachment'),
    row.isPinned && t('row.pinned'),
    row.isMuted && t('row.muted'),
    row.receivingAddress,
  ];
  return parts.filter(Boolean).join(', ');
}
