import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useLoadedOnceStore } from './useImageAccess';
import { useExpandedQuoteStore } from './useQuotedText';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { ADA, buildBody, SAM } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { useDownloadStore } from '../attachments/useAttachmentFile';
import { useOpenConversationStore } from '../conversation/useOpenConversation';

const PLAN = { partId: '2', filename: 'plan.pdf', mime: 'application/pdf', size: 2048, isInline: false };
// Sync does not prefetch the body of a message this old.
const OLD_DATE = '2020-01-01T00:00:00Z';

beforeEach(() => {
  for (const store of [
    useOpenConversationStore,
    useLoadedOnceStore,
    useExpandedQuoteStore,
    useDownloadStore,
  ]) {
    store.setState(store.getInitialState(), true);
  }
});

async function openConversation(messageOptions, arrange) {
  const context = await createTestRuntime();
  messageOptions.forEach((options) => context.mailStore.addMessage({ isSeen: true, ...options }));
  await context.syncMail();
  const arrangement = arrange?.(context);
  const user = renderApp(context);
  const pressControl = async (name, role = 'button') =>
    user.press((await screen.findAllByRole(role, { name })).at(-1));
  await pressControl(/^Ada/);

  async function chooseMessageAction(label) {
    fireEvent(await screen.findByRole('button', { name: /^From Ada/ }), 'longPress');
    await pressControl(label, 'menuitem');
  }
  return { ...context, arrangement, pressControl, chooseMessageAction };
}

function buildDesignedMessage(imageUrl) {
  return { body: { blocks: [], html: '<img src="kithmail-remote:0">', remoteImageUrls: [imageUrl] } };
}

function buildQuotingReplyThread() {
  const reply = {
    mailbox: 'Sent',
    sender: SAM,
    to: [ADA],
    inReplyTo: 'lunch@studio.example',
    subject: 'Re: Plans',
  };
  return [{ messageId: reply.inReplyTo }, { ...reply, body: { quotedBlocks: buildBody('Lunch?').blocks } }];
}

function buildLinkMessage(text, href) {
  return { body: { blocks: [{ ...buildBody(text).blocks[0], spans: [{ text, styles: [], href }] }] } };
}

function getRenderedHtml() {
  return screen
    .UNSAFE_getAllByType('HtmlView')
    .map(({ props }) => props.html)
    .join('');
}

describe('text', () => {
  test('shows quoted history on request', async () => {
    const { pressControl } = await openConversation([
      { text: 'Yes', body: { quotedBlocks: buildBody('Lunch?').blocks } },
    ]);
    await screen.findByRole('button', { name: 'Show quoted text' });
    expect(screen.queryByText('Lunch?')).toBeNull();

    await pressControl('Show quoted text');

    expect(screen.getByText('Lunch?')).toBeOnTheScreen();
  });

  test('offers the quoted history of an own reply in its menu', async () => {
    const { pressControl } = await openConversation(buildQuotingReplyThread());
    fireEvent(await screen.findByText(/^You to/), 'longPress');
    expect(screen.queryByRole('button', { name: 'Show quoted text' })).toBeNull();

    await pressControl('Show quoted text', 'menuitem');

    expect(await screen.findByText('Lunch?')).toBeOnTheScreen();
  });

  test('stops offering "Show quoted text" to a screen reader once the text shows', async () => {
    await openConversation(buildQuotingReplyThread());
    // The reply bar loads last. Until then, other queries render the bubble again.
    await screen.findByLabelText('Message');
    const bubble = screen.getByRole('button', { name: /^From you/ });

    fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName: 'Show quoted text' } });

    await screen.findByText('Lunch?');
    expect(bubble.props.accessibilityActions.map(({ name }) => name)).not.toContain('Show quoted text');
  });

  test('folds long text behind "Show more"', async () => {
    const { pressControl } = await openConversation([
      { text: `${'Line\n'.repeat(60)}The end`, body: { snippet: 'Line' } },
    ]);
    await screen.findByRole('button', { name: 'Show more' });
    expect(screen.queryByText(/The end/)).toBeNull();

    await pressControl('Show more');

    expect(screen.getByText(/The end/)).toBeOnTheScreen();
  });

  test('copies the visible text', async () => {
    const { services, chooseMessageAction } = await openConversation([{ text: 'Gate 14' }]);

    await chooseMessageAction('Copy text');

    await screen.findByText('Copied');
    expect(services.copiedTexts).toEqual(['Gate 14']);
  });

  test('says that mail is encrypted', async () => {
    await openConversation([{ text: '', body: { status: 'encrypted', blocks: [] } }]);

    expect(await screen.findByText('Encrypted message')).toBeOnTheScreen();
  });

  test('lists the attachments of encrypted mail', async () => {
    await openConversation([{ text: '', body: { status: 'encrypted', blocks: [], attachments: [PLAN] } }]);

    expect(await screen.findByRole('button', { name: 'plan.pdf, 2 KB' })).toBeOnTheScreen();
  });

  test('offers the source of a message that cannot be parsed', async () => {
    const { pressControl } = await openConversation([
      { text: '', body: { status: 'unparseable', blocks: [] } },
    ]);

    await pressControl('View source');

    expect(await screen.findByText('Subject: Plans')).toBeOnTheScreen();
  });

  test('loads a body again after a failure', async () => {
    const { arrangement: endFailure, pressControl } = await openConversation(
      [{ text: 'From the archive', date: OLD_DATE }, {}],
      ({ server }) => server.failCalls('fetchBodies', 'server_unreachable'),
    );
    await screen.findByText('Server unreachable');
    endFailure();

    await pressControl('Try again');

    expect(await screen.findByText('From the archive')).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('opens a link outside the app', async () => {
    const { services, pressControl } = await openConversation([
      buildLinkMessage('Menu', 'https://cafe.example/menu'),
    ]);

    await pressControl('Menu', 'link');

    expect(services.openedUrls).toEqual(['https://cafe.example/menu']);
  });

  test('asks first when the text shows another host', async () => {
    const { services, pressControl } = await openConversation([
      buildLinkMessage('bank.example', 'https://evil.example/'),
    ]);

    await pressControl('bank.example', 'link');

    expect(await screen.findByText('It shows bank.example, but opens evil.example.')).toBeOnTheScreen();
    expect(services.openedUrls).toEqual([]);
  });

  test('opens a mailto link in the composer', async () => {
    const { pressControl } = await openConversation([
      buildLinkMessage('Write', 'mailto:ben@shop.example?subject=Order'),
    ]);

    await pressControl('Write', 'link');

    expect(await screen.findByDisplayValue('Order')).toBeOnTheScreen();
  });

  test('unsubscribes by mail after confirmation', async () => {
    const unsubscribe = { oneClickUrl: null, webUrl: null, mailtoUrl: 'mailto:leave@news.example' };
    const { mailStore, pressControl, chooseMessageAction } = await openConversation([
      { body: { unsubscribe } },
    ]);
    await chooseMessageAction('Unsubscribe');
    await screen.findByText(/from sam@work.example to leave@news.example/);
    expect(mailStore.sentMessages.size).toBe(0);

    await pressControl('Unsubscribe');

    await waitFor(() =>
      expect([...mailStore.sentMessages.values()]).toMatchObject([{ to: [{ email: 'leave@news.example' }] }]),
    );
  });
});

