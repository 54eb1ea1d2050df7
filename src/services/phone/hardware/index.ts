import type { HardwareServices } from '../../hardware';
import { phoneBiometrics } from './biometrics';

export function createPhoneHardwareServices(): HardwareServices {
  return { biometrics: phoneBiometrics };
}
