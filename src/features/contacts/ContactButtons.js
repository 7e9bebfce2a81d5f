import BubbleChatIcon from '@hugeicons/core-free-icons/BubbleChatIcon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { translateLabel } from './contactLabels';
import { useContactActions } from './useContactActions';
import { listContactConversations } from '../../database/contacts/contacts';
import { Button } from '../../ui/Button';
import { showMenu } from '../../ui/overlays/overlayStore';
import { SPACING } from '../../ui/tokens';
import { useOpenConversation } from '../conversation/useOpenConversation';
import { useDatabaseQuery } from '../runtime/queries';

/** Runs the only one of `items`, or offers them in a menu. */
function ChoiceButton({ label, items, ...buttonProps }) {
  if (items.length === 0) return null;
  const chooseItem = (event) =>
    items.length === 1 ? items[0].onPress() : showMenu({ title: label, items, event });
  return <Button label={label} onPress={chooseItem} style={styles.button} {...buttonProps} />;
}

export function ContactButtons({ contactId, contact }) {
  const { t } = useTranslation('contacts');
  const { writeMessage } = useContactActions(contact);
  const openConversation = useOpenConversation();
  const { data: conversations = [] } = useDatabaseQuery(['contactConversations', contactId], (connection) =>
    listContactConversations(connection, contactId),
  );
  if (contact.emails.length === 0) return null;

  const emailItems = contact.emails.map(({ value, label }) => ({
    label: value,
    description: translateLabel(label, t),
    onPress: () => writeMessage(value),
  }));
  const conversationItems = conversations.map(({ id, email, accountEmail }) => ({
    label: email,
    description: t('inAccount', { account: accountEmail }),
    onPress: () => openConversation({ conversationId: id }),
  }));
  return (
    <View style={styles.buttons}>
      <ChoiceButton icon={PencilEdit02Icon} label={t('write')} items={emailItems} />
      <ChoiceButton
        variant="secondary"
        icon={BubbleChatIcon}
        label={t('openConversation')}
        items={conversationItems}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.lg },
});
