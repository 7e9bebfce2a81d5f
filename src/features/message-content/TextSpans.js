import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import LinkSquare02Icon from '@hugeicons/core-free-icons/LinkSquare02Icon';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText } from 'react-native';

import { useBubbleColors } from './bubbleColors';
import { useCopyText } from './useCopyText';
import { useOpenLink } from './useOpenLink';
import { joinSpanTexts } from '../../domain/content/blockLayout';
import { findHostMismatch, groupSpansByLink } from '../../domain/content/links';
import { MONOSPACE_STYLE } from '../../ui/monospace';
import { showMenu } from '../../ui/overlays/overlayStore';
import { useColors } from '../../ui/theme';
import { Highlights } from '../search/Highlights';

function renderSpan({ text, styles: styleNames }, index) {
  if (styleNames.length === 0) return <Highlights key={index} text={text} />;
  return (
    <NativeText key={index} style={styleNames.map((name) => styles[name])}>
      <Highlights text={text} />
    </NativeText>
  );
}

function Link({ href, spans }) {
  const { t } = useTranslation('content');
  const color = useColors()[useBubbleColors().accent];
  const openLink = useOpenLink();
  const copyText = useCopyText();
  const text = joinSpanTexts(spans);

  function handlePress(event) {
    event.preventDefault();
    openLink(href, text);
  }

  function openMenu(event) {
    event.preventDefault();
    event.stopPropagation();
    const items = [
      {
        label: t('link.open'),
        description: href,
        icon: LinkSquare02Icon,
        onPress: () => openLink(href, text),
      },
      { label: t('link.copy'), icon: Copy01Icon, onPress: () => copyText(href) },
    ];
    showMenu({ items, event });
  }

  return (
    <NativeText
      role="link"
      // On the web, `href` makes the link work by keyboard. A middle click follows it without the confirmation.
      href={findHostMismatch(href, text) ? 'about:blank' : href}
      onPress={handlePress}
      onLongPress={openMenu}
      onContextMenu={openMenu}
      style={[styles.underline, { color }]}
    >
      {spans.map(renderSpan)}
    </NativeText>
  );
}

/** Renders inside a Text. */
export function TextSpans({ spans }) {
  return groupSpansByLink(spans).map((group, index) =>
    group.href ? (
      <Link key={index} {...group} />
    ) : (
      <Fragment key={index}>{group.spans.map(renderSpan)}</Fragment>
    ),
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  underline: { textDecorationLine: 'underline' },
  strikethrough: { textDecorationLine: 'line-through' },
  code: { ...MONOSPACE_STYLE, fontSize: 13 },
});
