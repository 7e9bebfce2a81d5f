/** Scrolls the FlashList `listView` just far enough that no floating control covers the row at `index`. */
export function revealRow(listView, index, insets) {
  const layout = listView.getLayout(index);
  if (!layout) return;
  const top = listView.getFirstItemOffset() + layout.y;
  const minOffset = top + layout.height + insets.bottom - listView.getWindowSize().height;
  const offset = Math.min(Math.max(listView.getAbsoluteLastScrollOffset(), minOffset), top - insets.top);
  listView.scrollToOffset({ offset: index === 0 ? 0 : offset, animated: false });
}
