import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useBusy } from '@/hooks/useBusy';
import { radius, size, usePalette } from '@/theme';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): unknown;
  variant?: 'plain' | 'raised' | 'primary';
  disabled?: boolean;
  keepsKeyboard?: boolean;
}

export function IconButton({ icon: Glyph, label, onPress, variant = 'plain', ...rest }: Props) {
  const { accent, onAccent, raised, text } = usePalette();
  const [, run] = useBusy(onPress);
  const backgroundColor = { plain: 'transparent', raised, primary: accent }[variant];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      onPress={run}
      style={[styles.disc, { backgroundColor }]}
    >
      <Glyph size={size.icon} color={variant === 'primary' ? onAccent : text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: { width: size.touch, height: size.touch, borderRadius: radius.pill, alignItems: 'center' },
});
