import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { Banner, Button, Stack, Text } from '@/components/common';
import type { TagSession } from './useTagSession';

/** Shows `children` while `session` is idle, and its progress otherwise. */
export function SessionFooter({ session, children }: PropsWithChildren<{ session: TagSession }>) {
  const { t } = useTranslation(['tags', 'common']);
  const { phase, errorMessage, cancelOperation } = session;
  if (phase === 'idle') {
    return (
      <Stack gap="sm">
        {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
        {children}
      </Stack>
    );
  }
  return (
    <Stack row role="status">
      <ActivityIndicator aria-label={t('common:loading')} />
      <Text variant="strong" grow>
        {t(`session.${phase}`)}
      </Text>
      <Button
        label={t('common:cancel')}
        disabled={phase === 'connected'}
        onPress={cancelOperation}
      />
    </Stack>
  );
}
