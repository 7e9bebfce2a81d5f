import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/Banner';

/** Reports `count` messages that will not reach a recipient unless the user acts. */
export function OutboxBanner({ count }) {
  const { t } = useTranslation('composer');
  const navigation = useNavigation();
  return (
    <Banner
      icon={AlertCircleIcon}
      tone="danger"
      title={t('outbox.attention', { count })}
      action={{ label: t('outbox.title'), onPress: () => navigation.navigate('Outbox') }}
    />
  );
}
