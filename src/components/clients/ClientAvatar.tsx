import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common';
import { radius, usePalette } from '@/theme';

const TONES = ['info', 'violet', 'teal', 'good', 'warning'] as const;

function getInitials(name: string): string {
  const words = name.split(/[\s!-/:-@]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Initials on a tint that stays the same for one name. */
export function ClientAvatar({ name, large }: { name: string; large?: boolean }) {
  const tone = TONES[(name.length + (name.codePointAt(0) ?? 0)) % TONES.length] ?? 'info';
  const { tint } = usePalette().tones[tone];
  return (
    <View aria-hidden style={[styles.disc, large && styles.large, { backgroundColor: tint }]}>
      <Text variant={large ? 'heading' : 'strong'} tone={tone} maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 52, height: 52 },
});
