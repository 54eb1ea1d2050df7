import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showToast, type Toast } from '@/contexts/overlays';
import { radius, space, usePalette } from '@/theme';
import { Banner } from '../common';

const BRIEF_MS = 3500;
const LONG_MS = 8000;

export function ToastView({ toast }: { toast: Toast }) {
  const { message, tone = 'good', action } = toast;
  const { ink } = usePalette().tones[tone];
  const top = useSafeAreaInsets().top + space.sm;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const lasts = toast.action || toast.tone === 'danger' ? LONG_MS : BRIEF_MS;
    const timer = setTimeout(() => showToast(null), lasts);
    return () => clearTimeout(timer);
  }, [toast]);

  const closingAction = action && {
    label: action.label,
    onPress() {
      showToast(null);
      action.onPress();
    },
  };
  return (
    <View style={[styles.lane, action ? styles.touchable : styles.passThrough, { top }]}>
      <View testID="toast" style={[styles.toast, { borderColor: ink }]}>
        <Banner message={message} tone={tone} action={closingAction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Clear of the back button at the left of the header.
  lane: { position: 'absolute', left: 56, right: space.md, alignItems: 'center', zIndex: 2 },
  touchable: { pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'none' },
  toast: { width: '100%', maxWidth: 480, borderRadius: radius.control + 1, borderWidth: 1 },
});
