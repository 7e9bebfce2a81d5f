import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SearchPhrasesContext } from './Highlights';
import { MessageResultRow, PersonResultRow } from './ResultRows';
import { ServerSearchFooter } from './ServerSearchFooter';
import { SectionTitle } from '../../ui/Card';
import { useBottomInset } from '../../ui/layout';
import { LIST_DRAW_DISTANCE, SIZES, SPACING } from '../../ui/tokens';
import { ContactResults } from '../contacts/ContactResults';
import { useOpenConversation } from '../conversation/useOpenConversation';
import { useResultShortcuts } from '../shortcuts/useResultShortcuts';

function ResultHeading({ title }) {
  return (
    <View style={styles.heading}>
      <SectionTitle title={title} />
    </View>
  );
}

/** `search` is the result of `useMailSearch`. */
export function ResultList({ search: { results, loadNextPage, serverSearch }, visibility, topInset }) {
  const { t } = useTranslation('search');
  const { text, phrases, people, contacts, messages } = results;
  const peopleCount = people.length + contacts.length;
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const paddingBottom = Math.max(useBottomInset(), keyboardHeight);
  const openConversation = useOpenConversation();
  const listRef = useRef(null);
  useEffect(() => void listRef.current.scrollToTop({ animated: false }), [text]);

  const openResult = useCallback(
    (target) => {
      Keyboard.dismiss();
      openConversation({ ...target, visibility });
    },
    [openConversation, visibility],
  );
  const insets = { top: topInset, bottom: paddingBottom };
  useResultShortcuts({ messages, listRef, insets, onOpen: openResult });

  const header = (
    <>
      {peopleCount > 0 && <ResultHeading title={t('people')} />}
      {people.map((person) => (
        <PersonResultRow key={person.conversationId} result={person} onOpen={openResult} />
      ))}
      <ContactResults contacts={contacts} />
      {messages.length > 0 && <ResultHeading title={t('messages')} />}
    </>
  );
  return (
    <SearchPhrasesContext value={phrases}>
      <FlashList
        ref={listRef}
        drawDistance={LIST_DRAW_DISTANCE}
        data={messages}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <MessageResultRow result={item} onOpen={openResult} />}
        ListHeaderComponent={header}
        ListFooterComponent={
          <ServerSearchFooter serverSearch={serverSearch} hasResults={peopleCount + messages.length > 0} />
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        contentContainerStyle={{ paddingTop: topInset, paddingBottom }}
      />
    </SearchPhrasesContext>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SIZES.gutter, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
