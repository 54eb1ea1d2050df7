import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/common';
import { showToast } from '@/contexts/overlays';
import { listMaterialLines } from '@/domain/pricing/defaults';
import { buildTechPatch, buildTechUndoPatch } from '@/domain/pricing/edits';
import { TECHS, type Tech } from '@/domain/records/calculationFields';
import { useCalculator } from '../calculatorContext';

export function TechSwitch() {
  const { t } = useTranslation(['calculator', 'common']);
  const { editor, calculation } = useCalculator();

  function undoSwitch() {
    editor.applyPatch(buildTechUndoPatch(editor.calculation, calculation));
  }

  function switchTech(tech: Tech) {
    if (tech === calculation.tech) {
      return;
    }
    const { records, newId } = editor.replica;
    editor.applyPatch(buildTechPatch(records, calculation, tech, newId()));
    if (listMaterialLines(calculation).some(([, line]) => line.qty !== null)) {
      showToast({
        tone: 'info',
        message: t(`${tech}.switched`),
        action: { label: t('common:undo'), onPress: undoSwitch },
      });
    }
  }

  return (
    <Segmented
      label={t('job.tech')}
      options={TECHS.map(tech => ({ value: tech, label: t(`${tech}.name`) }))}
      value={calculation.tech}
      onChange={switchTech}
    />
  );
}
