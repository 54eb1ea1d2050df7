import type { TeamServices } from '../../team';

export function createPhoneTeamServices(): TeamServices {
  return {};
}
