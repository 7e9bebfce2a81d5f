import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import LicenseDraftIcon from '@hugeicons/core-free-icons/LicenseDraftIcon';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UnsentMessageList } from './UnsentMessageList';
import { formatRecipientTitle, UnsentMessageRow } from './UnsentMessageRow';
import { useDraftList } from './useDraftList';
import { useOpenComposer } from './useOpenComposer';
import { expungeServerDrafts } from '../../database/composing/serverDrafts';
import { formatListTimestamp } from '../../i18n/formats';
import { discardDraft } from '../../sync/drafts/discardDrafts';
import { IconButton } from '../../ui/IconButton';
import { requestConfirmation } from '../../ui/overlays/overlayStore';
import { Text } from '../../ui/Text';
import { SIZES } from '../../ui/tokens';
import { useRuntime } from '../runtime/RuntimeContext';
import { useBodyLoading } from '../runtime/useBodyLoading';

function DraftRow({ draft }) {
  const { t } = useTranslation('composer');
  const runtime = useRuntime();
  const openComposer = useOpenComposer();
  const { draftId, messageId, snippet, hasAttachments, hasBody, updatedAt } = draft;
  useBodyLoading(hasBody ? [] : [messageId]);

  const { mutate: discardWithConfirmation } = useMutation({
    async mutationFn() {
      if (
        !(await requestConfirmation({ ...t('confirmDiscard', { returnObjects: true }), isDestructive: true }))
      )
        return;
      if (draftId) await discardDraft(runtime, draftId);
      else await runtime.database.write((connection) => expungeServerDrafts(connection, [messageId]));
    },
  });

  return (
    <View style={styles.row}>
      <UnsentMessageRow
        fields={draft}
        snippet={snippet}
        hasAttachments={hasAttachments}
        status={
          <Text variant="metadata" color="secondaryText">
            {formatListTimestamp(updatedAt)}
          </Text>
        }
        onPress={() => openComposer({ draftId, draftMessageId: messageId })}
      />
      <IconButton
        icon={Delete02Icon}
        size={SIZES.touchTarget}
        iconSize={20}
        color="secondaryText"
        label={t('drafts.discard', { title: formatRecipientTitle(draft) })}
        onPress={() => discardWithConfirmation()}
      />
    </View>
  );
}

export function DraftsScreen() {
  const { t } = useTranslation('composer');
  return (
    <UnsentMessageList
      title={t('drafts.title')}
      query={useDraftList()}
      emptyState={{ icon: LicenseDraftIcon, ...t('drafts.empty', { returnObjects: true }) }}
      keyExtractor={({ draftId, messageId }) => draftId ?? String(messageId)}
      renderItem={({ item }) => <DraftRow draft={item} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
