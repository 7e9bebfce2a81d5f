import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getEventFill } from './eventColors';
import { formatOccurrenceTime, formatTimeRange, getEventTitle } from '../../../i18n/eventTexts';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { MAX_CONTROL_FONT_SCALE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { CANCELLED_STYLE } from '../EventRow';

const GAP = 2;
const STRIPE_HEIGHT = 3;
const TEXT_INSET = STRIPE_HEIGHT + 2;
const LINE_HEIGHT = 13;
const MIN_WIDE_WIDTH = 72;
const MIN_TIME_WIDTH = 120;
const MIN_WRAPPING_WIDTH = 40;
const TEXT_PROPS = { variant: 'metadata', maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE };

function insetFrame({ width, height, ...position }) {
  return { ...position, width: width - GAP, height: height - GAP };
}

/** Turns the title of a block that is too narrow for a word, so that it runs down the block. */
function getVerticalTitleStyle({ width, height }) {
  const length = height - GAP - TEXT_INSET;
  return {
    position: 'absolute',
    width: length,
    maxWidth: length,
    left: (width - GAP - length) / 2,
    top: TEXT_INSET - STRIPE_HEIGHT + (length - LINE_HEIGHT) / 2,
    transform: [{ rotate: '90deg' }],
  };
}

/** An event of the week view. The props of `frame` are `left`, `top`, `width` and `height`. */
export const EventBlock = memo(function EventBlock({ occurrence, isBar, onPress, ...frame }) {
  const { event, color } = occurrence;
  const title = getEventTitle(event);
  const lineCount = Math.max(1, Math.floor((frame.height - GAP - TEXT_INSET) / LINE_HEIGHT));
  const isWide = frame.width >= MIN_WIDE_WIDTH;
  const hasTime = frame.width >= MIN_TIME_WIDTH && !isBar && lineCount > 1;
  const isVertical = !isBar && frame.width < Math.min(MIN_WRAPPING_WIDTH, frame.height);
  return (
    <Touchable
      aria-label={`${title}, ${formatOccurrenceTime(occurrence)}`}
      onPress={() => onPress(occurrence)}
      style={[
        styles.block,
        isBar && styles.bar,
        isWide && styles.wideBlock,
        insetFrame(frame),
        { backgroundColor: getEventFill(color), borderTopColor: color },
      ]}
    >
      <Text
        {...TEXT_PROPS}
        numberOfLines={isVertical ? 1 : lineCount - Number(hasTime)}
        ellipsizeMode={isWide ? 'tail' : 'clip'}
        style={[
          styles.title,
          !isWide && styles.narrowTitle,
          isVertical && getVerticalTitleStyle(frame),
          event.isCancelled && CANCELLED_STYLE,
        ]}
      >
        {title}
      </Text>
      {hasTime && (
        <Text {...TEXT_PROPS} numberOfLines={1}>
          {formatTimeRange(occurrence)}
        </Text>
      )}
    </Touchable>
  );
});

/** Stands for `count` events that do not fit. */
export function OverflowBlock({ count, onPress, ...frame }) {
  const { t } = useTranslation('calendar');
  const colors = useColors();
  return (
    <Touchable
      aria-label={t('more', { number: count })}
      onPress={onPress}
      style={[
        styles.block,
        styles.bar,
        styles.overflow,
        insetFrame(frame),
        { backgroundColor: colors.surface },
      ]}
    >
      <Text {...TEXT_PROPS} color="secondaryText" style={[styles.title, styles.narrowTitle]}>
        +{count}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    borderTopWidth: STRIPE_HEIGHT,
    paddingTop: TEXT_INSET - STRIPE_HEIGHT,
    paddingLeft: 3,
    borderRadius: 6,
    overflow: 'hidden',
  },
  wideBlock: { paddingLeft: 6, paddingRight: 4 },
  bar: { justifyContent: 'center', borderTopWidth: 0, paddingTop: 0 },
  overflow: { alignItems: 'center', paddingLeft: 0 },
  title: { lineHeight: LINE_HEIGHT, fontWeight: '600' },
  narrowTitle: { fontSize: 10, letterSpacing: -0.2 },
});
