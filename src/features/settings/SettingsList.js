import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SETTINGS_GROUPS } from './settingsPages';
import { Card } from '../../ui/Card';
import { Page } from '../../ui/Page';
import { useColors } from '../../ui/theme';
import { AccountRow, AddAccountRow } from '../accounts/AccountRow';
import { useAccounts } from '../accounts/useAccounts';
import { useRuntime } from '../runtime/RuntimeContext';

function RowHighlight({ isSelected, ...viewProps }) {
  const colors = useColors();
  return <View style={isSelected && { backgroundColor: colors.selected }} {...viewProps} />;
}

/** A page is `{name}` or `{accountId}`. */
export function SettingsList({ selectedPage, onOpenPage }) {
  const { t } = useTranslation('settings');
  const { data: accounts } = useAccounts();
  const { services } = useRuntime();
  const isListed = ({ isAvailable }) => isAvailable?.(services) ?? true;
  const accountRows = accounts.map(({ id }) => (
    <RowHighlight key={id} isSelected={selectedPage?.accountId === id} testID="settings-account">
      <AccountRow accountId={id} onPress={() => onOpenPage({ accountId: id })} />
    </RowHighlight>
  ));

  return (
    <Page title={t('general:sections.Settings')}>
      {Object.entries(SETTINGS_GROUPS).map(([group, entries]) => (
        <Card key={group} title={t(`groups.${group}`)}>
          {group === 'accounts' && accountRows}
          {group === 'accounts' && <AddAccountRow />}
          {entries.filter(isListed).map(({ name, Row }) => (
            <RowHighlight key={name} isSelected={selectedPage?.name === name} testID={`settings-${name}`}>
              <Row onPress={() => onOpenPage({ name })} />
            </RowHighlight>
          ))}
        </Card>
      ))}
    </Page>
  );
}
