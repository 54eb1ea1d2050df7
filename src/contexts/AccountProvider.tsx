import { createContext, useEffect, useMemo, type PropsWithChildren } from 'react';
import { AccountManager } from '@/store/account/accountManager';
import { useApp } from './appContext';

export const AccountManagerContext = createContext<AccountManager | null>(null);

export function AccountProvider({ children }: PropsWithChildren) {
  const app = useApp();
  const manager = useMemo(() => new AccountManager(app, app.services.cloud), [app]);
  useEffect(() => manager.start(), [manager]);
  return <AccountManagerContext value={manager}>{children}</AccountManagerContext>;
}
