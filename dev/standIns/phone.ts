import type { Services } from '@/services';
import { addDocumentStandIns } from './documents/phone';
import { withCloudStandIns } from './cloud/phone';
import { withTeamStandIns } from './team/phone';

export function withStandIns(real: Services): Services {
  return [addDocumentStandIns, withCloudStandIns, withTeamStandIns].reduce(
    (services, add) => add(services),
    real,
  );
}
