import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import { FIT_CONTENT_SCRIPT } from '../fitContentScript';
import { isOpenableLink, type HtmlViewProps } from '../htmlView';

const DOCUMENT_URL = 'about:blank';
const MIN_HEIGHT = 24;
const MAX_HEIGHT = 50_000;
const INJECTED_SCRIPT = `(${FIT_CONTENT_SCRIPT})(window, (height) =>
  window.ReactNativeWebView.postMessage(String(height))); true;`;

/** JavaScript stays on for the injected script; the document's CSP blocks every other one. */
export function ExpoHtmlView({ html, accessibilityLabel, onLinkPress }: HtmlViewProps) {
  const [height, setHeight] = useState(MIN_HEIGHT);
  const [resetCount, setResetCount] = useState(0);

  const resetView = () => setResetCount((count) => count + 1);

  function updateHeight({ nativeEvent }: WebViewMessageEvent) {
    const reportedHeight = Number(nativeEvent.data);
    if (!Number.isFinite(reportedHeight)) return;
    setHeight(Math.min(Math.max(reportedHeight, MIN_HEIGHT), MAX_HEIGHT));
  }

  function interceptNavigation({ url }: { url: string }) {
    if (isOpenableLink(url)) onLinkPress(url);
    return url === DOCUMENT_URL;
  }

  // Android allows a navigation when interceptNavigation takes more than 250 ms to answer.
  function revertNavigation({ url }: { url: string }) {
    if (isOpenableLink(url)) resetView();
  }

  return (
    <View style={{ height }}>
      <WebView
        key={resetCount}
        source={{ html }}
        accessibilityLabel={accessibilityLabel}
        style={styles.webView}
        // A URL outside this list is passed to Linking.openURL without any callback.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={interceptNavigation}
        onOpenWindow={({ nativeEvent }) => interceptNavigation({ url: nativeEvent.targetUrl })}
        onNavigationStateChange={revertNavigation}
        onContentProcessDidTerminate={resetView}
        onRenderProcessGone={resetView}
        injectedJavaScript={INJECTED_SCRIPT}
        onMessage={updateHeight}
        cacheEnabled={false}
        thirdPartyCookiesEnabled={false}
        allowsLinkPreview={false}
        dataDetectorTypes={['none']}
        scalesPageToFit={false}
        bounces={false}
        overScrollMode="never"
        automaticallyAdjustContentInsets={false}
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
