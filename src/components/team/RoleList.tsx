import { Plus, Shield, ShieldUser } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isBuiltInRole } from '@/domain/team/permissions';
import { useRecord } from '@/hooks/useRecords';
import { useReplicaValue } from '@/hooks/useReplica';
import { Button, ListRow, RowGroup, Section } from '../common';
import { RoleSheet } from './RoleSheet';
import { useRoles, type Role } from './useRoles';

export function RoleList({ workshopId }: { workshopId: string }) {
  const { t } = useTranslation('team');
  const roles = useRoles().filter(role => !role.access.owner);
  const userId = useReplicaValue(replica => replica.state.link?.userId);
  const ownRoleId = useRecord('member', userId)?.roleId;
  const [editor, setEditor] = useState<{ role?: Role } | null>(null);

  function renderRole(role: Role) {
    const isBuiltIn = isBuiltInRole(role.id);
    const isEditable = !isBuiltIn && role.isManageable && role.id !== ownRoleId;
    return (
      <ListRow
        key={role.id}
        icon={isBuiltIn ? Shield : ShieldUser}
        tone={isEditable ? 'accent' : 'quiet'}
        title={role.name}
        subtitle={role.summary}
        onPress={isEditable ? () => setEditor({ role }) : undefined}
      />
    );
  }

  return (
    <Section
      title={t('roles.title')}
      action={
        <Button variant="plain" icon={Plus} label={t('roles.add')} onPress={() => setEditor({})} />
      }
    >
      <RowGroup>{roles.map(renderRole)}</RowGroup>
      {editor && (
        <RoleSheet workshopId={workshopId} role={editor.role} onClose={() => setEditor(null)} />
      )}
    </Section>
  );
}
