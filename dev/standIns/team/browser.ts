import type { Services } from '@/services';

export function withTeamStandIns(services: Services): Services {
  return services;
}
