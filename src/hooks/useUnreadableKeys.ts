import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/contexts/appContext';
import { listUnreadableKeys } from '@/store/unreadable';

export function useUnreadableKeys(): { keys: string[]; reloadKeys(): void } {
  const { workshops } = useApp();
  const slotId = useStore(workshops.current, current => current.activeId);
  const [keys, setKeys] = useState<string[]>([]);
  const reloadKeys = useCallback(() => {
    listUnreadableKeys(workshops.device.storage, slotId).then(setKeys, () => setKeys([]));
  }, [workshops, slotId]);
  useFocusEffect(reloadKeys);
  return { keys, reloadKeys };
}
