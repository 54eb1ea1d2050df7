import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { MachineSelect } from '@/components/equipment/MachineSelect';
import { usePowerText } from '@/components/equipment/usePowerText';
import { useRecord } from '@/hooks/useRecords';
import { useCalculator } from '../calculatorContext';

// Memoized so that the cost of a keystroke does not grow with the machine count.
const MemoizedMachineSelect = memo(MachineSelect);

export function PrinterField() {
  const { t } = useTranslation('calculator');
  const { editor, calculation } = useCalculator();
  const printer = useRecord('machine', calculation.printerId);
  const formatPower = usePowerText();
  const selectPrinter = useCallback(
    (printerId: string) => editor.applyPatch({ printerId }),
    [editor],
  );
  return (
    <MemoizedMachineSelect
      label={t('job.printer')}
      hint={printer?.wattsEstimated ? formatPower(printer) : undefined}
      tech={calculation.tech}
      value={calculation.printerId}
      onChange={selectPrinter}
    />
  );
}
