import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenComposer } from './useOpenComposer';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { BackButton, Header, HeaderTitle, useHeaderHeight } from '../../ui/Header';
import { useBottomInset } from '../../ui/layout';
import { ListSkeleton } from '../../ui/Skeleton';
import { SIZES, SPACING } from '../../ui/tokens';
import { SyncBanner } from '../accounts/SyncBanner';

/** The frame of the Drafts and Outbox screens. `query` has the rows; other props go to the FlashList. */
export function UnsentMessageList({ title, query, emptyState, ...listProps }) {
  const { t } = useTranslation('composer');
  const navigation = useNavigation();
  const openComposer = useOpenComposer();
  const [paddingTop, setHeaderHeight] = useHeaderHeight();
  const padding = {
    paddingTop,
    paddingBottom: useBottomInset() + SPACING.xl,
    paddingHorizontal: SIZES.gutter,
  };
  const { data: rows, error, refetch } = query;

  function renderPlaceholder() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!rows) return <ListSkeleton />;
    return <EmptyState {...emptyState} action={{ label: t('title.new'), onPress: () => openComposer() }} />;
  }

  return (
    <View style={styles.page}>
      <Header below={<SyncBanner />} onHeightChange={setHeaderHeight}>
        <BackButton onPress={() => navigation.goBack()} />
        <HeaderTitle title={title} />
      </Header>
      {rows?.length > 0 ? (
        <FlashList
          data={rows}
          contentContainerStyle={padding}
          maintainVisibleContentPosition={{ disabled: true }}
          {...listProps}
        />
      ) : (
        <View style={[styles.placeholder, { paddingTop }]}>{renderPlaceholder()}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.pageWidth },
  placeholder: { flex: 1 },
});
