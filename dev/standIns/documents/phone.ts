import type { Services } from '@/services';

export function withDocumentsStandIns(services: Services): Services {
  return services;
}
