import type { Services } from '@/services';
import { EMULATOR_HOST } from '../cloud/phone';
import { createLocalBilling } from './localBilling';
import { createLocalPush } from './localPush';
import { createMailboxQuery } from './mailbox';

export function withTeamStandIns(services: Services): Services {
  return {
    ...services,
    billing: createLocalBilling(services.device),
    push: createLocalPush(services.device, createMailboxQuery(EMULATOR_HOST, 0)),
    // A phone accepts only a relying party on an associated public domain.
    passkeys: undefined,
  };
}
