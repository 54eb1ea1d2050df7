import { browserTabs } from './tabs';
import type { Services } from '..';
import { systemDevice } from '../systemDevice';
import { systemLocale } from '../systemLocale';
import { browserFiles } from './files';
import { browserTextSharing } from './textSharing';
import { browserModelServices } from './models';
import { browserDocumentServices } from './documents';
import { browserOfficeServices } from './office';
import { browserCloudServices } from './cloud';
import { browserTeamServices } from './team';
import { browserHardwareServices } from './hardware';

export function browserServices(): Services {
  return {
    device: systemDevice(browserTabs()),
    locale: systemLocale(),
    files: browserFiles,
    textSharing: browserTextSharing,
    ...browserModelServices(),
    ...browserDocumentServices(),
    ...browserOfficeServices(),
    ...browserCloudServices(),
    ...browserTeamServices(),
    ...browserHardwareServices(),
  };
}
