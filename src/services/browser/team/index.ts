import type { TeamServices } from '../../team';

export function browserTeamServices(): TeamServices {
  return {};
}
