import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, usePalette } from '@/theme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  selected?: boolean;
  /** One of several, an on-off filter, or a button that opens a choice. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: LucideIcon;
  start?: ReactNode;
}

export function Chip({ label, onPress, selected = false, role = 'checkbox', icon, start }: Props) {
  const { card, fieldBorder, tones } = usePalette();
  const look = selected
    ? { backgroundColor: tones.accent.tint, borderColor: tones.accent.ink }
    : { backgroundColor: card, borderColor: fieldBorder };
  const tone = selected ? 'accent' : 'quiet';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
    >
      <Stack row gap="sm" style={[styles.pill, look]}>
        {icon && <Icon icon={icon} tone={tone} size={16} />}
        {start}
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    paddingHorizontal: space.md + 2,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { maxWidth: 200, fontWeight: '600' },
});
