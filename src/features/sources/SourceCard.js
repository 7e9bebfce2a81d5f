import CloudIcon from '@hugeicons/core-free-icons/CloudIcon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import FileExportIcon from '@hugeicons/core-free-icons/FileExportIcon';
import Key01Icon from '@hugeicons/core-free-icons/Key01Icon';
import MoreVerticalIcon from '@hugeicons/core-free-icons/MoreVerticalIcon';
import PencilEdit01Icon from '@hugeicons/core-free-icons/PencilEdit01Icon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import SmartPhone01Icon from '@hugeicons/core-free-icons/SmartPhone01Icon';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CollectionColor } from './CollectionRow';
import { SourceErrorBanner } from './SourceBanner';
import { useCollectionExport } from './useObjectFiles';
import { useIsSourceSyncing } from './useSources';
import { getObjectFormat } from '../../domain/collections/objectFormats';
import { formatListTimestamp } from '../../i18n/formats';
import { removeDavSource } from '../../sync/collections/davSources';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { Icon } from '../../ui/Icon';
import { requestConfirmation, showMenu } from '../../ui/overlays/overlayStore';
import { SPACING } from '../../ui/tokens';
import { useRuntime } from '../runtime/RuntimeContext';

const MENU_ICON = <Icon icon={MoreVerticalIcon} size={20} color="secondaryText" />;

/** `collection` is an element of `listCollectionSummaries`. */
function CollectionSummaryRow({ collection }) {
  const { t } = useTranslation('sources');
  const navigation = useNavigation();
  const exportCollection = useCollectionExport();
  const { kinds, color, isReadOnly, objectCount, malformedCount, conflictCount, refusedCount } = collection;
  const name = collection.name || t(`kinds.${kinds[0]}`);
  const problems = Object.entries({
    malformed: malformedCount,
    conflict: conflictCount,
    refused: refusedCount,
  })
    .filter(([, count]) => count > 0)
    .map(([problem, count]) => t(`counts.${problem}`, { count }));
  const details = [
    t(`counts.${kinds.length === 1 ? kinds[0] : 'entry'}`, { count: objectCount }),
    isReadOnly && t('readOnly'),
    ...problems,
  ];
  const [kind] = kinds;
  const items = [
    kind !== 'contact' && {
      label: t(`editor.edit.${kind}`),
      icon: PencilEdit01Icon,
      onPress: () => navigation.navigate('CollectionEditor', { kind, collectionId: collection.id }),
    },
    objectCount > 0 && {
      label: t('exportFile', { extension: getObjectFormat(kind).extension }),
      icon: FileExportIcon,
      onPress: () => exportCollection(collection),
    },
  ].filter(Boolean);
  return (
    <CardRow
      leading={
        <View style={styles.color}>
          <CollectionColor color={color} />
        </View>
      }
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      subtitleColor={problems.length > 0 ? 'warningText' : 'secondaryText'}
      trailing={items.length > 0 && MENU_ICON}
      onPress={items.length > 0 ? (event) => showMenu({ title: name, items, event }) : undefined}
    />
  );
}

function useSourceMenu(source) {
  const { t } = useTranslation('sources');
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { mutate: removeSource } = useMutation({ mutationFn: () => removeDavSource(runtime, source) });

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('remove.title', { name: source.name }),
      message: t('remove.message'),
      confirmLabel: t('remove.action'),
      isDestructive: true,
    });
    if (isConfirmed) removeSource();
  }

  const items = [
    { label: t('syncNow'), icon: RefreshIcon, onPress: () => runtime.collectionSync.syncSource(source.id) },
    source.dav && {
      label: t('form.editTitle'),
      icon: Key01Icon,
      onPress: () => navigation.navigate('SourceEditor', { sourceId: source.id }),
    },
    source.dav && {
      label: t('remove.action'),
      icon: Delete02Icon,
      isDestructive: true,
      onPress: confirmRemoval,
    },
  ];
  return (event) => showMenu({ title: source.name, items, event });
}

function describeSyncState({ lastSyncAt, hasQueuedChanges }, isSyncing, t) {
  if (isSyncing) return t('status.syncing');
  if (hasQueuedChanges) return t('status.queued');
  return lastSyncAt === null
    ? t('status.never')
    : t('status.synced', { time: formatListTimestamp(lastSyncAt) });
}

const renderCollectionRow = (collection) => (
  <CollectionSummaryRow key={collection.id} collection={collection} />
);

export function SourceCard({ source, collections }) {
  const { t } = useTranslation('sources');
  const isSyncing = useIsSourceSyncing(source.id);
  const openMenu = useSourceMenu(source);
  const { dav } = source;
  return (
    <View style={styles.source} testID={`source-${dav?.type ?? 'vendor'}`}>
      <Card title={dav ? `${t(`types.${dav.type}`)} · ${dav.username}` : t('types.vendor')}>
        <CardRow
          icon={CloudIcon}
          title={source.name}
          subtitle={describeSyncState(source, isSyncing, t)}
          trailing={MENU_ICON}
          onPress={openMenu}
        />
        {collections.map(renderCollectionRow)}
      </Card>
      {source.error && <SourceErrorBanner source={source} />}
    </View>
  );
}

export function LocalCollectionsCard({ collections }) {
  const { t } = useTranslation('sources');
  return (
    <Card title={t('types.local')}>
      <CardRow icon={SmartPhone01Icon} title={t('onDevice')} subtitle={t('status.local')} />
      {collections.map(renderCollectionRow)}
    </Card>
  );
}

const styles = StyleSheet.create({
  source: { gap: SPACING.sm },
  color: { width: 36, alignItems: 'center' },
});
