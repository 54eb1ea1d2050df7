import { useEffect, type PropsWithChildren } from 'react';
import { AccessibilityInfo, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

type Props = PropsWithChildren<{ title: string; onRequestClose(): void }>;

function InlineContainer({ title, onRequestClose, children }: Props) {
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onRequestClose}
      style={[StyleSheet.absoluteFill, styles.inline]}
    >
      {children}
    </View>
  );
}

/**
 * Covers the front `OverlayLayer`. It is no `Modal` on iOS, because an answer often closes the
 * sheet below, and dismissing a modal that still presents another leaves it on screen, frozen.
 */
export function DialogContainer(props: Props) {
  if (Platform.OS === 'ios') {
    return <InlineContainer {...props} />;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onRequestClose}
    >
      {props.children}
    </Modal>
  );
}

const styles = StyleSheet.create({ inline: { zIndex: 3 } });
