import {
  findRecipientChange,
  getChangedSubject,
  isPrivateReply,
  needsSenderName,
  summarizeRecipients,
} from './feedAnnotations';
import { ADA, BEN, buildHeaders, CLEO, SAM } from '../../test/factories';

const IDENTITIES = new Set([SAM.email]);
const LIST = { name: '', email: 'chess@lists.example' };
const LIST_HEADERS = { listId: 'chess.lists.example', listPost: LIST.email, to: [LIST] };

function buildMessage(fields) {
  const headers = buildHeaders(fields);
  return { headers, isOutgoing: headers.sender === SAM, receivingAddress: SAM.email };
}

describe('getChangedSubject', () => {
  test('returns the subject of the first message', () => {
    expect(getChangedSubject(buildMessage({ subject: 'Plans' }), undefined)).toBe('Plans');
  });

  test.each([
    ['Re: Plans', ''],
    ['Re: Invoice', 'Invoice'],
    ['Fwd: Plans', 'Fwd: Plans'],
  ])('maps "%s" after "Plans" to "%s"', (subject, expected) => {
    expect(getChangedSubject(buildMessage({ subject }), buildMessage({ subject: 'Plans' }))).toBe(expected);
  });
});

describe('isPrivateReply', () => {
  test.each([
    ['accepts a reply to the user alone in a group', {}, { cc: [BEN] }, 'group', true],
    ['accepts an off-list reply', {}, LIST_HEADERS, 'list', true],
    ['accepts a reply that drops an added person', {}, { cc: [BEN] }, 'direct', true],
    ['rejects a reply to all', { cc: [BEN] }, { cc: [BEN] }, 'group', false],
    ['rejects one-to-one mail', {}, { sender: SAM, to: [ADA] }, 'direct', false],
    ['rejects undisclosed recipients', { to: [] }, { cc: [BEN] }, 'group', false],
    [
      'rejects a post that is addressed to each subscriber',
      { ...LIST_HEADERS, to: [SAM] },
      {},
      'list',
      false,
    ],
  ])('%s', (_behavior, fields, parentFields, kind, expected) => {
    expect(isPrivateReply(buildMessage(fields), buildMessage(parentFields), kind, IDENTITIES)).toBe(expected);
  });
});

describe('findRecipientChange', () => {
  test.each([
    ['reports an added recipient', { cc: [BEN, CLEO] }, { cc: [BEN] }, 'group', { added: [CLEO] }],
    ['reports a removed recipient', { cc: [BEN] }, { cc: [BEN, CLEO] }, 'group', { removed: [CLEO] }],
    ['reports whom the user removed', { sender: SAM, to: [ADA] }, { cc: [BEN] }, 'group', { removed: [BEN] }],
    ['ignores a change of roles', { sender: BEN, to: [ADA], cc: [SAM] }, { cc: [BEN] }, 'group', {}],
    ['ignores a private reply', {}, { cc: [BEN] }, 'group', {}],
    ['ignores a reply that follows Reply-To', { sender: SAM, to: [BEN] }, { replyTo: [BEN] }, 'direct', {}],
    ['ignores an answer from another address', { sender: BEN }, { sender: SAM, to: [ADA] }, 'direct', {}],
    ['ignores the Cc of a list post', { ...LIST_HEADERS, cc: [BEN] }, LIST_HEADERS, 'list', {}],
  ])('%s', (_behavior, fields, parentFields, kind, expectedChange) => {
    const change = findRecipientChange(buildMessage(fields), buildMessage(parentFields), kind, IDENTITIES);

    expect(change).toEqual({ added: [], removed: [], ...expectedChange });
  });
});

describe('needsSenderName', () => {
  test.each([
    ['is false for the other party of one-to-one mail', ADA, ADA.email, false],
    ['is true for a third party in one-to-one mail', BEN, ADA.email, true],
    ['is true in a group', ADA, `${ADA.email},${BEN.email}`, true],
    ['is false for the user', SAM, `${ADA.email},${BEN.email}`, false],
  ])('%s', (_behavior, sender, participantKey, expected) => {
    expect(needsSenderName(buildMessage({ sender }), participantKey)).toBe(expected);
  });
});

describe('summarizeRecipients', () => {
  test.each([
    ['names the identity of an incoming message', { to: [BEN], cc: [CLEO, SAM] }, SAM, 2],
    ['names the first recipient of an outgoing message', { sender: SAM, to: [BEN], bcc: [ADA] }, BEN, 1],
    ['names the list of a post', LIST_HEADERS, LIST, 0],
    ['names the receiving address for undisclosed recipients', { to: [] }, SAM, 0],
  ])('%s', (_behavior, fields, { email }, otherCount) => {
    expect(summarizeRecipients(buildMessage(fields), IDENTITIES)).toEqual({ email, otherCount });
  });
});
