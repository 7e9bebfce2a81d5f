import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import MailAdd01Icon from '@hugeicons/core-free-icons/MailAdd01Icon';
import MailReply01Icon from '@hugeicons/core-free-icons/MailReply01Icon';
import MailReplyAll01Icon from '@hugeicons/core-free-icons/MailReplyAll01Icon';
import UserEdit01Icon from '@hugeicons/core-free-icons/UserEdit01Icon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listRecipients } from '../../domain/composing/recipients';
import { classifyAudience } from '../../domain/composing/replyAudience';
import { getShortName } from '../../i18n/names';
import { Icon } from '../../ui/Icon';
import { showMenu } from '../../ui/overlays/overlayStore';
import { Text } from '../../ui/Text';
import { RADII, SIZES, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const MODE_ICONS = { all: MailReplyAll01Icon, default: MailReplyAll01Icon, sender: MailReply01Icon };

const joinAddresses = (fields) =>
  listRecipients(fields)
    .map(({ email }) => email)
    .join(', ');

/** Anyone whom the title does not name comes first and by address, because a sender chooses the names. */
function formatRecipientNames(draft, { kind, participants }) {
  const emails = listRecipients(draft).map(({ email }) => email);
  const known = participants.filter(({ email }) => emails.includes(email));
  const otherEmails = emails.filter((email) => !known.some((participant) => participant.email === email));
  const names = known.map((person) =>
    person.name && kind !== 'list' ? formatName(person, known.length) : person.email,
  );
  return [...otherEmails, ...names].join(', ');
}

function formatName(person, recipientCount) {
  // A name of more than two words is often an organization's, whose first word says little.
  return recipientCount === 1 && person.name.split(' ').length > 2 ? person.name : getShortName(person);
}

export function ReplyRecipientLine({ editor, conversation, onExpand, onNewSubject }) {
  const { t } = useTranslation('composer');
  const { draft } = editor;
  const audience = classifyAudience(draft, conversation);
  const names = formatRecipientNames(draft, conversation) || t('noRecipients');
  const audienceLabel = t(`reply.audience.${audience}`, { names });
  const details = [audience === 'all' ? ` ${t('reply.toNames', { names })}` : '', draft.subject].join(
    draft.subject && ' · ',
  );

  function listModeItems() {
    if (!editor.previewMode('all')) return [];
    const modes = conversation.kind === 'list' ? ['default', 'all', 'sender'] : ['all', 'sender'];
    const descriptions = modes.map((mode) => joinAddresses(editor.previewMode(mode)));
    return modes.map((mode, index) => ({
      label: t(`reply.modes.${mode}`),
      description: descriptions[index],
      icon: MODE_ICONS[mode],
      isSelected: descriptions.indexOf(joinAddresses(draft)) === index,
      onPress: () => editor.chooseMode(mode),
    }));
  }

  function openMenu(event) {
    const items = [
      ...listModeItems(),
      { label: t('reply.newSubject'), icon: MailAdd01Icon, onPress: onNewSubject },
      {
        label: t('reply.editRecipients'),
        description: `${t('fields.from')}: ${draft.senderAddress}`,
        icon: UserEdit01Icon,
        onPress: onExpand,
      },
    ];
    showMenu({ title: t('reply.recipients'), items, event });
  }

  return (
    <Touchable
      aria-label={`${t('reply.recipients')}: ${audienceLabel}${details}`}
      onPress={openMenu}
      style={styles.line}
    >
      <Icon icon={MailReply01Icon} size={16} color={audience === 'all' ? 'secondaryText' : 'warningText'} />
      <Text
        variant="caption"
        color="secondaryText"
        numberOfLines={audience === 'all' ? 1 : 3}
        style={styles.text}
      >
        <Text variant="label" color={audience === 'all' ? 'accentText' : 'warningText'}>
          {audienceLabel}
        </Text>
        {details}
      </Text>
      <Icon icon={ArrowDown01Icon} size={18} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.lg,
  },
  text: { flex: 1 },
});
