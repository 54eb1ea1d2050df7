import type { Services } from '@/services';

export function withCloudStandIns(services: Services): Services {
  return services;
}
