import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typeScale, usePalette, type Tone } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Takes the free width of a row, and wraps. */
  grow?: boolean;
  struck?: boolean;
}

export function Text({ variant = 'body', tone, align, grow, struck, style, ...rest }: Props) {
  const palette = usePalette();
  const color = tone ? palette.tones[tone].ink : palette.text;
  return (
    <NativeText
      {...rest}
      style={[
        styles.base,
        styles[variant],
        { color, textAlign: align },
        grow && styles.grow,
        struck && styles.struck,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  base: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1, minWidth: 0 },
  struck: { textDecorationLine: 'line-through' },
});
