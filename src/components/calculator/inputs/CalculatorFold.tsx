import { useId, type ComponentProps } from 'react';
import { Fold } from '@/components/common';
import { FoldIdContext, useEditorState } from '../calculatorContext';

/** A folded section that stays open while one of its fields is invalid. */
export function CalculatorFold({ heldOpen, ...foldProps }: ComponentProps<typeof Fold>) {
  const { invalidFields } = useEditorState();
  const foldId = useId();
  const hasInvalidField = invalidFields.some(field => field.foldId === foldId);
  return (
    <FoldIdContext value={foldId}>
      <Fold {...foldProps} heldOpen={hasInvalidField || heldOpen} />
    </FoldIdContext>
  );
}
