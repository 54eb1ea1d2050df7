import { useTranslation } from 'react-i18next';
import type { LabelTarget } from '@/domain/codes/labels';
import { useRecord } from '@/hooks/useRecords';
import { joinDetails } from '@/i18n/joinDetails';

/** Returns null if `target` is null, deleted or not readable by this member. */
export function useTargetText(target: LabelTarget | null) {
  const { t } = useTranslation('scanner');
  const item = useRecord('item', target?.kind === 'item' ? target.id : null);
  const order = useRecord('order', target?.kind === 'order' ? target.id : null);
  const client = useRecord('client', order?.clientId);
  if (item) {
    return { title: item.name, subtitle: joinDetails([item.type, item.brand, item.shelf]) };
  }
  if (order) {
    return { title: t('order', { number: order.number }), subtitle: client?.name ?? '' };
  }
  return null;
}
