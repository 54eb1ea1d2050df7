import { createCloud } from '@/api/createCloud';
import type { Services } from '@/services';
import { HOST } from '../../run/ports';

export const BROWSER_PORT_OFFSET = Number(import.meta.env.PORT_OFFSET ?? 0);

async function loadEmulatorApi() {
  const [{ createBrowserClient }, { createEmulatorApi }] = await Promise.all([
    import('@/services/browser/cloud/firebase'),
    import('./emulatorApi'),
  ]);
  return createEmulatorApi(createBrowserClient, HOST, BROWSER_PORT_OFFSET);
}

export function withCloudStandIns(services: Services): Services {
  return { ...services, cloud: createCloud(window.location.origin, loadEmulatorApi) };
}
