import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette, type Tone } from '@/theme';
import { Text } from './Text';

export function Badge({ label, tone = 'quiet' }: { label: string; tone?: Tone }) {
  const { tint } = usePalette().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <Text variant="caps" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, paddingHorizontal: space.sm, paddingVertical: 3 },
});
