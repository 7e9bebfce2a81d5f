import File02Icon from '@hugeicons/core-free-icons/File02Icon';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FILE_QUERY_KEY } from './useAttachmentFile';
import { decodeTextSections } from '../../domain/content/textSections';
import { formatByteCount } from '../../i18n/formats';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { TextSkeleton } from '../../ui/TextSkeleton';
import { MONOSPACE_STYLE } from '../../ui/monospace';
import { useColors } from '../../ui/theme';
import { RADII, SIZES, SPACING } from '../../ui/tokens';
import { useRuntime } from '../runtime/RuntimeContext';

const MAX_BYTE_COUNT = 1024 * 1024;

function renderSection({ item }) {
  return (
    <Text variant="preview" selectable style={[MONOSPACE_STYLE, styles.section]}>
      {item}
    </Text>
  );
}

/** Shows the start of a file as plain text, whatever markup it contains. */
export function TextPreview({ path }) {
  const { t } = useTranslation('content');
  const colors = useColors();
  const { files } = useRuntime().services;
  const { data, error, refetch } = useQuery({
    queryKey: [FILE_QUERY_KEY, 'text', path],
    async queryFn() {
      const bytes = await files.readBytes(path, MAX_BYTE_COUNT + 1);
      return { sections: decodeTextSections(bytes), isTruncated: bytes.length > MAX_BYTE_COUNT };
    },
    gcTime: 0,
  });
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) return <TextSkeleton style={styles.note} />;
  if (data.sections.length === 0) {
    return (
      <EmptyState icon={File02Icon} title={t('preview.emptyTitle')} message={t('preview.emptyMessage')} />
    );
  }
  const truncationNote = (
    <Text variant="subtitle" color="secondaryText" style={styles.note}>
      {t('preview.truncated', { size: formatByteCount(MAX_BYTE_COUNT) })}
    </Text>
  );
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <FlashList
        data={data.sections}
        renderItem={renderSection}
        tabIndex={0}
        contentContainerStyle={styles.content}
        ListFooterComponent={data.isTruncated ? truncationNote : null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, margin: SIZES.gutter, marginTop: 0, borderRadius: RADII.xl, overflow: 'hidden' },
  content: { paddingVertical: SPACING.lg },
  section: { paddingHorizontal: SPACING.lg },
  note: { padding: SPACING.lg },
});
