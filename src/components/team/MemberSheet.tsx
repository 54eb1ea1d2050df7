import { Send, UserMinus } from 'lucide-react-native';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/contexts/overlays';
import type { Row } from '@/domain/records/kinds';
import { CHANGE_MEMBER_ROLE, REMOVE_MEMBER } from '@/domain/server/teamCallables';
import { getMemberName } from '@/domain/team/members';
import { useCloud } from '@/hooks/useAccount';
import { Button, Text } from '../common';
import { FormSheet } from '../form';
import { RoleSelect } from './RoleSelect';
import { useSendInvitation } from './useSendInvitation';

interface Props {
  workshopId: string;
  /** An active member or a pending invitation. */
  member: Row<'member'>;
  onClose(): void;
}

export function MemberSheet({ workshopId, member, onClose }: Props) {
  const { t } = useTranslation('team');
  const cloud = useCloud();
  const sendInvitation = useSendInvitation(workshopId);
  const form = useForm({ defaultValues: { roleId: member.roleId } });
  const { field: roleField } = useController({ control: form.control, name: 'roleId' });
  const name = getMemberName(member);
  const isInvitation = member.status === 'invited';

  async function handleSave({ roleId }: { roleId: string }) {
    if (roleId !== member.roleId) {
      await cloud.call(CHANGE_MEMBER_ROLE, { workshopId, memberId: member.id, roleId });
    }
    return true;
  }

  async function handleResend() {
    await sendInvitation(member.email, roleField.value);
    onClose();
  }

  async function removeMember() {
    await cloud.call(REMOVE_MEMBER, { workshopId, memberId: member.id });
    onClose();
  }

  async function handleRemove() {
    const isConfirmed = await confirm({
      title: t('members.removeTitle', { name }),
      message: t('members.removeMessage'),
      confirmLabel: t('members.removeConfirm'),
      destructive: true,
    });
    if (isConfirmed) {
      await removeMember();
    }
  }

  return (
    <FormSheet title={name} form={form} onSave={handleSave} onClose={onClose}>
      {member.email !== name && <Text tone="quiet">{member.email}</Text>}
      <RoleSelect value={roleField.value} onChange={roleField.onChange} />
      {isInvitation ? (
        <>
          <Button icon={Send} label={t('invite.resend')} onPress={handleResend} />
          <Button variant="danger" label={t('invite.revoke')} onPress={removeMember} />
        </>
      ) : (
        <Button
          variant="danger"
          icon={UserMinus}
          label={t('members.remove')}
          onPress={handleRemove}
        />
      )}
    </FormSheet>
  );
}
