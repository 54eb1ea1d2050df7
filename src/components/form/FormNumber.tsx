import { useRef } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Decimal } from '@/domain/numbers/exact';
import type { NumberRule } from '@/domain/numbers/typedNumber';
import { DurationField } from './DurationField';
import { NumberField } from './NumberField';
import type { ParsedProps } from './ParsedField';

interface Props<Values extends FieldValues> extends Omit<ParsedProps, 'value' | 'onChange'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Decimal | null | undefined>;
  /** A duration is held in seconds. */
  rule: NumberRule | 'duration';
  required?: boolean;
  /** Returns the error message for an invalid `value`. Not called for a blank field. */
  check?(value: Decimal, values: Values): string | undefined;
}

/** The form holds the number that was read, or null for a blank. */
export function FormNumber<Values extends FieldValues>({
  control,
  name,
  rule,
  required,
  check,
  ...rest
}: Props<Values>) {
  const { t } = useTranslation();
  const isTextInvalid = useRef(false);
  const blankError = required ? t('fields.required') : undefined;
  const validate = (value: Decimal | null | undefined, values: Values) =>
    !isTextInvalid.current && (value == null ? blankError : check?.(value, values));
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const props: ParsedProps = {
    ...rest,
    ref: field.ref,
    value: field.value ?? null,
    error: fieldState.error?.message || rest.error,
    onBlur: field.onBlur,
    onChange(value) {
      isTextInvalid.current = false;
      field.onChange(value);
    },
    onFaulty(isInvalid) {
      isTextInvalid.current = isInvalid;
    },
  };
  return rule === 'duration' ? (
    <DurationField {...props} />
  ) : (
    <NumberField {...props} rule={rule} />
  );
}
