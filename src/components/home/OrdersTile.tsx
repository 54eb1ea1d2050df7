import { ClipboardList } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { dayOf } from '@/domain/days';
import { isOverdue, listOrdersInProgress } from '@/domain/orders/schedule';
import { useRecords } from '@/hooks/useRecords';
import { useOpenTab } from '@/navigation/useOpenTab';
import type { Tone } from '@/theme';
import { CountTile } from './CountTile';

export function OrdersTile({ now }: { now: number }) {
  const { t } = useTranslation('home');
  const openTab = useOpenTab();
  const orders = useRecords(records => listOrdersInProgress(records), []);

  function describeDeadlines(): { detail: string; detailTone: Tone } {
    const overdueCount = orders.filter(order => isOverdue(order, now)).length;
    if (overdueCount > 0) {
      return { detail: t('orders.overdue', { count: overdueCount }), detailTone: 'danger' };
    }
    const today = dayOf(now);
    const dueTodayCount = orders.filter(order => order.deadline === today).length;
    if (dueTodayCount > 0) {
      return { detail: t('orders.dueToday', { count: dueTodayCount }), detailTone: 'warning' };
    }
    return { detail: t('orders.nothingDue'), detailTone: 'quiet' };
  }

  return (
    <CountTile
      icon={ClipboardList}
      label={t('orders.tile')}
      count={orders.length}
      {...describeDeadlines()}
      onPress={() => openTab('Orders')}
    />
  );
}
