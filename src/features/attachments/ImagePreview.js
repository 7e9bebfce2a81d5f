import ImageNotFound01Icon from '@hugeicons/core-free-icons/ImageNotFound01Icon';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FILE_QUERY_KEY } from './useAttachmentFile';
import { ZoomView } from './ZoomView';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { useRuntime } from '../runtime/RuntimeContext';

export function ImagePreview({ path, label }) {
  const { t } = useTranslation('content');
  const { files } = useRuntime().services;
  const [hasFailed, setHasFailed] = useState(false);
  const {
    data: uri,
    error,
    refetch,
  } = useQuery({
    queryKey: [FILE_QUERY_KEY, 'imageUri', path],
    queryFn: () => files.getImageUri(path),
    gcTime: 0,
  });
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (hasFailed) {
    return (
      <EmptyState
        icon={ImageNotFound01Icon}
        title={t('preview.failedTitle')}
        message={t('preview.failedMessage')}
      />
    );
  }
  return (
    <ZoomView>
      <Image
        source={uri}
        accessible
        accessibilityLabel={label}
        contentFit="contain"
        cachePolicy="none"
        draggable={false}
        onError={() => setHasFailed(true)}
        style={styles.image}
      />
    </ZoomView>
  );
}

const styles = StyleSheet.create({
  // The image is decoded at its layout size. Twice the viewport stays sharp in a zoom, while the full
  // resolution of a 50-megapixel photo exceeds Android's bitmap limit and crashes the app.
  image: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
});
