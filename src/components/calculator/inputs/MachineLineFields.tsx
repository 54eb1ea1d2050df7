import { useTranslation } from 'react-i18next';
import { MachineSelect } from '@/components/equipment/MachineSelect';
import { useCalculator } from '../calculatorContext';
import { DraftNumberField } from './DraftNumberField';
import { LineFrame } from './LineFrame';
import { formatLineLabel } from './lineLabel';

interface Props {
  lineKey: string;
  lineIndex: number;
}

export function MachineLineFields({ lineKey, lineIndex }: Props) {
  const { t } = useTranslation('calculator');
  const { editor, calculation } = useCalculator();
  const lineField = `machine:${lineKey}` as const;
  const line = calculation[lineField];
  if (!line) {
    return null;
  }
  return (
    <LineFrame
      title={formatLineLabel(t('machines.line'), lineIndex)}
      onRemove={() => editor.setField(lineField, null)}
    >
      <MachineSelect
        extras
        label={formatLineLabel(t('machines.machine'), lineIndex)}
        value={line.machineId}
        onChange={machineId => editor.setField(lineField, { ...line, machineId })}
      />
      <DraftNumberField
        rule="duration"
        label={formatLineLabel(t('machines.time'), lineIndex)}
        hint={t('machines.timeHint')}
        placeholder={t('job.timePlaceholder')}
        value={line.seconds}
        onChange={seconds => editor.setField(lineField, { ...line, seconds })}
      />
    </LineFrame>
  );
}
