import { soleWriter } from '@/store/device';
import type { Services } from '..';
import { systemDevice } from '../systemDevice';
import { systemLocale } from '../systemLocale';
import { phoneFiles } from './files';
import { phoneTextSharing } from './textSharing';
import { phoneModelServices } from './models';
import { phoneDocumentServices } from './documents';
import { phoneOfficeServices } from './office';
import { phoneCloudServices } from './cloud';
import { phoneTeamServices } from './team';
import { phoneHardwareServices } from './hardware';

export function phoneServices(): Services {
  return {
    device: systemDevice(soleWriter()),
    locale: systemLocale(),
    files: phoneFiles,
    textSharing: phoneTextSharing,
    ...phoneModelServices(),
    ...phoneDocumentServices(),
    ...phoneOfficeServices(),
    ...phoneCloudServices(),
    ...phoneTeamServices(),
    ...phoneHardwareServices(),
  };
}
