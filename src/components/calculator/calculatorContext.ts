import { createContext, useContext, type Context } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Calculation } from '@/domain/pricing/calculation';
import type { Quote } from '@/domain/pricing/quote';
import type { DraftEditor } from '@/store/draftEditor';

/** A field whose text is not in the draft, such as a number that does not parse. */
export interface InvalidField {
  id: string;
  label: string;
  foldId: string | null;
  hidesPrice: boolean;
  focusInput(): void;
}

/** The state that a keystroke does not change. */
interface EditorState {
  editor: DraftEditor;
  canSeeMoney: boolean;
  invalidFields: readonly InvalidField[];
  reportValidity(field: InvalidField, isInvalid: boolean): void;
}

interface QuoteState {
  calculation: Calculation;
  quote: Quote;
}

export const EditorContext = createContext<EditorState | null>(null);
export const QuoteContext = createContext<QuoteState | null>(null);
/** A context of its own, because a change of `QuoteContext` renders consumers under any provider. */
export const DeferredQuoteContext = createContext<QuoteState | null>(null);

/** The id of the enclosing folded section, if any. */
export const FoldIdContext = createContext<string | null>(null);

function useRequiredContext<State>(context: Context<State | null>): State {
  const state = useContext(context);
  if (state === null) {
    throw new Error('Calculator hooks require an enclosing <CalculatorProvider>');
  }
  return state;
}

export function useEditorState(): EditorState {
  return useRequiredContext(EditorContext);
}

/** Renders the caller only when the result of `selectValue` changes shallowly. */
export function useDraftValue<Value>(selectValue: (calculation: Calculation) => Value): Value {
  const { editor } = useEditorState();
  const selectStableValue = useShallow(selectValue);
  return useStore(editor.state, state => selectStableValue(state.calculation));
}

/** Renders the caller on every edit. */
export function useCalculator(): EditorState & QuoteState {
  return { ...useEditorState(), ...useRequiredContext(QuoteContext) };
}

/** Like `useCalculator`, for the children of a `DeferredQuoteProvider`. */
export function useDeferredCalculator(): EditorState & QuoteState {
  return { ...useEditorState(), ...useRequiredContext(DeferredQuoteContext) };
}
