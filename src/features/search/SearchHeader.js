import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_QUERY_LENGTH } from '../../domain/search/query';
import { Header, HeaderButton } from '../../ui/Header';
import { SearchField } from '../../ui/SearchField';
import { useHardwareBack } from '../../ui/useHardwareBack';
import { SHORTCUT_PRIORITIES, useShortcuts } from '../../ui/useShortcuts';

/** `input` is the result of `useSearchInput`. Escape and Android's back button also call `onClose`. */
export function SearchHeader({ label, input, onClose, below, onHeightChange }) {
  const { t } = useTranslation('search');
  const inputRef = useRef(null);
  useHardwareBack(true, onClose);
  useShortcuts({ search: () => inputRef.current.focus() }, SHORTCUT_PRIORITIES.mode);
  return (
    <Header below={below} onHeightChange={onHeightChange}>
      <HeaderButton icon={ArrowLeft01Icon} label={t('close')} onPress={onClose} testID="close-search" />
      <SearchField
        ref={inputRef}
        autoFocus
        label={label}
        value={input.text}
        onChangeText={input.setText}
        maxLength={MAX_QUERY_LENGTH}
        onKeyPress={({ nativeEvent }) =>
          nativeEvent.key === 'Escape' && !nativeEvent.isComposing && onClose()
        }
      />
    </Header>
  );
}
