import CloudIcon from '@hugeicons/core-free-icons/CloudIcon';
import FileExportIcon from '@hugeicons/core-free-icons/FileExportIcon';
import FileImportIcon from '@hugeicons/core-free-icons/FileImportIcon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { describeCollectionItem } from './CollectionRow';
import { useCollectionExport, useFileImport } from './useObjectFiles';
import { useManualSync, useSources } from './useSources';
import { listCollections } from '../../database/collections/collections';
import { getObjectFormat } from '../../domain/collections/objectFormats';
import { showMenu, showToast } from '../../ui/overlays/overlayStore';
import { useRuntime } from '../runtime/RuntimeContext';

/** Returns the menu items that the Calendar, Tasks and Contacts sections share. */
export function useCollectionMenuItems(kind) {
  const { t } = useTranslation('sources');
  const navigation = useNavigation();
  const { database } = useRuntime();
  const { data: sources } = useSources();
  const importFile = useFileImport();
  const exportCollection = useCollectionExport();
  const { mutate: syncSources } = useManualSync(() => showToast({ message: t('status.upToDate') }));
  const { extension } = getObjectFormat(kind);

  async function chooseExportedCollection() {
    const collections = await database.read((connection) => listCollections(connection, kind));
    if (collections.length === 1) return exportCollection(collections[0]);
    const items = collections.map((collection) => ({
      ...describeCollectionItem(collection, t),
      onPress: () => exportCollection(collection),
    }));
    showMenu({ title: t('exportFile', { extension }), items });
  }

  return [
    sources?.length !== 0 && {
      label: t('syncNow'),
      icon: RefreshIcon,
      onPress: () => syncSources(),
    },
    { label: t('importFile', { extension }), icon: FileImportIcon, onPress: () => importFile(kind) },
    { label: t('exportFile', { extension }), icon: FileExportIcon, onPress: chooseExportedCollection },
    {
      label: t('manage'),
      icon: CloudIcon,
      onPress: () => navigation.navigate('SettingsPage', { name: 'sources' }),
    },
  ].filter(Boolean);
}
