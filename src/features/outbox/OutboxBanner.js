import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOutboxItems } from './useOutboxItems';
import { Banner } from '../../ui/Banner';

/** Reports the messages that will not reach a recipient unless the user acts. Otherwise shows `fallback`. */
export function OutboxBanner({ fallback = null }) {
  const { t } = useTranslation('composer');
  const navigation = useNavigation();
  const { data: items = [] } = useOutboxItems();
  const count = items.filter(({ state }) => state !== 'queued' && state !== 'sending').length;
  if (count === 0) return fallback;
  return (
    <Banner
      icon={AlertCircleIcon}
      tone="danger"
      title={t('outbox.attention', { count })}
      action={{ label: t('outbox.title'), onPress: () => navigation.navigate('Outbox') }}
    />
  );
}
