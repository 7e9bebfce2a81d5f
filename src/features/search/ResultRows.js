import Attachment01Icon from '@hugeicons/core-free-icons/Attachment01Icon';
import UserIcon from '@hugeicons/core-free-icons/UserIcon';
import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Highlights, SearchPhrasesContext } from './Highlights';
import { choosePreview, shortenToMatch } from '../../domain/search/highlights';
import { formatListTimestamp } from '../../i18n/formats';
import { getConversationTitle } from '../../i18n/names';
import { ConversationAvatar } from '../../ui/ConversationAvatar';
import { Icon } from '../../ui/Icon';
import { useIsWideLayout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useOpenConversationStore } from '../conversation/useOpenConversation';

const PREVIEW_ICONS = { filename: Attachment01Icon, participant: UserIcon };

function ResultRow({ result, messageId = null, labelParts, onOpen, testID, children }) {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const { conversationId } = result;
  const isOpen = useOpenConversationStore(
    (state) => state.conversationId === conversationId && state.messageId === messageId,
  );
  return (
    <Touchable
      testID={testID}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onOpen({ conversationId, messageId })}
      style={[styles.row, isWideLayout && isOpen && styles.openRow]}
    >
      <View style={[styles.stripe, { backgroundColor: result.color }]} />
      <ConversationAvatar conversation={result} size={48} />
      <View style={styles.lines}>{children}</View>
    </Touchable>
  );
}

function ResultText({ text, ...textProps }) {
  return (
    <Text numberOfLines={1} {...textProps}>
      <Highlights text={text} />
    </Text>
  );
}

export function PersonResultRow({ result, onOpen }) {
  const title = getConversationTitle(result);
  const [{ name, email }] = result.participants;
  return (
    <ResultRow testID="person-result" result={result} labelParts={[name, email]} onOpen={onOpen}>
      <ResultText variant="title" text={title} />
      {title !== email && <ResultText variant="preview" color="secondaryText" text={email} />}
    </ResultRow>
  );
}

export const MessageResultRow = memo(function MessageResultRow({ result, onOpen }) {
  const { t } = useTranslation('list');
  const styles = useStyles();
  const phrases = useContext(SearchPhrasesContext);
  const title = getConversationTitle(result);
  const timestamp = formatListTimestamp(result.date);
  const subject = shortenToMatch(result.headers.subject, phrases) || t('row.noSubject');
  const { kind, text } = choosePreview(result, phrases, `${title} ${subject}`);
  const prefix = result.isOutgoing && kind === 'body' ? `${t('row.youPrefix')} ` : '';
  return (
    <ResultRow
      testID="message-result"
      result={result}
      messageId={result.id}
      labelParts={[title, result.headers.subject, prefix + text, timestamp]}
      onOpen={onOpen}
    >
      <View style={styles.line}>
        <ResultText variant="title" text={title} style={styles.flexibleText} />
        {result.hasAttachments && kind !== 'filename' && (
          <Icon icon={Attachment01Icon} size={14} color="secondaryText" />
        )}
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {timestamp}
        </Text>
      </View>
      <ResultText variant="preview" text={subject} />
      {text !== '' && (
        <View style={styles.line}>
          {kind !== 'body' && <Icon icon={PREVIEW_ICONS[kind]} size={14} color="secondaryText" />}
          <Text variant="preview" color="secondaryText" numberOfLines={2} style={styles.flexibleText}>
            {prefix !== '' && (
              <Text variant="subtitle" color="accentText">
                {prefix}
              </Text>
            )}
            <Highlights text={text} />
          </Text>
        </View>
      )}
    </ResultRow>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    marginHorizontal: SPACING.sm,
    paddingVertical: 10,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
    borderRadius: RADII.xl,
  },
  openRow: { backgroundColor: colors.selected },
  stripe: { width: 4, height: 32, marginTop: SPACING.sm, marginRight: SPACING.sm, borderRadius: RADII.full },
  lines: { flex: 1, justifyContent: 'center', gap: 2, marginLeft: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  flexibleText: { flex: 1 },
}));
