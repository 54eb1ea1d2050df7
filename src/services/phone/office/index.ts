import type { OfficeServices } from '../../office';

export function createPhoneOfficeServices(): OfficeServices {
  return {};
}
