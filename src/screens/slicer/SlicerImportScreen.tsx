import { FileUp } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ImportForm } from '@/components/slicer/ImportForm';
import { ModelFileGate } from '@/components/slicer/ModelFileGate';
import { useReplica } from '@/hooks/useReplica';
import type { ScreenProps } from '@/navigation/types';
import { useOpenTab } from '@/navigation/useOpenTab';

export default function SlicerImportScreen({ route }: ScreenProps<'SlicerImport'>) {
  const { t } = useTranslation('slicer');
  const replica = useReplica();
  const openTab = useOpenTab();
  const draftId = route.params?.draftId;

  function handleEnterManually() {
    openTab('Calculator', draftId === undefined ? { fresh: replica.newId() } : { draftId });
  }

  return (
    <ModelFileGate
      emptyState={{ icon: FileUp, title: t('empty.title'), message: t('empty.message') }}
      onEnterManually={handleEnterManually}
    >
      {file => <ImportForm file={file} draftId={draftId} />}
    </ModelFileGate>
  );
}
