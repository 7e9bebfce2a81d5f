import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import CloudServerIcon from '@hugeicons/core-free-icons/CloudServerIcon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeError } from '../../i18n/describeError';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { SIZES, SPACING } from '../../ui/tokens';
import { useIsOnline } from '../runtime/RuntimeContext';

/** Ends the results. It is compact, so that its button stays above the keyboard when nothing was found. */
export function ServerSearchFooter({ serverSearch: { data, isFetching, refetch }, hasResults }) {
  const { t } = useTranslation('search');
  const isOnline = useIsOnline();
  const isComplete = data?.failures.length === 0;
  const hint = t(isOnline ? 'server.hint' : 'server.offline');
  return (
    <View style={styles.footer}>
      <View role="status" aria-live="polite" style={styles.texts}>
        {!hasResults && <IconTile icon={Search01Icon} size={56} />}
        {!hasResults && (
          <Text variant="dialogTitle" role="heading" aria-level={2} style={styles.centered}>
            {t('noResults')}
          </Text>
        )}
        <Text variant={hasResults ? 'preview' : 'body'} color="secondaryText" style={styles.centered}>
          {isComplete ? t(data.messageIds.length > 0 ? 'server.included' : 'server.nothingFound') : hint}
        </Text>
      </View>
      {!isFetching &&
        data?.failures.map(({ email, error }) => (
          <Banner
            key={email}
            tone="danger"
            icon={Alert02Icon}
            title={t('server.failed', { email })}
            message={describeError(error).title}
          />
        ))}
      {!isComplete && isOnline && (
        <Button
          variant="secondary"
          isCompact
          icon={CloudServerIcon}
          label={t('server.action')}
          isBusy={isFetching}
          onPress={() => refetch()}
          testID="search-on-server"
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, paddingHorizontal: SIZES.gutter, paddingVertical: SPACING.xl },
  texts: { alignSelf: 'center', alignItems: 'center', gap: SPACING.sm, maxWidth: 300 },
  centered: { textAlign: 'center' },
  button: { alignSelf: 'center' },
});
