import { ApiError } from '../../src/api/ApiError';
import { convertUidsToRanges } from '../../src/domain/uidRanges';
import { buildBody, buildHeaders } from '../factories';

const MAILBOX_NAMES = {
  inbox: 'INBOX',
  sent: 'Sent',
  drafts: 'Drafts',
  archive: 'Archive',
  spam: 'Junk',
  trash: 'Trash',
};
const FLAG_PROPERTIES = { seen: 'isSeen', flagged: 'isFlagged' };

const convertToSummary = ({ body, ...summary }) => summary;
const listUidRanges = (messages) => convertUidsToRanges(messages.map(({ uid }) => uid));

/** One account's mail in memory. It has the mail methods of MailTransport, and methods to arrange a test. */
export class FakeMailStore {
  mailboxes = new Map();
  /** The outgoing messages that were submitted, by idempotency key. */
  sentMessages = new Map();
  unsubscribeUrls = [];
  #changeListeners = new Set();

  constructor(email) {
    this.email = email;
    ['inbox', 'sent'].forEach((role) => this.ensureMailbox(role));
  }

  /** Returns the mailbox named `name`, and creates it when it is missing. */
  getMailbox(name) {
    if (!this.mailboxes.has(name)) {
      const role = Object.keys(MAILBOX_NAMES).find((key) => MAILBOX_NAMES[key] === name) ?? 'other';
      this.mailboxes.set(name, { name, role, uidValidity: 1, uidNext: 1, messages: [] });
    }
    return this.mailboxes.get(name);
  }

  /** Adds a message and returns it. Options that are not named here are header fields. */
  addMessage({
    mailbox = 'INBOX',
    text = 'Hello',
    body,
    isSeen = false,
    isFlagged = false,
    isDraft = false,
    receivedAt,
    ...fields
  } = {}) {
    const headers = buildHeaders(fields);
    const message = {
      headers,
      receivedAt: receivedAt ?? headers.date,
      size: text.length,
      isSeen,
      isFlagged,
      isDraft,
    };
    return this.#appendMessage(mailbox, { ...message, body: buildBody(text, body) });
  }

  /** Gives the mailbox a new UIDVALIDITY and numbers its messages in reverse order. */
  renumberMailbox(name) {
    const mailbox = this.getMailbox(name);
    mailbox.uidValidity += 1;
    mailbox.messages = mailbox.messages.reverse().map((message, index) => ({ ...message, uid: index + 1 }));
  }

  renameMailbox(name, newName) {
    this.mailboxes.set(newName, Object.assign(this.getMailbox(name), { name: newName }));
    this.mailboxes.delete(name);
  }

  notifyChange(scope = 'mail') {
    this.#changeListeners.forEach((listener) => listener(scope));
  }

  subscribeToChanges(listener) {
    this.#changeListeners.add(listener);
    return () => this.#changeListeners.delete(listener);
  }

  getProfile() {
    return { displayName: '', addresses: [this.email] };
  }

  listMailboxes() {
    return [...this.mailboxes.values()].map(({ messages, ...mailbox }) => ({
      ...mailbox,
      displayName: mailbox.name,
      messageCount: messages.length,
      unseenCount: messages.filter(({ isSeen }) => !isSeen).length,
      highestModseq: null,
    }));
  }

  ensureMailbox(role) {
    this.getMailbox(MAILBOX_NAMES[role]);
    return this.listMailboxes().find((mailbox) => mailbox.role === role);
  }

  fetchSummaries({ minUid, maxUid, limit, ...reference }) {
    const messages = this.#openMailbox(reference)
      .messages.filter(({ uid }) => uid >= minUid && uid <= maxUid)
      .reverse();
    return {
      summaries: messages.slice(0, limit).map(convertToSummary),
      nextMaxUid: messages[limit]?.uid ?? null,
    };
  }

  fetchChanges(reference) {
    const { messages } = this.#openMailbox(reference);
    return {
      existingUids: listUidRanges(messages),
      changedUids: listUidRanges(messages),
      seenUids: listUidRanges(messages.filter(({ isSeen }) => isSeen)),
      flaggedUids: listUidRanges(messages.filter(({ isFlagged }) => isFlagged)),
    };
  }

