import { StyleSheet } from 'react-native';
import { Stack, Text } from '@/components/common';
import type { ResultRow } from './ResultBox';

/** Labelled figures side by side. They wrap instead of truncating. */
export function FigureColumns({ figures }: { figures: readonly ResultRow[] }) {
  return (
    <Stack row wrap align="flex-start">
      {figures.map(({ label, value, tone, testID }) => (
        <Stack key={label} gap="none" style={styles.column}>
          <Text variant="small" tone="quiet">
            {label}
          </Text>
          <Text variant="heading" tone={tone} testID={testID}>
            {value}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, maxWidth: '100%' } });
