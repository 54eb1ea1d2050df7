import { useNavigation } from '@react-navigation/native';
import { Trash2 } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import { confirm } from '@/contexts/overlays';
import { canDeleteOrder, deleteOrder } from '@/domain/orders/editOrder';
import type { Row } from '@/domain/records/kinds';
import { useCommit } from '@/hooks/useCommit';
import { useRecords } from '@/hooks/useRecords';

export function DeleteOrderButton({ order }: { order: Row<'order'> }) {
  const { t } = useTranslation(['orders', 'common']);
  const navigation = useNavigation();
  const commit = useCommit();
  const canDelete = useRecords(records => canDeleteOrder(records, order.id), [order.id]);
  if (!canDelete) {
    return null;
  }

  async function handlePress() {
    const isConfirmed = await confirm({
      title: t('delete.title', { number: order.number }),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (isConfirmed && (await commit(deleteOrder(order.id)))) {
      navigation.goBack();
    }
  }

  return <Button variant="danger" icon={Trash2} label={t('delete.button')} onPress={handlePress} />;
}
