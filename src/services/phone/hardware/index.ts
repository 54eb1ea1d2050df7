import { Platform } from 'react-native';
import type { HardwareServices } from '../../hardware';
import { phoneBiometrics } from './biometrics';
import { phoneCamera } from './camera';
import { phoneNfc } from './nfc';
import { phoneQuickActions } from './quickActions';
import { androidWidgets } from './widgets';

export function createPhoneHardwareServices(): HardwareServices {
  return {
    biometrics: phoneBiometrics,
    camera: phoneCamera,
    nfc: phoneNfc,
    quickActions: phoneQuickActions,
    widgets: Platform.OS === 'android' ? androidWidgets : undefined,
  };
}
