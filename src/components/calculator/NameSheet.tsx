import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormText } from '@/components/form';

interface Props {
  title: string;
  hint?: string;
  initialName: string;
  onSave(name: string): Promise<boolean>;
  onClose(): void;
}

export function NameSheet({ title, hint, initialName, onSave, onClose }: Props) {
  const { t } = useTranslation('calculator');
  const form = useForm({ defaultValues: { name: initialName } });
  return (
    <FormSheet
      title={title}
      form={form}
      onSave={({ name }) => onSave(name.trim())}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="name"
        label={t('name')}
        hint={hint}
        required
        autoFocus
      />
    </FormSheet>
  );
}
