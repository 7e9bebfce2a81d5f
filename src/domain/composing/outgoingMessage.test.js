import { findSendProblem, MAX_ATTACHMENT_BYTES, partitionBySizeLimit } from './drafts';
import { createForward, createQuote } from './history';
import { buildOutgoingMessage } from './outgoingMessage';
import { buildDraft } from '../../../test/drafts';
import { buildBody, SAM } from '../../../test/factories';

const ACCOUNT = { id: 1, email: SAM.email };
const BODY_WITH_HISTORY = buildBody('Newest words', { quotedBlocks: buildBody('Older words').blocks });

function buildMessage(fields, signature = '') {
  return buildOutgoingMessage(buildDraft(ACCOUNT, fields), { name: SAM.name, signature }, 'id@work.example');
}

test('puts the signature between the text and the quote', () => {
  const { html } = buildMessage({ history: createQuote('Ada wrote:', buildBody('Hungry?')) }, 'Sam <Sales>');

  expect(html).toMatch(
    /noon.*kithmail_signature.*-- .*Sam &lt;Sales&gt;.*kithmail_quote.*Ada wrote:.*<blockquote type="cite".*Hungry\?/,
  );
});

test('quotes only the answered message', () => {
  const { html } = buildMessage({ history: createQuote('Ada wrote:', BODY_WITH_HISTORY) });

  expect(html).toContain('Newest words');
  expect(html).not.toContain('Older words');
});

test('forwards the collapsed text too', () => {
  expect(buildMessage({ history: createForward('Header', BODY_WITH_HISTORY) }).html).toMatch(
    /kithmail_forward.*Header.*Newest words.*Older words/,
  );
});

test('forwards designed mail with its original image addresses', () => {
  const body = buildBody('Sale', {
    html: '<img src="kithmail-remote:0">',
    remoteImageUrls: ['https://shop.example/a?b&c'],
  });

  expect(buildMessage({ history: createForward('Header', body) }).html).toContain(
    '<img src="https://shop.example/a?b&amp;c">',
  );
});

test('turns a line break in a header value into a space', () => {
  const message = buildMessage({
    subject: 'Hi\r\nBcc: x@y.example',
    attachments: [{ filename: 'a\nb.txt', mime: 'text/plain' }],
  });

  expect(message).toMatchObject({ subject: 'Hi Bcc: x@y.example', attachments: [{ filename: 'a b.txt' }] });
});

test.each([
  [{ to: [] }, 'noRecipient'],
  [{ bcc: [{ name: '', email: 'ben@' }] }, 'invalidRecipient'],
  [{ attachments: [{ size: MAX_ATTACHMENT_BYTES }, { size: 1 }] }, 'tooLarge'],
  [{ attachments: [{ size: MAX_ATTACHMENT_BYTES }] }, undefined],
])('finds the send problem of %j', (fields, expectedCode) => {
  expect(findSendProblem(buildDraft(ACCOUNT, fields))?.code).toBe(expectedCode);
});

test('accepts the files that still fit after a refused one', () => {
  expect(partitionBySizeLimit([{ size: 11 }, { size: 10 }], [{ size: MAX_ATTACHMENT_BYTES - 10 }])).toEqual({
    accepted: [{ size: 10 }],
    refused: [{ size: 11 }],
  });
});
