import { formatListTimestamp } from '../../i18n/formats';
import { getConversationTitle, getShortName } from '../../i18n/names';

function getSenderPrefix({ kind, isOutgoing, sender, participants }, t) {
  if (kind === 'self' || !sender) return null;
  if (isOutgoing) return t('row.youPrefix');
  const isNamedInTitle = kind === 'direct' && sender.email === participants[0].email;
  return isNamedInTitle ? null : `${getShortName(sender)}:`;
}

/** Returns the second line of a row. The subject substitutes for a snippet that is empty or not loaded. */
export function getRowPreview(row, t) {
  if (row.draftText) return { prefix: t('row.draftPrefix'), prefixColor: 'dangerText', text: row.draftText };
  return {
    prefix: getSenderPrefix(row, t),
    prefixColor: 'accentText',
    text: row.snippet || row.subject || t(row.hasAttachments ? 'row.attachment' : 'row.noSubject'),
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
