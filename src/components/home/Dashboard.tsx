import { useNavigation } from '@react-navigation/native';
import { Lock } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Card, Columns, ListRow, Stack, Text } from '@/components/common';
import { settingsOf } from '@/domain/records/settings';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormat } from '@/hooks/useFormat';
import { useIsLockEnabled } from '@/hooks/useIsLockEnabled';
import { useRecords } from '@/hooks/useRecords';
import { useOpenRoutes } from '@/navigation/openRoutes';
import { HomeActions } from './HomeActions';
import { LowStockItems } from './LowStockItems';
import { LowStockTile } from './LowStockTile';
import { OrdersInProgress } from './OrdersInProgress';
import { OrdersTile } from './OrdersTile';
import { RevenueCard } from './RevenueCard';
import { RunningTimers } from './RunningTimers';

export function Dashboard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const format = useFormat();
  const now = useCurrentTime();
  const isLockEnabled = useIsLockEnabled();
  const workshopName = useRecords(records => settingsOf(records).name, []);
  const openRoutes = useOpenRoutes();
  const hasOrders = openRoutes.includes('Orders');
  const hasStock = openRoutes.includes('Stock');
  const hasFinance = openRoutes.includes('Finance');
  const hasTimers = hasOrders || openRoutes.includes('Equipment');

  const overview = (
    <Stack gap="sm">
      <Stack row>
        <Text role="heading" aria-level={2} variant="caps" tone="quiet" numberOfLines={1} grow>
          {workshopName === '' ? t('unnamedWorkshop') : workshopName}
        </Text>
        <Text variant="caps" tone="quiet">
          {format.date(now)}
        </Text>
      </Stack>
      {hasFinance && !isLockEnabled && <RevenueCard now={now} />}
      {hasFinance && isLockEnabled && (
        <Card flush>
          <ListRow
            icon={Lock}
            title={t('revenue.lockedTitle')}
            subtitle={t('revenue.lockedMessage')}
            onPress={() => navigation.navigate('Finance')}
          />
        </Card>
      )}
      <Stack row gap="sm" align="stretch">
        {hasOrders && <OrdersTile now={now} />}
        {hasStock && <LowStockTile />}
      </Stack>
    </Stack>
  );

  return (
    <Columns
      start={
        <>
          {overview}
          <HomeActions />
          {hasTimers && <RunningTimers now={now} />}
        </>
      }
      end={
        <>
          {hasOrders && <OrdersInProgress />}
          {!hasOrders && hasStock && <LowStockItems now={now} />}
        </>
      }
    />
  );
}
