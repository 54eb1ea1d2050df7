import type { CloudServices } from '../../cloud';

export function phoneCloudServices(): CloudServices {
  return {};
}
