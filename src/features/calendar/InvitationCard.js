import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CANCELLED_STYLE } from './EventRow';
import { useCalendarNavigation } from './useCalendarNavigation';
import { getInvitationCard } from '../../database/calendar/invitations';
import { ANSWERS } from '../../domain/calendar/participants';
import { describeRepeat, formatOccurrenceTime, formatTimeRange, getEventTitle } from '../../i18n/eventTexts';
import { formatDate } from '../../i18n/formats';
import { getDisplayName } from '../../i18n/names';
import { sendAnswer } from '../../sync/calendar/invitationAnswers';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useDatabaseQuery } from '../runtime/queries';
import { useRuntime } from '../runtime/RuntimeContext';

const MAX_CLASH_COUNT = 3;
const NOTE_STYLES = {
  info: { icon: InformationCircleIcon, color: 'secondaryText' },
  success: { icon: CheckmarkCircle02Icon, color: 'secondaryText' },
  warning: { icon: Alert02Icon, color: 'warningText' },
  danger: { icon: Alert02Icon, color: 'dangerText' },
};
const STATE_TONES = {
  cancelled: 'danger',
  outdated: 'info',
  unverified: 'warning',
  organizing: 'info',
  added: 'success',
};

function listClashNotes(clashes, t) {
  const notes = clashes.slice(0, MAX_CLASH_COUNT).map((clash) => ({
    tone: 'warning',
    text: t('invitation.clash', { title: getEventTitle(clash.event), time: formatTimeRange(clash) }),
  }));
  const hiddenCount = clashes.length - notes.length;
  return hiddenCount > 0 ? [...notes, { tone: 'warning', text: t('more', { number: hiddenCount }) }] : notes;
}

function listNotes({ state, answer, clashes, organizer, respondent }, sender, t) {
  const isUnanswered = answer === 'NEEDS-ACTION';
  return [
    state in STATE_TONES && { tone: STATE_TONES[state], text: t(`invitation.states.${state}`) },
    respondent && {
      tone: 'info',
      text: `${getDisplayName(respondent)}: ${t(`statuses.${respondent.status}`)}`,
    },
    state === 'open' && !isUnanswered && { tone: 'success', text: t(`invitation.answered.${answer}`) },
    clashes?.length === 0 && isUnanswered && { tone: 'success', text: t('invitation.noClash') },
    ...listClashNotes(clashes ?? [], t),
    state === 'open' &&
      organizer.email !== sender?.email && {
        tone: 'info',
        text: t('invitation.recipient', { email: organizer.email }),
      },
  ].filter(Boolean);
}

function InvitationSummary({ card }) {
  const styles = useStyles();
  const { openEvent } = useCalendarNavigation();
  const { occurrence, objectId, location, repeat } = card;
  const Container = objectId ? Touchable : View;
  const lines = [occurrence && formatOccurrenceTime(occurrence), describeRepeat(repeat), location].filter(
    Boolean,
  );
  return (
    <Container onPress={objectId && (() => openEvent({ ...occurrence, objectId }))} style={styles.summary}>
      {occurrence && (
        <View aria-hidden style={styles.date}>
          <Text variant="label" color="accentText" allowFontScaling={false}>
            {formatDate(occurrence.start, { month: 'short' })}
          </Text>
          <Text variant="dialogTitle" allowFontScaling={false} style={styles.dayNumber}>
            {new Date(occurrence.start).getDate()}
          </Text>
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={3} style={card.state === 'cancelled' && CANCELLED_STYLE}>
          {getEventTitle(card)}
        </Text>
        {lines.map((line, index) => (
          <Text
            key={index}
            variant="preview"
            color="secondaryText"
            numberOfLines={index === 0 ? undefined : 2}
          >
            {line}
          </Text>
        ))}
      </View>
    </Container>
  );
}

/** The card of a message whose `body` has `calendarText`. Shows nothing unless that is about one event. */
export function InvitationCard({ message, body }) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const runtime = useRuntime();
  const { data: card } = useDatabaseQuery(['invitation', message.id], (connection) =>
    getInvitationCard(connection, message, body.calendarText, Date.now()),
  );
  const { mutate, isPending } = useMutation({
    mutationFn: (answer) => sendAnswer(runtime, message, body.calendarText, answer),
  });
  if (!card) return null;

  // An answer to spam would confirm the address to its sender.
  const isActionable = message.visibility === 'feed';
  return (
    <View role="group" aria-label={t('invitation.label')} style={styles.card}>
      <InvitationSummary card={card} />
      {listNotes(card, message.headers.sender, t).map(({ tone, text }, index) => (
        <View key={index} style={styles.note}>
          <Icon size={17} {...NOTE_STYLES[tone]} />
          <Text variant="preview" color={NOTE_STYLES[tone].color} style={styles.texts}>
            {text}
          </Text>
        </View>
      ))}
      {isActionable && card.state === 'open' && (
        <View style={styles.answers}>
          {ANSWERS.map((answer) => (
            <Button
              key={answer}
              label={t(`invitation.answers.${answer}`)}
              variant={answer === card.answer ? 'primary' : 'secondary'}
              aria-current={answer === card.answer}
              accessibilityState={{ selected: answer === card.answer }}
              isCompact
              disabled={isPending}
              onPress={() => answer !== card.answer && mutate(answer)}
              style={styles.answer}
            />
          ))}
        </View>
      )}
      {isActionable && card.state === 'published' && (
        <Button
          variant="secondary"
          isCompact
          label={t('invitation.add')}
          isBusy={isPending}
          onPress={() => mutate(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    marginHorizontal: -4,
    marginVertical: 6,
    padding: 10,
    borderRadius: RADII.md,
    backgroundColor: colors.background,
  },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, borderRadius: RADII.md },
  date: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 52,
    borderRadius: RADII.md,
    backgroundColor: colors.selected,
  },
  dayNumber: { lineHeight: 24 },
  texts: { flexShrink: 1 },
  note: { flexDirection: 'row', gap: 6 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  answer: { flexGrow: 1, paddingHorizontal: 10 },
}));
