import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { TagConnection } from '@/domain/tags/chips/chip';
import { errorText } from '@/i18n/errorText';
import type { Nfc } from '@/services/hardware';

export type TagSession = ReturnType<typeof useTagSession>;

export function useTagSession(nfc: Nfc) {
  const { t } = useTranslation('tags');
  const [phase, setPhase] = useState<'idle' | 'waiting' | 'connected'>('idle');
  const [errorMessage, setErrorMessage] = useState<string | undefined>();
  const isRunning = useRef(false);

  const cancelOperation = useCallback(() => {
    if (isRunning.current) {
      nfc.disconnect();
    }
  }, [nfc]);
  useFocusEffect(useCallback(() => cancelOperation, [cancelOperation]));

  /** Waits for a tag and passes it to `operation`. Resolves to null on cancellation or error. */
  async function runOperation<Result>(
    operation: (connection: TagConnection) => Promise<Result>,
  ): Promise<Result | null> {
    if (isRunning.current) {
      return null;
    }
    isRunning.current = true;
    Keyboard.dismiss();
    setErrorMessage(undefined);
    setPhase('waiting');
    let failureMessage: string | undefined;
    try {
      const connection = await nfc.connect(t('session.waiting'));
      if (!connection) {
        return null;
      }
      setPhase('connected');
      return await operation(connection);
    } catch (error) {
      failureMessage = errorText(error, t('errors.failed'));
      return null;
    } finally {
      await nfc.disconnect(failureMessage);
      isRunning.current = false;
      setErrorMessage(failureMessage);
      setPhase('idle');
    }
  }

  return { phase, errorMessage, runOperation, cancelOperation };
}
