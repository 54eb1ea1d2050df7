import { useNavigation } from '@react-navigation/native';
import { Bookmark, FileUp } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button, Stack } from '@/components/common';
import { useSlicerImport } from '@/hooks/useSlicerImport';
import { useEditorState } from '../calculatorContext';

export function StartActions() {
  const { t } = useTranslation('calculator');
  const { editor } = useEditorState();
  const navigation = useNavigation();
  const importSlicerFile = useSlicerImport();

  function handleImport() {
    return importSlicerFile(editor.isStored() ? editor.draftId : undefined);
  }

  return (
    <Stack row wrap gap="sm">
      <Button grow icon={FileUp} label={t('importFile')} onPress={handleImport} />
      <Button
        grow
        icon={Bookmark}
        label={t('list.template.tab')}
        onPress={() => navigation.navigate('Calculations', { show: 'templates' })}
      />
    </Stack>
  );
}
