import { convertUidsToRanges } from '../../../src/domain/uidRanges';
import { FakeMailStore } from '../../fakes/FakeMailStore';

/** Adds the differences between IMAP servers. Each role has one mailbox. */
export class SimulatedMailStore extends FakeMailStore {
  /** Called with each added message and the role of its mailbox. */
  onMessageAdded = null;
  /** Called with the app's request just before it takes effect, which random timing rarely hits. */
  beforeFlagUpdate = null;
  beforeDraftUpload = null;
  #modseqsByMessage = new WeakMap();

  /** @param {{hasModseq: boolean, reportsMovedUids: boolean}} capabilities */
  constructor(email, capabilities) {
    super(email);
    this.capabilities = capabilities;
  }

  findMailbox(role) {
    return [...this.mailboxes.values()].find((mailbox) => mailbox.role === role);
  }

  /** Returns every message with the `mailbox` name and the `role` of its location. */
  listCopies() {
    return [...this.mailboxes.values()].flatMap(({ name, role, messages }) =>
      messages.map((message) => ({ ...message, mailbox: name, role })),
    );
  }

  /** RFC 3501 section 2.3.1.1: a recreated mailbox has a greater UIDVALIDITY. */
  assignUidValidity(mailbox) {
    this.lastUidValidity = (this.lastUidValidity ?? 0) + 1;
    mailbox.uidValidity = this.lastUidValidity;
  }

  getMailbox(name) {
    if (!this.mailboxes.has(name)) this.assignUidValidity(super.getMailbox(name));
    return super.getMailbox(name);
  }

  renumberMailbox(name) {
    super.renumberMailbox(name);
    const mailbox = this.getMailbox(name);
    mailbox.uidNext = mailbox.messages.length + 1;
    this.assignUidValidity(mailbox);
  }

  addMessage(options) {
    const message = super.addMessage(options);
    this.onMessageAdded?.(message, this.getMailbox(options.mailbox).role);
    return message;
  }

  /** Appends `copy`, a result of `listCopies`, to `destination`. */
  copyMessage({ mailbox, role, ...message }, destination) {
    destination.messages.push({ ...message, uid: destination.uidNext });
    destination.uidNext += 1;
  }

  ensureMailbox(role) {
    return this.listMailboxes().find((mailbox) => mailbox.role === role) ?? super.ensureMailbox(role);
  }

  listMailboxes() {
    // The constructor of the base class calls this method before `capabilities` is assigned.
    if (!this.capabilities?.hasModseq) return super.listMailboxes();
    return super
      .listMailboxes()
      .map((status) => ({ ...status, highestModseq: String(this.#assignModseqs(status.name)) }));
  }

  fetchChanges({ sinceModseq, ...reference }) {
    const changes = super.fetchChanges(reference);
    if (sinceModseq === null) return changes;
    this.#assignModseqs(reference.mailbox);
    const changedUids = this.getMailbox(reference.mailbox)
      .messages.filter((message) => this.#modseqsByMessage.get(message) > Number(sinceModseq))
      .map(({ uid }) => uid);
    const filterChanged = (ranges) => ranges.filter(({ first }) => changedUids.includes(first));
    return {
      existingUids: changes.existingUids,
      changedUids: convertUidsToRanges(changedUids),
      seenUids: filterChanged(changes.seenUids),
      flaggedUids: filterChanged(changes.flaggedUids),
    };
  }

  setFlags(update) {
    // The other client passes no `uidValidity`.
    if (update.uidValidity) this.beforeFlagUpdate?.(update);
    const result = super.setFlags(update);
    for (const message of this.getMailbox(update.mailbox).messages) {
      if (update.uids.includes(message.uid)) this.#modseqsByMessage.delete(message);
    }
    return result;
  }

  saveDraft(message) {
    this.beforeDraftUpload?.(message);
    return super.saveDraft(message);
  }

  moveMessages(request) {
    const result = super.moveMessages(request);
    return this.capabilities.reportsMovedUids ? result : { ...result, movedMessages: [] };
  }

  /** Numbers the new and changed messages, and returns the highest value. An expunge does not raise it. */
  #assignModseqs(name) {
    const mailbox = this.getMailbox(name);
    mailbox.highestModseq ??= 1;
    for (const message of mailbox.messages) {
      if (this.#modseqsByMessage.has(message)) continue;
      mailbox.highestModseq += 1;
      this.#modseqsByMessage.set(message, mailbox.highestModseq);
    }
    return mailbox.highestModseq;
  }
}
