import { ListRow } from '@/components/common';
import type { Row } from '@/domain/records/kinds';
import { joinDetails } from '@/i18n/joinDetails';
import { ClientAvatar } from './ClientAvatar';
import { DiscountBadge } from './DiscountBadge';

export function ClientRow({ client, onPress }: { client: Row<'client'>; onPress(): void }) {
  return (
    <ListRow
      title={client.name}
      subtitle={joinDetails([client.phone || client.email, client.category])}
      start={<ClientAvatar name={client.name} />}
      end={<DiscountBadge pct={client.discountPct} />}
      onPress={onPress}
    />
  );
}
