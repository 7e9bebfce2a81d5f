import Moon02Icon from '@hugeicons/core-free-icons/Moon02Icon';
import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import TranslateIcon from '@hugeicons/core-free-icons/TranslateIcon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '../../i18n';
import { CardRow } from '../../ui/CardRow';
import { SelectRow } from '../../ui/SelectRow';
import { useGatewayUrl } from '../accounts/useAccounts';
import { useSetting } from '../runtime/RuntimeContext';

const APPEARANCES = ['system', 'light', 'dark'];

export function AppearanceRow() {
  const { t } = useTranslation('settings');
  const [appearance, setAppearance] = useSetting('appearance');
  const options = APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }));
  return (
    <SelectRow
      icon={Moon02Icon}
      title={t('appearance.title')}
      options={options}
      value={appearance}
      onChange={setAppearance}
    />
  );
}

export function LanguageRow() {
  const { t } = useTranslation('settings');
  const [language, setLanguage] = useSetting('language');
  const labels = { system: t('language.system'), ...LANGUAGE_NAMES };
  const options = Object.entries(labels).map(([value, label]) => ({ value, label }));
  return (
    <SelectRow
      icon={TranslateIcon}
      title={t('language.title')}
      options={options}
      value={language}
      onChange={setLanguage}
    />
  );
}

export function GatewayRow() {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const gatewayUrl = useGatewayUrl();
  return (
    <CardRow
      icon={ServerStack01Icon}
      title={t('gateway.title')}
      subtitle={gatewayUrl && new URL(gatewayUrl).host}
      onPress={() => navigation.navigate('Gateway')}
    />
  );
}
