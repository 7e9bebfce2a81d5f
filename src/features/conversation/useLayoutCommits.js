import { useRef } from 'react';
import { Platform } from 'react-native';

/** Returns FlashList's `onCommitLayoutEffect` handler, which corrects a feed before its next frame shows. */
export function useLayoutCommits(listRef, initialScrollIndex, onHeightChange) {
  const heightRef = useRef(null);
  return function handleCommit() {
    const list = listRef.current;
    const previousHeight = heightRef.current;
    heightRef.current = list.getChildContainerDimensions().height;
    if (previousHeight === null) {
      // By itself, FlashList renders the rows above its initial one only after the first frame.
      list.scrollToIndex({ index: initialScrollIndex, animated: false });
    } else if (Platform.OS === 'web' && heightRef.current !== previousHeight) {
      // A native scroll view keeps its visible rows in position. A browser reports the new size a frame too late.
      onHeightChange();
    }
  };
}
