import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import type { ModelCanvasProps } from '../../models';
import { encodeChunks, type AppMessage, type PageMessage } from '../../viewerProtocol';
import viewerPage from './viewerPage.html';

/** react-three-fiber's native entry needs Expo, so the scene runs as an inline page. */
export function WebViewCanvas({ buffers, options, onError }: ModelCanvasProps) {
  const webView = useRef<WebView<object>>(null);
  /** Null until the page is ready. */
  const pendingChunks = useRef<Iterator<string, void> | null>(null);

  const sendMessage = useCallback((message: AppMessage) => {
    webView.current?.postMessage(JSON.stringify(message));
  }, []);

  useEffect(() => {
    if (pendingChunks.current) {
      sendMessage({ type: 'options', options });
    }
  }, [options, sendMessage]);

  function handleMessage(event: WebViewMessageEvent): void {
    const message = event.nativeEvent.data as PageMessage;
    if (message === 'error') {
      onError();
      return;
    }
    if (message === 'ready') {
      pendingChunks.current = encodeChunks(buffers);
      sendMessage({ type: 'options', options });
    }
    const nextChunk = pendingChunks.current?.next();
    if (nextChunk && !nextChunk.done) {
      sendMessage({ type: 'chunk', base64: nextChunk.value });
    }
  }

  return (
    <WebView<object>
      ref={webView}
      source={{ html: viewerPage }}
      originWhitelist={['*']}
      onMessage={handleMessage}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      scrollEnabled={false}
      overScrollMode="never"
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
