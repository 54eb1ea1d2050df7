import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues> extends Omit<TextFieldProps, 'value' | 'onChange'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | undefined>;
  required?: boolean;
  /** Returns the error message for an invalid `text`. Not called for a blank field. */
  check?(text: string): string | undefined;
}

export function FormText<Values extends FieldValues>({
  control,
  name,
  required,
  check,
  ...rest
}: Props<Values>) {
  const { t } = useTranslation();
  const blankError = required ? t('fields.required') : undefined;
  const validate = (text = '') => (text.trim() === '' ? blankError : check?.(text.trim()));
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return (
    <TextField
      {...rest}
      ref={field.ref}
      value={field.value ?? ''}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? rest.error}
    />
  );
}
