import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { canSync } from '@/domain/access/plans';
import type { Member } from '@/domain/access/reading';
import {
  canReceiveNotification,
  type WorkshopNotification,
} from '@/domain/notifications/notification';
import { readEffectiveAccess, getEffectivePlan } from '@/domain/sync/authorization';
import type { WorkshopReader } from '@/domain/sync/database';
import { readCurrentMembers } from '@/domain/team/members';
import { formatNotification } from '@/i18n/notificationText';
import type { FirestoreWorkshop } from '../firestore/firestoreWorkshop';
import { i18n } from '../i18n';
import type { Server } from '../services';
import { computeSha256 } from '../sha256';
import { readDevices } from './devices';

/** Longer than any trigger or task is retried. */
const DELIVERY_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** Lists the active members whom the workshop's plan allows to sync. */
async function readSyncingMembers(reader: WorkshopReader, now: number): Promise<Member[]> {
  const [info, rows] = await Promise.all([reader.info(), readCurrentMembers(reader)]);
  if (!info) {
    return [];
  }
  const plan = getEffectivePlan(info, now);
  const members = await Promise.all(
    rows
      .filter(row => row.status === 'active')
      .map(async row => ({
        userId: row.id,
        access: await readEffectiveAccess(reader, row.roleId),
      })),
  );
  return members.filter(({ access }) => canSync(plan, access));
}

/**
 * Delivery is at least once: recording it first would lose the message in a crash. A duplicate has
 * the same message id, so it replaces the original on the device.
 */
async function sendUnlessDelivered(
  deliveryRef: DocumentReference,
  sendMessage: () => Promise<void>,
  now: number,
): Promise<void> {
  if ((await deliveryRef.get()).exists) {
    return;
  }
  await sendMessage();
  await deliveryRef.set({ expiresAt: Timestamp.fromMillis(now + DELIVERY_RETENTION_MS) });
}

/** Sends each notification to every device of every member who holds its section. */
export async function deliverNotifications(
  { firestore, services: { push } }: Server,
  workshop: FirestoreWorkshop,
  notifications: readonly WorkshopNotification[],
  now: number,
): Promise<void> {
  if (!push || notifications.length === 0) {
    return;
  }
  const t = i18n.getFixedT(null, 'notifications');
  const members = await workshop.read(reader => readSyncingMembers(reader, now));
  const recipients = await Promise.all(
    members.map(async member => ({
      ...member,
      devices: await readDevices(firestore, member.userId),
    })),
  );
  const deliveries = notifications.flatMap(notification => {
    const { id, kind, authorId } = notification;
    const message = formatNotification(t, notification, workshop.ref.id);
    return recipients
      .filter(({ userId, access }) => userId !== authorId && canReceiveNotification(access, kind))
      .flatMap(({ devices }) => devices.filter(device => !device.mutedKinds.includes(kind)))
      .map(({ pushToken }) => {
        const deliveryId = computeSha256(`${id} ${pushToken}`);
        const deliveryRef = workshop.ref.collection('notificationDeliveries').doc(deliveryId);
        return sendUnlessDelivered(deliveryRef, () => push.send(pushToken, message), now);
      });
  });
  // Every delivery must settle before a failure ends the invocation.
  await Promise.allSettled(deliveries);
  await Promise.all(deliveries);
}
