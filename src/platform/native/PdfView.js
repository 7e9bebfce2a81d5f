import { WebView } from 'react-native-webview';

import { getFile } from './fileDriver';
import { INERT_WEB_VIEW_PROPS } from './HtmlView';

/** Displays a file with the extension ".pdf" through the PDF renderer of iOS. Android's WebView has none. */
export function PdfView({ path }) {
  const { uri } = getFile(path);
  return (
    <WebView
      {...INERT_WEB_VIEW_PROPS}
      source={{ uri }}
      allowingReadAccessToURL={uri}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:')}
    />
  );
}
