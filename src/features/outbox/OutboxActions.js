import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOutboxItemActions } from './useOutboxItemActions';
import { describeError } from '../../i18n/describeError';
import { formatTime } from '../../i18n/formats';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useIsOnline } from '../runtime/RuntimeContext';

function describeItem(t, { state, lastError, refusedRecipients, nextAttemptAt, isSignedIn }, isOnline) {
  if (state === 'sending') return null;
  if (state === 'deliveryUnknown') return t('outbox.notes.deliveryUnknown');
  if (state === 'sent')
    return refusedRecipients.map((recipient) => t('outbox.notes.refused', recipient)).join('\n');
  const { title, message } = lastError ? describeError(lastError) : {};
  if (state === 'failed') return `${title}. ${message}`;
  if (!isOnline) return t('outbox.notes.offline');
  if (!isSignedIn) return t('outbox.notes.signedOut');
  return lastError && t('outbox.notes.retry', { cause: title, time: formatTime(nextAttemptAt) });
}

/** Says why a message has not been sent, and offers what the user can do about it. */
export function OutboxActions({ item, noteStyle }) {
  const { t } = useTranslation('composer');
  const note = describeItem(t, item, useIsOnline());
  const actions = useOutboxItemActions(item);
  return (
    <View style={styles.container}>
      {Boolean(note) && (
        <Text
          variant="caption"
          color={item.state === 'queued' ? 'secondaryText' : 'dangerText'}
          style={[styles.note, noteStyle]}
        >
          {note}
        </Text>
      )}
      <View style={styles.actions}>
        {actions.map(({ name, ...action }) => (
          <Button
            key={name}
            variant={name === 'discard' ? 'dangerPlain' : 'plain'}
            isCompact
            style={styles.action}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', alignItems: 'flex-end' },
  note: {
    maxWidth: 420,
    paddingTop: 6,
    paddingHorizontal: SPACING.md,
    textAlign: 'right',
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  action: { paddingHorizontal: SPACING.md },
});
