import { z } from 'zod';
import { NOTIFICATION_KINDS, type NotificationKind } from '@/domain/notifications/notification';
import type { Preference } from '@/store/preferences';

export const mutedKindsPreference: Preference<NotificationKind[]> = {
  key: 'mutedNotificationKinds',
  schema: z.array(z.enum(NOTIFICATION_KINDS)),
  fallback: [],
};

export const showTimersPreference: Preference<boolean> = {
  key: 'showPrintTimerNotifications',
  schema: z.boolean(),
  fallback: true,
};

export const hasRequestedPermissionPreference: Preference<boolean> = {
  key: 'hasRequestedNotificationPermission',
  schema: z.boolean(),
  fallback: false,
};

/** The token that the server may hold for this device, kept until it is unregistered. */
export const pushTokenPreference: Preference<string | null> = {
  key: 'pushToken',
  schema: z.string().nullable(),
  fallback: null,
};
