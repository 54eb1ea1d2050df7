import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/appContext';
import { loadModelFile } from '@/contexts/modelFile';
import { showToast } from '@/contexts/overlays';
import type { OpenedFile } from '@/domain/files';
import { useOpenRoutes } from '@/navigation/openRoutes';

/** Opens the import preview for a file that is shared into the app or dropped onto it. */
export function IncomingFileWatcher() {
  const { t } = useTranslation('slicer');
  const { incomingFiles } = useServices();
  const navigation = useNavigation();
  const canImport = useOpenRoutes().includes('SlicerImport');

  const handleFile = useEffectEvent((openFile: () => Promise<OpenedFile>) => {
    if (!canImport) {
      showToast({ tone: 'warning', message: t('errors.noAccess') });
      return;
    }
    loadModelFile(openFile);
    const state = navigation.getState();
    const isViewerFocused = state?.routes[state.index]?.name === 'Viewer';
    if (!isViewerFocused) {
      navigation.navigate('SlicerImport', undefined, { pop: true, merge: true });
    }
  });
  useEffect(() => incomingFiles.subscribe(openFile => handleFile(openFile)), [incomingFiles]);
  return null;
}
