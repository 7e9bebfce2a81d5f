import { addImapAccount } from './pages/accounts';
import { getBubble, getBubbles, leaveConversation, listBubbleTexts, scrollFeed } from './pages/conversation';
import { openConversation } from './pages/conversationList';
import { expect, test } from './support/fixtures';

const ADA = 'Ada Byrne <ada@studio.example>';
const HEADER_HEIGHT = 68;
const HOUR_MS = 60 * 60 * 1000;
const YEAR_MS = 365 * 24 * HOUR_MS;

/** Returns hourly messages that are too old for their bodies to be prefetched. The last `unreadCount` are unread. */
function buildHistory(count, unreadCount = 0) {
  return Array.from({ length: count }, (_, index) => ({
    from: ADA,
    text: `Note ${index}.${' Some more words.'.repeat(index % 7)}`,
    date: new Date(Date.now() - YEAR_MS + index * HOUR_MS),
    flags: index < count - unreadCount ? ['\\Seen'] : [],
  }));
}

async function openHistory({ page, stack, imapAccount }, history) {
  await stack.deliverAll(imapAccount, history);
  await addImapAccount(page, imapAccount);
  await openConversation(page, 'Ada Byrne');
  await expect(getBubble(page, 'Note').first()).toBeVisible();
}

test(
  'shows three received and two sent messages in date order',
  { tag: '@check-3' },
  async ({ page, stack, imapAccount }) => {
    const texts = ['First question', 'First answer', 'Second question', 'Second answer', 'Thank you'];
    await stack.deliver(imapAccount, { from: ADA, text: texts[0] });
    await addImapAccount(page, imapAccount);
    await openConversation(page, 'Ada Byrne');

    for (const index of [1, 3]) {
      await page.getByRole('textbox', { name: 'Message' }).fill(texts[index]);
      await page.getByRole('button', { name: 'Send', exact: true }).click();
      await expect(getBubble(page, texts[index]).getByRole('img', { name: 'Sent' })).toBeVisible();
      await stack.deliver(imapAccount, { from: ADA, text: texts[index + 1] });
      await expect(getBubbles(page)).toHaveCount(index + 2);
    }

    await expect
      .poll(() => listBubbleTexts(page))
      .toEqual(texts.map((text) => expect.stringContaining(text)));
  },
);

test('opens with the unread separator just below the header', async ({ page, stack, imapAccount }) => {
  await openHistory({ page, stack, imapAccount }, buildHistory(90, 45));

  await expect(getBubble(page, 'Note 45.')).toBeInViewport();
  const separator = page.getByRole('heading', { name: '45 new' });
  await expect.poll(async () => (await separator.boundingBox()).y).toBeLessThan(130);
  expect((await separator.boundingBox()).y).toBeGreaterThan(60);
});

/** Runs in the page. Records the edges of the bubbles in each frame that has any. */
function recordBubbleEdges() {
  const boxes = [...document.querySelectorAll('[role="article"]')].map((bubble) =>
    bubble.getBoundingClientRect(),
  );
  if (boxes.length > 0) {
    const top = Math.min(...boxes.map((box) => box.top));
    const bottom = Math.max(...boxes.map((box) => box.bottom));
    window.bubbleEdges = [...(window.bubbleEdges ?? []), { top, bottom, bubbleCount: boxes.length }];
  }
  requestAnimationFrame(recordBubbleEdges);
}

/** Returns the frames from the opening of a feed until it has also rendered rows outside its viewport. */
async function recordOpening({ page, stack, imapAccount }) {
  await openHistory({ page, stack, imapAccount }, buildHistory(25));
  await leaveConversation(page);
  await page.evaluate(recordBubbleEdges);
  await openConversation(page, 'Ada Byrne');
  await page.waitForFunction(
    () => window.bubbleEdges?.at(-1).bubbleCount > window.bubbleEdges?.[0].bubbleCount,
  );
  return page.evaluate(() => window.bubbleEdges);
}

test('fills its viewport in the first frame', async ({ page, stack, imapAccount }) => {
  const [firstFrame] = await recordOpening({ page, stack, imapAccount });

  expect(firstFrame.top).toBeLessThan(HEADER_HEIGHT);
});

test('keeps the latest bubble still while earlier rows are measured', async ({
  page,
  stack,
  imapAccount,
}) => {
  const bottoms = (await recordOpening({ page, stack, imapAccount })).map(({ bottom }) => bottom);

  expect(Math.max(...bottoms) - Math.min(...bottoms)).toBeLessThan(2);
});

test('loads older pages and their bodies while scrolling up', async ({ page, stack, imapAccount }) => {
  await openHistory({ page, stack, imapAccount }, buildHistory(100));
  await expect(getBubble(page, 'Note 99.')).toBeInViewport({ ratio: 1 });

  await expect(async () => {
    await scrollFeed(page, -1500);
    await expect(getBubble(page, 'Note 0.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('follows a new message at the end of the feed', async ({ page, stack, imapAccount }) => {
  await openHistory({ page, stack, imapAccount }, buildHistory(20));

  await stack.deliver(imapAccount, { from: ADA, text: `Just in.${'\nAnother line.'.repeat(6)}` });

  await expect(getBubble(page, 'Just in.')).toBeInViewport({ ratio: 1 });
});

test('counts new messages on the jump button while scrolled up', async ({ page, stack, imapAccount }) => {
  await openHistory({ page, stack, imapAccount }, buildHistory(25));
  await scrollFeed(page, -700);
  await expect(page.getByRole('button', { name: 'Go to the latest message' })).toBeVisible();

  await stack.deliver(imapAccount, { from: ADA, text: 'Just in.' });
  await page.getByRole('button', { name: 'Go to 1 new message' }).click();

  await expect(getBubble(page, 'Just in.')).toBeInViewport({ ratio: 1 });
});

test('keeps its scroll position while the Composer covers it', async ({ page, stack, imapAccount }) => {
  await openHistory({ page, stack, imapAccount }, buildHistory(70));
  await expect(getBubble(page, 'Note 66.')).toBeInViewport();
  await scrollFeed(page, -500);
  await expect(getBubble(page, 'Note 60.')).toBeInViewport({ ratio: 1 });

  await page.getByRole('button', { name: 'Expand' }).click();
  await expect(page.getByTestId('feed')).toBeHidden();
  await page.getByRole('button', { name: /^(Close|Back)$/ }).click();

  await expect(getBubble(page, 'Note 60.')).toBeInViewport({ ratio: 1 });
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('answers a bubble that is swiped to the left', async ({ page, stack, imapAccount }) => {
    const [first, second] = buildHistory(2);
    await openHistory({ page, stack, imapAccount }, [{ ...first, subject: 'Earlier topic' }, second]);
    const { x, y } = await getBubble(page, 'Note 0.').boundingBox();
    const session = await page.context().newCDPSession(page);
    const dispatchTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });

    await dispatchTouch('touchStart', [{ x: x + 180, y: y + 20 }]);
    for (const offset of [150, 120, 80, 40]) await dispatchTouch('touchMove', [{ x: x + offset, y: y + 20 }]);
    await dispatchTouch('touchEnd', []);

    await expect(page.getByRole('button', { name: /Re: Earlier topic/ })).toBeVisible();
  });
});