  fetchBodies(selection) {
    return this.#selectMessages(selection).map(({ uid, body }) => ({ uid, body }));
  }

  /** Returns the text of an attachment, or of the raw message without a `partId`. */
  getContent({ uid, partId, ...reference }) {
    const [message] = this.#selectMessages({ ...reference, uids: [uid] });
    if (!message) throw new ApiError('not_found', `There is no message with UID ${uid}.`);
    const { headers, body } = message;
    if (!partId) return `Subject: ${headers.subject}\r\n\r\n${body.visibleText}`;
    return `Content of ${body.attachments.find((attachment) => attachment.partId === partId).filename}`;
  }

  postUnsubscribe(url) {
    this.unsubscribeUrls.push(url);
  }

  searchMessages({ text, ...reference }) {
    const { messages } = this.#openMailbox(reference);
    return messages
      .filter(({ body }) => body.visibleText.toLowerCase().includes(text.toLowerCase()))
      .map(convertToSummary);
  }

  setFlags({ flag, value, ...selection }) {
    const messages = this.#selectMessages(selection);
    messages.forEach((message) => Object.assign(message, { [FLAG_PROPERTIES[flag]]: value }));
    return { missingUids: selection.uids.filter((uid) => !messages.some((message) => message.uid === uid)) };
  }

  /** A call without `uidValidity` arranges a test, and creates a missing destination. */
  moveMessages({ destination, ...selection }) {
    if (selection.uidValidity) this.#openMailbox({ mailbox: destination });
    const movedMessages = this.#selectMessages(selection).map((message) => ({
      sourceUid: message.uid,
      destinationUid: this.#appendMessage(destination, message).uid,
    }));
    this.expungeMessages(selection);
    return { destinationUidValidity: this.getMailbox(destination).uidValidity, movedMessages };
  }

  expungeMessages({ uids, ...reference }) {
    const mailbox = this.#openMailbox(reference);
    mailbox.messages = mailbox.messages.filter(({ uid }) => !uids.includes(uid));
  }

  sendMessage(idempotencyKey, message) {
    if (!this.sentMessages.has(idempotencyKey)) {
      this.sentMessages.set(idempotencyKey, message);
      this.#addOutgoingMessage(message, { mailbox: 'Sent' });
    }
    return { status: 'sent', refusedRecipients: [], isSentCopySaved: true };
  }

  saveDraft({ timestamp, replacedVersions, ...message }) {
    const drafts = this.getMailbox('Drafts');
    const isReplaced = ({ uid, headers }) =>
      headers.messageId === message.messageId &&
      [{ timestamp }, ...replacedVersions].some((version) =>
        version.uidValidity === drafts.uidValidity
          ? version.uid === uid
          : version.timestamp === Math.floor(Date.parse(headers.date) / 1000),
      );
    drafts.messages = drafts.messages.filter((copy) => !isReplaced(copy));
    const date = new Date(timestamp * 1000).toISOString();
    const { uid } = this.#addOutgoingMessage(message, { mailbox: 'Drafts', isDraft: true, date });
    return { mailbox: drafts.name, uidValidity: drafts.uidValidity, uid };
  }

  #addOutgoingMessage({ html, attachments, ...fields }, options) {
    const text = html.split('<div class="kithmail_')[0].replace(/<[^>]+>/g, '');
    return this.addMessage({ ...fields, text, isSeen: true, date: new Date().toISOString(), ...options });
  }

  #appendMessage(mailboxName, message) {
    const mailbox = this.getMailbox(mailboxName);
    mailbox.messages.push({ ...message, uid: mailbox.uidNext });
    mailbox.uidNext += 1;
    return mailbox.messages.at(-1);
  }

  #openMailbox({ mailbox: name, uidValidity = this.mailboxes.get(name)?.uidValidity }) {
    const mailbox = this.mailboxes.get(name);
    if (!mailbox) throw new ApiError('not_found', `There is no mailbox "${name}".`);
    if (mailbox.uidValidity !== uidValidity)
      throw new ApiError('uid_validity_changed', 'UIDVALIDITY is stale.');
    return mailbox;
  }

  #selectMessages({ uids, ...reference }) {
    return this.#openMailbox(reference).messages.filter(({ uid }) => uids.includes(uid));
  }
}
