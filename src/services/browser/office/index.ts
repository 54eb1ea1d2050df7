import type { OfficeServices } from '../../office';

export function browserOfficeServices(): OfficeServices {
  return {};
}
