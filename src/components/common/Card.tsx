import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, usePalette, type Tone } from '@/theme';
import { Touchable } from './Touchable';

interface Props {
  onPress?(): void;
  /** Colors the border, as for an overdue order. */
  tone?: Tone;
  /** No padding, for rows that bring their own. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, tone, flush, style, ...rest }: PropsWithChildren<Props>) {
  const { card, border, tones } = usePalette();
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    { backgroundColor: card, borderColor: tone ? tones[tone].ink : border },
    style,
  ];
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1 },
  flush: { overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
});
