import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/contexts/overlays';
import { useCloud } from '@/hooks/useAccount';
import { Text } from '../common';
import { FormSheet } from '../form';
import { EmailField } from './EmailField';

export function PasswordResetSheet({
  initialEmail,
  onClose,
}: {
  initialEmail: string;
  onClose(): void;
}) {
  const { t } = useTranslation('account');
  const cloud = useCloud();
  const form = useForm({ defaultValues: { email: initialEmail } });

  async function sendResetLink(values: { email: string }) {
    const email = values.email.trim();
    await cloud.sendPasswordReset(email);
    showToast({ message: t('reset.sent', { email }) });
    return true;
  }

  return (
    <FormSheet
      title={t('reset.title')}
      saveLabel={t('reset.send')}
      form={form}
      onSave={sendResetLink}
      onClose={onClose}
    >
      <Text tone="quiet">{t('reset.message')}</Text>
      <EmailField control={form.control} name="email" />
    </FormSheet>
  );
}
