import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { buildDraft } from '../../../test/drafts';
import { ADA, BEN, CLEO, SAM } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { MAX_ATTACHMENT_BYTES } from '../../domain/composing/drafts';
import { queueDraft } from '../../sync/outbox/queueMessage';

const GROUP_MESSAGE = { messageId: 'group@studio.example', cc: [BEN], text: 'Lunch on Friday?' };
const PRIVATE_REPLY = { sender: BEN, inReplyTo: GROUP_MESSAGE.messageId, text: 'Between us' };

let context;
let user;

beforeEach(async () => {
  context = await createTestRuntime();
});

const findButton = (name) => screen.findByRole('button', { name });
const pressButton = async (name) => user.press(await findButton(name));
const chooseMenuItem = async (name) => user.press(await screen.findByRole('menuitem', { name }));
const enterText = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);
const listQueuedMessages = async () =>
  (await context.queryRows('SELECT message_json FROM outbox_items')).map(({ message }) => message);
const expectQueuedMessage = (expected) =>
  waitFor(async () => expect(await listQueuedMessages()).toMatchObject([expected]));

async function openConversation(...messages) {
  messages.forEach((message) => context.mailStore.addMessage(message));
  await context.syncMail();
  // A queued message stays in the Outbox, where the test reads it.
  context.services.connectivity.setOnline(false);
  user = renderApp(context);
  await pressButton(/^Ada/);
}

async function openMailtoUrl(url) {
  context.services.connectivity.setOnline(false);
  context.services.incomingLinks.openUrl(url);
  user = renderApp(context);
  await screen.findByLabelText('Subject');
}

describe('reply bar', () => {
  test('answers a private reply inside a group only to its sender', async () => {
    await openConversation(GROUP_MESSAGE, PRIVATE_REPLY);
    await findButton(/Only to Ben · Re: Plans/);

    await enterText('Message', 'Agreed');
    await pressButton('Send');

    await expectQueuedMessage({ to: [BEN], cc: [], html: expect.not.stringContaining('Friday') });
  });

  test('keeps the recipients when mail arrives while the user types', async () => {
    await openConversation(GROUP_MESSAGE, PRIVATE_REPLY);
    await enterText('Message', 'A secret');

    context.mailStore.addMessage({ cc: [BEN], inReplyTo: GROUP_MESSAGE.messageId });
    await act(context.syncMail);
    await screen.findByText('Replying to Ben Okafor');
    await pressButton('Send');

    await expectQueuedMessage({ to: [BEN], cc: [] });
  });

  test('shows a Reply-To address that differs from the title', async () => {
    await openConversation({ replyTo: [{ ...CLEO, name: ADA.name }] });

    expect(await findButton(/^Recipients: To cleo@club.example/)).toBeOnTheScreen();
  });

  test('"Reply to sender" keeps the typed text', async () => {
    await openConversation(GROUP_MESSAGE);
    await enterText('Message', 'Just for you');

    await pressButton(/Reply all to Ada, Ben/);
    await chooseMenuItem(/^Reply to sender/);
    await findButton(/Only to Ada/);
    await pressButton('Send');

    await expectQueuedMessage({ to: [ADA], cc: [], html: expect.stringContaining('Just for you') });
  });

  test('"New subject" starts a thread with the same people and text', async () => {
    await openConversation(GROUP_MESSAGE);
    await enterText('Message', 'Something else');

    await pressButton(/^Recipients/);
    await chooseMenuItem('New subject');
    await enterText('Subject', 'Holiday');
    await pressButton('Send');

    await expectQueuedMessage({
      to: [ADA],
      cc: [BEN],
      subject: 'Holiday',
      inReplyTo: null,
      html: '<div dir="auto">Something else</div>',
    });
  });

  describe('with a picked file above 25 MB', () => {
    beforeEach(async () => {
      context.services.files.setPickedFiles([
        { filename: 'film.mov', mime: 'video/quicktime', size: MAX_ATTACHMENT_BYTES + 1 },
        { filename: 'notes.txt', mime: 'text/plain', content: 'Notes' },
      ]);
      await openConversation(GROUP_MESSAGE);

      await pressButton('Attach files');
    });

    test('refuses that file by name', async () => {
      expect(await screen.findByText(/25 MB at most. Not attached: film.mov/)).toBeOnTheScreen();
    });

    test('attaches the other files', async () => {
      expect(
        await screen.findByText('1 file · 5 B of 25 MB', { includeHiddenElements: true }),
      ).toBeOnTheScreen();
    });
  });
});

