import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

/** The props that keep a WebView from running scripts, storing data, or contacting a link's host for a preview. */
export const INERT_WEB_VIEW_PROPS = {
  javaScriptEnabled: false,
  domStorageEnabled: false,
  incognito: true,
  thirdPartyCookiesEnabled: false,
  allowFileAccess: false,
  allowsLinkPreview: false,
  dataDetectorTypes: ['none'],
  // The library passes any URL outside this list to the system, without calling a handler first.
  originWhitelist: ['*'],
};

const MAX_RESTART_COUNT = 3;
const NORMAL_DECELERATION_RATE = 0.998;

const isInitialDocument = ({ url }) => url === 'about:blank';

/** Displays the result of `buildHtmlDocument`, whose links all target a new window. It never navigates. */
export function HtmlView({ html, label, isPreview, onOpenLink }) {
  const source = useMemo(() => ({ html }), [html]);
  // The system ends a web content process when memory is low, which leaves its view blank.
  const [restartCount, setRestartCount] = useState(0);
  const restartView = () => setRestartCount(Math.min(restartCount + 1, MAX_RESTART_COUNT));
  return (
    <WebView
      key={restartCount}
      {...INERT_WEB_VIEW_PROPS}
      source={source}
      accessibilityLabel={label}
      onShouldStartLoadWithRequest={isInitialDocument}
      onOpenWindow={({ nativeEvent }) => onOpenLink?.(nativeEvent.targetUrl)}
      onContentProcessDidTerminate={restartView}
      onRenderProcessGone={restartView}
      scrollEnabled={!isPreview}
      showsVerticalScrollIndicator={!isPreview}
      showsHorizontalScrollIndicator={false}
      decelerationRate={NORMAL_DECELERATION_RATE}
      contentMode="mobile"
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: { backgroundColor: 'transparent' },
});
