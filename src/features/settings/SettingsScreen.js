import { useState } from 'react';

import { SettingsList } from './SettingsList';
import { SETTINGS_GROUPS } from './settingsPages';
import { useIsWideLayout } from '../../ui/layout';
import { AccountPage } from '../accounts/AccountPage';
import { useAccounts } from '../accounts/useAccounts';
import { SplitView } from '../runtime/SplitView';

/** Shows the page `name` of SETTINGS_GROUPS, or the page of the account `accountId`. */
function SettingsPage({ name, accountId, onBack }) {
  if (accountId) return <AccountPage key={accountId} accountId={accountId} onBack={onBack} />;
  const { Page } = Object.values(SETTINGS_GROUPS)
    .flat()
    .find((entry) => entry.name === name);
  return <Page onBack={onBack} />;
}

export function SettingsPageScreen({ navigation, route }) {
  return <SettingsPage {...route.params} onBack={navigation.goBack} />;
}

export function SettingsScreen({ navigation }) {
  const isWideLayout = useIsWideLayout();
  const { data: accounts } = useAccounts();
  const [chosenPage, setChosenPage] = useState({});
  // The first account's page is the default until a page is chosen, and after the chosen account is removed.
  const account = accounts.find(({ id }) => id === chosenPage.accountId) ?? accounts[0];
  const page = chosenPage.name ? chosenPage : account && { accountId: account.id };

  return (
    <SplitView
      list={
        <SettingsList
          selectedPage={isWideLayout ? page : undefined}
          onOpenPage={isWideLayout ? setChosenPage : (params) => navigation.navigate('SettingsPage', params)}
        />
      }
      detail={page && <SettingsPage {...page} />}
    />
  );
}
