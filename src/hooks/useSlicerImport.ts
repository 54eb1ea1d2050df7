import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '@/contexts/appContext';
import { registerModelFile } from '@/contexts/modelFiles';

/** Picks a file and opens its preview. Without `draftId`, confirming creates a new draft. */
export function useSlicerImport(): (draftId?: string) => Promise<void> {
  const { files } = useServices();
  const navigation = useNavigation();
  return useCallback(
    async draftId => {
      const file = await files.pick();
      if (file) {
        navigation.navigate('SlicerImport', { fileId: registerModelFile(file), draftId });
      }
    },
    [files, navigation],
  );
}
