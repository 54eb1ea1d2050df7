import { Platform } from 'react-native';
import { createCloud } from '@/api/createCloud';
import type { Services } from '@/services';
import { getPort, HOST } from '../run/ports';
import { fileMediaStore } from './documents/phone';
import { createLocalBilling } from './team/localBilling';
import { createLocalPush } from './team/localPush';
import { createMailboxQuery } from './team/mailbox';

// An Android emulator reaches the development machine's loopback at 10.0.2.2.
const EMULATOR_HOST = Platform.OS === 'android' ? '10.0.2.2' : HOST;
const PORT_OFFSET = 0;

async function loadEmulatorApi() {
  const { createPhoneClient } = await import('@/services/phone/cloud/firebase');
  const { createEmulatorApi } = await import('./cloud/emulatorApi');
  return createEmulatorApi(createPhoneClient, EMULATOR_HOST, PORT_OFFSET);
}

export function addStandIns(services: Services): Services {
  return {
    ...services,
    cloud: createCloud(`http://${EMULATOR_HOST}:${getPort('app', PORT_OFFSET)}`, loadEmulatorApi),
    billing: createLocalBilling(services.device),
    push: createLocalPush(services.device, createMailboxQuery(EMULATOR_HOST, PORT_OFFSET)),
    // A phone accepts only a relying party on an associated public domain.
    passkeys: undefined,
    mediaStore: fileMediaStore,
  };
}
