import type { Firestore } from 'firebase-admin/firestore';
import type { NotificationKind } from '@/domain/notifications/notification';
import { getUserRef } from '../firestore/paths';
import { computeSha256 } from '../sha256';

interface PushDevice {
  pushToken: string;
  mutedKinds: NotificationKind[];
}

function queryDevicesByToken(firestore: Firestore, pushToken: string) {
  return firestore.collectionGroup('devices').where('pushToken', '==', pushToken).get();
}

/** Moves `pushToken` to `userId`, so a previous account on the same device stops receiving. */
export async function registerDevice(firestore: Firestore, userId: string, device: PushDevice) {
  const deviceRef = getUserRef(firestore, userId)
    .collection('devices')
    .doc(computeSha256(device.pushToken));
  const previousDevices = await queryDevicesByToken(firestore, device.pushToken);
  const batch = firestore.batch();
  previousDevices.forEach(snapshot => batch.delete(snapshot.ref));
  batch.set(deviceRef, device);
  await batch.commit();
}

export async function unregisterDevice(firestore: Firestore, pushToken: string) {
  const { docs } = await queryDevicesByToken(firestore, pushToken);
  await Promise.all(docs.map(snapshot => snapshot.ref.delete()));
}

export async function readDevices(firestore: Firestore, userId: string): Promise<PushDevice[]> {
  const { docs } = await getUserRef(firestore, userId).collection('devices').get();
  // The security rules let a client omit either field.
  return docs
    .filter(snapshot => Boolean(snapshot.get('pushToken')))
    .map(snapshot => ({
      pushToken: snapshot.get('pushToken'),
      mutedKinds: snapshot.get('mutedKinds') ?? [],
    }));
}
