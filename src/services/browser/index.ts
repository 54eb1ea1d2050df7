import { lazy } from 'react';
import type { Services } from '..';
import { systemDevice } from '../systemDevice';
import { systemLocale } from '../systemLocale';
import { createBrowserCloudServices } from './cloud';
import { browserFiles } from './files';
import { browserLogoPicker } from './logoPicker';
import { droppedFiles } from './models/droppedFiles';
import { browserPdf } from './pdf';
import { browserTabs } from './tabs';
import { createBrowserTeamServices } from './team';
import { browserTextSharing } from './textSharing';
import { browserTouchScrollGuard } from './touchScrollGuard';

export function browserServices(): Services {
  return {
    device: systemDevice(browserTabs()),
    locale: systemLocale(),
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
