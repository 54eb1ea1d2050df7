import type { Services } from '@/services';

export function withOfficeStandIns(services: Services): Services {
  return services;
}
