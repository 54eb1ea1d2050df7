import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/contexts/overlays';
import { Refusal } from '@/domain/refusal';
import { SEND_CODE, type CodeSubmission } from '@/domain/server/signInCallables';
import { normalizeAddress, type CodeChannel } from '@/domain/signIn/address';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, normalizeCode } from '@/domain/signIn/code';
import { useCloud } from '@/hooks/useAccount';
import { useBusy } from '@/hooks/useBusy';
import { errorText } from '@/i18n/errorText';
import { Button, Sheet, Stack, Text } from '../common';
import { TextField } from '../form';

interface Props {
  title: string;
  channel: CodeChannel;
  onSubmit(submission: CodeSubmission): Promise<void>;
  onClose(): void;
}

const INPUT_TYPES = { email: 'email', phone: 'tel' } as const;

/** Asks for an address, sends a code to it, then passes the typed code to `onSubmit`. */
export function CodeSheet({ title, channel, onSubmit, onClose }: Props) {
  const { t } = useTranslation('signIn');
  const cloud = useCloud();
  const [addressText, setAddressText] = useState('');
  const [codeText, setCodeText] = useState('');
  const [session, setSession] = useState<Omit<CodeSubmission, 'code'> | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function sendCode() {
    const address = normalizeAddress(channel, addressText);
    if (!address) {
      throw new Refusal(`signIn:${channel}.invalid`);
    }
    const { sessionToken } = await cloud.call(SEND_CODE, { channel, address });
    setSession({ channel, address, sessionToken });
    setCodeText('');
    setErrorMessage(undefined);
  }

  async function submitStep() {
    if (!session) {
      await sendCode();
      return;
    }
    const code = normalizeCode(codeText);
    if (!code) {
      throw new Refusal('signIn:code.incomplete', { length: CODE_LENGTH });
    }
    await onSubmit({ ...session, code });
    onClose();
  }

  const [, handleSubmit] = useBusy(() => {
    setErrorMessage(undefined);
    return submitStep().catch(error => setErrorMessage(errorText(error)));
  });

  async function handleResend() {
    await sendCode();
    showToast({ message: t('code.resent') });
  }

  function handleChangeAddress() {
    setSession(null);
    setErrorMessage(undefined);
  }

  const submitLabel = t(session ? 'code.submit' : 'code.send');
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button variant="primary" label={submitLabel} onPress={handleSubmit} />}
    >
      {session ? (
        <>
          <Text tone="quiet">
            {t('code.sent', {
              address: session.address,
              length: CODE_LENGTH,
              minutes: CODE_LIFETIME_MINUTES,
            })}
          </Text>
          <TextField
            label={t('code.label')}
            value={codeText}
            onChange={setCodeText}
            error={errorMessage}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onSubmitEditing={handleSubmit}
          />
          <Stack row wrap justify="space-between">
            <Button variant="plain" label={t('code.resend')} onPress={handleResend} />
            <Button variant="plain" label={t(`${channel}.change`)} onPress={handleChangeAddress} />
          </Stack>
        </>
      ) : (
        <TextField
          label={t(`${channel}.label`)}
          hint={t(`${channel}.hint`)}
          value={addressText}
          onChange={setAddressText}
          error={errorMessage}
          inputMode={INPUT_TYPES[channel]}
          autoComplete={INPUT_TYPES[channel]}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          onSubmitEditing={handleSubmit}
        />
      )}
    </Sheet>
  );
}
