import { Mail } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import type { Row } from '@/domain/records/kinds';
import { getMemberName } from '@/domain/team/members';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormat } from '@/hooks/useFormat';
import { useReplicaValue } from '@/hooks/useReplica';
import { ClientAvatar } from '../clients/ClientAvatar';
import { ListRow } from '../common';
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
  const handlePress = isEditable ? onPress : undefined;
  const { expiresAt } = member;

  if (expiresAt === undefined) {
    return (
      <ListRow
        title={isSelf ? t('members.you', { name }) : name}
        subtitle={role?.name}
        start={<ClientAvatar name={name} />}
        onPress={handlePress}
      />
    );
  }
  const isExpired = now >= expiresAt;
  const values = { role: role?.name, date: format.date(expiresAt) };
  return (
    <ListRow
      icon={Mail}
      tone={isExpired ? 'warning' : 'quiet'}
      title={name}
      subtitle={t(isExpired ? 'invite.expired' : 'invite.pending', values)}
      onPress={handlePress}
    />
  );
}
