import type { Services } from '@/services';
import type { GoogleSignIn } from '@/services/team';
import { HOST } from '../../run/ports';
import { BROWSER_PORT_OFFSET } from '../cloud/browser';
import { createLocalBilling } from './localBilling';
import { createLocalPush } from './localPush';
import { createMailboxQuery } from './mailbox';

export const queryMailbox = createMailboxQuery(HOST, BROWSER_PORT_OFFSET);

/** The Auth emulator accepts the claims of an ID token as plain JSON. */
const localGoogleSignIn: GoogleSignIn = {
  flow: 'idToken',
  requestIdToken: async () =>
    JSON.stringify({ sub: 'local', email: 'google@example.com', email_verified: true }),
};

export function withTeamStandIns(services: Services): Services {
  return {
    ...services,
    billing: createLocalBilling(services.device),
    push: createLocalPush(services.device, queryMailbox),
    googleSignIn: localGoogleSignIn,
    passkeys: window.location.hostname === 'localhost' ? services.passkeys : undefined,
  };
}
