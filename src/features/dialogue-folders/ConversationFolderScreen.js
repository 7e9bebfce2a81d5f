import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import FolderAddIcon from '@hugeicons/core-free-icons/FolderAddIcon';
import FolderLibraryIcon from '@hugeicons/core-free-icons/FolderLibraryIcon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRule, RULE_ICONS } from './ruleLabels';
import { useFolderUpdate } from './useFolders';
import { getConversation } from '../../database/conversations';
import { listFolders } from '../../database/dialogue-folders/folders';
import { assignRule, createFolderMatcher, isSameRule, suggestRules } from '../../domain/folderRules';
import { filterValidRules } from '../../domain/folderSchemas';
import { getConversationTitle } from '../../i18n/names';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { ConversationAvatar } from '../../ui/ConversationAvatar';
import { ErrorState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { showToast } from '../../ui/overlays/overlayStore';
import { Page } from '../../ui/Page';
import { ListSkeleton } from '../../ui/Skeleton';
import { useDatabaseQuery } from '../runtime/queries';

function MatchCard({ conversation, folders }) {
  const { t } = useTranslation('folders');
  const navigation = useNavigation();
  const match = createFolderMatcher(folders)(conversation);
  const rowProps = match
    ? {
        title: t('match.inFolder', { name: match.folder.name }),
        subtitle: t('match.reason', { rule: describeRule(match.rule) }),
        onPress: () => navigation.navigate('FolderEditor', { folderId: match.folder.id }),
      }
    : { title: t('match.onlyInAll'), subtitle: t('match.noRule') };
  return (
    <Card title={getConversationTitle(conversation)}>
      <CardRow leading={<ConversationAvatar conversation={conversation} size={36} />} {...rowProps} />
    </Card>
  );
}

function NewRuleCards({ conversation, folders }) {
  const { t } = useTranslation('folders');
  const navigation = useNavigation();
  const rules = filterValidRules(suggestRules(conversation));
  const [selectedRule, setSelectedRule] = useState(rules[0]);
  const { mutate: updateFolders } = useFolderUpdate();
  if (!selectedRule) return null;

  function reportResult(folderId, storedFolders) {
    const { folder } = createFolderMatcher(storedFolders)(conversation);
    showToast({
      message: t(folder.id === folderId ? 'match.added' : 'match.shadowed', { name: folder.name }),
    });
    if (folder.id === folderId) navigation.goBack();
  }

  function addRule(folderId) {
    updateFolders((stored) => assignRule(stored, folderId, selectedRule), {
      onSuccess: (storedFolders) => reportResult(folderId, storedFolders),
    });
  }

  return (
    <>
      <Card title={t('match.newRule')}>
        {rules.map((rule) => (
          <CardRow
            key={rule.value}
            role="radio"
            aria-checked={isSameRule(rule, selectedRule)}
            icon={RULE_ICONS[rule.type]}
            title={describeRule(rule)}
            trailing={
              isSameRule(rule, selectedRule) && <Icon icon={Tick02Icon} size={20} color="accentText" />
            }
            onPress={() => setSelectedRule(rule)}
          />
        ))}
      </Card>
      <Card title={t('match.destination')}>
        {folders.map(({ id, name }) => (
          <CardRow
            key={id}
            aria-label={t('match.addTo', { name })}
            icon={FolderLibraryIcon}
            title={name}
            trailing={<Icon icon={Add01Icon} size={20} color="accentText" />}
            onPress={() => addRule(id)}
          />
        ))}
        <CardRow
          icon={FolderAddIcon}
          title={t('newFolder')}
          onPress={() => navigation.replace('FolderEditor', { initialRule: selectedRule })}
        />
      </Card>
    </>
  );
}

/** Shows which rule sorted a conversation, and creates a rule from it. */
export function ConversationFolderScreen({ navigation, route }) {
  const { t } = useTranslation('folders');
  const { conversationId } = route.params;
  const { data, error, isPending, refetch } = useDatabaseQuery(
    ['conversationFolder', conversationId],
    async (connection) => ({
      conversation: await getConversation(connection, conversationId),
      folders: await listFolders(connection),
    }),
  );
  return (
    <Page title={t('list:actions.folder')} onBack={navigation.goBack}>
      {isPending && <ListSkeleton />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {data?.conversation && (
        <>
          <MatchCard {...data} />
          <NewRuleCards key={data.conversation.receivingAddress} {...data} />
        </>
      )}
    </Page>
  );
}
