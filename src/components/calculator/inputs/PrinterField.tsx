import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { MachineSelect } from '@/components/equipment/MachineSelect';
import { useCalculator } from '../calculatorContext';

// Memoized so that the cost of a keystroke does not grow with the machine count.
const MemoizedMachineSelect = memo(MachineSelect);

export function PrinterField() {
  const { t } = useTranslation('calculator');
  const { editor, calculation } = useCalculator();
  const selectPrinter = useCallback(
    (printerId: string) => editor.applyPatch({ printerId }),
    [editor],
  );
  return (
    <MemoizedMachineSelect
      label={t('job.printer')}
      tech={calculation.tech}
      value={calculation.printerId}
      onChange={selectPrinter}
    />
  );
}
