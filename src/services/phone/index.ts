import { Platform } from 'react-native';
import { createSingleWriter } from '@/store/device';
import type { Services } from '..';
import { createSystemDevice } from '../systemDevice';
import { getSystemLocale } from '../systemLocale';
import { phoneAddressBook } from './addressBook';
import { createPhoneCloudServices } from './cloud';
import { phoneFiles } from './files';
import { phoneBiometrics } from './hardware/biometrics';
import { phoneCamera } from './hardware/camera';
import { phoneNfc } from './hardware/nfc';
import { phoneQuickActions } from './hardware/quickActions';
import { androidWidgets } from './hardware/widgets';
import { phoneLogoPicker } from './logoPicker';
import { sharedFiles } from './models/sharedFiles';
import { WebViewCanvas } from './models/WebViewCanvas';
import { phonePdf } from './pdf';
import { createPhoneTeamServices } from './team';
import { phoneTextSharing } from './textSharing';

export function phoneServices(): Services {
  return {
    device: createSystemDevice(createSingleWriter()),
    locale: getSystemLocale(),
    files: phoneFiles,
    textSharing: phoneTextSharing,
    incomingFiles: sharedFiles,
    ModelCanvas: WebViewCanvas,
    pdf: phonePdf,
    addressBook: phoneAddressBook,
    logoPicker: phoneLogoPicker,
    biometrics: phoneBiometrics,
    camera: phoneCamera,
    nfc: phoneNfc,
    quickActions: phoneQuickActions,
    widgets: Platform.OS === 'android' ? androidWidgets : undefined,
    ...createPhoneCloudServices(),
    ...createPhoneTeamServices(),
  };
}
