import ArrowExpand01Icon from '@hugeicons/core-free-icons/ArrowExpand01Icon';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';

import { convertLinesToText, convertTextToLines, hasFormatting } from '../../domain/composing/lines';
import { FloatingSurface } from '../../ui/FloatingSurface';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { TextInput } from '../../ui/TextInput';
import { MAX_CONTROL_FONT_SCALE, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const MAX_LINE_COUNT = 5;
const { lineHeight } = TYPOGRAPHY.body;
const VERTICAL_PADDING = (SIZES.control - lineHeight) / 2;

/** A plain input. Formatted text is only previewed, because editing it here would drop the formatting. */
export function ReplyInput({ ref, lines, onChangeLines, onExpand, onSend }) {
  const { t } = useTranslation('composer');
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CONTROL_FONT_SCALE);
  const text = convertLinesToText(lines);

  function sendOnShortcut(event) {
    const { key, ctrlKey, metaKey } = event.nativeEvent;
    if (key !== 'Enter' || !(ctrlKey || metaKey)) return;
    event.preventDefault();
    onSend();
  }

  return (
    <FloatingSurface style={styles.surface}>
      {hasFormatting(lines) ? (
        <Touchable
          aria-label={`${t('reply.editFormatted')}: ${text}`}
          onPress={onExpand}
          style={styles.content}
        >
          <Text numberOfLines={MAX_LINE_COUNT}>{text}</Text>
        </Touchable>
      ) : (
        <TextInput
          ref={ref}
          multiline
          rows={Platform.select({ web: 1 })}
          aria-label={t('fields.body')}
          placeholder={t('fields.body')}
          value={text}
          onChangeText={(newText) => onChangeLines(convertTextToLines(newText))}
          onKeyPress={sendOnShortcut}
          style={[
            styles.content,
            styles.input,
            { maxHeight: MAX_LINE_COUNT * lineHeight * fontScale + 2 * VERTICAL_PADDING },
          ]}
        />
      )}
      <IconButton
        icon={ArrowExpand01Icon}
        iconSize={18}
        color="secondaryText"
        label={t('reply.expand')}
        onPress={onExpand}
      />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, alignItems: 'flex-end', borderRadius: RADII.xl },
  content: {
    flex: 1,
    minHeight: SIZES.control,
    paddingLeft: SPACING.lg,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
  },
  // A native input grows with its text by itself.
  input: { lineHeight, ...Platform.select({ web: { fieldSizing: 'content' } }) },
});
