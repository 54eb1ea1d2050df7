import { useTranslation } from 'react-i18next';
import { useDraftValue, useEditorState } from '../calculatorContext';
import { DraftNumberField } from './DraftNumberField';

export function PrintTimeField() {
  const { t } = useTranslation('calculator');
  const { editor } = useEditorState();
  const plateSeconds = useDraftValue(calculation => calculation.seconds);
  return (
    <DraftNumberField
      rule="duration"
      label={t('job.time')}
      placeholder={t('job.timePlaceholder')}
      value={plateSeconds}
      onChange={seconds => editor.applyPatch({ seconds })}
    />
  );
}
