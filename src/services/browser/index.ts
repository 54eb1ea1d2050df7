import { browserTabs } from './tabs';
import type { Services } from '..';
import { systemDevice } from '../systemDevice';
import { systemLocale } from '../systemLocale';
import { browserFiles } from './files';
import { browserTextSharing } from './textSharing';
import { browserTouchScrollGuard } from './touchScrollGuard';
import { createBrowserModelServices } from './models';
import { createBrowserDocumentServices } from './documents';
import { createBrowserOfficeServices } from './office';
import { createBrowserCloudServices } from './cloud';
import { createBrowserTeamServices } from './team';

export function browserServices(): Services {
  return {
    device: systemDevice(browserTabs()),
    locale: systemLocale(),
    files: browserFiles,
    textSharing: browserTextSharing,
    touchScrollGuard: browserTouchScrollGuard,
    ...createBrowserModelServices(),
    ...createBrowserDocumentServices(),
    ...createBrowserOfficeServices(),
    ...createBrowserCloudServices(),
    ...createBrowserTeamServices(),
  };
}
