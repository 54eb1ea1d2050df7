import { useCallback } from 'react';
import { useServices } from '@/contexts/appContext';
import { loadModelFile } from '@/contexts/modelFile';

/** Opens the file picker and starts reading. Resolves to false if the user cancels. */
export function usePickModelFile(): () => Promise<boolean> {
  const { files } = useServices();
  return useCallback(async () => {
    const file = await files.pick();
    if (!file) {
      return false;
    }
    loadModelFile(async () => file);
    return true;
  }, [files]);
}
