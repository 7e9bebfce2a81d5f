import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Contact01Icon from '@hugeicons/core-free-icons/Contact01Icon';
import Download04Icon from '@hugeicons/core-free-icons/Download04Icon';
import File02Icon from '@hugeicons/core-free-icons/File02Icon';
import FileZipIcon from '@hugeicons/core-free-icons/FileZipIcon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon';
import MusicNote01Icon from '@hugeicons/core-free-icons/MusicNote01Icon';
import Pdf02Icon from '@hugeicons/core-free-icons/Pdf02Icon';
import Presentation01Icon from '@hugeicons/core-free-icons/Presentation01Icon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import Share03Icon from '@hugeicons/core-free-icons/Share03Icon';
import TableIcon from '@hugeicons/core-free-icons/TableIcon';
import Video01Icon from '@hugeicons/core-free-icons/Video01Icon';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAttachmentFile } from './useAttachmentFile';
import { useOpenFile } from './useOpenFile';
import { getFileKind, splitFilename } from '../../domain/content/attachments';
import { describeError } from '../../i18n/describeError';
import { formatByteCount } from '../../i18n/formats';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { showErrorToast } from '../../ui/overlays/overlayStore';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { RADII, SIZES, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useRuntime } from '../runtime/RuntimeContext';
import { Highlights } from '../search/Highlights';

export const TILE_WIDTH = 288;
const ICON_SIZE = 36;

const FILE_ICONS = {
  archive: FileZipIcon,
  audio: MusicNote01Icon,
  calendar: Calendar03Icon,
  contact: Contact01Icon,
  document: File02Icon,
  image: Image01Icon,
  message: Mail01Icon,
  pdf: Pdf02Icon,
  presentation: Presentation01Icon,
  spreadsheet: TableIcon,
  video: Video01Icon,
};

function describeStatus(t, size, { isDownloading, fraction, error }) {
  if (error) return t('attachment.failed', { cause: describeError(error).title });
  const total = formatByteCount(size);
  return isDownloading
    ? t('attachment.progress', { loaded: formatByteCount(size * fraction), total })
    : total;
}

function Thumbnail({ uri }) {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="memory"
      onError={() => setHasFailed(true)}
      style={styles.thumbnail}
    />
  );
}

/** A long name is shortened before its extension, which tells the user what they are about to open. */
function Filename({ filename }) {
  const { stem, extension } = splitFilename(filename);
  return (
    <View style={styles.filename}>
      <Text variant="subtitle" numberOfLines={1} style={styles.stem}>
        <Highlights text={stem} />
      </Text>
      <Text variant="subtitle">{extension}</Text>
    </View>
  );
}

/**
 * A file that downloads and opens on a press. The file of a draft has `attachment.localPath` and `onRemove`.
 * `fill` is a key of the palette. Give each attachment's tile its own `key`.
 */
export function AttachmentTile({
  messageId,
  attachment,
  onRemove,
  onLongPress,
  fill = 'background',
  hasThumbnail,
  style,
}) {
  const { t } = useTranslation('content');
  const colors = useColors();
  const navigation = useNavigation();
  const { files } = useRuntime().services;
  const openFile = useOpenFile();
  const download = useAttachmentFile(messageId, attachment);
  const { file, isDownloading, fraction, error } = download;
  const { filename, mime, size } = attachment;
  const status = describeStatus(t, size, download);

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);

  async function downloadAndOpen() {
    const path = await download.ensureFile();
    // A viewer must not interrupt a user who has moved on during the download.
    if (path && isMountedRef.current && navigation.isFocused()) openFile(path, attachment);
  }

  const trailingAction = onRemove
    ? { icon: Cancel01Icon, label: t('attachment.remove', { filename }), onPress: () => onRemove() }
    : file && {
        icon: Share03Icon,
        label: t('attachment.shareFile', { filename }),
        onPress: () => files.share(file.path, mime).catch(showErrorToast),
      };

  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }, style]}>
      <Touchable
        aria-label={`${isDownloading ? t('attachment.cancel', { filename }) : filename}, ${status}`}
        onPress={isDownloading ? download.cancelDownload : downloadAndOpen}
        onLongPress={onLongPress}
      >
        {hasThumbnail && file?.imageUri && <Thumbnail uri={file.imageUri} />}
        <View style={styles.row}>
          {isDownloading ? (
            <ProgressRing fraction={fraction} size={ICON_SIZE}>
              <Icon icon={Cancel01Icon} size={16} color="accentText" strokeWidth={2} />
            </ProgressRing>
          ) : (
            <IconTile icon={FILE_ICONS[getFileKind(mime)]} size={ICON_SIZE} />
          )}
          <View style={styles.texts}>
            <Filename filename={filename} />
            <Text variant="metadata" color={error ? 'dangerText' : 'secondaryText'}>
              {status}
            </Text>
          </View>
          <View style={styles.indicator}>
            {!trailingAction && !isDownloading && (
              <Icon icon={error ? RefreshIcon : Download04Icon} size={20} />
            )}
          </View>
        </View>
      </Touchable>
      {trailingAction && (
        <IconButton {...trailingAction} size={SIZES.touchTarget} iconSize={20} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { maxWidth: '100%', borderRadius: RADII.md, overflow: 'hidden' },
  thumbnail: { width: '100%', height: 180 },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.sm, paddingVertical: SPACING.sm },
  texts: { flexGrow: 1, flexShrink: 1, marginLeft: 10 },
  filename: { flexDirection: 'row' },
  stem: { flexShrink: 1 },
  indicator: { width: SIZES.touchTarget, alignItems: 'center' },
  action: { position: 'absolute', right: 0, bottom: SPACING.xs },
});
