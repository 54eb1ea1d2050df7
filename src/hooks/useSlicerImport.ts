import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { usePickModelFile } from './usePickModelFile';

/** Picks a file and opens its preview. Without `draftId`, confirming creates a new draft. */
export function useSlicerImport(): (draftId?: string) => Promise<void> {
  const pickModelFile = usePickModelFile();
  const navigation = useNavigation();
  return useCallback(
    async draftId => {
      if (await pickModelFile()) {
        navigation.navigate('SlicerImport', draftId === undefined ? undefined : { draftId });
      }
    },
    [pickModelFile, navigation],
  );
}
