import type { NotificationMessage } from '@/domain/notifications/notification';
import type { Services } from '@/services';
import type { Device } from '@/store/device';
import { generateRandomId } from '@/store/ids';
import type { MailboxQuery } from './mailbox';

const POLL_INTERVAL_MS = 1500;
const STORAGE_KEY = 'dev/pushToken';

async function loadPushToken(device: Device): Promise<string> {
  const storedValues = await device.storage.getMany([STORAGE_KEY]);
  const pushToken = storedValues[STORAGE_KEY] ?? `local-${generateRandomId(device)}`;
  await device.storage.setMany({ [STORAGE_KEY]: pushToken });
  return pushToken;
}

/** Receives what the dev functions entry sends. */
export function createLocalPush(device: Device, queryMailbox: MailboxQuery): Services['push'] {
  let pushToken = '';
  const receivedIds = new Set<string>();

  async function pollMessages(listener: (message: NotificationMessage) => void) {
    const entries = await queryMailbox('to', [pushToken]).catch(() => []);
    for (const { text } of entries) {
      const message: NotificationMessage = JSON.parse(text);
      if (!receivedIds.has(message.id)) {
        receivedIds.add(message.id);
        listener(message);
      }
    }
  }

  return {
    async register() {
      pushToken = await loadPushToken(device);
      return pushToken;
    },
    onReceive(listener) {
      const intervalId = setInterval(() => pollMessages(listener), POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
  };
}
