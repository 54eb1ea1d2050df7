import type { CloudServices } from '../../cloud';

export function createPhoneCloudServices(): CloudServices {
  return {};
}
