import { soleWriter } from '@/store/device';
import type { Services } from '..';
import { systemDevice } from '../systemDevice';
import { systemLocale } from '../systemLocale';
import { phoneFiles } from './files';
import { phoneTextSharing } from './textSharing';
import { createPhoneModelServices } from './models';
import { createPhoneDocumentServices } from './documents';
import { createPhoneOfficeServices } from './office';
import { createPhoneCloudServices } from './cloud';
import { createPhoneTeamServices } from './team';
import { createPhoneHardwareServices } from './hardware';

export function phoneServices(): Services {
  return {
    device: systemDevice(soleWriter()),
    locale: systemLocale(),
    files: phoneFiles,
    textSharing: phoneTextSharing,
    ...createPhoneModelServices(),
    ...createPhoneDocumentServices(),
    ...createPhoneOfficeServices(),
    ...createPhoneCloudServices(),
    ...createPhoneTeamServices(),
    ...createPhoneHardwareServices(),
  };
}
