export const SAM = { name: 'Sam Rivera', email: 'sam@work.example' };
export const ADA = { name: 'Ada Byrne', email: 'ada@studio.example' };
export const BEN = { name: 'Ben Okafor', email: 'ben@shop.example' };
export const CLEO = { name: 'Cleo Marsh', email: 'cleo@club.example' };

const FIRST_MESSAGE_TIME = Date.now() - 24 * 60 * 60 * 1000;
let messageCount = 0;

/** Returns the headers of a message from Ada to Sam that is one second newer than the previous one. */
export function buildHeaders(overrides) {
  messageCount += 1;
  return {
    messageId: `message-${messageCount}@mail.example`,
    inReplyTo: null,
    references: [],
    sender: ADA,
    replyTo: [],
    to: [SAM],
    cc: [],
    bcc: [],
    deliveredTo: [],
    subject: 'Plans',
    date: new Date(FIRST_MESSAGE_TIME + messageCount * 1000).toISOString(),
    listId: null,
    listName: null,
    listPost: null,
    isBulk: false,
    hasAttachments: false,
    ...overrides,
  };
}

export function buildBody(text, overrides) {
  const spans = [{ text, styles: [], href: null }];
  return {
    status: 'ok',
    snippet: text,
    visibleText: text,
    quotedText: '',
    blocks: [{ kind: 'paragraph', spans, quoteDepth: 0, listDepth: 0, listMarker: null, image: null }],
    quotedBlocks: [],
    html: null,
    remoteImageUrls: [],
    attachments: [],
    unsubscribe: null,
    calendarText: null,
    ...overrides,
  };
}

export function buildAccount(overrides) {
  const email = overrides?.email ?? SAM.email;
  const server = {
    host: 'mail.work.example',
    username: email,
    security: 'ssl',
    certificateFingerprint: null,
  };
  return {
    kind: 'imap',
    email,
    displayName: SAM.name,
    serverUrl: 'https://kithmail.example',
    imap: { ...server, port: 993 },
    smtp: { ...server, port: 465 },
    credentialRef: `account.${email.replace('@', '_')}`,
    ...overrides,
  };
}
