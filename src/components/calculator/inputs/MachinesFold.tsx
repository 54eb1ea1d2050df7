import { Fan } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/common';
import { buildFieldPatch } from '@/domain/pricing/edits';
import { keyedEntries } from '@/domain/records/keyedEntries';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/i18n/joinDetails';
import { useCalculator } from '../calculatorContext';
import { AddLineButton } from './AddLineButton';
import { CalculatorFold } from './CalculatorFold';
import { MachineLineFields } from './MachineLineFields';

export function MachinesFold() {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const { calculation, quote } = useCalculator();
  const lines = keyedEntries(calculation, 'machine');
  const summaryParts = lines.map(([, { machineId, seconds }]) => {
    const machine = quote.job.machines.find(jobMachine => jobMachine.machineId === machineId);
    if (!machine || seconds === null) {
      return t('unfinished');
    }
    return t('machines.summary', { name: machine.name, time: format.duration(seconds) });
  });

  return (
    <CalculatorFold
      icon={Fan}
      title={t('machines.title')}
      summary={joinDetails(summaryParts) || t('none')}
    >
      {lines.map(([lineKey], lineIndex) => (
        <MachineLineFields key={lineKey} lineKey={lineKey} lineIndex={lineIndex} />
      ))}
      <Stack row>
        <AddLineButton
          label={t('machines.add')}
          buildPatch={lineKey =>
            buildFieldPatch(`machine:${lineKey}`, { machineId: null, seconds: null })
          }
        />
      </Stack>
    </CalculatorFold>
  );
}
