import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import { useTranslation } from 'react-i18next';

import { FilesSection } from './FilesSection';
import { ParticipantsCard } from './ParticipantsCard';
import { getConversationDetails } from '../../database/conversationDetails';
import { createMessageUrl } from '../../domain/collections/messageLinks';
import { getConversationTitle } from '../../i18n/names';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { ConversationAvatar } from '../../ui/ConversationAvatar';
import { Page } from '../../ui/Page';
import { UpcomingMeetings } from '../calendar/UpcomingMeetings';
import { PROFILE_AVATAR_SIZE, ProfileHeading } from '../contacts/ProfileHeading';
import { useDatabaseQuery } from '../runtime/queries';
import { ObjectPlaceholderPage } from '../sources/ObjectPlaceholderPage';
import { TaskRow } from '../tasks/TaskRow';
import { useTaskActions } from '../tasks/useTaskActions';
import { useToday } from '../tasks/useToday';

function TasksCard({ tasks, onAdd }) {
  const { t } = useTranslation('contacts');
  const actions = useTaskActions();
  const today = useToday();
  return (
    <Card title={t('details.tasks')}>
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} today={today} actions={actions} />
      ))}
      <CardRow icon={Add01Icon} title={t('tasks:editor.newTitle')} trailing={null} onPress={onAdd} />
    </Card>
  );
}

/** The people, upcoming meetings, open tasks and files of the conversation `conversationId`. */
export function ConversationDetailsScreen({ navigation, route }) {
  const { t } = useTranslation('contacts');
  const { conversationId, visibility = 'feed' } = route.params;
  const query = useDatabaseQuery(['conversationDetails', conversationId, visibility], (connection) =>
    getConversationDetails(connection, conversationId, visibility),
  );
  if (!query.data)
    return <ObjectPlaceholderPage title={t('details.title')} query={query} onBack={navigation.goBack} />;

  const { conversation, people, tasks, latestMessage } = query.data;
  return (
    <Page title={t('details.title')} onBack={navigation.goBack}>
      <ProfileHeading
        avatar={<ConversationAvatar conversation={conversation} size={PROFILE_AVATAR_SIZE} />}
        title={getConversationTitle(conversation)}
        subtitle={t('details.receivingAddress', { address: latestMessage.receivingAddress })}
      />
      {people.length > 0 && <ParticipantsCard people={people} />}
      <UpcomingMeetings emails={people.map(({ email }) => email)} />
      <TasksCard
        tasks={tasks}
        onAdd={() => navigation.navigate('TaskEditor', { fields: { url: createMessageUrl(latestMessage) } })}
      />
      <FilesSection conversationId={conversation.id} visibility={visibility} />
    </Page>
  );
}
