import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Section } from '@/components/common';
import { Toggle } from '@/components/form';
import { useServices } from '@/contexts/appContext';
import { useBusy } from '@/hooks/useBusy';
import { usePreference } from '@/hooks/usePreference';
import { errorText } from '@/i18n/errorText';
import { lockPreference } from '@/store/lockPreference';
import { setUnlocked } from './lockSession';
import { useAuthenticate } from './useAuthenticate';

/** A complete settings section. Renders nothing in a build without the biometrics service. */
export function LockToggle() {
  const { t } = useTranslation('lock');
  const { biometrics } = useServices();
  const authenticate = useAuthenticate();
  const [isEnabled, setEnabled] = usePreference(lockPreference);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const [isBusy, toggleLock] = useBusy(async () => {
    setErrorMessage(null);
    try {
      if (await authenticate(t(isEnabled ? 'prompt.disable' : 'prompt.enable'))) {
        setUnlocked(false);
        setEnabled(!isEnabled);
      }
    } catch (error) {
      setErrorMessage(errorText(error, t('errors.failed')));
    }
  });

  if (!biometrics) {
    return null;
  }
  return (
    <Section title={t('section')}>
      <Card>
        <Toggle
          label={t('toggle.label')}
          hint={t('toggle.hint')}
          value={isEnabled}
          disabled={isBusy}
          onChange={toggleLock}
        />
        {errorMessage !== null && <Banner tone="warning" message={errorMessage} />}
      </Card>
    </Section>
  );
}
