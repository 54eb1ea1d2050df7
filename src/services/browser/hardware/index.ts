import type { HardwareServices } from '../../hardware';

export function createBrowserHardwareServices(): HardwareServices {
  return {};
}
