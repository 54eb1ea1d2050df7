import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form';
import { useCalculator } from '../calculatorContext';

export function JobNameField() {
  const { t } = useTranslation('calculator');
  const { editor, calculation } = useCalculator();
  // Set while the field has focus, so that a remote edit cannot replace the text.
  const [localText, setLocalText] = useState<string | null>(null);

  function handleChange(name: string) {
    setLocalText(name);
    editor.applyPatch({ name });
  }

  return (
    <TextField
      label={t('client.jobName')}
      value={localText ?? calculation.name}
      onChange={handleChange}
      onFocus={() => setLocalText(calculation.name)}
      onBlur={() => setLocalText(null)}
    />
  );
}
