import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type PropsWithChildren } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../common';
import { confirmDiscard, submitter, type SavingForm } from './formSaving';

/** A form that fills a page. It goes back once saved, and asks before dropping what was typed. */
export function FormScreen<Values extends FieldValues>({
  children,
  ...saving
}: PropsWithChildren<SavingForm<Values>>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: saving.form.control });
  const saved = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  const save = submitter(saving, () => {
    saved.current = true;
    navigation.goBack();
  });
  return (
    <Screen
      footer={<Button variant="primary" label={saving.saveLabel ?? t('save')} onPress={save} />}
    >
      {children}
    </Screen>
  );
}
