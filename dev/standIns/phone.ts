import type { Services } from '@/services';
import { addDocumentStandIns } from './documents/phone';
import { withCloudStandIns } from './cloud/phone';
import { withTeamStandIns } from './team/phone';
import { withHardwareStandIns } from './hardware/phone';

export function withStandIns(real: Services): Services {
  return [addDocumentStandIns, withCloudStandIns, withTeamStandIns, withHardwareStandIns].reduce(
    (services, add) => add(services),
    real,
  );
}
