import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { normalizeAddress } from '@/domain/signIn/address';
import { INVITATION_LIFETIME_DAYS } from '@/domain/team/invitations';
import { FormSheet, FormText } from '../form';
import { RoleSelect } from './RoleSelect';
import { useRoles } from './useRoles';
import { useSendInvitation } from './useSendInvitation';

export function InviteSheet({ workshopId, onClose }: { workshopId: string; onClose(): void }) {
  const { t } = useTranslation(['team', 'signIn']);
  const sendInvitation = useSendInvitation(workshopId);
  const roles = useRoles().filter(role => role.isManageable);
  const defaultRole = roles.find(role => !role.access.seeMoney) ?? roles[0];
  const form = useForm({ defaultValues: { email: '', roleId: defaultRole?.id ?? '' } });
  const { field: roleField } = useController({ control: form.control, name: 'roleId' });

  async function handleSave({ email, roleId }: { email: string; roleId: string }) {
    await sendInvitation(email.trim(), roleId);
    return true;
  }

  return (
    <FormSheet
      title={t('invite.open')}
      saveLabel={t('invite.submit')}
      form={form}
      onSave={handleSave}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="email"
        label={t('invite.email')}
        hint={t('invite.emailHint', { days: INVITATION_LIFETIME_DAYS })}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        required
        check={text => (normalizeAddress('email', text) ? undefined : t('signIn:email.invalid'))}
      />
      <RoleSelect value={roleField.value} onChange={roleField.onChange} />
    </FormSheet>
  );
}
