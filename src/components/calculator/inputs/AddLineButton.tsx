import { Plus } from 'lucide-react-native';
import { Button } from '@/components/common';
import type { CalculationPatch } from '@/domain/pricing/edits';
import { useEditorState } from '../calculatorContext';

interface Props {
  label: string;
  buildPatch(lineKey: string): CalculationPatch;
}

export function AddLineButton({ label, buildPatch }: Props) {
  const { editor } = useEditorState();

  function addLine() {
    editor.applyPatch(buildPatch(editor.replica.newId()));
  }

  return <Button variant="plain" icon={Plus} label={label} onPress={addLine} />;
}
