import { lazy } from 'react';
import type { Services } from '..';
import { createSystemDevice } from '../systemDevice';
import { getSystemLocale } from '../systemLocale';
import { createBrowserCloudServices } from './cloud';
import { browserFiles } from './files';
import { browserLogoPicker } from './logoPicker';
import { droppedFiles } from './models/droppedFiles';
import { browserPdf } from './pdf';
import { createTabWriters } from './tabs';
import { createBrowserTeamServices } from './team';
import { browserTextSharing } from './textSharing';
import { browserTouchScrollGuard } from './touchScrollGuard';

export function createBrowserServices(): Services {
  return {
    device: createSystemDevice(createTabWriters()),
    locale: getSystemLocale(),
    files: browserFiles,
    textSharing: browserTextSharing,
    touchScrollGuard: browserTouchScrollGuard,
    incomingFiles: droppedFiles,
    ModelCanvas: lazy(() => import('./models/ModelScene')),
    pdf: browserPdf,
    logoPicker: browserLogoPicker,
    ...createBrowserCloudServices(),
    ...createBrowserTeamServices(),
  };
}
