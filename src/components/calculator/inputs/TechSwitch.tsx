import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/common';
import { showToast } from '@/contexts/overlays';
import { listMaterialLines } from '@/domain/pricing/defaults';
import { buildTechPatch, buildTechUndoPatch } from '@/domain/pricing/edits';
import { TECHS, type Tech } from '@/domain/records/calculationFields';
import { useDraftValue, useEditorState } from '../calculatorContext';

export function TechSwitch() {
  const { t } = useTranslation(['calculator', 'common']);
  const { editor } = useEditorState();
  const currentTech = useDraftValue(calculation => calculation.tech);

  function switchTech(tech: Tech) {
    if (tech === currentTech) {
      return;
    }
    const { records, newId } = editor.replica;
    const previous = editor.calculation;
    const undoSwitch = () => editor.applyPatch(buildTechUndoPatch(editor.calculation, previous));
    editor.applyPatch(buildTechPatch(records, previous, tech, newId()));
    if (listMaterialLines(previous).some(([, line]) => line.qty !== null)) {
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
      value={currentTech}
      onChange={switchTech}
    />
  );
}
