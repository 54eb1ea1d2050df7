import { useContext } from 'react';
import { useStore } from 'zustand';
import { AccountManagerContext } from '@/contexts/AccountProvider';
import { useServices } from '@/contexts/appContext';
import type { Cloud } from '@/services/cloud';
import type { AccountManager, AccountState } from '@/store/account/accountManager';

export function useAccountManager(): AccountManager {
  const manager = useContext(AccountManagerContext);
  if (!manager) {
    throw new Error('useAccountManager must be called inside <AccountProvider>');
  }
  return manager;
}

/** The signed-in user and their memberships. Available offline, from the cache. */
export function useAccount(): AccountState {
  return useStore(useAccountManager().state);
}

/** For components that are mounted only when `services.cloud` is configured. */
export function useCloud(): Cloud {
  const { cloud } = useServices();
  if (!cloud) {
    throw new Error('useCloud requires services.cloud');
  }
  return cloud;
}
