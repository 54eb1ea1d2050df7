import type { OfficeServices } from '../../office';

export function phoneOfficeServices(): OfficeServices {
  return {};
}
