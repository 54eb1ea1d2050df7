import { useTranslation } from 'react-i18next';
import type { Row } from '@/domain/records/kinds';
import { getMemberName } from '@/domain/team/members';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormat } from '@/hooks/useFormat';
import { useReplicaValue } from '@/hooks/useReplica';
import { ClientAvatar } from '../clients/ClientAvatar';
import { Badge, ListRow } from '../common';
import type { Role } from './useRoles';

interface Props {
  member: Row<'member'>;
  role: Role | undefined;
  onPress(): void;
}

export function MemberRow({ member, role, onPress }: Props) {
  const { t } = useTranslation('team');
  const format = useFormat();
  const now = useCurrentTime();
  const isSelf = useReplicaValue(replica => replica.state.link?.userId === member.id);
  const isEditable = !isSelf && role?.isManageable === true;
  const name = getMemberName(member);
  const { expiresAt } = member;
  const rowProps = {
    title: isSelf ? t('members.you', { name }) : name,
    subtitle: role?.name,
    start: <ClientAvatar name={name} />,
    onPress: isEditable ? onPress : undefined,
  };

  if (expiresAt === undefined) {
    return <ListRow {...rowProps} />;
  }
  if (now >= expiresAt) {
    return <ListRow {...rowProps} end={<Badge tone="warning" label={t('invite.expired')} />} />;
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={t('invite.expires', { role: role?.name, date: format.date(expiresAt) })}
      end={<Badge tone="info" label={t('invite.pending')} />}
    />
  );
}