describe('images', () => {
  const FIRST_URL = 'https://shop.example/first.png';
  const SECOND_URL = 'https://shop.example/second.png';

  test('"Load once" lifts the block for that message only', async () => {
    const { pressControl } = await openConversation([FIRST_URL, SECOND_URL].map(buildDesignedMessage));
    await waitFor(() => expect(screen.getAllByText('Images hidden')).toHaveLength(2));

    await pressControl('Load once');

    expect(getRenderedHtml().match(/shop\.example/g)).toHaveLength(1);
    expect(screen.getAllByText('Images hidden')).toHaveLength(1);
  });

  test('stops asking about a blocked sender', async () => {
    const { chooseMessageAction } = await openConversation([buildDesignedMessage(FIRST_URL)]);
    await screen.findByText('Images hidden');

    await chooseMessageAction('Never load this sender’s images');

    await waitFor(() => expect(screen.queryAllByText('Images hidden').length).toBe(0));
    expect(getRenderedHtml()).not.toContain(FIRST_URL);
  });

  test('blocks images again after the permission is revoked in Settings', async () => {
    const { pressControl } = await openConversation([buildDesignedMessage(FIRST_URL)]);
    await pressControl('Always for this sender');
    await waitFor(() => expect(getRenderedHtml()).toContain(FIRST_URL));
    await pressControl('Back');
    await pressControl(/^Settings/, 'tab');
    await pressControl(/^Images/);

    await pressControl(`Remove ${ADA.email}`);

    await pressControl('Back');
    await pressControl(/^Mail/, 'tab');
    await pressControl(/^Ada/);
    expect(await screen.findByText('Images hidden')).toBeOnTheScreen();
  });
});

describe('attachments', () => {
  test('downloads a file only on a press, and opens it in the system viewer', async () => {
    const { services, pressControl } = await openConversation([{ body: { attachments: [PLAN] } }]);
    await screen.findByRole('button', { name: /^plan\.pdf/ });
    expect(services.files.contentsByPath.size).toBe(0);

    await pressControl(/^plan\.pdf/);

    await waitFor(() => expect(services.files.openedFiles).toMatchObject([{ mime: 'application/pdf' }]));
  });

  test('cancels a download', async () => {
    const { server, services, pressControl } = await openConversation([{ body: { attachments: [PLAN] } }]);
    const unblockCalls = server.blockCalls('downloadAttachment');
    await pressControl(/^plan\.pdf/);

    await pressControl('Cancel download of plan.pdf, 0 B of 2 KB');
    await act(async () => unblockCalls());

    expect(screen.getByRole('button', { name: 'plan.pdf, 2 KB' })).toBeOnTheScreen();
    expect(services.files.contentsByPath.size).toBe(0);
  });

  test('names the cause of a failed download', async () => {
    const { server, pressControl } = await openConversation([{ body: { attachments: [PLAN] } }]);
    server.failCalls('downloadAttachment', 'server_unreachable');

    await pressControl(/^plan\.pdf/);

    expect(await screen.findByText('Server unreachable · Try again')).toBeOnTheScreen();
  });

  test('shares an image from its preview', async () => {
    const attachments = [{ ...PLAN, filename: 'ridge.png', mime: 'image/png' }];
    const { services, pressControl } = await openConversation([{ body: { attachments } }]);
    await pressControl(/^ridge\.png/);
    await screen.findByRole('button', { name: 'Zoom in' });

    await pressControl('Share or save');

    expect(services.files.sharedFiles.map(({ content }) => String(content))).toEqual([
      'Content of ridge.png',
    ]);
  });
});
