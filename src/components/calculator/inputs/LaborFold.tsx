import { Hand } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { LABOR_KINDS } from '@/domain/records/calculationFields';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/i18n/joinDetails';
import { useCalculator } from '../calculatorContext';
import { CalculatorFold } from './CalculatorFold';
import { LaborLineFields } from './LaborLineFields';

export function LaborFold() {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const { quote } = useCalculator();
  const summaryParts = quote.job.labor.map(({ kind, minutes }) =>
    t('labor.summary', { name: t(`labor.kinds.${kind}`), minutes: format.number(minutes) }),
  );
  return (
    <CalculatorFold
      icon={Hand}
      title={t('labor.title')}
      summary={joinDetails(summaryParts) || t('none')}
    >
      {LABOR_KINDS.map(kind => (
        <LaborLineFields key={kind} kind={kind} />
      ))}
    </CalculatorFold>
  );
}
