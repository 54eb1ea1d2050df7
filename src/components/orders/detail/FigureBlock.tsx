import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/common';
import { space } from '@/theme';

/** Pads figure rows to align with the list rows of a `RowGroup`. */
export function FigureBlock({ children }: PropsWithChildren) {
  return (
    <Stack gap="sm" style={styles.block}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ block: { padding: space.lg } });
