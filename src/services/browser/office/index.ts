import type { OfficeServices } from '../../office';

export function createBrowserOfficeServices(): OfficeServices {
  return {};
}
