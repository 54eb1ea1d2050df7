import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@/domain/records/kinds';
import { listMembers } from '@/domain/team/members';
import { useRecords } from '@/hooks/useRecords';
import { RowGroup, Section, Text } from '../common';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';
import { useRoles } from './useRoles';

export function MemberList({ workshopId }: { workshopId: string }) {
  const { t } = useTranslation('team');
  const roles = useRoles();
  const members = useRecords(records => listMembers(records), []);
  const [selectedMember, setSelectedMember] = useState<Row<'member'> | null>(null);
  return (
    <Section title={t('members.title')}>
      {members.length > 0 && (
        <RowGroup>
          {members.map(member => (
            <MemberRow
              key={member.id}
              member={member}
              role={roles.find(role => role.id === member.roleId)}
              onPress={() => setSelectedMember(member)}
            />
          ))}
        </RowGroup>
      )}
      {members.length <= 1 && (
        <Text variant="small" tone="quiet">
          {t(members.length === 0 ? 'members.notDownloaded' : 'members.alone')}
        </Text>
      )}
      {selectedMember && (
        <MemberSheet
          workshopId={workshopId}
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Section>
  );
}
