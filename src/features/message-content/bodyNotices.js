import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import WifiOff01Icon from '@hugeicons/core-free-icons/WifiOff01Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBubbleColors } from './bubbleColors';
import { TextAction } from './TextAction';
import { filterMessageIdsWithoutBody } from '../../database/bodies';
import { describeError } from '../../i18n/describeError';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { TextSkeleton } from '../../ui/TextSkeleton';
import { SPACING } from '../../ui/tokens';
import { useDatabaseQuery } from '../runtime/queries';
import { useIsOnline } from '../runtime/RuntimeContext';
import { useBodyLoading } from '../runtime/useBodyLoading';

function Notice({ icon = Alert02Icon, title, message, action }) {
  const { text, secondaryText } = useBubbleColors();
  return (
    <View style={styles.notice}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <Text variant="subtitle" color={text}>
          {title}
        </Text>
        <Text variant="preview" color={secondaryText}>
          {message}
        </Text>
        {action && <TextAction {...action} />}
      </View>
    </View>
  );
}

/** Names the reason why the server delivered a body without content. */
export function UnreadableBody({ messageId, status }) {
  const { t } = useTranslation('content');
  const navigation = useNavigation();
  return (
    <Notice
      icon={status === 'encrypted' ? SquareLock02Icon : undefined}
      title={t(`status.${status}.title`)}
      message={t(`status.${status}.message`)}
      action={{ label: t('viewSource'), onPress: () => navigation.navigate('MessageSource', { messageId }) }}
    />
  );
}

/** Loads a body that is not on the device, and shows the progress or the failure. */
export function PendingBody({ messageId }) {
  const { t } = useTranslation('content');
  const isOnline = useIsOnline();
  const { error, isFetching, isSuccess, dataUpdatedAt, refetch } = useBodyLoading([messageId]);
  const { data: missingIds = [] } = useDatabaseQuery(
    ['missingBody', messageId, dataUpdatedAt],
    (connection) => filterMessageIdsWithoutBody(connection, [messageId]),
    { enabled: isSuccess, gcTime: 0 },
  );
  if (!isOnline)
    return <Notice icon={WifiOff01Icon} title={t('offline.title')} message={t('offline.message')} />;
  if (isFetching || (!error && missingIds.length === 0)) return <TextSkeleton style={styles.skeleton} />;
  const texts = error ? describeError(error) : { title: t('missing.title'), message: t('missing.message') };
  return <Notice {...texts} action={{ label: t('general:tryAgain'), onPress: refetch }} />;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, paddingTop: SPACING.xs },
  texts: { flexShrink: 1 },
  skeleton: { width: 220, maxWidth: '100%', paddingVertical: 5 },
});
