import { useRef } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../DeviceServices';

// The library opens a URL outside this list in another app without calling shouldLoadUrl.
const ALL_ORIGINS = ['*'];

export function NativeWebView({
  url,
  shouldLoadUrl,
  onLoadProgress,
  onError,
}: WebViewProps) {
  // With its default type argument, the library's props resolve to `never`.
  const webViewRef = useRef<WebView<object>>(null);
  return (
    <WebView<object>
      ref={webViewRef}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      // The next account on this phone must not inherit the page's cookies.
      incognito
      // Otherwise Android loads a new window in a view that is never shown.
      setSupportMultipleWindows={false}
      // iOS also reports iframes. Android leaves `isTopFrame` undefined, despite its type.
      onShouldStartLoadWithRequest={request =>
        request.isTopFrame === false || shouldLoadUrl(request.url)
      }
      // Android skips the check above for a POST, and when JavaScript takes over 250 ms to respond.
      onLoadStart={({ nativeEvent }) => {
        if (!shouldLoadUrl(nativeEvent.url)) {
          webViewRef.current?.stopLoading();
        }
      }}
      onLoadProgress={({ nativeEvent }) => onLoadProgress(nativeEvent.progress)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
