import { exact, type Numeric } from '@/domain/numbers/exact';
import type { Fees } from '@/domain/records/calculationFields';
import { useEditorState } from '../calculatorContext';
import { DraftNumberField, type DraftNumberFieldProps } from './DraftNumberField';

interface Props extends Omit<DraftNumberFieldProps, 'value' | 'onChange'> {
  name: keyof Fees | 'discountPct' | 'failurePct';
  /** The effective value, which may come from the client, the channel or the settings. */
  value: Numeric;
}

/** Edits a term that has a default. A blank stores "0", since null would restore the default. */
export function TermField({ name, value, ...fieldProps }: Props) {
  const { editor } = useEditorState();
  const effectiveValue = exact(value);
  return (
    <DraftNumberField
      {...fieldProps}
      placeholder="0"
      value={effectiveValue.isZero() ? null : effectiveValue.toDecimal()}
      onChange={typedValue => editor.setField(name, typedValue ?? '0')}
    />
  );
}
