import SentIcon from '@hugeicons/core-free-icons/SentIcon';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../ui/IconButton';

export function SendButton({ onPress }) {
  const { t } = useTranslation('composer');
  return (
    <IconButton icon={SentIcon} fill="accentFill" color="onAccent" label={t('send')} onPress={onPress} />
  );
}
