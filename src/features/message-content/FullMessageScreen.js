import Mail01Icon from '@hugeicons/core-free-icons/Mail01Icon';
import MoreVerticalIcon from '@hugeicons/core-free-icons/MoreVerticalIcon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ImagesHiddenBanner } from './ImagesHiddenBanner';
import { MessageHtml } from './MessageHtml';
import { useContentMenu, useContentState } from './useContentMenu';
import { useImageAccess } from './useImageAccess';
import { getBodies } from '../../database/bodies';
import { getMessages } from '../../database/messages';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { HeaderButton } from '../../ui/Header';
import { showMenu } from '../../ui/overlays/overlayStore';
import { TextSkeleton } from '../../ui/TextSkeleton';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SIZES, SPACING } from '../../ui/tokens';
import { ViewerFrame } from '../attachments/ViewerFrame';
import { useDatabaseQuery } from '../runtime/queries';

function FullMessage({ message, body }) {
  const { t } = useTranslation('content');
  const styles = useStyles();
  const { access, loadOnce, allowSender } = useImageAccess(message, body);
  const listContentItems = useContentMenu();
  const contentState = useContentState(message);
  const menuButton = (
    <HeaderButton
      icon={MoreVerticalIcon}
      label={t('general:moreActions')}
      onPress={(event) => showMenu({ items: listContentItems(message, body, contentState), event })}
    />
  );
  return (
    <ViewerFrame
      title={message.headers.subject || t('fullMessage')}
      actions={menuButton}
      maxWidth={SIZES.pageWidth}
    >
      <View style={styles.column}>
        {access === 'ask' && (
          <ImagesHiddenBanner
            imageCount={body.remoteImageUrls.length}
            onLoadOnce={loadOnce}
            onAllowSender={allowSender}
            style={styles.banner}
          />
        )}
        <View style={styles.document}>
          <MessageHtml
            key={message.id}
            message={message}
            body={body}
            areImagesAllowed={access === 'allowed'}
          />
        </View>
      </View>
    </ViewerFrame>
  );
}

export function FullMessageScreen({ route }) {
  const { t } = useTranslation('content');
  const styles = useStyles();
  const { messageId } = route.params;
  const { data, error, isPending, refetch } = useDatabaseQuery(
    ['fullMessage', messageId],
    async (connection) => ({
      message: (await getMessages(connection, [messageId]))[0],
      body: (await getBodies(connection, [messageId])).get(messageId),
    }),
    // A cached message could have moved to Spam, where its images must not load.
    { gcTime: 0 },
  );
  if (data?.body?.html) return <FullMessage {...data} />;
  return (
    <ViewerFrame title={t('fullMessage')} maxWidth={SIZES.pageWidth}>
      {isPending && <TextSkeleton style={styles.column} />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {data && <EmptyState icon={Mail01Icon} title={t('missing.title')} message={t('missing.message')} />}
    </ViewerFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: {
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SIZES.gutter,
    paddingBottom: SIZES.gutter,
  },
  banner: { borderRadius: RADII.lg, backgroundColor: colors.surface },
  document: { flex: 1, borderRadius: RADII.lg, overflow: 'hidden', backgroundColor: colors.surface },
}));
