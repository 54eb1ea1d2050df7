import {
  Keyboard,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '@/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a button inside a text field: a press leaves that field focused. */
  keepsKeyboard?: boolean;
}

/** A thumb-sized button that dims while pressed. */
export function Touchable({ style, keepsKeyboard, onPress, ...rest }: Props) {
  function handlePress(event: GestureResponderEvent) {
    // A native press does not blur the focused field, which would keep showing its typed text
    // over any value that `onPress` sets.
    if (!keepsKeyboard) {
      Keyboard.dismiss();
    }
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...rest}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  dimmed: { opacity: 0.6 },
});
