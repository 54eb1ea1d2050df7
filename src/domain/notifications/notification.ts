import { z } from 'zod';
import { hasAnySection, type Access, type Section } from '../access/sections';
import { getPlannedEndTime } from '../orders/printJobs';
import { id } from '../records/field';
import type { Row } from '../records/kinds';
import type { Records } from '../records/records';

export const NOTIFICATION_KINDS = ['newOrder', 'lowStock', 'printFinished'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

const RECIPIENT_SECTIONS: Record<NotificationKind, readonly Section[]> = {
  newOrder: ['orders'],
  lowStock: ['stock'],
  printFinished: ['orders', 'printers'],
};

export const notificationTargetSchema = z.object({
  /** Absent for a workshop that does not sync. */
  workshopId: id.optional(),
  orderId: id.optional(),
  itemId: id.optional(),
  machineId: id.optional(),
});

/** The records that a tap can open. */
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** Holds only names and order numbers, never money or quantities. */
export interface WorkshopNotification {
  /** Identical on the server and on every device, so that duplicates can be dropped. */
  id: string;
  kind: NotificationKind;
  target: NotificationTarget;
  /** The name of the client, item or machine; empty if there is none. */
  name: string;
  orderNumber?: number;
  /** The member who caused it and is not notified. */
  authorId?: string;
}

/** A notification with its text, as sent and displayed. */
export interface NotificationMessage extends Pick<WorkshopNotification, 'id' | 'kind' | 'target'> {
  title: string;
  body: string;
}

export function canReceiveNotification(access: Access, kind: NotificationKind): boolean {
  return hasAnySection(access, RECIPIENT_SECTIONS[kind]);
}

export function buildNewOrderNotification(
  records: Records,
  order: Row<'order'>,
): WorkshopNotification {
  return {
    id: `newOrder~${order.id}`,
    kind: 'newOrder',
    target: { orderId: order.id },
    name: records.get('client', order.clientId)?.name ?? '',
    orderNumber: order.number,
    authorId: order.by,
  };
}

/** `crossingId` distinguishes successive crossings of one item. */
export function buildLowStockNotification(
  item: Row<'item'>,
  crossingId: string,
): WorkshopNotification {
  return {
    id: `lowStock~${item.id}~${crossingId}`,
    kind: 'lowStock',
    target: { itemId: item.id },
    name: item.name,
  };
}

export function buildPrintFinishedNotification(
  records: Records,
  printJob: Row<'printJob'>,
): WorkshopNotification {
  const { machineId } = printJob;
  const order = records.get('order', printJob.orderId);
  return {
    id: `printFinished~${printJob.id}~${getPlannedEndTime(printJob)}`,
    kind: 'printFinished',
    target: order ? { orderId: order.id, machineId } : { machineId },
    name: records.get('machine', machineId)?.name ?? '',
    orderNumber: order?.number,
  };
}
