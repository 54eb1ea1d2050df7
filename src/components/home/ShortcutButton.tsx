import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/common';
import { useBusy } from '@/hooks/useBusy';
import { radius, space, usePalette } from '@/theme';
import type { Shortcut } from './useShortcuts';

export function ShortcutButton({ label, icon, onPress }: Shortcut) {
  const { card, border } = usePalette();
  const [, handlePress] = useBusy(onPress);
  return (
    <Touchable onPress={handlePress} style={styles.button}>
      <View style={[styles.tile, { backgroundColor: card, borderColor: border }]}>
        <Icon icon={icon} tone="accent" size={22} />
      </View>
      <Text variant="label" tone="quiet" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'flex-start', gap: space.xs },
  tile: {
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
