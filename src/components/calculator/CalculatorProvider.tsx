import { useCallback, useMemo, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import { buildQuote } from '@/domain/pricing/quote';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import type { DraftEditor } from '@/store/draftEditor';
import { EditorContext, QuoteContext, type InvalidField } from './calculatorContext';

export function CalculatorProvider({
  editor,
  children,
}: PropsWithChildren<{ editor: DraftEditor }>) {
  const canSeeMoney = useAccess().seeMoney;
  const calculation = useStore(editor.state, state => state.calculation);
  const quote = useRecords(
    records => buildQuote(records, calculation, canSeeMoney),
    [calculation, canSeeMoney],
  );
  const [invalidFields, setInvalidFields] = useState<readonly InvalidField[]>([]);

  const reportValidity = useCallback((field: InvalidField, isInvalid: boolean) => {
    setInvalidFields(fields => {
      const otherFields = fields.filter(({ id }) => id !== field.id);
      return isInvalid ? [...otherFields, field] : otherFields;
    });
  }, []);

  const editorState = useMemo(
    () => ({ editor, canSeeMoney, invalidFields, reportValidity }),
    [editor, canSeeMoney, invalidFields, reportValidity],
  );
  const quoteState = useMemo(() => ({ calculation, quote }), [calculation, quote]);
  return (
    <EditorContext value={editorState}>
      <QuoteContext value={quoteState}>{children}</QuoteContext>
    </EditorContext>
  );
}
