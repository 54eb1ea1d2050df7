import { DeviceEventEmitter, Platform } from 'react-native';
import NativeQuickActions, { type ShortcutItem } from 'react-native-quick-actions';
import type { QuickActionId, QuickActions } from '../../hardware';

/** `ios` names a system shortcut icon, and `android` a drawable resource. */
const ICONS: Record<QuickActionId, { ios: string; android: string }> = {
  calculation: { ios: 'Compose', android: 'ic_shortcut_calculation' },
  order: { ios: 'Add', android: 'ic_shortcut_order' },
  scan: { ios: 'CapturePhoto', android: 'ic_shortcut_scan' },
};

export const phoneQuickActions: QuickActions = {
  setActions(actions) {
    // On Android, `setShortcutItems` ignores an empty list.
    if (actions.length === 0) {
      NativeQuickActions.clearShortcutItems();
      return;
    }
    const items = actions.map(({ id, title }) => ({
      type: id,
      title,
      icon: Platform.OS === 'ios' ? ICONS[id].ios : ICONS[id].android,
      // The Android module requires this field.
      userInfo: { url: '' },
    }));
    NativeQuickActions.setShortcutItems(items);
  },

  subscribe(listener) {
    function handleShortcut(item: ShortcutItem | null) {
      if (item) {
        listener(item.type);
      }
    }
    NativeQuickActions.popInitialAction().then(handleShortcut, console.warn);
    const subscription = DeviceEventEmitter.addListener('quickActionShortcut', handleShortcut);
    return () => subscription.remove();
  },
};
