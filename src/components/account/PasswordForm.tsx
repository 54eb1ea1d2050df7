import { Eye, EyeOff } from 'lucide-react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/contexts/overlays';
import { useCloud } from '@/hooks/useAccount';
import { useBusy } from '@/hooks/useBusy';
import { errorText } from '@/i18n/errorText';
import { Banner, Button, IconButton, Stack } from '../common';
import { FormText } from '../form';
import { EmailField } from './EmailField';
import { PasswordResetSheet } from './PasswordResetSheet';

export type SignInMode = 'signIn' | 'signUp';

interface Credentials {
  email: string;
  password: string;
}

const MIN_PASSWORD_LENGTH = 8;

export function PasswordForm({ mode }: { mode: SignInMode }) {
  const { t } = useTranslation('account');
  const cloud = useCloud();
  const form = useForm<Credentials>({ defaultValues: { email: '', password: '' } });
  const [failure, setFailure] = useState<{ mode: SignInMode; message: string } | null>(null);
  const [isPasswordVisible, setPasswordVisible] = useState(false);
  const [isResetOpen, setResetOpen] = useState(false);
  const isSignUp = mode === 'signUp';

  function validateNewPassword(password: string) {
    const isTooShort = password.length < MIN_PASSWORD_LENGTH;
    return isTooShort ? t('signIn.passwordTooShort', { count: MIN_PASSWORD_LENGTH }) : undefined;
  }

  async function createAccount(email: string, password: string) {
    await cloud.signUp(email, password);
    await cloud
      .sendVerificationEmail()
      .catch(() => showToast({ tone: 'warning', message: t('verify.notSent') }));
  }

  async function authenticateUser({ email, password }: Credentials) {
    setFailure(null);
    try {
      const sendCredentials = isSignUp ? createAccount : cloud.signIn;
      await sendCredentials(email.trim(), password);
    } catch (error) {
      setFailure({ mode, message: errorText(error) });
    }
  }

  const [isSubmitting, submitForm] = useBusy(form.handleSubmit(authenticateUser));

  return (
    <Stack>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        control={form.control}
        name="password"
        label={t('signIn.password')}
        hint={isSignUp ? t('signIn.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
        required
        check={isSignUp ? validateNewPassword : undefined}
        secureTextEntry={!isPasswordVisible}
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        end={
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            keepsKeyboard
            label={t(isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
            onPress={() => setPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {failure?.mode === mode && <Banner tone="danger" message={failure.message} />}
      <Button
        variant="primary"
        label={t(`signIn.modes.${mode}`)}
        disabled={isSubmitting}
        onPress={submitForm}
      />
      {!isSignUp && (
        <Button
          variant="plain"
          label={t('signIn.forgotPassword')}
          onPress={() => setResetOpen(true)}
        />
      )}
      {isResetOpen && (
        <PasswordResetSheet
          initialEmail={form.getValues('email')}
          onClose={() => setResetOpen(false)}
        />
      )}
    </Stack>
  );
}
