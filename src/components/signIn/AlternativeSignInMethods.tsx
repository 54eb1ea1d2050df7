import { KeyRound, Mail, MessageSquare } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/appContext';
import { showToast } from '@/contexts/overlays';
import {
  FINISH_PASSKEY_SIGN_IN,
  SIGN_IN_WITH_CODE,
  START_PASSKEY_SIGN_IN,
  type CodeSubmission,
} from '@/domain/server/signInCallables';
import type { CodeChannel } from '@/domain/signIn/address';
import { useCloud } from '@/hooks/useAccount';
import { errorText } from '@/i18n/errorText';
import { Banner, Button, Stack, Text } from '../common';
import { CodeSheet } from './CodeSheet';
import { useSignInMethods } from './useSignInMethods';

export function AlternativeSignInMethods() {
  const { t } = useTranslation(['signIn', 'common']);
  const cloud = useCloud();
  const { googleSignIn, passkeys } = useServices();
  const { data: methods, isError, refetch } = useSignInMethods();
  const [codeChannel, setCodeChannel] = useState<CodeChannel | null>(null);
  const canUsePasskey = passkeys !== undefined && methods?.passkey === true;
  const hasAnyMethod = [googleSignIn, methods?.email, methods?.phone, canUsePasskey].some(Boolean);

  async function signInWithGoogle() {
    if (googleSignIn?.flow !== 'idToken') {
      await cloud.signInWithGoogle();
      return;
    }
    const idToken = await googleSignIn.requestIdToken();
    if (idToken !== null) {
      await cloud.signInWithGoogle(idToken);
    }
  }

  async function signInWithCode(submission: CodeSubmission) {
    const { customToken } = await cloud.call(SIGN_IN_WITH_CODE, submission);
    // Signing in closes an enclosing sheet, and iOS freezes if two nested sheets close together.
    setCodeChannel(null);
    await cloud
      .signInWithCustomToken(customToken)
      .catch(error => showToast({ tone: 'danger', message: errorText(error) }));
  }

  async function signInWithPasskey() {
    const options = await cloud.call(START_PASSKEY_SIGN_IN, {});
    const credential = await passkeys?.getCredential(options);
    if (credential) {
      const { customToken } = await cloud.call(FINISH_PASSKEY_SIGN_IN, { credential });
      await cloud.signInWithCustomToken(customToken);
    }
  }

  return (
    <Stack gap="sm">
      {hasAnyMethod && (
        <Text variant="label" tone="quiet" align="center">
          {t('or')}
        </Text>
      )}
      {googleSignIn && <Button label={t('google')} onPress={signInWithGoogle} />}
      {methods?.email && (
        <Button icon={Mail} label={t('email.button')} onPress={() => setCodeChannel('email')} />
      )}
      {methods?.phone && (
        <Button
          icon={MessageSquare}
          label={t('phone.button')}
          onPress={() => setCodeChannel('phone')}
        />
      )}
      {canUsePasskey && (
        <Button icon={KeyRound} label={t('passkey.button')} onPress={signInWithPasskey} />
      )}
      {isError && (
        <Banner
          tone="warning"
          message={t('methodsFailed')}
          action={{ label: t('common:retry'), onPress: () => refetch() }}
        />
      )}
      {codeChannel && (
        <CodeSheet
          title={t(`${codeChannel}.title`)}
          channel={codeChannel}
          onSubmit={signInWithCode}
          onClose={() => setCodeChannel(null)}
        />
      )}
    </Stack>
  );
}
