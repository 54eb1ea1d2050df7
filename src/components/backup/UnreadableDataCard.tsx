import { strToU8 } from 'fflate';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/appContext';
import { confirm } from '@/contexts/overlays';
import { useAccess } from '@/hooks/useReplica';
import { useUnreadableKeys } from '@/hooks/useUnreadableKeys';
import { readValues, removeValues } from '@/store/storage/values';
import { Button, Card, Stack, Text } from '../common';

export function UnreadableDataCard({ isSynced }: { isSynced: boolean }) {
  const { t } = useTranslation('backup');
  const { device, files } = useServices();
  const { seeMoney } = useAccess();
  const { keys, reloadKeys } = useUnreadableKeys();

  async function exportValues() {
    const bytes = strToU8(JSON.stringify(await readValues(device.storage, keys)));
    await files.share({ name: 'layerworth-unreadable.json', mimeType: 'application/json', bytes });
  }

  async function discardValues() {
    const isConfirmed = await confirm({
      title: t('unreadable.discardTitle'),
      confirmLabel: t('unreadable.discard'),
      destructive: true,
    });
    if (isConfirmed) {
      await removeValues(device.storage, keys);
      reloadKeys();
    }
  }

  if (keys.length === 0) {
    return null;
  }
  return (
    <Card tone="danger">
      <Text variant="heading">{t('unreadable.title')}</Text>
      <Text tone="quiet">{t(isSynced ? 'unreadable.synced' : 'unreadable.local')}</Text>
      <Stack row wrap>
        {seeMoney && <Button grow label={t('unreadable.save')} onPress={exportValues} />}
        <Button grow variant="danger" label={t('unreadable.discard')} onPress={discardValues} />
      </Stack>
    </Card>
  );
}
