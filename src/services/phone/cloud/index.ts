import { readCloudConfig } from '@/api/config';
import { createCloud } from '@/api/createCloud';
import type { CloudServices } from '../../cloud';
import { phoneNetwork } from './network';

export function createPhoneCloudServices(): CloudServices {
  const config = readCloudConfig();
  if (!config) {
    return { network: phoneNetwork };
  }
  const cloud = createCloud(config.siteUrl, async () => {
    const { createPhoneApi } = await import('./firebase');
    return createPhoneApi(config);
  });
  return { network: phoneNetwork, cloud };
}
