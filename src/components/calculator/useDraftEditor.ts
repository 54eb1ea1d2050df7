import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useReplica } from '@/hooks/useReplica';
import type { TabParams } from '@/navigation/types';
import { openBlankDraft, openDraft } from '@/store/draftEditor';

/** Returns the editor of the open draft. `params` request another draft and are then cleared. */
export function useDraftEditor(params: TabParams['Calculator']) {
  const replica = useReplica();
  const navigation = useNavigation<NavigationProp<TabParams, 'Calculator'>>();
  const { draftId, fresh } = params ?? {};
  const [editor, setEditor] = useState(() => openDraft(replica, draftId));
  const isDeleted = useStore(editor.state, state => state.isDeleted);
  const startBlankDraft = useCallback(() => setEditor(openBlankDraft(replica)), [replica]);

  if (editor.replica !== replica) {
    setEditor(openDraft(replica));
  } else if (isDeleted) {
    startBlankDraft();
  }

  useLayoutEffect(() => {
    if (draftId === undefined && fresh === undefined) {
      return;
    }
    setEditor(draftId === undefined ? openBlankDraft(replica) : openDraft(replica, draftId));
    navigation.setParams({ draftId: undefined, fresh: undefined });
  }, [draftId, fresh, navigation, replica]);

  useEffect(() => editor.subscribeToReplica(), [editor]);

  return { editor, startBlankDraft };
}
