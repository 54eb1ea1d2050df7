import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { FingerprintPattern, LockKeyhole } from 'lucide-react-native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components/common';
import { setOverlaysHidden, useOverlays } from '@/contexts/overlays';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { errorText } from '@/i18n/errorText';
import { setUnlocked, useLockSession } from './lockSession';
import { useAuthenticate } from './useAuthenticate';

/** Native modals are drawn outside their parent view, so hiding the page does not hide them. */
function hideOverlaysUntilBlur(): () => void {
  setOverlaysHidden(true);
  return () => {
    if (!useLockSession.getState().isUnlocked) {
      // A pending confirmation, such as a restore, must not outlive the locked page.
      useOverlays.getState().question?.answer(false);
    }
    setOverlaysHidden(false);
  };
}

/** Shows the system prompt once without a tap, then leaves retries to the button. */
export function LockedNotice() {
  const { t } = useTranslation('lock');
  const authenticate = useAuthenticate();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const hasPrompted = useRef(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useFocusEffect(hideOverlaysUntilBlur);

  const requestUnlock = useCallback(async () => {
    setErrorMessage(null);
    try {
      setUnlocked(await authenticate(t('prompt.unlock')));
    } catch (error) {
      setErrorMessage(errorText(error, t('errors.failed')));
    }
  }, [authenticate, t]);

  useEffect(() => {
    if (isFocused && isAppActive && !hasPrompted.current) {
      hasPrompted.current = true;
      requestUnlock();
    }
  }, [isFocused, isAppActive, requestUnlock]);

  return (
    <Screen>
      <EmptyState
        icon={LockKeyhole}
        title={t('locked.title')}
        message={errorMessage ?? t('locked.message')}
        action={{ label: t('locked.unlock'), icon: FingerprintPattern, onPress: requestUnlock }}
      />
    </Screen>
  );
}
