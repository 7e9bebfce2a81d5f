/**
 * @typedef {object} FeedRange The loaded part of a feed.
 * @property {{date: number, id: number} | null} cursor Null stands for the message that the feed opened at.
 * @property {number} olderCount The maximum number of messages before `cursor`.
 * @property {number} newerCount The maximum number of messages from `cursor` on.
 */

export const FEED_PAGE_SIZE = 30;
const MAX_RANGE_SIZE = 10 * FEED_PAGE_SIZE;

/** @type {FeedRange} */
export const INITIAL_FEED_RANGE = { cursor: null, olderCount: FEED_PAGE_SIZE, newerCount: FEED_PAGE_SIZE };

/** Every commit reads the whole range again, so a range at its maximum size drops its newest pages. */
export function addOlderPage(range, oldestMessage) {
  if (range.olderCount + range.newerCount < MAX_RANGE_SIZE) {
    return { ...range, olderCount: range.olderCount + FEED_PAGE_SIZE };
  }
  const { date, id } = oldestMessage;
  return { cursor: { date, id }, olderCount: FEED_PAGE_SIZE, newerCount: 3 * FEED_PAGE_SIZE };
}

export function addNewerPage(range) {
  return { ...range, newerCount: range.newerCount + FEED_PAGE_SIZE };
}
