import { Stack, Text } from '@/components/common';

export function Figure({ label, value, testID }: { label: string; value: string; testID: string }) {
  return (
    <Stack gap="none">
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      <Text variant="title" testID={testID}>
        {value}
      </Text>
    </Stack>
  );
}
