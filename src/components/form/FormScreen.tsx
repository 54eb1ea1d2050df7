import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../common';
import { createSubmitHandler, type SavingForm } from './formSaving';
import { useDiscardGuard } from './useDiscardGuard';

interface Props<Values extends FieldValues> extends SavingForm<Values> {
  /** Replaces the default of navigating back after a save. */
  onSaved?(): void;
}

/** A full-screen form that asks for confirmation before discarding unsaved input. */
export function FormScreen<Values extends FieldValues>({
  children,
  onSaved,
  ...saving
}: PropsWithChildren<Props<Values>>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: saving.form.control });
  const markSaved = useDiscardGuard(isDirty);
  const submitForm = createSubmitHandler(saving, () => {
    markSaved();
    if (onSaved) {
      onSaved();
    } else {
      navigation.goBack();
    }
  });
  return (
    <Screen
      footer={
        <Button variant="primary" label={saving.saveLabel ?? t('save')} onPress={submitForm} />
      }
    >
      {children}
    </Screen>
  );
}
