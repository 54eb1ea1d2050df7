import type { Services } from '@/services';
import { addDocumentStandIns } from './documents/browser';
import { addOfficeStandIns } from './office/browser';
import { withCloudStandIns } from './cloud/browser';
import { withTeamStandIns } from './team/browser';
import { withHardwareStandIns } from './hardware/browser';

export function withStandIns(real: Services): Services {
  return [
    addDocumentStandIns,
    addOfficeStandIns,
    withCloudStandIns,
    withTeamStandIns,
    withHardwareStandIns,
  ].reduce((services, add) => add(services), real);
}
