import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import Attachment01Icon from '@hugeicons/core-free-icons/Attachment01Icon';
import NotificationOff01Icon from '@hugeicons/core-free-icons/NotificationOff01Icon';
import PinIcon from '@hugeicons/core-free-icons/PinIcon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRowPreview } from './rowTexts';
import { formatListTimestamp } from '../../i18n/formats';
import { getConversationTitle } from '../../i18n/names';
import { ConversationAvatar } from '../../ui/ConversationAvatar';
import { CountBadge } from '../../ui/CountBadge';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../ui/tokens';

export const MIN_ROW_HEIGHT = 68;
const AVATAR_SIZE = 48;
const STATUS_ICON_SIZE = 16;

/** The content of a list row, without its gestures. `row` is a result of `listConversationRows`. */
export function ConversationSummary({ row, isChecked }) {
  const { t } = useTranslation('list');
  const styles = useStyles();
  const isUnread = row.unreadCount > 0;
  const { prefix, prefixColor, text } = getRowPreview(row, t);
  return (
    <View style={styles.summary}>
      <View testID="identity-stripe" style={[styles.stripe, { backgroundColor: row.color }]} />
      {isChecked ? (
        <View style={styles.checkMark}>
          <Icon icon={Tick02Icon} size={24} color="onAccent" strokeWidth={2} />
        </View>
      ) : (
        <ConversationAvatar conversation={row} size={AVATAR_SIZE} />
      )}
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={styles.title}>
            <Text variant="title" numberOfLines={1} testID="conversation-title" style={styles.name}>
              {getConversationTitle(row)}
            </Text>
            {row.isMuted && <Icon icon={NotificationOff01Icon} size={14} color="secondaryText" />}
          </View>
          <Text
            variant="caption"
            color={isUnread && !row.isMuted ? 'accentText' : 'secondaryText'}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {formatListTimestamp(row.date)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="preview"
            color={isUnread ? 'text' : 'secondaryText'}
            numberOfLines={1}
            style={styles.preview}
          >
            {prefix !== null && <Text variant="subtitle" color={prefixColor}>{`${prefix} `}</Text>}
            {text}
          </Text>
          {row.hasFailedSend && <Icon icon={AlertCircleIcon} size={STATUS_ICON_SIZE} color="dangerText" />}
          {row.hasAttachments && (
            <Icon icon={Attachment01Icon} size={STATUS_ICON_SIZE} color="secondaryText" />
          )}
          {row.isPinned && <Icon icon={PinIcon} size={STATUS_ICON_SIZE} color="secondaryText" />}
          <CountBadge count={row.unreadCount} isMuted={row.isMuted} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_ROW_HEIGHT,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  stripe: { width: 4, height: 32, marginRight: SPACING.sm, borderRadius: RADII.full },
  checkMark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.accentFill,
  },
  lines: { flex: 1, gap: 2, marginLeft: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 20 },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  preview: { flex: 1 },
}));
