import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { VIEW_ICONS } from './viewIcons';
import { CardRow } from '../../ui/CardRow';
import { useFolders } from '../dialogue-folders/useFolders';

export function DialogueFoldersRow() {
  const { t } = useTranslation('folders');
  const navigation = useNavigation();
  const { data: folders } = useFolders();
  return (
    <CardRow
      icon={VIEW_ICONS.folder}
      title={t('title')}
      value={folders?.length || undefined}
      onPress={() => navigation.navigate('DialogueFolders')}
    />
  );
}

export function SpamRow() {
  const { t } = useTranslation('list');
  const navigation = useNavigation();
  return (
    <CardRow
      icon={VIEW_ICONS.spam}
      title={t('titles.spam')}
      onPress={() => navigation.navigate('MailView', { view: { kind: 'spam' } })}
    />
  );
}
