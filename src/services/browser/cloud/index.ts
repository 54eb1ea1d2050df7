import type { CloudServices } from '../../cloud';

export function browserCloudServices(): CloudServices {
  return {};
}
