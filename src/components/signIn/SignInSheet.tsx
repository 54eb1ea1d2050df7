import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordForm, type SignInMode } from '../account/PasswordForm';
import { Button, Sheet } from '../common';
import { AlternativeSignInMethods } from './AlternativeSignInMethods';

/** For use over another sheet, which would cover the SignIn page. */
export function SignInSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('account', { keyPrefix: 'signIn.modes' });
  const [mode, setMode] = useState<SignInMode>('signIn');
  const otherMode = mode === 'signIn' ? 'signUp' : 'signIn';
  return (
    <Sheet title={t(mode)} onClose={onClose}>
      <PasswordForm mode={mode} />
      <Button variant="plain" label={t(otherMode)} onPress={() => setMode(otherMode)} />
      <AlternativeSignInMethods />
    </Sheet>
  );
}
