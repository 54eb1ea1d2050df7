import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showToast, type Toast } from '@/contexts/overlays';
import { useHasBackButton } from '@/navigation/useHasBackButton';
import { radius, size, space, usePalette } from '@/theme';
import { Banner } from '../common';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

export function ToastView({ toast }: { toast: Toast }) {
  const { message, tone = 'good', action } = toast;
  const borderColor = usePalette().tones[tone].ink;
  const top = useSafeAreaInsets().top + space.xs;
  // Covers the header's title completely, but not its back button.
  const left = useHasBackButton() ? size.touch + space.xs : space.sm;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.action || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => showToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress() {
    showToast(null);
    action?.onPress();
  }

  const bannerAction = action ? { label: action.label, onPress: handleActionPress } : undefined;
  return (
    <View style={[styles.container, action ? styles.touchable : styles.passThrough, { top, left }]}>
      <View testID="toast" style={[styles.toast, { borderColor }]}>
        <Banner message={message} tone={tone} action={bannerAction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: space.sm, alignItems: 'center', zIndex: 2 },
  touchable: { pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'none' },
  toast: { width: '100%', maxWidth: 480, borderRadius: radius.control + 1, borderWidth: 1 },
});
