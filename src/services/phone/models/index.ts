import type { ModelServices } from '../../models';
import { sharedFiles } from './sharedFiles';
import { WebViewCanvas } from './WebViewCanvas';

export function createPhoneModelServices(): ModelServices {
  return { incomingFiles: sharedFiles, ModelCanvas: WebViewCanvas };
}
