import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import { useTranslation } from 'react-i18next';

import { getObject, saveObject } from '../../database/collections/objects';
import { discardRefusedUpload, retryRefusedUploads } from '../../database/collections/uploads';
import { describeError } from '../../i18n/describeError';
import { Banner } from '../../ui/Banner';
import { requestChoice } from '../../ui/overlays/overlayStore';
import { useDatabaseMutation, useDatabaseQuery } from '../runtime/queries';
import { useRuntime } from '../runtime/RuntimeContext';

function ConflictNotice({ object }) {
  const { t } = useTranslation('sources');
  const { mutate: keepCopy } = useDatabaseMutation(saveObject);
  return (
    <Banner
      tone="warning"
      icon={Alert02Icon}
      title={t('problems.conflict')}
      message={t('conflict.message')}
      action={{ label: t('conflict.keep'), onPress: () => keepCopy(object) }}
    />
  );
}

function RefusalNotice({ object, onDiscarded }) {
  const { t } = useTranslation('sources');
  const { collectionSync } = useRuntime();
  const { mutate: retryUploads } = useDatabaseMutation(retryRefusedUploads);
  const { mutate: discardEdit } = useDatabaseMutation(discardRefusedUpload, {
    onSuccess() {
      collectionSync.syncAllSources();
      onDiscarded?.();
    },
  });

  async function resolveRefusal() {
    const choice = await requestChoice({
      title: t('problems.refused'),
      message: t('refusal.message'),
      actions: [
        { label: t('general:tryAgain'), value: 'retry' },
        { label: t('refusal.discard'), value: 'discard', variant: 'dangerSecondary' },
      ],
    });
    if (choice === 'retry') retryUploads(object.collectionId);
    if (choice === 'discard') discardEdit(object);
  }

  return (
    <Banner
      tone="danger"
      icon={Alert02Icon}
      {...describeError(object.uploadError)}
      action={{ label: t('refusal.resolve'), onPress: resolveRefusal }}
    />
  );
}

/** Explains why `object` is only on the device, and is empty otherwise. An editor closes in `onDiscarded`. */
export function ObjectSyncNotice({ object, onDiscarded }) {
  const objectId = object?.id ?? null;
  const { data: storedObject } = useDatabaseQuery(['collectionObject', objectId], (connection) =>
    getObject(connection, objectId),
  );
  if (storedObject?.isConflict) return <ConflictNotice object={storedObject} />;
  return storedObject?.uploadError ? <RefusalNotice object={storedObject} onDiscarded={onDiscarded} /> : null;
}
