import Attachment01Icon from '@hugeicons/core-free-icons/Attachment01Icon';
import LeftToRightListBulletIcon from '@hugeicons/core-free-icons/LeftToRightListBulletIcon';
import LeftToRightListNumberIcon from '@hugeicons/core-free-icons/LeftToRightListNumberIcon';
import Link04Icon from '@hugeicons/core-free-icons/Link04Icon';
import QuoteDownIcon from '@hugeicons/core-free-icons/QuoteDownIcon';
import TextBoldIcon from '@hugeicons/core-free-icons/TextBoldIcon';
import TextItalicIcon from '@hugeicons/core-free-icons/TextItalicIcon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { LinkInput } from './LinkInput';
import { EdgeFade } from '../../ui/EdgeFade';
import { FloatingSurface } from '../../ui/FloatingSurface';
import { HeaderButton } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { useBottomInset } from '../../ui/layout';
import { SIZES, SPACING } from '../../ui/tokens';

/** The keys are those of the editor's state event. */
const FORMATS = {
  bold: { icon: TextBoldIcon, command: 'toggleBold' },
  italic: { icon: TextItalicIcon, command: 'toggleItalic' },
  unorderedList: { icon: LeftToRightListBulletIcon, command: 'toggleUnorderedList' },
  orderedList: { icon: LeftToRightListNumberIcon, command: 'toggleOrderedList' },
  blockQuote: { icon: QuoteDownIcon, command: 'toggleBlockQuote' },
  link: { icon: Link04Icon },
};

/** Floats above the keyboard. `formatting` is the result of `useEditorFormatting`. */
export function ComposerToolbar({ formatting, onAttach }) {
  const { t } = useTranslation('composer');
  const bottomInset = useBottomInset();
  const [linkSelection, setLinkSelection] = useState(null);
  const { formatStates } = formatting;

  function toggleFormat(name) {
    if (name !== 'link') formatting.runCommand(FORMATS[name].command);
    else if (formatStates.link?.isActive) formatting.removeLink();
    else setLinkSelection(formatting.getSelection());
  }

  function finishLink(url) {
    if (url) formatting.insertLink(linkSelection, url);
    setLinkSelection(null);
    formatting.runCommand('focus');
  }

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.container, { paddingBottom: bottomInset + SPACING.md }]}
    >
      <EdgeFade edge="bottom" />
      <View style={styles.column}>
        {linkSelection ? (
          <LinkInput onSubmit={finishLink} onCancel={() => finishLink(null)} />
        ) : (
          <View style={styles.row}>
            <HeaderButton
              icon={Attachment01Icon}
              label={t('attachments.attach')}
              onPress={() => onAttach()}
            />
            <FloatingSurface role="toolbar" aria-label={t('formatting.label')} style={styles.toolbar}>
              <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="always"
                contentContainerStyle={styles.buttons}
              >
                {Object.entries(FORMATS).map(([name, { icon }]) => {
                  const { isActive = false, isBlocking = false } = formatStates[name] ?? {};
                  return (
                    <IconButton
                      key={name}
                      role="switch"
                      aria-checked={isActive}
                      label={t(`formatting.${name}`)}
                      icon={icon}
                      iconSize={20}
                      size={SIZES.touchTarget}
                      color={isActive ? 'onAccent' : 'text'}
                      fill={isActive ? 'accentFill' : undefined}
                      disabled={isBlocking}
                      onPress={() => toggleFormat(name)}
                    />
                  );
                })}
              </ScrollView>
            </FloatingSurface>
          </View>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  column: {
    width: '100%',
    maxWidth: SIZES.pageWidth,
    paddingHorizontal: SIZES.gutter,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none' },
  toolbar: { flex: 1, maxWidth: 360 },
  buttons: { flexGrow: 1, justifyContent: 'space-between', padding: 2 },
});
