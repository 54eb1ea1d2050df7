import { Platform } from 'react-native';
import { createCloud } from '@/api/createCloud';
import type { Services } from '@/services';
import { getPort, HOST } from '../../run/ports';

// An Android emulator reaches the development machine's loopback at 10.0.2.2.
export const EMULATOR_HOST = Platform.OS === 'android' ? '10.0.2.2' : HOST;

async function loadEmulatorApi() {
  const { createPhoneClient } = await import('@/services/phone/cloud/firebase');
  const { createEmulatorApi } = await import('./emulatorApi');
  return createEmulatorApi(createPhoneClient, EMULATOR_HOST, 0);
}

export function withCloudStandIns(services: Services): Services {
  const siteUrl = `http://${EMULATOR_HOST}:${getPort('app', 0)}`;
  return { ...services, cloud: createCloud(siteUrl, loadEmulatorApi) };
}
