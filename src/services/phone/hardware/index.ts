import type { HardwareServices } from '../../hardware';

export function phoneHardwareServices(): HardwareServices {
  return {};
}
