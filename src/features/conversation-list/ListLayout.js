import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConversationList } from './ConversationList';
import { SelectionControls } from './SelectionControls';
import { EdgeFade } from '../../ui/EdgeFade';
import { Header, useHeaderHeight } from '../../ui/Header';
import { useBottomInset, useIsWideLayout } from '../../ui/layout';
import { SyncBanner } from '../accounts/SyncBanner';
import { ConversationPane } from '../conversation/ConversationPane';
import { UpdateBanner } from '../desktop/UpdateBanner';
import { OutboxBanner } from '../outbox/OutboxBanner';
import { useFailedOutboxItems } from '../outbox/useOutboxItems';
import { SplitView } from '../runtime/SplitView';

const StatusBanner = memo(function StatusBanner({ accountId }) {
  const failedCount = useFailedOutboxItems().length;
  return (
    <SyncBanner
      accountId={accountId}
      urgentBanner={failedCount > 0 && <OutboxBanner count={failedCount} />}
    />
  );
});

/**
 * A conversation list beside the open conversation. `children` are the header's controls. `search`, while it
 * is an element, replaces the list and its header.
 */
export function ListLayout({ list, belowHeader, floatingAction, search, children }) {
  const [headerHeight, setHeaderHeight] = useHeaderHeight();
  const isWideLayout = useIsWideLayout();
  const bottomInset = useBottomInset();
  const listPane = (
    <>
      <Header
        below={
          <>
            {belowHeader}
            <UpdateBanner />
            <StatusBanner accountId={list.view.accountId} />
          </>
        }
        onHeightChange={setHeaderHeight}
      >
        {list.isSelecting ? <SelectionControls list={list} /> : children}
      </Header>
      <ConversationList list={list} headerHeight={headerHeight} />
      {isWideLayout && (
        <View style={[styles.bottomFade, { height: bottomInset }]}>
          <EdgeFade edge="bottom" />
        </View>
      )}
      {!list.isSelecting && floatingAction}
    </>
  );
  return (
    <SplitView
      list={search || listPane}
      detail={<ConversationPane isListEmpty={list.rows?.length === 0} />}
    />
  );
}

const styles = StyleSheet.create({
  // In a narrow layout the tab bar draws this fade.
  bottomFade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
