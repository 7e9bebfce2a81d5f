import UserAdd01Icon from '@hugeicons/core-free-icons/UserAdd01Icon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactList } from './ContactList';
import { ContactPage } from './ContactScreen';
import { useOpenContact } from './useOpenContact';
import { EmptyState } from '../../ui/EmptyState';
import { FloatingActionButton } from '../../ui/FloatingActionButton';
import { useHeaderHeight } from '../../ui/Header';
import { useIsWideLayout } from '../../ui/layout';
import { SplitView } from '../runtime/SplitView';
import { CollectionHeader } from '../sources/CollectionHeader';
import { useCollectionFilter } from '../sources/useCollectionFilter';
import { KIND_ICONS } from '../sources/collectionLabels';

export function ContactsScreen({ navigation }) {
  const { t } = useTranslation('contacts');
  const isWideLayout = useIsWideLayout();
  const [headerHeight, setHeaderHeight] = useHeaderHeight();
  const [openId, setOpenId] = useState(null);
  const filter = useCollectionFilter('contact');
  const openContact = useOpenContact();

  const list = (
    <>
      <CollectionHeader filter={filter} onHeightChange={setHeaderHeight} />
      <ContactList
        filter={filter}
        openId={isWideLayout ? openId : null}
        onOpen={isWideLayout ? setOpenId : openContact}
        topInset={headerHeight}
      />
      <FloatingActionButton
        icon={UserAdd01Icon}
        label={t('editor.newTitle')}
        onPress={() => navigation.navigate('ContactEditor', { collectionId: filter.collectionId })}
        testID="new-contact"
      />
    </>
  );
  const detail = openId ? (
    <ContactPage key={openId} contactId={openId} onDeleted={() => setOpenId(null)} />
  ) : (
    <EmptyState icon={KIND_ICONS.contact} title={t('noSelection.title')} message={t('noSelection.message')} />
  );
  return <SplitView list={list} detail={detail} />;
}
