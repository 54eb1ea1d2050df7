import type { Services } from '@/services';

export function withHardwareStandIns(services: Services): Services {
  return services;
}
