import { createContext, useContext } from 'react';
import type { Calculation } from '@/domain/pricing/calculation';
import type { Quote } from '@/domain/pricing/quote';
import type { DraftEditor } from '@/store/draftEditor';

/** A field whose text does not parse, so that the draft holds an earlier value. */
export interface InvalidField {
  id: string;
  label: string;
  foldId: string | null;
  focusInput(): void;
}

interface CalculatorState {
  editor: DraftEditor;
  calculation: Calculation;
  quote: Quote;
  canSeeMoney: boolean;
  invalidFields: readonly InvalidField[];
  reportValidity(field: InvalidField, isInvalid: boolean): void;
}

export const CalculatorContext = createContext<CalculatorState | null>(null);

/** The id of the enclosing folded section, if any. */
export const FoldIdContext = createContext<string | null>(null);

export function useCalculator(): CalculatorState {
  const state = useContext(CalculatorContext);
  if (!state) {
    throw new Error('useCalculator requires an enclosing <CalculatorProvider>');
  }
  return state;
}
