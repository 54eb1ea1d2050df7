import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { normalizeAddress } from '@/domain/signIn/address';
import { FormText } from '../form';

type Props<Values extends FieldValues> = Omit<ComponentProps<typeof FormText<Values>>, 'label'>;

export function EmailField<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation('account');
  return (
    <FormText
      {...props}
      label={t('signIn.email')}
      required
      check={text => (normalizeAddress('email', text) ? undefined : t('errors.invalidEmail'))}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
