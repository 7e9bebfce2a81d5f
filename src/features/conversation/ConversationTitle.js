import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getConversationTitle } from '../../i18n/names';
import { ConversationAvatar } from '../../ui/ConversationAvatar';
import { FloatingSurface } from '../../ui/FloatingSurface';
import { Text } from '../../ui/Text';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };

function describeParticipants({ kind, participants, receivingAddress }, t) {
  if (kind === 'group') return t('header.people', { count: participants.length });
  if (kind === 'self') return receivingAddress;
  return participants[0]?.email ?? t('header.mailingList');
}

/** The header's title button. It is empty until `conversation` has loaded. */
export function ConversationTitle({ conversation, visibility }) {
  const { t } = useTranslation('conversation');
  const navigation = useNavigation();
  if (!conversation) return <FloatingSurface style={styles.surface} />;

  const mailboxName = visibility !== 'feed' && t(`header.${visibility}`);
  const title = getConversationTitle(conversation);
  const subtitle = [mailboxName, describeParticipants(conversation, t)]
    .filter((text) => text && text !== title)
    .join(' · ');
  return (
    <FloatingSurface style={styles.surface}>
      <Touchable
        accessibilityHint={t('contacts:details.title')}
        onPress={() =>
          navigation.navigate('ConversationDetails', { conversationId: conversation.id, visibility })
        }
        style={styles.content}
        testID="open-details"
      >
        <ConversationAvatar conversation={conversation} size={42} />
        <View style={styles.texts}>
          <Text variant="header" role="heading" {...LINE_PROPS}>
            {title}
          </Text>
          {subtitle !== '' && (
            <Text variant="metadata" color="secondaryText" {...LINE_PROPS}>
              {subtitle}
            </Text>
          )}
        </View>
      </Touchable>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 3,
    paddingRight: SPACING.lg,
  },
  texts: { flex: 1 },
});
