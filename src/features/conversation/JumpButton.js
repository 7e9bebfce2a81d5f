import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { countMessagesAfter } from '../../database/feed';
import { CountBadge } from '../../ui/CountBadge';
import { FloatingSurface } from '../../ui/FloatingSurface';
import { IconButton } from '../../ui/IconButton';
import { useBottomInset } from '../../ui/layout';
import { createThemedStyles } from '../../ui/theme';
import { ANIMATION_DURATION_MS, SIZES, SPACING } from '../../ui/tokens';
import { useDatabaseQuery } from '../runtime/queries';

const ENTERING_ANIMATION = FadeIn.duration(ANIMATION_DURATION_MS);

/** Leads to the end of the feed, and counts the messages that have arrived since it appeared. */
export function JumpButton({ feed: { filter, latestMessage }, bottom, onPress }) {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const safeAreaInset = useBottomInset();
  const [cursor] = useState({ date: latestMessage.date, id: latestMessage.id });
  const { data: count } = useDatabaseQuery(['arrivalCount', filter, cursor], (connection) =>
    countMessagesAfter(connection, filter, cursor),
  );
  return (
    <KeyboardStickyView offset={{ opened: safeAreaInset }} style={[styles.container, { bottom }]}>
      <Animated.View entering={ENTERING_ANIMATION}>
        <FloatingSurface style={styles.surface}>
          <IconButton
            icon={ArrowDown01Icon}
            label={count ? t('jumpToNew', { count }) : t('jumpToLatest')}
            size={SIZES.control - 2}
            onPress={() => onPress()}
          />
        </FloatingSurface>
        <CountBadge count={count} style={styles.badge} />
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', right: SIZES.gutter, marginBottom: SPACING.xs },
  surface: { borderWidth: 1, borderColor: colors.border },
  badge: { position: 'absolute', top: -10, alignSelf: 'center', pointerEvents: 'none' },
}));
