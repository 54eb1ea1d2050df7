import type { TeamServices } from '../../team';

export function createBrowserTeamServices(): TeamServices {
  return {};
}
