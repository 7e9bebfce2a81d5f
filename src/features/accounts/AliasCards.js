import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import AtIcon from '@hugeicons/core-free-icons/AtIcon';
import MinusSignCircleIcon from '@hugeicons/core-free-icons/MinusSignCircleIcon';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField } from './fields';
import { useIdentities } from './useAccounts';
import { useAddAlias, useRemoveAlias } from './useAliases';
import { listAliasSuggestions } from '../../database/identities';
import { emailSchema } from '../../domain/accountForms';
import { Card } from '../../ui/Card';
import { CardRow, CardRowButton } from '../../ui/CardRow';
import { IconButton } from '../../ui/IconButton';
import { SIZES } from '../../ui/tokens';
import { useDatabaseQuery } from '../runtime/queries';

function NewAliasField({ accountId, addresses }) {
  const { t } = useTranslation('accounts');
  const addAlias = useAddAlias();
  const newAddressSchema = emailSchema.refine(
    (email) => !addresses.includes(email),
    'accounts:aliases.duplicate',
  );
  const form = useForm({
    resolver: zodResolver(z.object({ email: newAddressSchema })),
    defaultValues: { email: '' },
  });
  const submit = form.handleSubmit(({ email }) => {
    addAlias({ accountId, address: email });
    form.reset();
  });
  return (
    <EmailField
      control={form.control}
      label={t('aliases.new')}
      placeholder="name@example.org"
      hint={t('aliases.explanation')}
      autoComplete="email"
      enterKeyHint="done"
      onSubmitEditing={submit}
      trailing={
        <IconButton
          icon={Add01Icon}
          color="accentText"
          size={SIZES.touchTarget}
          iconSize={20}
          label={t('aliases.add')}
          onPress={submit}
        />
      }
      testID="alias-field"
    />
  );
}

function SuggestionCard({ accountId }) {
  const { t } = useTranslation('accounts');
  const addAlias = useAddAlias();
  const { data: suggestions = [] } = useDatabaseQuery(['aliasSuggestions', accountId], (connection) =>
    listAliasSuggestions(connection, accountId),
  );
  if (suggestions.length === 0) return null;
  return (
    <Card title={t('aliases.suggestions')}>
      {suggestions.map(({ address, messageCount }) => (
        <CardRow
          key={address}
          icon={AtIcon}
          title={address}
          subtitle={t('aliases.deliveredCount', { count: messageCount })}
          trailing={
            <CardRowButton
              icon={Add01Icon}
              color="accentText"
              label={t('aliases.addAddress', { address })}
              onPress={() => addAlias({ accountId, address })}
            />
          }
        />
      ))}
    </Card>
  );
}

/** Lists, adds, suggests and removes the addresses of `account`. */
export function AliasCards({ account }) {
  const { t } = useTranslation('accounts');
  const removeAlias = useRemoveAlias();
  const { data: identities = [] } = useIdentities();
  const addresses = identities
    .filter(({ accountId }) => accountId === account.id)
    .map(({ address }) => address);
  return (
    <>
      <Card title={t('aliases.title')}>
        <CardRow icon={AtIcon} title={account.email} subtitle={t('aliases.primary')} />
        {addresses
          .filter((address) => address !== account.email)
          .map((address) => (
            <CardRow
              key={address}
              icon={AtIcon}
              title={address}
              trailing={
                <CardRowButton
                  icon={MinusSignCircleIcon}
                  color="dangerText"
                  label={t('aliases.removeAddress', { address })}
                  onPress={() => removeAlias({ accountId: account.id, address })}
                />
              }
            />
          ))}
      </Card>
      <NewAliasField accountId={account.id} addresses={addresses} />
      <SuggestionCard accountId={account.id} />
    </>
  );
}
