import { Eraser, LogOut } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '@/contexts/appContext';
import { confirm } from '@/contexts/overlays';
import { useAccountManager } from '@/hooks/useAccount';
import { useBusy } from '@/hooks/useBusy';
import { listUserSlots } from '@/store/account/slots';
import { countUserUnsentChanges } from '@/store/account/storedWorkshops';
import { ActionSheet, Button } from '../common';

export function SignOutButton({ userId }: { userId: string }) {
  const { t } = useTranslation('account');
  const { workshops } = useApp();
  const manager = useAccountManager();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const [, signOut] = useBusy(() => manager.signOut());
  const [, signOutAndErase] = useBusy(() => manager.signOut({ erase: 'synced' }));

  async function handlePress() {
    if (listUserSlots(workshops, userId).length === 0) {
      await signOut();
      return;
    }
    const unsentCount = await countUserUnsentChanges(workshops, userId);
    if (unsentCount === 0) {
      setSheetOpen(true);
      return;
    }
    const isConfirmed = await confirm({
      title: t('signOut.unsentTitle', { count: unsentCount }),
      message: t('signOut.unsentMessage'),
      confirmLabel: t('signOut.unsentConfirm'),
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <>
      <Button icon={LogOut} label={t('signOut.action')} onPress={handlePress} />
      {isSheetOpen && (
        <ActionSheet
          title={t('signOut.action')}
          onClose={() => setSheetOpen(false)}
          actions={[
            {
              icon: LogOut,
              label: t('signOut.keep'),
              hint: t('signOut.keepHint'),
              onPress: signOut,
            },
            {
              icon: Eraser,
              tone: 'danger',
              label: t('signOut.erase'),
              hint: t('signOut.eraseHint'),
              onPress: signOutAndErase,
            },
          ]}
        />
      )}
    </>
  );
}
