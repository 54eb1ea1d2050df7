import { ListRow } from '@/components/common';
import type { Row } from '@/domain/records/kinds';
import { ClientAvatar } from './ClientAvatar';
import { DiscountBadge } from './DiscountBadge';

export function ClientRow({ client, onPress }: { client: Row<'client'>; onPress(): void }) {
  return (
    <ListRow
      title={client.name}
      subtitle={[client.phone || client.email, client.category].filter(Boolean).join(' · ')}
      start={<ClientAvatar name={client.name} />}
      end={<DiscountBadge pct={client.discountPct} />}
      onPress={onPress}
    />
  );
}
