import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import PencilEdit01Icon from '@hugeicons/core-free-icons/PencilEdit01Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showMenu } from '../../ui/overlays/overlayStore';
import { describeCollectionItem } from '../sources/CollectionRow';

/** Returns the menu items that create and edit a task list. While all lists show, editing asks for one. */
export function useListMenuItems({ collections, collection }) {
  const { t } = useTranslation('sources');
  const navigation = useNavigation();
  const openEditor = (collectionId) =>
    navigation.navigate('CollectionEditor', { kind: 'task', collectionId });
  const editLabel = t('editor.edit.task');

  function editList() {
    if (collection || collections.length === 1) return openEditor((collection ?? collections[0]).id);
    const items = collections.map((list) => ({
      ...describeCollectionItem(list, t),
      onPress: () => openEditor(list.id),
    }));
    showMenu({ title: editLabel, items });
  }

  return {
    newListItem: {
      label: t('editor.new.task'),
      group: 'lists',
      icon: Add01Icon,
      onPress: () => openEditor(),
    },
    editListItem: { label: editLabel, group: 'lists', icon: PencilEdit01Icon, onPress: editList },
  };
}
