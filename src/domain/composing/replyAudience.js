import { listRecipients } from './recipients';

/**
 * Compares the recipients of a reply with the participants that the conversation's title names.
 * @returns {'all' | 'subset' | 'different'}
 */
export function classifyAudience(draft, { kind, participants }) {
  const titleEmails = kind === 'self' ? [draft.senderAddress] : participants.map(({ email }) => email);
  const emails = new Set(listRecipients(draft).map(({ email }) => email));
  if ([...emails].some((email) => !titleEmails.includes(email))) return 'different';
  return emails.size === titleEmails.length ? 'all' : 'subset';
}
