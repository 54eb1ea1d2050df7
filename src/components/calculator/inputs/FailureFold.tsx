import { RotateCcw } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { exact } from '@/domain/numbers/exact';
import { RULES } from '@/domain/numbers/rules';
import { useFormat } from '@/hooks/useFormat';
import { useCalculator } from '../calculatorContext';
import { CalculatorFold } from './CalculatorFold';
import { TermField } from './TermField';

export function FailureFold() {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const { failurePct } = useCalculator().quote.input;
  const summary = exact(failurePct).isZero()
    ? t('none')
    : t('failures.summary', { percent: format.percent(failurePct, RULES.failureShare.places) });
  return (
    <CalculatorFold icon={RotateCcw} title={t('failures.title')} summary={summary}>
      <TermField
        name="failurePct"
        rule={RULES.failureShare}
        label={t('failures.rate')}
        hint={t('failures.hint')}
        value={failurePct}
      />
    </CalculatorFold>
  );
}
