import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import {
  notificationTargetSchema,
  type NotificationKind,
  type NotificationMessage,
  type NotificationTarget,
} from '@/domain/notifications/notification';
import { html } from '@/domain/documents/html';
import { i18next } from '@/i18n';
import type { NotificationPermission, Notifier, TimedMessage } from '../../team';

const TIMER_ID_PREFIX = 'printTimer~';

/** Notifee renders titles and bodies as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? html`${text}`.markup : text;
}

async function buildNotification(
  { id, title, body, target }: NotificationMessage,
  channelId: NotificationKind | 'printTimer',
): Promise<Notification> {
  await notifee.createChannel({
    id: channelId,
    name: i18next.t(`notifications:${channelId}.label`),
    importance: channelId === 'printTimer' ? AndroidImportance.LOW : AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: target,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      onlyAlertOnce: true,
    },
    ios: { sound: 'default' },
  };
}

async function scheduleMessages(messages: readonly TimedMessage[]): Promise<void> {
  for (const { notification, trigger } of await notifee.getTriggerNotifications()) {
    // An inexact alarm can be overdue, and is left to fire.
    const isOverdue = trigger.type === TriggerType.TIMESTAMP && trigger.timestamp <= Date.now();
    if (notification.id && !isOverdue) {
      await notifee.cancelTriggerNotification(notification.id);
    }
  }
  const settings = await notifee.getNotificationSettings();
  const alarmType =
    settings.android.alarm === AndroidNotificationSetting.ENABLED
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  for (const message of messages) {
    const notification = await buildNotification(message, message.kind);
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      // Notifee rejects a timestamp that is not in the future.
      timestamp: Math.max(message.endsAt, Date.now() + 1000),
      alarmManager: { type: alarmType },
    });
  }
}

async function showTimer(timer: TimedMessage): Promise<void> {
  const notification = await buildNotification(timer, 'printTimer');
  await notifee.displayNotification({
    ...notification,
    id: TIMER_ID_PREFIX + timer.id,
    android: {
      ...notification.android,
      ongoing: true,
      autoCancel: false,
      timestamp: timer.endsAt,
      showChronometer: true,
      chronometerDirection: 'down',
      timeoutAfter: Math.max(1, timer.endsAt - Date.now()),
    },
    ios: {
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { banner: false, sound: false, list: true },
    },
  });
}

async function showTimers(timers: readonly TimedMessage[]): Promise<void> {
  const activeIds = timers.map(timer => TIMER_ID_PREFIX + timer.id);
  for (const { id } of await notifee.getDisplayedNotifications()) {
    if (id?.startsWith(TIMER_ID_PREFIX) && !activeIds.includes(id)) {
      await notifee.cancelDisplayedNotification(id);
    }
  }
  await Promise.all(timers.map(showTimer));
}

/** Holds a tap until a listener subscribes, because a tap can launch the app. */
function createPressSubscription(): Notifier['onPress'] {
  let pressListener: ((target: NotificationTarget) => void) | null = null;
  let pendingTarget: NotificationTarget | undefined;

  function deliverPendingTarget() {
    if (pressListener && pendingTarget) {
      const target = pendingTarget;
      pendingTarget = undefined;
      pressListener(target);
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      pendingTarget = notificationTargetSchema.safeParse(detail.notification?.data).data;
      deliverPendingTarget();
    }
  }

  async function handleInitialNotification() {
    const detail = await notifee.getInitialNotification();
    if (detail) {
      await handleEvent({ type: EventType.PRESS, detail });
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  return listener => {
    pressListener = listener;
    deliverPendingTarget();
    // iOS reports the launching tap as a foreground event instead.
    if (Platform.OS === 'android') {
      handleInitialNotification().catch(console.warn);
    }
    return () => {
      pressListener = null;
    };
  };
}

/** Must be called while the entry loads: Notifee needs its background handler by then. */
export function createPhoneNotifier(): Notifier {
  let hasRequestedPermission = false;

  function convertPermission({
    authorizationStatus,
  }: NotificationSettings): NotificationPermission {
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android also reports DENIED before the first request.
    const isUndecided =
      Platform.OS === 'android'
        ? !hasRequestedPermission
        : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
    return isUndecided ? 'prompt' : 'denied';
  }

  return {
    getPermission: async () => convertPermission(await notifee.getNotificationSettings()),
    async requestPermission() {
      hasRequestedPermission = true;
      return convertPermission(await notifee.requestPermission());
    },
    openSettings: () => Linking.openSettings(),
    async showMessage(message) {
      await notifee.displayNotification(await buildNotification(message, message.kind));
    },
    scheduleMessages,
    showTimers,
    onPress: createPressSubscription(),
  };
}
