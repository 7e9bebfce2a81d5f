import ViewIcon from '@hugeicons/core-free-icons/ViewIcon';
import ViewOffSlashIcon from '@hugeicons/core-free-icons/ViewOffSlashIcon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { FormTextField } from './TextField';
import { SIZES } from './tokens';

export function FormPasswordField(fieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      icon={isRevealed ? ViewOffSlashIcon : ViewIcon}
      label={t(isRevealed ? 'hideCharacters' : 'showCharacters')}
      color="secondaryText"
      size={SIZES.touchTarget}
      iconSize={20}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <FormTextField
      label={t('password')}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={revealButton}
      {...fieldProps}
    />
  );
}
