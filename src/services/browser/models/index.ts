import { lazy } from 'react';
import type { ModelServices } from '../../models';
import { droppedFiles } from './droppedFiles';

export function createBrowserModelServices(): ModelServices {
  return { incomingFiles: droppedFiles, ModelCanvas: lazy(() => import('./ModelScene')) };
}
