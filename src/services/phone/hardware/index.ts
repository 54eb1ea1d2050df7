import type { HardwareServices } from '../../hardware';

export function createPhoneHardwareServices(): HardwareServices {
  return {};
}
