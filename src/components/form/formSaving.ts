import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { confirm } from '@/contexts/overlays';
import { i18next } from '@/i18n';

export interface SavingForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /**
   * Resolves to whether it was saved; if not, the form stays as typed. Update a
   * record with `changed`, so that a teammate's edits to other fields survive.
   */
  onSave(values: Values, changed: Partial<Values>): Promise<boolean>;
  saveLabel?: string;
}

export function createSubmitHandler<Values extends FieldValues>(
  { form, onSave }: SavingForm<Values>,
  onSaved: () => void,
): () => Promise<void> {
  return form.handleSubmit(async values => {
    const initialValues: FieldValues = form.formState.defaultValues ?? {};
    const changed = Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
    );
    if (await onSave(values, Object.fromEntries(changed) as Partial<Values>)) {
      onSaved();
    }
  });
}

export function confirmDiscard(): Promise<boolean> {
  const { t } = i18next;
  return confirm({
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    destructive: true,
  });
}
