import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWithdrawItem } from './useWithdrawItem';
import { dismissRefusedRecipients } from '../../database/composing/outboxItems';
import { discardDraft } from '../../sync/drafts/discardDrafts';
import { listItemActionNames, markItemSent, resendItem, retryItem } from '../../sync/outbox/itemActions';
import { requestConfirmation } from '../../ui/overlays/overlayStore';
import { useOpenComposer } from '../composer/useOpenComposer';
import { useIsOnline, useRuntime } from '../runtime/RuntimeContext';

function useIsBefore(time) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (now >= time) return undefined;
    const timer = setTimeout(() => setNow(time), Math.max(0, time - Date.now()));
    return () => clearTimeout(timer);
  }, [now, time]);
  return now < time;
}

/** Returns the `{name, label, onPress}` of each action that the item's state allows. */
export function useOutboxItemActions(item) {
  const { t } = useTranslation('composer');
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openComposer = useOpenComposer();
  const withdrawWithConfirmation = useWithdrawItem();
  const isInUndoPeriod = useIsBefore(item.undoUntil);
  const { mutate: runAction } = useMutation({ mutationFn: (action) => action() });
  const confirmAction = (key, options) =>
    requestConfirmation({ ...t(key, { returnObjects: true }), ...options });

  const actions = {
    retry: () => retryItem(runtime, item.id),
    signIn: () => navigation.navigate('SignIn', { accountId: item.accountId }),
    markSent: () => markItemSent(runtime, item.id),
    dismiss: () => runtime.database.write((connection) => dismissRefusedRecipients(connection, item.id)),
    async undo() {
      // A reply returns to the reply bar by itself.
      if ((await withdrawWithConfirmation(item)) && !item.isReply) openComposer({ draftId: item.draftId });
    },
    async edit() {
      if (await withdrawWithConfirmation(item)) openComposer({ draftId: item.draftId });
    },
    async sendAgain() {
      if (await confirmAction('outbox.confirmSendAgain')) await resendItem(runtime, item.id);
    },
    async discard() {
      const isConfirmed = await confirmAction('outbox.confirmDiscard', { isDestructive: true });
      if (isConfirmed && (await withdrawWithConfirmation(item))) await discardDraft(runtime, item.draftId);
    },
  };

  return listItemActionNames(item, { isOnline, isInUndoPeriod }).map((name) => ({
    name,
    label: t(`outbox.actions.${name}`),
    onPress: () => runAction(actions[name]),
  }));
}
