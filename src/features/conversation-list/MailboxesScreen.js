import { useTranslation } from 'react-i18next';

import { useSelectedAccountId } from './useSelectedAccountId';
import { listBrowsableMailboxes } from '../../database/conversation-list/unreadCounts';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { CountBadge } from '../../ui/CountBadge';
import { ErrorState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { ListSkeleton } from '../../ui/Skeleton';
import { useDatabaseQuery } from '../runtime/queries';
import { getMailboxName, MAILBOX_ICONS } from '../triage/mailboxLabels';

export function MailboxesScreen({ navigation }) {
  const { t } = useTranslation('list');
  const selectedAccountId = useSelectedAccountId();
  const {
    data: accounts,
    error,
    isPending,
    refetch,
  } = useDatabaseQuery(['browsableMailboxes'], listBrowsableMailboxes);

  function renderMailbox(mailbox) {
    const { id, role, unreadCount } = mailbox;
    const title = getMailboxName(mailbox);
    const unreadProps = unreadCount > 0 && {
      'aria-label': `${title}, ${t('row.unreadCount', { count: unreadCount })}`,
      trailing: <CountBadge count={unreadCount} />,
    };
    return (
      <CardRow
        key={id}
        icon={MAILBOX_ICONS[role]}
        title={title}
        onPress={() => navigation.navigate('MailView', { view: { kind: 'mailbox', mailboxId: id }, title })}
        {...unreadProps}
      />
    );
  }

  return (
    <Page title={t('titles.mailboxes')} onBack={navigation.goBack}>
      {isPending && <ListSkeleton />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {accounts
        ?.filter(({ id }) => id === (selectedAccountId ?? id))
        .map(({ id, email, mailboxes }) => (
          <Card key={id} title={email}>
            {mailboxes.length > 0 ? mailboxes.map(renderMailbox) : <CardRow title={t('mailboxes.none')} />}
          </Card>
        ))}
    </Page>
  );
}
