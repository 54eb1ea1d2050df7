import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, space, usePalette } from '@/theme';
import { Stack, Text } from '../common';

export interface FrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares the width of a row with its neighbours. */
  grow?: boolean;
}

/** A control with its label above, and its error or hint below. */
export function FieldFrame({ label, hint, error, grow, children }: PropsWithChildren<FrameProps>) {
  return (
    <Stack gap="xs" grow={grow} style={grow && styles.top}>
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export function useFieldBox(error: string | undefined, focused: boolean) {
  const { raised, fieldBorder, tones } = usePalette();
  const validColor = focused ? tones.accent.ink : fieldBorder;
  return [
    styles.box,
    { backgroundColor: raised, borderColor: error ? tones.danger.ink : validColor },
  ];
}

const styles = StyleSheet.create({
  top: { alignSelf: 'flex-start' },
  box: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
