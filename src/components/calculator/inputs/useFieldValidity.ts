import { useContext, useId, useRef } from 'react';
import type { TextInput } from 'react-native';
import { FoldIdContext, useEditorState } from '../calculatorContext';

/** Returns the props that report a field's invalid text to the calculator. */
export function useFieldValidity(label: string, { hidesPrice } = { hidesPrice: true }) {
  const { reportValidity } = useEditorState();
  const foldId = useContext(FoldIdContext);
  const id = useId();
  const ref = useRef<TextInput>(null);
  const field = { id, label, foldId, hidesPrice, focusInput: () => ref.current?.focus() };
  return { ref, onFaulty: (isInvalid: boolean) => reportValidity(field, isInvalid) };
}
