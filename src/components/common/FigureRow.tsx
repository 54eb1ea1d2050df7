import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  /** For a total. */
  strong?: boolean;
  tone?: Tone;
  testID?: string;
}

/** A label at the left and its figure at the right. */
export function FigureRow({ label, value, strong, tone, testID }: Props) {
  return (
    <Stack row align="flex-start">
      <Text variant={strong ? 'strong' : 'body'} tone={strong ? undefined : 'quiet'} grow>
        {label}
      </Text>
      <Text variant="strong" tone={tone} align="right" testID={testID} style={styles.value}>
        {value}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '65%' } });
