import { getBodies } from '../../database/bodies';
import { createQuote } from '../../domain/composing/history';
import { computeReply } from '../../domain/replies';
import { i18n } from '../../i18n';
import { formatDateTime } from '../../i18n/formats';

export function formatAddress({ name, email }) {
  return name ? `${name} <${email}>` : email;
}

/** Returns the fields of a Draft that answers `message`. `attachQuote` adds the quote. */
export function buildReplyFields(message, scope, mode) {
  const { from, ...fields } = computeReply(message, scope, mode);
  return {
    ...fields,
    accountId: scope.accountId,
    senderAddress: from,
    answeredMessage: {
      id: message.id,
      date: message.date,
      sender: message.headers.sender,
      snippet: message.snippet,
    },
    history: null,
    hasEditedHeaders: false,
  };
}

/** Quotes the answered message if its body is stored. Otherwise the Outbox adds the quote before sending. */
export async function attachQuote(connection, draft) {
  if (!draft.answeredMessage || draft.history) return draft;
  const { id, date, sender } = draft.answeredMessage;
  const body = (await getBodies(connection, [id])).get(id);
  if (!body) return draft;
  const attribution = i18n.t('composer:history.attribution', {
    date: formatDateTime(date),
    sender: sender ? formatAddress(sender) : i18n.t('composer:history.unknownSender'),
  });
  return { ...draft, history: createQuote(attribution, body) };
}
