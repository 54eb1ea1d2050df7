import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/common';
import { useEditorState } from './calculatorContext';

export function SaveErrorBanner() {
  const { t } = useTranslation(['calculator', 'common']);
  const { editor } = useEditorState();
  const hasSaveError = useStore(editor.state, state => state.hasSaveError);
  if (!hasSaveError) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      message={t('errors.notSaved')}
      action={{ label: t('common:retry'), onPress: () => editor.saveEdits() }}
    />
  );
}
