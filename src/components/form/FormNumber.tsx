import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Decimal } from '@/domain/numbers/exact';
import type { NumberRule } from '@/domain/numbers/typedNumber';
import { DurationField } from './DurationField';
import { NumberField } from './NumberField';
import type { ParsedProps } from './ParsedField';
import { useTextController } from './useTextController';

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
  const blankError = required ? t('fields.required') : undefined;
  const { field, error, onFaulty } = useTextController(
    control,
    name,
    ({ isTextInvalid, value, values }) =>
      !isTextInvalid && (value == null ? blankError : check?.(value, values)),
  );
  const props: ParsedProps = {
    ...rest,
    ref: field.ref,
    value: field.value ?? null,
    error: error || rest.error,
    onBlur: field.onBlur,
    onChange(value) {
      onFaulty(false);
      field.onChange(value);
    },
    onFaulty,
  };
  return rule === 'duration' ? (
    <DurationField {...props} />
  ) : (
    <NumberField {...props} rule={rule} />
  );
}
