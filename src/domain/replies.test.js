import { classifyMessage } from './grouping';
import { computeReply, hasReplyAllRecipients } from './replies';
import { ADA, BEN, buildHeaders, CLEO, SAM } from '../../test/factories';

const ALIAS = { name: 'Sam', email: 'sales@work.example' };
const LIST = { name: 'Chess club', email: 'chess@lists.example' };
const LIST_HEADERS = { listId: 'chess.lists.example', listName: LIST.name, listPost: LIST.email, to: [LIST] };
const SCOPE = {
  accountEmail: SAM.email,
  identityAddresses: new Set([SAM.email, ALIAS.email]),
  listIdsByPostAddress: new Map(),
};

function buildMessage(fields) {
  const message = { headers: buildHeaders(fields), hasSentCopy: true };
  return { ...message, ...classifyMessage(message, SCOPE) };
}

function buildReply(fields, mode) {
  return computeReply(buildMessage(fields), SCOPE, mode);
}

describe('recipients', () => {
  test.each([
    [
      'include everyone by default',
      { to: [SAM, BEN], cc: [CLEO] },
      'default',
      { to: [ADA, BEN], cc: [CLEO] },
    ],
    ['are the sender alone in sender mode', { to: [SAM, BEN], cc: [CLEO] }, 'sender', { to: [ADA] }],
    ['are the sender alone for a private reply', { inReplyTo: 'group@x.example' }, 'all', { to: [ADA] }],
    ['use Reply-To instead of From', { replyTo: [BEN] }, 'default', { to: [BEN] }],
    ['ignore a Reply-To that is an identity', { replyTo: [SAM] }, 'default', { to: [ADA] }],
    ['are List-Post for a discussion list', { ...LIST_HEADERS, cc: [BEN] }, 'default', { to: [LIST] }],
    ['add the author of a post in all mode', LIST_HEADERS, 'all', { to: [LIST], cc: [ADA] }],
    ['skip a list in Reply-To in sender mode', { ...LIST_HEADERS, replyTo: [LIST] }, 'sender', { to: [ADA] }],
    ['are the sender alone for a Bcc recipient', { to: [BEN], cc: [CLEO] }, 'default', { to: [ADA] }],
    ['include everyone when a Bcc recipient asks for it', { to: [BEN] }, 'all', { to: [ADA, BEN] }],
    ['exclude aliases', { cc: [ALIAS] }, 'all', { to: [ADA] }],
    ['exclude "+tag" forms', { cc: [{ name: '', email: 'sam+news@work.example' }] }, 'all', { to: [ADA] }],
    ['name each address once', { to: [SAM, BEN, ADA], cc: [BEN] }, 'all', { to: [ADA, BEN] }],
    [
      'repeat those of an outgoing message',
      { sender: SAM, to: [ADA], cc: [BEN] },
      'default',
      { to: [ADA], cc: [BEN] },
    ],
    ['move from Cc to an empty To', { sender: SAM, to: [SAM], cc: [BEN] }, 'default', { to: [BEN] }],
    ['omit the Bcc of an outgoing message', { sender: SAM, to: [ADA], bcc: [BEN] }, 'all', { to: [ADA] }],
    [
      'stay hidden when all of them were in Bcc',
      { sender: SAM, to: [], bcc: [ADA, BEN] },
      'default',
      { bcc: [ADA, BEN] },
    ],
    ['exist for a message without a sender', { sender: null, cc: [BEN] }, 'default', { to: [BEN] }],
    ['are the user for a note to self', { sender: SAM }, 'default', { to: [{ name: '', email: SAM.email }] }],
  ])('%s', (_behavior, fields, mode, expectedRecipients) => {
    expect(buildReply(fields, mode)).toMatchObject({ to: [], cc: [], bcc: [], ...expectedRecipients });
  });
});

test('sends from the receiving identity', () => {
  expect(buildReply({ to: [ALIAS] }).from).toBe(ALIAS.email);
});

test('sends from the account address when the receiving identity was removed', () => {
  const message = { ...buildMessage(), receivingAddress: 'removed@work.example' };

  expect(computeReply(message, SCOPE).from).toBe(SAM.email);
});

test.each(['Plans', 'Re: Plans', 'AW: RE: Plans'])('prefixes the subject "%s" once', (subject) => {
  expect(buildReply({ subject }).subject).toBe('Re: Plans');
});

test('appends the answered message to its references', () => {
  const reply = buildReply({ messageId: 'c@x', inReplyTo: 'b@x', references: ['a@x', 'b@x'] });

  expect(reply).toMatchObject({ inReplyTo: 'c@x', references: ['a@x', 'b@x', 'c@x'] });
});

test('keeps the first and the latest references of a long thread', () => {
  const ancestorIds = Array.from({ length: 200 }, (_, index) => `${index}@x`);

  const { references } = buildReply({ messageId: 'last@x', references: ancestorIds });

  expect(references).toEqual(['0@x', ...ancestorIds.slice(-19), 'last@x']);
});

test('has no threading headers when the answered message has no Message-ID', () => {
  expect(buildReply({ messageId: null })).toMatchObject({ inReplyTo: null, references: [] });
});

test.each([
  [{}, false],
  [{ cc: [ALIAS] }, false],
  [{ cc: [BEN] }, true],
  [LIST_HEADERS, true],
])('hasReplyAllRecipients for %j is %s', (fields, expected) => {
  expect(hasReplyAllRecipients(buildMessage(fields), SCOPE.identityAddresses)).toBe(expected);
});
