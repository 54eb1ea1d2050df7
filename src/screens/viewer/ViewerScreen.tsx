import { Rotate3d } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ModelFileGate } from '@/components/slicer/ModelFileGate';
import { ModelViewer } from '@/components/viewer/ModelViewer';

export default function ViewerScreen() {
  const { t } = useTranslation('viewer');
  return (
    <ModelFileGate
      emptyState={{ icon: Rotate3d, title: t('empty.title'), message: t('empty.message') }}
    >
      {file => <ModelViewer file={file} />}
    </ModelFileGate>
  );
}
