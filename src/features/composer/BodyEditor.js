import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { EnrichedTextInput } from 'react-native-enriched-html';

import { formatEditorHtml } from '../../domain/composing/formatHtml';
import { convertLinesToText } from '../../domain/composing/lines';
import { parseEditorHtml } from '../../domain/composing/parseEditorHtml';
import { useColors } from '../../ui/theme';
import { SPACING, TYPOGRAPHY } from '../../ui/tokens';

const NO_MENTION_INDICATORS = [];
const WEB_FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

const getCharacters = (lines) => convertLinesToText(lines).replace(/\s/g, '');

/** On the web, the editor passes no accessibility property to its editable element. */
function labelWebEditor(container, label) {
  const attributes = { role: 'textbox', 'aria-label': label, 'aria-multiline': 'true' };
  const element = container?.querySelector('[contenteditable]');
  Object.entries(attributes).forEach(([name, value]) => element?.setAttribute(name, value));
}

/** The uncontrolled rich text input. Other props go to EnrichedTextInput. */
export function BodyEditor({ initialLines, minHeight, onChangeLines, ...editorProps }) {
  const { t } = useTranslation('composer');
  const colors = useColors();
  const containerRef = useRef(null);
  const isEditedRef = useRef(false);
  // The editor starts again from `defaultValue` when that or its placeholder changes.
  const [{ defaultValue, label }] = useState(() => ({
    defaultValue: getCharacters(initialLines) ? formatEditorHtml(initialLines) : undefined,
    label: t('fields.body'),
  }));
  const themeProps = useMemo(
    () => ({
      cursorColor: colors.accentText,
      placeholderTextColor: colors.secondaryText,
      style: {
        ...TYPOGRAPHY.body,
        fontFamily: Platform.select({ web: WEB_FONT }),
        color: colors.text,
        minHeight,
        paddingHorizontal: SPACING.lg,
      },
      htmlStyle: {
        a: { color: colors.accentText },
        blockquote: {
          color: colors.secondaryText,
          borderColor: colors.accentText,
          borderWidth: 3,
          gapWidth: 10,
        },
        code: { color: colors.text, backgroundColor: colors.surface },
        codeblock: { color: colors.text, backgroundColor: colors.surface },
        ol: { markerColor: colors.secondaryText, marginLeft: SPACING.lg, gapWidth: SPACING.sm },
        ul: { bulletColor: colors.secondaryText, bulletSize: 5, marginLeft: SPACING.sm, gapWidth: 11 },
      },
    }),
    [colors, minHeight],
  );

  function handleHtmlChange({ nativeEvent }) {
    if (Platform.OS === 'web') labelWebEditor(containerRef.current, label);
    const lines = parseEditorHtml(nativeEvent.value);
    // While it starts, the editor reports an empty document and then `defaultValue`. Neither is an edit.
    isEditedRef.current ||= !['', getCharacters(initialLines)].includes(getCharacters(lines));
    if (isEditedRef.current) onChangeLines(lines);
  }

  return (
    <View ref={containerRef}>
      <EnrichedTextInput
        accessibilityLabel={label}
        placeholder={label}
        defaultValue={defaultValue}
        scrollEnabled={false}
        mentionIndicators={NO_MENTION_INDICATORS}
        // The page would treat an unhandled tap as one outside the inputs, and hide the keyboard.
        onStartShouldSetResponder={() => true}
        onFocus={() => {
          isEditedRef.current = true;
        }}
        onChangeHtml={handleHtmlChange}
        {...themeProps}
        {...editorProps}
      />
    </View>
  );
}
