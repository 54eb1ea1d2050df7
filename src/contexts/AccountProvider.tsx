import type { PropsWithChildren } from 'react';

export function AccountProvider({ children }: PropsWithChildren) {
  return children;
}
