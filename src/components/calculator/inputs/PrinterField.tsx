import { useTranslation } from 'react-i18next';
import { MachineSelect } from '@/components/equipment/MachineSelect';
import { usePowerText } from '@/components/equipment/usePowerText';
import { useRecord } from '@/hooks/useRecords';
import { useDraftValue, useEditorState } from '../calculatorContext';

export function PrinterField() {
  const { t } = useTranslation('calculator');
  const { editor } = useEditorState();
  const tech = useDraftValue(calculation => calculation.tech);
  const printerId = useDraftValue(calculation => calculation.printerId);
  const printer = useRecord('machine', printerId);
  const formatPower = usePowerText();
  return (
    <MachineSelect
      label={t('job.printer')}
      hint={printer?.wattsEstimated ? formatPower(printer) : undefined}
      tech={tech}
      value={printerId}
      onChange={machineId => editor.setField('printerId', machineId)}
    />
  );
}
