import { memo } from 'react';

import { HeaderActions } from './ConversationActions';
import { ConversationTitle } from './ConversationTitle';
import { BackButton, Header } from '../../ui/Header';
import { useIsWideLayout } from '../../ui/layout';
import { SyncBanner } from '../accounts/SyncBanner';

/** `conversation` is undefined while it loads. In a wide layout, the list pane has the banner. */
export const ConversationHeader = memo(function ConversationHeader({
  conversation,
  visibility,
  menuItems,
  onBack,
  onHeightChange,
}) {
  const isWideLayout = useIsWideLayout();
  const banner = !isWideLayout && conversation && <SyncBanner accountId={conversation.accountId} />;
  return (
    <Header below={banner} onHeightChange={onHeightChange}>
      {!isWideLayout && <BackButton onPress={onBack} />}
      <ConversationTitle conversation={conversation} visibility={visibility} />
      <HeaderActions items={menuItems} />
    </Header>
  );
});
