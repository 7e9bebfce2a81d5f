import { memo } from 'react';

import { ConversationList } from './ConversationList';
import { SelectionControls } from './SelectionControls';
import { Header, useHeaderHeight } from '../../ui/Header';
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
