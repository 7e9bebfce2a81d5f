import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

/** The trailing header control of an editor. A text label would truncate the title at a width of 320. */
export function SaveButton({ isSaving, ...iconButtonProps }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Tick02Icon}
      label={t('save')}
      color="onAccent"
      fill="accentFill"
      disabled={isSaving}
      {...iconButtonProps}
    />
  );
}
