import { BookmarkPlus } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import { showToast } from '@/contexts/overlays';
import { createTemplate } from '@/domain/pricing/drafts';
import { useCommit } from '@/hooks/useCommit';
import { useEditorState } from '../calculatorContext';
import { NameSheet } from '../NameSheet';
import { showInvalidField } from '../showInvalidField';

export function SaveTemplateButton() {
  const { t } = useTranslation(['calculator', 'common']);
  const { editor, invalidFields } = useEditorState();
  const commit = useCommit();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handlePress() {
    if (invalidFields[0]) {
      showInvalidField(invalidFields[0]);
      return;
    }
    setIsSheetOpen(true);
  }

  async function saveTemplate(name: string): Promise<boolean> {
    if (!(await editor.saveEdits())) {
      showToast({ tone: 'danger', message: t('common:errors.notSaved') });
      return false;
    }
    const isSaved = await commit(createTemplate(editor.draftId, name));
    if (isSaved) {
      showToast({ message: t('template.saved', { name }) });
    }
    return isSaved;
  }

  return (
    <>
      <Button icon={BookmarkPlus} label={t('template.save')} onPress={handlePress} />
      {isSheetOpen && (
        <NameSheet
          title={t('template.save')}
          hint={t('template.hint')}
          initialName={editor.calculation.name}
          onSave={saveTemplate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
