import type { NotificationMessage, NotificationTarget } from '@/domain/notifications/notification';
import type { NotificationPermission, Notifier, TimedMessage } from '../../team';

/** `setTimeout` fires immediately for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

async function getPermission(): Promise<NotificationPermission> {
  return Notification.permission === 'default' ? 'prompt' : Notification.permission;
}

/** Scheduled messages are displayed only while the page is open. */
export function createBrowserNotifier(): Notifier {
  const pressListeners = new Set<(target: NotificationTarget) => void>();
  let pendingTimeouts: { endsAt: number; timeoutId: number }[] = [];

  async function showMessage({ id, title, body, target }: NotificationMessage) {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      pressListeners.forEach(listener => listener(target));
    };
  }

  function scheduleMessage(message: TimedMessage) {
    const timeoutId = window.setTimeout(() => {
      showMessage(message).catch(console.warn);
    }, message.endsAt - Date.now());
    return { endsAt: message.endsAt, timeoutId };
  }

  return {
    getPermission,
    showMessage,
    async requestPermission() {
      await Notification.requestPermission();
      return getPermission();
    },
    async scheduleMessages(messages) {
      const now = Date.now();
      // An overdue timeout in a throttled tab is left to fire.
      const cancelledTimeouts = pendingTimeouts.filter(({ endsAt }) => endsAt > now);
      cancelledTimeouts.forEach(({ timeoutId }) => window.clearTimeout(timeoutId));
      pendingTimeouts = messages
        .filter(({ endsAt }) => endsAt > now && endsAt - now <= MAX_TIMEOUT_MS)
        .map(scheduleMessage);
    },
    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
