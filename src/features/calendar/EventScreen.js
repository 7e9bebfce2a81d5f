import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import CalendarRemove01Icon from '@hugeicons/core-free-icons/CalendarRemove01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Link01Icon from '@hugeicons/core-free-icons/Link01Icon';
import Location01Icon from '@hugeicons/core-free-icons/Location01Icon';
import Notification01Icon from '@hugeicons/core-free-icons/Notification01Icon';
import PencilEdit01Icon from '@hugeicons/core-free-icons/PencilEdit01Icon';
import RepeatIcon from '@hugeicons/core-free-icons/RepeatIcon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CANCELLED_STYLE } from './EventRow';
import { useEventDetails } from './useCalendarQueries';
import { useDeleteEvent } from './useDeleteEvent';
import { listEventLinks } from '../../domain/calendar/eventLinks';
import {
  describeReminder,
  describeRepeat,
  describeRepeatEnd,
  formatOccurrenceTime,
  getEventTitle,
} from '../../i18n/eventTexts';
import { getDisplayName } from '../../i18n/names';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { PersonAvatar } from '../../ui/ConversationAvatar';
import { HeaderButton } from '../../ui/Header';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/tokens';
import { useOpenLink } from '../message-content/useOpenLink';
import { describeCollectionLocation, getCollectionName } from '../sources/collectionLabels';
import { MessageLinkCard } from '../sources/MessageLinkCard';
import { ObjectPlaceholderPage } from '../sources/ObjectPlaceholderPage';
import { ObjectSyncNotice } from '../sources/ObjectSyncNotice';

const MAX_PARTICIPANT_COUNT = 30;

function ParticipantsCard({ organizer, attendees }) {
  const { t } = useTranslation('calendar');
  const people = [organizer ?? [], attendees.filter(({ email }) => email !== organizer?.email)].flat();
  const hiddenCount = people.length - MAX_PARTICIPANT_COUNT;
  if (people.length === 0) return null;
  return (
    <Card title={t('people')} footnote={hiddenCount > 0 && t('more', { number: hiddenCount })}>
      {people.slice(0, MAX_PARTICIPANT_COUNT).map((person, index) => (
        <CardRow
          key={index}
          leading={<PersonAvatar person={person} size={36} />}
          title={getDisplayName(person)}
          subtitle={person === organizer ? t('organizer') : t(`statuses.${person.status}`)}
        />
      ))}
    </Card>
  );
}

function EventContent({ details, onDelete }) {
  const { t } = useTranslation('calendar');
  const openLink = useOpenLink();
  const { occurrence, values, collection, url } = details;
  const { event, isAllDay } = occurrence;
  const reminderTexts = new Set(event.alarms.map(({ minutes }) => describeReminder(minutes, isAllDay)));
  return (
    <>
      {event.isCancelled && <Banner tone="danger" icon={CalendarRemove01Icon} title={t('cancelled')} />}
      <View style={styles.summary}>
        <View style={[styles.stripe, { backgroundColor: collection.color }]} />
        <View style={styles.summaryTexts}>
          <Text
            variant="dialogTitle"
            role="heading"
            aria-level={2}
            selectable
            style={event.isCancelled && CANCELLED_STYLE}
          >
            {getEventTitle(event)}
          </Text>
          <Text color="secondaryText">{formatOccurrenceTime(occurrence, 'long')}</Text>
        </View>
      </View>
      <Card>
        {Boolean(event.location) && <CardRow icon={Location01Icon} title={event.location} />}
        {listEventLinks(details).map(({ href, hostname }) => (
          <CardRow
            key={href}
            role="link"
            icon={Link01Icon}
            title={hostname}
            subtitle={t('openLink')}
            onPress={() => openLink(href)}
          />
        ))}
        {values.repeat.frequency !== 'none' && (
          <CardRow
            icon={RepeatIcon}
            title={describeRepeat(values.repeat)}
            subtitle={describeRepeatEnd(values.repeat)}
          />
        )}
        {reminderTexts.size > 0 && (
          <CardRow icon={Notification01Icon} title={[...reminderTexts].join('\n')} />
        )}
        <CardRow
          icon={Calendar03Icon}
          title={getCollectionName(collection, t)}
          subtitle={describeCollectionLocation(collection, t)}
          value={collection.isReadOnly ? t('readOnly') : undefined}
        />
      </Card>
      <MessageLinkCard url={url} />
      {Boolean(values.notes.trim()) && (
        <Card title={t('fields.notes')}>
          <Text selectable style={styles.notes}>
            {values.notes.trim()}
          </Text>
        </Card>
      )}
      <ParticipantsCard organizer={details.organizer} attendees={details.attendees} />
      {!collection.isReadOnly && (
        <Card>
          <CardRow
            icon={Delete02Icon}
            title={t('deleteEvent')}
            isDestructive
            onPress={() => onDelete(details)}
          />
        </Card>
      )}
    </>
  );
}

export function EventScreen({ navigation, route }) {
  const { t } = useTranslation('calendar');
  const target = route.params;
  const query = useEventDetails(target);
  const requestDeletion = useDeleteEvent(navigation.goBack);
  const pageProps = { title: t('event'), onBack: navigation.goBack };
  const details = query.data;
  if (!details) return <ObjectPlaceholderPage query={query} {...pageProps} />;

  // An edit can change the recurrence id or the object, so the editor replaces this screen.
  const openEditor = () => navigation.replace('EventEditor', { target });
  const editButton = <HeaderButton icon={PencilEdit01Icon} label={t('general:edit')} onPress={openEditor} />;
  return (
    <Page {...pageProps} actions={!details.collection.isReadOnly && editButton}>
      <ObjectSyncNotice object={details.object} />
      <EventContent details={details} onDelete={requestDeletion} />
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: 14, paddingVertical: SPACING.xs },
  stripe: { width: 5, marginVertical: SPACING.xs, borderRadius: RADII.full },
  summaryTexts: { flex: 1, gap: SPACING.xs },
  notes: { padding: SPACING.lg },
});
