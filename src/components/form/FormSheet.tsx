import type { PropsWithChildren } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../common';
import { confirmDiscard, createSubmitHandler, type SavingForm } from './formSaving';

interface Props<Values extends FieldValues> extends SavingForm<Values> {
  title: string;
  onClose(): void;
}

/** A short form. It closes once saved, and asks before dropping what was typed. */
export function FormSheet<Values extends FieldValues>({
  title,
  onClose,
  children,
  ...saving
}: PropsWithChildren<Props<Values>>) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: saving.form.control });
  return (
    <Sheet
      title={title}
      onClose={async () => (!isDirty || (await confirmDiscard())) && onClose()}
      footer={
        <Button
          variant="primary"
          label={saving.saveLabel ?? t('save')}
          onPress={createSubmitHandler(saving, onClose)}
        />
      }
    >
      {children}
    </Sheet>
  );
}
