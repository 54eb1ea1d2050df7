import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/form';
import { updateLoadedFile } from '@/contexts/modelFile';
import type { Decimal } from '@/domain/numbers/exact';
import { RULES } from '@/domain/numbers/rules';

interface Props {
  value: Decimal | null;
  onInvalidChange(isInvalid: boolean): void;
}

/** Edits the loaded file's infill, which the preview and the viewer share. Belongs in a row. */
export function InfillField({ value, onInvalidChange }: Props) {
  const { t } = useTranslation('slicer');
  return (
    <NumberField
      grow
      label={t('mesh.infill')}
      rule={RULES.share}
      value={value}
      error={value === null ? t('mesh.infillMissing') : undefined}
      onChange={infillPct => updateLoadedFile({ infillPct })}
      onFaulty={onInvalidChange}
    />
  );
}
