import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContactRow } from './ContactRow';
import { SectionIndex } from './SectionIndex';
import { listContacts } from '../../database/contacts/contacts';
import { groupBy } from '../../domain/arrays';
import { SectionTitle } from '../../ui/Card';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { FLOATING_ACTION_CLEARANCE } from '../../ui/FloatingActionButton';
import { useBottomInset } from '../../ui/layout';
import { ListSkeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { LIST_DRAW_DISTANCE, SIZES, SPACING } from '../../ui/tokens';
import { useDatabaseQuery } from '../runtime/queries';
import { KIND_ICONS } from '../sources/collectionLabels';
import { ObjectList } from '../sources/ObjectList';
import { useFileImport } from '../sources/useObjectFiles';
import { useIsFirstSyncRunning } from '../sources/useSources';

const MIN_INDEXED_CONTACT_COUNT = 12;

// A list item is a contact, or the letter of a section.
const getItemKey = (item) => String(item.id ?? item);
const getItemType = (item) => typeof item;

function ContactListPlaceholder({ query: { data, error, refetch }, isSearching }) {
  const { t } = useTranslation('contacts');
  const importFile = useFileImport();
  const isFirstSyncRunning = useIsFirstSyncRunning('contact');
  if (!data || isFirstSyncRunning)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />;
  if (isSearching)
    return <EmptyState icon={Search01Icon} title={t('noMatch.title')} message={t('noMatch.message')} />;
  return (
    <EmptyState
      icon={KIND_ICONS.contact}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => importFile('contact') }}
    />
  );
}

/** `filter` is the result of `useCollectionFilter`. */
export function ContactList({ filter: { collectionId, query }, openId, onOpen, topInset }) {
  const { t } = useTranslation('contacts');
  const listRef = useRef(null);
  const isFocused = useIsFocused();
  const bottomInset = useBottomInset() + FLOATING_ACTION_CLEARANCE;
  const contactsQuery = useDatabaseQuery(
    ['contacts', collectionId, query],
    (connection) => listContacts(connection, { collectionId, query }),
    {
      // Reading thousands of rows must not delay the work of another screen.
      enabled: isFocused,
      placeholderData: keepPreviousData,
      gcTime: query === '' ? undefined : 0,
    },
  );
  const { data: contacts } = contactsQuery;
  const { letters, items } = useMemo(() => {
    const sections = groupBy(contacts ?? [], ({ section }) => section);
    return { letters: [...sections.keys()], items: [...sections].flat(2) };
  }, [contacts]);

  useEffect(() => void listRef.current?.scrollToTop({ animated: false }), [collectionId, query]);

  function renderItem({ item }) {
    if (item.id) return <ContactRow contact={item} isOpen={item.id === openId} onOpen={onOpen} />;
    return (
      <View style={styles.heading}>
        <SectionTitle title={item} />
      </View>
    );
  }

  function scrollToSection(letterIndex) {
    listRef.current.scrollToIndex({
      index: items.indexOf(letters[letterIndex]),
      viewOffset: -topInset,
      animated: false,
    });
  }

  const footer =
    items.length > 0 ? (
      <Text variant="preview" color="secondaryText" style={styles.count}>
        {t('sources:counts.contact', { count: contacts.length })}
      </Text>
    ) : null;
  return (
    <>
      <ObjectList
        ref={listRef}
        drawDistance={LIST_DRAW_DISTANCE}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        ListEmptyComponent={<ContactListPlaceholder query={contactsQuery} isSearching={query !== ''} />}
        ListFooterComponent={footer}
        topInset={topInset}
        bottomInset={bottomInset}
      />
      {query === '' && contacts?.length >= MIN_INDEXED_CONTACT_COUNT && (
        <SectionIndex letters={letters} top={topInset} bottom={bottomInset} onSelect={scrollToSection} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SIZES.gutter, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  count: { padding: SPACING.lg, textAlign: 'center' },
});
