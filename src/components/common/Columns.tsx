import type { ReactNode } from 'react';
import { useIsWide } from '@/theme';
import { Stack } from './Stack';

/** Places `end` beside `start` on a wide window, and below it otherwise. */
export function Columns({ start, end }: { start: ReactNode; end: ReactNode }) {
  const isWide = useIsWide();
  return (
    <Stack row={isWide} align="stretch" gap={isWide ? 'xl' : 'lg'}>
      <Stack grow={isWide} gap="lg">
        {start}
      </Stack>
      <Stack grow={isWide} gap="lg">
        {end}
      </Stack>
    </Stack>
  );
}
