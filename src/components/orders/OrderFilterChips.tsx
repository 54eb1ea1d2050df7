import { CalendarClock, CircleDot, Palette, User } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/components/common';
import { listClients } from '@/domain/clients/directory';
import { DEADLINE_FILTERS, type OrderFilter } from '@/domain/orders/filter';
import { ORDER_COLORS, ORDER_STATUSES, type OrderColor } from '@/domain/records/orderFields';
import { useReplica } from '@/hooks/useReplica';
import { ColorDot } from './ColorDot';
import { FilterChip } from './FilterChip';

interface Props {
  filter: OrderFilter;
  hideStatus: boolean;
  onChange(filter: OrderFilter): void;
}

const renderColorDot = (color: OrderColor) => <ColorDot color={color} />;

export function OrderFilterChips({ filter, hideStatus, onChange }: Props) {
  const { t } = useTranslation('orders');
  const { records } = useReplica();
  const listClientIds = () =>
    listClients(records)
      .map(client => client.id)
      .filter(clientId => records.where('order', 'clientId', clientId).length > 0);
  return (
    <ChipRow label={t('filter.label')}>
      {!hideStatus && (
        <FilterChip
          icon={CircleDot}
          title={t('filter.status')}
          anyLabel={t('filter.anyStatus')}
          value={filter.status}
          listValues={() => ORDER_STATUSES}
          getLabel={status => t(`status.${status}`)}
          onChange={status => onChange({ ...filter, status })}
        />
      )}
      <FilterChip
        icon={CalendarClock}
        title={t('fields.deadline')}
        anyLabel={t('filter.anyDeadline')}
        value={filter.deadline}
        listValues={() => DEADLINE_FILTERS}
        getLabel={deadline => t(`filter.deadline.${deadline}`)}
        onChange={deadline => onChange({ ...filter, deadline })}
      />
      <FilterChip
        icon={Palette}
        title={t('fields.color')}
        anyLabel={t('filter.anyColor')}
        value={filter.color}
        listValues={() => ORDER_COLORS}
        getLabel={color => t(`color.${color}`)}
        renderMarker={renderColorDot}
        onChange={color => onChange({ ...filter, color })}
      />
      <FilterChip
        icon={User}
        title={t('fields.client')}
        anyLabel={t('filter.anyClient')}
        value={filter.clientId}
        listValues={listClientIds}
        getLabel={clientId => records.get('client', clientId)?.name ?? t('noClient')}
        onChange={clientId => onChange({ ...filter, clientId })}
      />
    </ChipRow>
  );
}
