import { createContext, useContext, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

interface QueuedSheet {
  sheetId: string;
  parentId: string | null;
}

/** The id of the enclosing sheet, or null outside any sheet. */
export const ParentSheetContext = createContext<string | null>(null);

const useSheetQueue = create<{ sheets: QueuedSheet[] }>(() => ({ sheets: [] }));

/**
 * On iOS, returns false while an earlier sheet with the same parent is mounted. A view controller
 * presents one modal at a time, and React Native never retries a refused presentation.
 */
export function useCanPresentSheet(sheetId: string): boolean {
  const parentId = useContext(ParentSheetContext);

  useLayoutEffect(() => {
    const sheet = { sheetId, parentId };
    useSheetQueue.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
    return () => {
      useSheetQueue.setState(({ sheets }) => ({ sheets: sheets.filter(other => other !== sheet) }));
    };
  }, [sheetId, parentId]);

  return useSheetQueue(({ sheets }) => {
    const firstSibling = sheets.find(sheet => sheet.parentId === parentId);
    return Platform.OS !== 'ios' || firstSibling?.sheetId === sheetId;
  });
}
