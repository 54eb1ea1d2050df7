import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/appContext';
import { Refusal } from '@/domain/refusal';

/**
 * Returns a function that shows the system prompt with `message`. It resolves to false if the
 * user cancels, and throws a `Refusal` if the device cannot authenticate.
 */
export function useAuthenticate(): (message: string) => Promise<boolean> {
  const { t } = useTranslation(['lock', 'common']);
  const { biometrics } = useServices();
  return useCallback(
    async message => {
      if (!biometrics) {
        throw new Refusal('lock:errors.unavailable');
      }
      const support = await biometrics.getLockSupport();
      if (support !== 'supported') {
        throw new Refusal(`lock:errors.${support}`);
      }
      return biometrics.authenticate({
        message,
        cancelLabel: t('common:cancel'),
        passcodeLabel: t('usePasscode'),
      });
    },
    [biometrics, t],
  );
}
