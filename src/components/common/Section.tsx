import type { PropsWithChildren, ReactNode } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  /** Stands at the right of the heading, such as a plain "See all" button. */
  action?: ReactNode;
}

/** A small heading over cards. */
export function Section({ title, action, children }: PropsWithChildren<Props>) {
  return (
    <Stack gap="sm">
      <Stack row>
        <Text role="heading" aria-level={2} variant="caps" tone="quiet" grow>
          {title}
        </Text>
        {action}
      </Stack>
      {children}
    </Stack>
  );
}
