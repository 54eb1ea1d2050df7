import type { TFunction } from 'i18next';
import type {
  NotificationMessage,
  WorkshopNotification,
} from '@/domain/notifications/notification';

function formatBody(t: TFunction<'notifications'>, notification: WorkshopNotification): string {
  const { kind, name, orderNumber } = notification;
  if (kind === 'newOrder' && name !== '') {
    return t('newOrder.bodyWithClient', { name });
  }
  if (kind === 'printFinished' && orderNumber !== undefined) {
    return t('printFinished.bodyWithOrder', { orderNumber });
  }
  return t(`${kind}.body`);
}

/** Takes `t` as a parameter because the server has its own i18next instance. */
export function formatNotification(
  t: TFunction<'notifications'>,
  notification: WorkshopNotification,
  workshopId: string | undefined,
): NotificationMessage {
  const { id, kind, target, name, orderNumber } = notification;
  return {
    id,
    kind,
    target: workshopId === undefined ? target : { ...target, workshopId },
    title: t(`${kind}.title`, { name, orderNumber }),
    body: formatBody(t, notification),
  };
}
