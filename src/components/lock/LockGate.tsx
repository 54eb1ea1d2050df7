import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLockEnabled } from '@/hooks/useIsLockEnabled';
import { LockedNotice } from './LockedNotice';
import { useLockSession } from './lockSession';

/**
 * Mounts `children` after the first unlock. When locked again they stay mounted but hidden:
 * Android's file picker sends the app to the background, and a restore has to survive that.
 */
export function LockGate({ children }: PropsWithChildren) {
  const isEnabled = useIsLockEnabled();
  const isUnlocked = useLockSession(session => session.isUnlocked);
  const isLocked = isEnabled && !isUnlocked;
  const [hasOpened, setHasOpened] = useState(!isLocked);
  if (!isLocked && !hasOpened) {
    setHasOpened(true);
  }
  return (
    <>
      {isLocked && <LockedNotice />}
      {hasOpened && (
        <View aria-hidden={isLocked} style={isLocked ? styles.hidden : styles.visible}>
          {children}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
