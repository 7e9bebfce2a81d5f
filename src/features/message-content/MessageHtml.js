import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useInlineDataUris } from './inlineImages';
import { useOpenLink } from './useOpenLink';
import { buildHtmlDocument } from '../../domain/content/htmlDocument';
import { findLinkText } from '../../domain/content/links';
import { useColors, useColorSchemeName } from '../../ui/theme';
import { useRuntime } from '../runtime/RuntimeContext';

/** Fills its parent with the markup of designed mail. Give each message's instance its own `key`. */
export function MessageHtml({ message, body, areImagesAllowed, isPreview }) {
  const { t } = useTranslation('content');
  const { HtmlView } = useRuntime().services;
  const openLink = useOpenLink();
  const { background } = useColors();
  const darkBackground = useColorSchemeName() === 'dark' ? background : undefined;
  const partUris = useInlineDataUris(message.id, body);
  const html = useMemo(
    () => buildHtmlDocument(body, { areImagesAllowed, partUris, darkBackground, isPreview }),
    [body, areImagesAllowed, partUris, darkBackground, isPreview],
  );
  return (
    <HtmlView
      html={html}
      label={t(isPreview ? 'messagePreview' : 'fullMessage')}
      isPreview={isPreview}
      onOpenLink={(href) => openLink(href, findLinkText(body.html, href))}
    />
  );
}
