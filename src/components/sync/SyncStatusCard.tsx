import { RefreshCw } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useAccountManager } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useReplicaValue } from '@/hooks/useReplica';
import type { SyncSummary } from '@/hooks/useSyncSummary';
import { radius, usePalette } from '@/theme';
import { Button, Card, FigureRow, Icon, Stack, Text } from '../common';
import { PauseReason } from './PauseReason';
import { SYNC_APPEARANCE } from './syncAppearance';
import { TransferProgress } from './TransferProgress';

export function SyncStatusCard({ summary: { state, status } }: { summary: SyncSummary }) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { sync } = useAccountManager();
  const lastSyncAt = useReplicaValue(replica => replica.state.link?.lastSyncAt);
  const { icon, tone } = SYNC_APPEARANCE[state];
  const { tint } = usePalette().tones[tone];
  const isTransferring = state === 'uploading' || state === 'downloading';
  return (
    <Card>
      <Stack row gap="lg" role="status">
        <View style={[styles.disc, { backgroundColor: tint }]}>
          <Icon icon={icon} tone={tone} size={26} />
        </View>
        <Stack gap="none" grow>
          <Text variant="heading">{t(`status.${state}.title`)}</Text>
          <Text variant="small" tone="quiet">
            {t(`status.${state}.message`)}
          </Text>
        </Stack>
      </Stack>
      {status.phase === 'stopped' && <PauseReason reason={status.reason} />}
      {status.phase === 'uploading' && (
        <TransferProgress doneCount={status.done} totalCount={status.total} />
      )}
      {status.phase === 'downloading' && <TransferProgress doneCount={status.done} />}
      <Divider />
      <FigureRow
        label={t('lastSync')}
        value={lastSyncAt ? format.date(lastSyncAt, 'dateTime') : t('never')}
      />
      {!isTransferring && (
        <Button icon={RefreshCw} label={t('syncNow')} onPress={() => sync.wake()} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 52,
    height: 52,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
