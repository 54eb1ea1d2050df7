import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Card, Icon, Stack, Text } from '@/components/common';
import { useFormat } from '@/hooks/useFormat';
import { space, type Tone } from '@/theme';

interface Props {
  icon: LucideIcon;
  label: string;
  count: number;
  detail: string;
  detailTone: Tone;
  onPress(): void;
}

export function CountTile({ icon, label, count, detail, detailTone, onPress }: Props) {
  const format = useFormat();
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Stack row gap="sm">
        <Text variant="label" tone="quiet" grow>
          {label}
        </Text>
        <Icon icon={icon} size={16} />
      </Stack>
      <Text variant="title">{format.number(count)}</Text>
      <Text variant="small" tone={detailTone} numberOfLines={1}>
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'flex-start', gap: 2, paddingVertical: space.md },
});
