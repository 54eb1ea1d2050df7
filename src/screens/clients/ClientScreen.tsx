import { useNavigation } from '@react-navigation/native';
import { Archive, Plus, UserX } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientDetails } from '@/components/clients/ClientDetails';
import { ClientSheet } from '@/components/clients/ClientSheet';
import { ClientSummary } from '@/components/clients/ClientSummary';
import { Banner, Button, EmptyState, ListScreen, Section, Stack, Text } from '@/components/common';
import { OrderCard } from '@/components/orders/OrderCard';
import { listClientOrders } from '@/domain/clients/clientOrders';
import { useArchive } from '@/hooks/useArchive';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useOpenRoutes } from '@/navigation/openRoutes';
import type { ScreenProps } from '@/navigation/types';

export default function ClientScreen({ route }: ScreenProps<'Client'>) {
  const { id } = route.params;
  const { t } = useTranslation(['clients', 'common']);
  const navigation = useNavigation();
  const canCreateOrder = useOpenRoutes().includes('NewOrder');
  const client = useRecord('client', id);
  const orders = useRecords(records => listClientOrders(records, id), [id]);
  const { archiveRecord, restoreRecord } = useArchive('client', id);
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = () => setIsEditing(true);

  if (!client) {
    return (
      <EmptyState
        icon={UserX}
        title={t('page.missingTitle')}
        message={t('page.missingMessage')}
        action={{ label: t('common:close'), onPress: navigation.goBack }}
      />
    );
  }

  const header = (
    <>
      {client.archived && (
        <Banner
          message={t('page.archivedNotice')}
          action={{ label: t('page.restore'), onPress: restoreRecord }}
        />
      )}
      <ClientSummary client={client} orderCount={orders.length} onEdit={startEditing} />
      <ClientDetails client={client} onEdit={startEditing} />
      <Section title={t('page.orders')} />
    </>
  );

  const footer = (
    <Stack row>
      <Button
        grow={!canCreateOrder}
        icon={Archive}
        label={t('page.archive')}
        onPress={() => archiveRecord(t('page.archivedToast', { name: client.name }))}
      />
      {canCreateOrder && (
        <Button
          grow
          variant="primary"
          icon={Plus}
          label={t('page.newOrder')}
          onPress={() => navigation.navigate('NewOrder', { clientId: id })}
        />
      )}
    </Stack>
  );

  return (
    <>
      <ListScreen
        header={header}
        footer={client.archived ? null : footer}
        items={orders}
        keyOf={order => order.id}
        renderItem={order => <OrderCard order={order} />}
        empty={<Text tone="quiet">{t('page.noOrders')}</Text>}
      />
      {isEditing && <ClientSheet client={client} onClose={() => setIsEditing(false)} />}
    </>
  );
}
