import type { HardwareServices } from '../../hardware';

export function browserHardwareServices(): HardwareServices {
  return {};
}
