import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/contexts/appContext';
import { useAccount, useAccountManager } from '@/hooks/useAccount';
import { AccountNoticeSheet } from '../account/AccountNoticeSheet';
import { useLocalRecordsToast } from '../account/useLocalRecordsToast';
import { useSyncNoticeToasts } from './useSyncNoticeToasts';

/** Connects sync to the device's connectivity and lifecycle, and announces its notices. */
export function SyncRunner() {
  const manager = useAccountManager();
  const { network } = useServices();
  const { notice } = useAccount();
  useSyncNoticeToasts();
  useLocalRecordsToast();

  useEffect(() => {
    return network.watchConnection(isConnected => {
      if (isConnected) {
        manager.resume();
      } else {
        manager.sync.markOffline();
      }
    });
  }, [manager, network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        manager.resume();
      } else {
        // Timers stop in the background, which would hold back the last autosave.
        manager.sync.flush();
      }
    });
    return () => subscription.remove();
  }, [manager]);

  return notice ? <AccountNoticeSheet notice={notice} /> : null;
}
