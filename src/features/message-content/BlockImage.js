import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import ImageNotFound01Icon from '@hugeicons/core-free-icons/ImageNotFound01Icon';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInlineImageFile } from './inlineImages';
import { canLoadInline } from '../../domain/content/attachments';
import { fitImage } from '../../domain/content/blockLayout';
import { isInvisibleImage } from '../../domain/content/imagePolicy';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { AttachmentTile, TILE_WIDTH } from '../attachments/AttachmentTile';
import { getAttachmentKey } from '../attachments/useAttachmentFile';
import { useOpenFile } from '../attachments/useOpenFile';

// An image that scrolls back into view gets its final height at once.
const naturalSizesByKey = new Map();

function FittedImage({ sizeKey, uri, image, onError }) {
  const styles = useStyles();
  const [naturalSize, setNaturalSize] = useState(naturalSizesByKey.get(sizeKey) ?? null);

  function handleLoad({ source: { width, height } }) {
    if (naturalSize) return;
    naturalSizesByKey.set(sizeKey, { width, height });
    setNaturalSize({ width, height });
  }

  return (
    <View
      style={[styles.frame, !naturalSize && styles.loadingFrame, fitImage(image, naturalSize, TILE_WIDTH)]}
    >
      {!naturalSize && <Icon icon={Image01Icon} color="secondaryText" />}
      <Image
        source={uri}
        accessibilityLabel={image.altText}
        contentFit="contain"
        onLoad={handleLoad}
        onError={onError}
        style={styles.image}
      />
    </View>
  );
}

function ImagePlaceholder({ icon, label }) {
  const styles = useStyles();
  return (
    <View style={styles.placeholder}>
      <Icon icon={icon} size={16} color="secondaryText" />
      <Text variant="caption" color="secondaryText" numberOfLines={3} style={styles.placeholderLabel}>
        {label}
      </Text>
    </View>
  );
}

function RemoteImage({ image, isAllowed }) {
  const { t } = useTranslation('content');
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);
  const { remoteUrl, altText } = image;
  if (isInvisibleImage(image)) {
    return isAllowed && <Image source={remoteUrl} accessibilityLabel="" style={styles.pixel} />;
  }
  if (!isAllowed) return <ImagePlaceholder icon={Image01Icon} label={altText || t('images.image')} />;
  if (hasFailed)
    return <ImagePlaceholder icon={ImageNotFound01Icon} label={altText || t('images.unavailable')} />;
  return <FittedImage sizeKey={remoteUrl} uri={remoteUrl} image={image} onError={() => setHasFailed(true)} />;
}

function InlineImage({ messageId, attachment, image, sizeKey, onLongPress }) {
  const styles = useStyles();
  const openFile = useOpenFile();
  const { data: file, isError } = useInlineImageFile(messageId, attachment);
  const [hasFailed, setHasFailed] = useState(false);
  if ((isError && !file) || hasFailed) {
    return <AttachmentTile messageId={messageId} attachment={attachment} style={styles.tile} />;
  }
  return (
    <Touchable
      aria-label={image.altText || attachment.filename}
      disabled={!file}
      onPress={() => openFile(file.path, attachment)}
      onLongPress={onLongPress}
      style={styles.frame}
    >
      <FittedImage sizeKey={sizeKey} uri={file?.imageUri} image={image} onError={() => setHasFailed(true)} />
    </Touchable>
  );
}

export function BlockImage({ image, messageId, attachments, areImagesAllowed, onLongPress }) {
  if (image.remoteUrl)
    return <RemoteImage key={image.remoteUrl} image={image} isAllowed={areImagesAllowed} />;
  const attachment = attachments.find(({ partId }) => partId === image.partId);
  if (!attachment || !canLoadInline(attachment) || isInvisibleImage(image)) return null;
  const key = getAttachmentKey(messageId, attachment);
  return (
    <InlineImage
      key={key}
      sizeKey={key}
      messageId={messageId}
      attachment={attachment}
      image={image}
      onLongPress={onLongPress}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignSelf: 'flex-start', maxWidth: '100%', borderRadius: RADII.sm, overflow: 'hidden' },
  loadingFrame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
  image: { position: 'absolute', inset: 0 },
  pixel: { width: 1, height: 1, opacity: 0 },
  tile: { width: TILE_WIDTH },
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADII.sm,
    backgroundColor: colors.background,
  },
  placeholderLabel: { flexShrink: 1 },
}));
