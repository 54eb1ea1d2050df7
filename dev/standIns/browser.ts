import { createCloud } from '@/api/createCloud';
import type { Services } from '@/services';
import type { GoogleSignIn } from '@/services/team';
import { HOST } from '../run/ports';
import { cacheMediaStore } from './documents/browser';
import { biometricsStandIn } from './hardware/biometrics';
import { cameraStandIn } from './hardware/camera';
import { quickActionsStandIn, widgetsStandIn } from './hardware/homeScreen';
import { nfcStandIn } from './hardware/nfc';
import { sampleAddressBook } from './office/addressBook';
import { createLocalBilling } from './team/localBilling';
import { createLocalPush } from './team/localPush';
import { createMailboxQuery } from './team/mailbox';

const PORT_OFFSET = Number(import.meta.env.PORT_OFFSET ?? 0);

export const queryMailbox = createMailboxQuery(HOST, PORT_OFFSET);

/** The Auth emulator accepts the claims of an ID token as plain JSON. */
const localGoogleSignIn: GoogleSignIn = {
  flow: 'idToken',
  requestIdToken: async () =>
    JSON.stringify({ sub: 'local', email: 'google@example.com', email_verified: true }),
};

async function loadEmulatorApi() {
  const [{ createBrowserClient }, { createEmulatorApi }] = await Promise.all([
    import('@/services/browser/cloud/firebase'),
    import('./cloud/emulatorApi'),
  ]);
  return createEmulatorApi(createBrowserClient, HOST, PORT_OFFSET);
}

export function addStandIns(services: Services): Services {
  return {
    ...services,
    cloud: createCloud(window.location.origin, loadEmulatorApi),
    billing: createLocalBilling(services.device),
    push: createLocalPush(services.device, queryMailbox),
    googleSignIn: localGoogleSignIn,
    passkeys: window.location.hostname === 'localhost' ? services.passkeys : undefined,
    mediaStore: cacheMediaStore,
    addressBook: sampleAddressBook,
    biometrics: biometricsStandIn,
    camera: cameraStandIn,
    nfc: nfcStandIn,
    widgets: widgetsStandIn,
    quickActions: quickActionsStandIn,
  };
}
