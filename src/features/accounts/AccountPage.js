import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Logout01Icon from '@hugeicons/core-free-icons/Logout01Icon';
import ServerStack01Icon from '@hugeicons/core-free-icons/ServerStack01Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AliasCards } from './AliasCards';
import { SyncBanner } from './SyncBanner';
import { useAccountActions } from './useAccountActions';
import { useAccount } from './useAccounts';
import { getLastSyncTime, setDisplayName } from '../../database/accounts';
import { displayNameSchema, MAX_LINE_LENGTH } from '../../domain/accountForms';
import { formatDateTime } from '../../i18n/formats';
import { AutosavingTextField } from '../../ui/AutosavingTextField';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { Page } from '../../ui/Page';
import { useDatabaseMutation, useDatabaseQuery } from '../runtime/queries';

function DisplayNameField({ account }) {
  const { t } = useTranslation('accounts');
  const { mutate: saveName } = useDatabaseMutation((connection, name) =>
    setDisplayName(connection, account.id, displayNameSchema.parse(name)),
  );
  return (
    <AutosavingTextField
      label={t('fields.displayName')}
      hint={t('fields.displayNameHint')}
      autoCapitalize="words"
      autoComplete="name"
      maxLength={MAX_LINE_LENGTH}
      initialValue={account.displayName}
      onSave={saveName}
    />
  );
}

function ServerRow({ account }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  if (account.kind === 'vendor') {
    return <CardRow icon={ServerStack01Icon} title={t('page.vendorServer')} subtitle={account.serverUrl} />;
  }
  return (
    <CardRow
      icon={ServerStack01Icon}
      title={t('signIn.serverSettings')}
      subtitle={account.imap.host}
      onPress={() => navigation.navigate('SignIn', { accountId: account.id })}
      testID="server-settings"
    />
  );
}

export function AccountPage({ accountId, onBack }) {
  const { t } = useTranslation('accounts');
  const account = useAccount(accountId);
  const { requestSignOut, requestRemoval } = useAccountActions(account, onBack);
  const { data: lastSyncTime } = useDatabaseQuery(['lastSyncTime', accountId], (connection) =>
    getLastSyncTime(connection, accountId),
  );
  if (!account) return null;

  return (
    <Page title={account.email} onBack={onBack} belowHeader={<SyncBanner accountId={accountId} />}>
      <DisplayNameField account={account} />
      <AliasCards account={account} />
      <Card
        title={t('page.connection')}
        footnote={lastSyncTime && t('page.lastSync', { time: formatDateTime(lastSyncTime) })}
      >
        <ServerRow account={account} />
        {account.state !== 'needsLogin' && (
          <CardRow
            icon={Logout01Icon}
            title={t('signOut.action')}
            trailing={null}
            onPress={requestSignOut}
            testID="sign-out"
          />
        )}
      </Card>
      <Card>
        <CardRow
          icon={Delete02Icon}
          title={t('removal.action')}
          isDestructive
          onPress={requestRemoval}
          testID="remove-account"
        />
      </Card>
    </Page>
  );
}
