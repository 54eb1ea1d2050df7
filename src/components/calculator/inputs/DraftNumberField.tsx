import { DurationField, NumberField } from '@/components/form';
import type { ParsedProps } from '@/components/form/ParsedField';
import type { NumberRule } from '@/domain/numbers/typedNumber';
import { useFieldValidity } from './useFieldValidity';

export interface DraftNumberFieldProps extends ParsedProps {
  /** A duration is held in seconds. */
  rule: NumberRule | 'duration';
}

/** A number field whose invalid text hides the price and blocks "Create order". */
export function DraftNumberField({ rule, ...fieldProps }: DraftNumberFieldProps) {
  const validityProps = useFieldValidity(fieldProps.label);
  if (rule === 'duration') {
    return <DurationField keepsTextOnFocus {...fieldProps} {...validityProps} />;
  }
  return <NumberField keepsTextOnFocus {...fieldProps} {...validityProps} rule={rule} />;
}
