import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useBusy } from '@/hooks/useBusy';
import { radius, size, space, usePalette } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending the button spins and ignores presses. */
  onPress(): unknown;
  variant?: 'primary' | 'secondary' | 'plain' | 'danger';
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shares the width of a row with its neighbours. */
  grow?: boolean;
  /** A fuller name for screen readers, where the label alone is unclear. */
  'aria-label'?: string;
}

const ICON_SIZE = 18;

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon: Glyph,
  grow,
  ...rest
}: ButtonProps) {
  const { accent, onAccent, raised, fieldBorder, text, tones } = usePalette();
  const [busy, run] = useBusy(onPress);
  const [backgroundColor, borderColor, color] = {
    primary: [accent, accent, onAccent],
    secondary: [raised, fieldBorder, text],
    plain: ['transparent', 'transparent', tones.accent.ink],
    danger: [tones.danger.tint, tones.danger.tint, tones.danger.ink],
  }[variant];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      onPress={run}
      style={[
        styles.button,
        variant === 'plain' && styles.plain,
        grow && styles.grow,
        { backgroundColor, borderColor },
      ]}
    >
      {(busy || Glyph) && (
        <View aria-hidden>
          {busy ? (
            <ActivityIndicator size={ICON_SIZE} color={color} />
          ) : (
            Glyph && <Glyph size={ICON_SIZE} color={color} />
          )}
        </View>
      )}
      <Text variant="strong" align="center" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  plain: { minHeight: size.touch, paddingHorizontal: space.sm },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
