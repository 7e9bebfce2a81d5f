import { createMailModel } from './mailModel';
import { createTriageActions } from './triageActions';

const ROLE_WEIGHTS = { inbox: 5, archive: 2, other: 2, trash: 1 };
const INITIAL_MESSAGE_COUNT = 12;
const SECOND_COPY_PROBABILITY = 0.25;
const RACE_PROBABILITY = 0.15;
// More than 200 messages in a mailbox need a backfill, and more than 700 need concurrent pages.
const EXTRA_INBOX_COUNT_WEIGHTS = { 0: 90, 260: 9, 750: 1 };

const selectCopy = ({ mailbox, uid }) => ({ mailbox, uids: [uid] });

export const drawExtraInboxCount = (random) => Number(random.pickKey(EXTRA_INBOX_COUNT_WEIGHTS));

/**
 * The user's triage in `account`, against arriving mail and another IMAP client. All accounts have the same senders,
 * Message-IDs, mailbox names and UIDs, so that a query that omits the account finds the wrong mail.
 */
export function createMailWorkload(simulation, account, extraInboxCount) {
  const { random, recordEvent, conditions, server } = simulation;
  const mailStore = server.getMailStore(account.email);
  const model = createMailModel(simulation, account, mailStore);
  const senderCount = 4 + Math.floor(extraInboxCount / 20);
  const lastKeysBySender = new Map();
  // A mailbox without a role that is both renamed and renumbered cannot be told from a deleted one.
  const [renamedRoles, renumberedRoles] = random.drawBoolean() ? [['other'], []] : [[], ['other']];
  let messageCount = 0;

  function ensureMailbox(role) {
    if (role !== 'other') mailStore.ensureMailbox(role);
    return mailStore.findMailbox(role) ?? mailStore.getMailbox('Projects');
  }

  const pickOtherMailbox = (role) => ensureMailbox(random.pickKey({ ...ROLE_WEIGHTS, [role]: 0 }));

  function addMessage(role) {
    messageCount += 1;
    const email = `sender-${random.drawInteger(1, senderCount)}@mail.example`;
    const messageId = `message-${messageCount}@mail.example`;
    const message = mailStore.addMessage({
      mailbox: ensureMailbox(role).name,
      messageId,
      inReplyTo: random.pickItem([null, lastKeysBySender.get(email) ?? null]),
      sender: { name: '', email },
      to: [{ name: '', email: account.email }],
      date: new Date().toISOString(),
      text: `Text ${messageCount}`,
      isSeen: random.drawBoolean(0.3),
    });
    lastKeysBySender.set(email, messageId);
    // A server-side filter or a Gmail label stores a second copy.
    if (random.drawBoolean(SECOND_COPY_PROBABILITY)) {
      mailStore.copyMessage(message, pickOtherMailbox(role));
      model.recordRemoteRelocation(messageId, 1);
    }
  }

  function moveCopy(copy, key) {
    mailStore.moveMessages({ ...selectCopy(copy), destination: pickOtherMailbox(copy.role).name });
    model.recordRemoteRelocation(key, 0);
  }

  mailStore.beforeFlagUpdate = (update) => {
    if (!conditions.hasFaults || !random.drawBoolean(RACE_PROBABILITY)) return;
    const copy = mailStore
      .listCopies()
      .find(({ mailbox, uid }) => mailbox === update.mailbox && update.uids.includes(uid));
    recordEvent('moveBeforeFlagUpdate', copy?.headers.messageId);
    if (copy) moveCopy(copy, copy.headers.messageId);
  };

  const createCopyAction = (action) => () => {
    const copy = random.pickItem(mailStore.listCopies().filter(({ role }) => role !== 'drafts'));
    if (!copy) return;
    recordEvent('copy', { key: copy.headers.messageId, ...selectCopy(copy) });
    action(copy, copy.headers.messageId);
  };

  const createMailboxAction = (roles, action) => () => {
    const mailbox = mailStore.findMailbox(random.pickItem(roles));
    recordEvent('mailbox', mailbox?.name);
    if (mailbox) action(mailbox);
  };

  for (let index = 0; index < extraInboxCount; index += 1) addMessage('inbox');
  for (let index = 0; index < INITIAL_MESSAGE_COUNT; index += 1) addMessage(random.pickKey(ROLE_WEIGHTS));

  return {
    notifyChange: () => mailStore.notifyChange('mail'),
    userActions: createTriageActions(simulation, account, model),
    remoteActions: {
      deliverMessages() {
        for (let count = random.drawInteger(1, 4); count > 0; count -= 1) addMessage('inbox');
      },
      setFlag: createCopyAction((copy, key) => {
        const [flag, value] = [random.pickItem(['seen', 'flagged']), random.drawBoolean()];
        mailStore.setFlags({ ...selectCopy(copy), flag, value });
        model.recordRemoteFlag(key, flag, value);
      }),
      moveCopy: createCopyAction(moveCopy),
      expungeCopy: createCopyAction((copy, key) => {
        mailStore.expungeMessages(selectCopy(copy));
        model.recordRemoteRelocation(key, -1);
      }),
      changeUidValidity: createMailboxAction(
        ['inbox', 'inbox', 'sent', 'drafts', 'archive', 'trash', ...renumberedRoles],
        ({ name }) => mailStore.renumberMailbox(name),
      ),
      renameOrDeleteMailbox: createMailboxAction(['archive', 'spam', 'trash', ...renamedRoles], (mailbox) => {
        if (mailbox.role !== 'other' && mailbox.messages.length === 0)
          mailStore.mailboxes.delete(mailbox.name);
        else mailStore.renameMailbox(mailbox.name, `${mailbox.name}+`);
      }),
    },
    checkOutcome: model.checkMessages,
  };
}
