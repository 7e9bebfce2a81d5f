import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { createTransport } from 'nodemailer';
import PostalMime from 'postal-mime';

const DEFAULT_SENDER = 'Alex Rivera <alex@example.org>';

const bufferTransport = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });

/**
 * Builds a MIME message from Nodemailer's fields: from, to, cc, replyTo, subject, text, html, date, messageId,
 * headers, list, attachments, icalEvent. `parent` is an earlier result that this message replies to.
 * @returns {Promise<{ raw: Buffer, messageId: string, subject: string, references: string[] }>}
 *   Message identifiers include their angle brackets.
 */
export async function buildMessage({ parent, ...fields } = {}) {
  const message = {
    from: DEFAULT_SENDER,
    subject: parent ? parent.subject.replace(/^(Re: )?/, 'Re: ') : 'Hello',
    text: fields.html ? undefined : 'Hello there.',
    messageId: `<${randomUUID()}@test.example>`,
    inReplyTo: parent?.messageId,
    references: parent ? [...parent.references, parent.messageId] : [],
    ...fields,
  };
  const { message: raw } = await bufferTransport.sendMail(message);
  return { raw, messageId: message.messageId, subject: message.subject, references: message.references };
}

/**
 * Adds postal-mime's fields (subject, from, to, cc, text, html, messageId, inReplyTo, headers, attachments) to
 * a message of the control API. `raw` becomes a Buffer and `references` an array.
 */
export async function parseMessage(message) {
  const raw = Buffer.from(message.raw, 'base64');
  const parsed = await PostalMime.parse(raw);
  return { ...parsed, ...message, raw, references: parsed.references?.split(/\s+/) ?? [] };
}