describe('Composer', () => {
  test('sends the fields of a mailto: link with the edited body', async () => {
    await openMailtoUrl(`mailto:${ADA.email}?subject=Table`);

    await enterText('Message', '<html><p>For <b>two</b></p></html>');
    await pressButton('Send');

    await expectQueuedMessage({
      sender: SAM,
      to: [{ email: ADA.email }],
      subject: 'Table',
      html: expect.stringContaining('For <b>two</b>'),
    });
  });

  test('marks an invalid recipient and does not send', async () => {
    await openMailtoUrl(`mailto:${ADA.email}?body=Hello`);

    await enterText('To', 'ben@shop,');
    await pressButton('Send');

    expect(await screen.findByText('“ben@shop” is not a valid e-mail address.')).toBeOnTheScreen();
    expect(await findButton('ben@shop, not a valid address')).toBeOnTheScreen();
    expect(await listQueuedMessages()).toEqual([]);
  });

  test('stores each change without being closed', async () => {
    await openMailtoUrl('mailto:');

    await enterText('To', 'half');
    await enterText('Message', '<html><p>Unfinished</p></html>');

    await waitFor(async () =>
      expect(await context.queryRows('SELECT snippet, content_json FROM drafts')).toMatchObject([
        { snippet: 'Unfinished', content: { to: [{ email: 'half' }] } },
      ]),
    );
  });

  test('hides the keyboard of the body editor when it closes', async () => {
    await openMailtoUrl('mailto:');
    TextInput.prototype.blur.mockClear();

    await pressButton('Back');

    const blurredLabels = TextInput.prototype.blur.mock.contexts.map(({ props }) => props.accessibilityLabel);
    expect(blurredLabels).toContain('Message');
  });

  test('deletes the draft after Discard is confirmed', async () => {
    await openMailtoUrl('mailto:');
    await enterText('Subject', 'Never mind');

    await pressButton('More actions');
    await chooseMenuItem('Discard');
    await pressButton('Discard');

    await waitFor(async () => expect(await context.queryRows('SELECT id FROM drafts')).toEqual([]));
  });
});

test('warns before editing a message of unknown delivery', async () => {
  jest.spyOn(context.mailStore, 'sendMessage').mockReturnValue({ status: 'delivery_unknown' });
  await queueDraft(context.runtime, buildDraft(context.account), 0);
  user = renderApp(context);

  await pressButton('Outbox');
  await pressButton('Edit');
  await screen.findByText('This message may have been sent');
  await pressButton('Continue anyway');

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Lunch');
});

test('deletes a sent message of which the server has no copy', async () => {
  const result = { status: 'sent', refusedRecipients: [], isSentCopySaved: false };
  jest.spyOn(context.mailStore, 'sendMessage').mockReturnValue(result);
  await queueDraft(context.runtime, buildDraft(context.account, { text: 'At noon.' }), 0);
  await context.runtime.outbox.sendDueItems();
  await openConversation({});

  await fireEventAsync(await screen.findByText(/^You to/), 'longPress');
  await chooseMenuItem('Delete');

  await waitFor(() => expect(screen.queryByText(/^You to/)).toBeNull());
});

test('leads from an untrusted SMTP certificate to the server settings', async () => {
  context.server.failCalls('sendMessage', 'certificate_invalid');
  await queueDraft(context.runtime, buildDraft(context.account), 0);
  user = renderApp(context);

  await pressButton('Outbox');
  await pressButton('Sign in again');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});
