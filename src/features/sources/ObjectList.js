import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Keyboard } from 'react-native';

import { SyncRefreshControl } from './SyncRefreshControl';

/** The list of Tasks and of Contacts. `ref` is required, and other props go to the FlashList. */
export function ObjectList({ ref, topInset, bottomInset, ...listProps }) {
  useScrollToTop(ref);
  return (
    <FlashList
      ref={ref}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<SyncRefreshControl progressViewOffset={topInset} />}
      contentContainerStyle={{ flexGrow: 1, paddingTop: topInset, paddingBottom: bottomInset }}
      {...listProps}
    />
  );
}
