import type { CloudServices } from '../../cloud';

export function createBrowserCloudServices(): CloudServices {
  return {};
}
