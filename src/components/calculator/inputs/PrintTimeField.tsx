import { useTranslation } from 'react-i18next';
import { useCalculator } from '../calculatorContext';
import { DraftNumberField } from './DraftNumberField';

export function PrintTimeField() {
  const { t } = useTranslation('calculator');
  const { editor, calculation } = useCalculator();
  return (
    <DraftNumberField
      rule="duration"
      label={t('job.time')}
      placeholder={t('job.timePlaceholder')}
      value={calculation.seconds}
      onChange={seconds => editor.applyPatch({ seconds })}
    />
  );
}
