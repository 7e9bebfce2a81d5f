import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import { useTranslation } from 'react-i18next';

import { ListLayout } from './ListLayout';
import { ListMenuButton } from './ListMenuButton';
import { useConversationList } from './useConversationList';
import { useListSearch } from './useListSearch';
import { Banner } from '../../ui/Banner';
import { BackButton, HeaderTitle } from '../../ui/Header';
import { useConversationActions } from '../triage/useConversationActions';

/** Shows Unread, Starred, Archive, Trash, Spam or one server mailbox. A mailbox has a `title` parameter. */
export function MailViewScreen({ navigation, route }) {
  const { t } = useTranslation('list');
  const { view, title = t(`titles.${view.kind}`) } = route.params;
  const list = useConversationList(view);
  const { searchButton, search } = useListSearch(view);
  const { emptyView } = useConversationActions();
  const canBeEmptied = (view.kind === 'spam' || view.kind === 'trash') && list.rows?.length > 0;
  const emptyBanner = canBeEmptied && (
    <Banner
      icon={InformationCircleIcon}
      title={t(`notices.${view.kind}`)}
      action={{ label: t(`emptyAction.${view.kind}`), onPress: () => emptyView(view) }}
    />
  );

  return (
    <ListLayout list={list} search={search} belowHeader={emptyBanner}>
      <BackButton onPress={navigation.goBack} />
      <HeaderTitle title={title} />
      {searchButton}
      <ListMenuButton view={view} />
    </ListLayout>
  );
}
