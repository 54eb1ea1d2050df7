import type { TeamServices } from '../../team';

export function phoneTeamServices(): TeamServices {
  return {};
}
