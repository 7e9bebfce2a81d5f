import NoteEditIcon from '@hugeicons/core-free-icons/NoteEditIcon';
import { useTranslation } from 'react-i18next';

import { useOpenComposer } from './useOpenComposer';
import { useServerReplyDrafts } from './useServerReplyDrafts';
import { Banner } from '../../ui/Banner';

/** Opens the reply that another client has saved for the conversation. It is empty when there is none. */
export function ServerDraftBanner({ conversationId }) {
  const { t } = useTranslation('composer');
  const openComposer = useOpenComposer();
  const draft = useServerReplyDrafts()[conversationId];
  if (!draft) return null;
  const openDraft = () => openComposer({ draftMessageId: draft.messageId });
  return (
    <Banner
      icon={NoteEditIcon}
      title={t('drafts.fromOtherClient')}
      action={{ label: t('general:edit'), onPress: openDraft }}
    />
  );
}
