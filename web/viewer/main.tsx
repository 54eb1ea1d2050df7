// The script of the phone's viewer page. scripts/viewerTransformer.js bundles and inlines it.
import { createRoot } from 'react-dom/client';
import ModelScene from '@/services/browser/models/ModelScene';
import type { SceneOptions } from '@/services/models';
import { decodeChunk, type AppMessage, type PageMessage } from '@/services/viewerProtocol';

declare const ReactNativeWebView: { postMessage(message: PageMessage): void };

function sendError(): void {
  ReactNativeWebView.postMessage('error');
}

const root = createRoot(document.getElementById('viewer') as HTMLElement, {
  onUncaughtError: sendError,
});
let buffers: Float32Array[] = [];
let options: SceneOptions | null = null;

function handleMessage(event: MessageEvent<string>): void {
  const message: AppMessage = JSON.parse(event.data);
  if (message.type === 'options') {
    options = message.options;
  } else {
    buffers = [...buffers, decodeChunk(message.base64)];
    ReactNativeWebView.postMessage('chunkReceived');
  }
  if (options) {
    root.render(<ModelScene buffers={buffers} options={options} onError={sendError} />);
  }
}

// iOS dispatches messages on the window and Android on the document. Capturing receives both.
window.addEventListener('message', handleMessage, { capture: true });
ReactNativeWebView.postMessage('ready');
