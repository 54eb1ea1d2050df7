import { readCloudConfig } from '@/api/config';
import { createCloud } from '@/api/createCloud';
import type { CloudServices } from '../../cloud';
import { browserNetwork } from './network';

export function createBrowserCloudServices(): CloudServices {
  const config = readCloudConfig();
  if (!config) {
    return { network: browserNetwork };
  }
  const cloud = createCloud(config.siteUrl, async () => {
    const { createBrowserApi } = await import('./firebase');
    return createBrowserApi(config);
  });
  return { network: browserNetwork, cloud };
}
