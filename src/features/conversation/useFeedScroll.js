import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const END_TOLERANCE = 8;
const NEAR_END_DISTANCE = 200;

/**
 * Keeps a feed's position while its content changes size. Until the user scrolls or touches the feed, it is
 * pinned to the row at `startIndex`. It is pinned to its end whenever the user reaches the latest message.
 */
export function useFeedScroll(listRef, startIndex, hasNewerMessages) {
  const isMotionReduced = useReducedMotion();
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  /** @type {React.RefObject<{edge: 'start' | 'end', isAnimated?: boolean} | null>} */
  const pinRef = useRef({ edge: 'start' });
  const lastScrollRef = useRef({ offset: 0, contentHeight: 0 });
  const keyboardInsetRef = useRef(0);

  function computeEndDistance(contentHeight, offset) {
    return contentHeight + keyboardInsetRef.current - listRef.current.getWindowSize().height - offset;
  }

  function scrollToPin() {
    const list = listRef.current;
    const { edge, isAnimated = false } = pinRef.current ?? {};
    const startLayout = list.getLayout(startIndex);
    if (edge === 'end') list.getNativeScrollRef().scrollToEnd({ animated: isAnimated });
    else if (edge === 'start' && startLayout) {
      list.scrollToOffset({ offset: startLayout.y, animated: false, skipFirstItemOffset: false });
    }
  }

  function pinToEnd() {
    pinRef.current = { edge: 'end', isAnimated: !isMotionReduced };
    scrollToPin();
  }

  /** A bubble that the user expands must grow downward, so a touch releases the pin. */
  function releasePin() {
    pinRef.current = null;
  }

  /** While bodies load, scroll events cannot tell the user's movement from the list's own. */
  function onWheel({ deltaY }) {
    if (deltaY < 0 || pinRef.current?.edge === 'start') releasePin();
  }

  function restorePin() {
    if (pinRef.current === null && !isFarFromEnd) pinToEnd();
  }

  function onScroll({ nativeEvent: { contentOffset, contentSize } }) {
    // On the web, the last scroll and size events can arrive after the list has unmounted.
    if (!listRef.current) return;
    const previous = lastScrollRef.current;
    lastScrollRef.current = { offset: contentOffset.y, contentHeight: contentSize.height };
    const endDistance = computeEndDistance(contentSize.height, contentOffset.y);
    // An event with a new content height comes from the list's own offset correction, not from the user.
    if (contentSize.height === previous.contentHeight && contentOffset.y !== previous.offset) {
      if (endDistance <= END_TOLERANCE && !hasNewerMessages) pinRef.current = { edge: 'end' };
      else if (pinRef.current?.edge === 'start' || contentOffset.y < previous.offset) pinRef.current = null;
    }
    updateEndDistance(endDistance);
  }

  function updateEndDistance(endDistance) {
    setIsFarFromEnd(pinRef.current?.edge !== 'end' && endDistance > NEAR_END_DISTANCE);
  }

  function onContentSizeChange(_width, contentHeight) {
    if (!listRef.current) return;
    scrollToPin();
    updateEndDistance(computeEndDistance(contentHeight, listRef.current.getAbsoluteLastScrollOffset()));
  }

  function onContentInsetChange({ bottom }) {
    keyboardInsetRef.current = bottom;
  }

  return {
    isFarFromEnd,
    pinToEnd,
    releasePin,
    restorePin,
    scrollToPin,
    onWheel,
    scrollProps: { onScroll, onContentSizeChange, onContentInsetChange },
  };
}
