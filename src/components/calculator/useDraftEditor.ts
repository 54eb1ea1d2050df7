import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { confirmDiscard } from '@/components/form/formSaving';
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

  if (editor.replica !== replica) {
    setEditor(openDraft(replica));
  } else if (isDeleted) {
    setEditor(openBlankDraft(replica));
  }

  /** Opens `nextDraftId`, or a blank draft. Asks first if that discards edits that failed to save. */
  const switchDraft = useCallback(
    async (nextDraftId?: string) => {
      if (editor.state.getState().hasSaveError && !(await confirmDiscard())) {
        return;
      }
      setEditor(nextDraftId ? openDraft(replica, nextDraftId) : openBlankDraft(replica));
    },
    [editor, replica],
  );

  const consumeParams = useEffectEvent(() => {
    switchDraft(draftId);
    navigation.setParams({ draftId: undefined, fresh: undefined });
  });
  useLayoutEffect(() => {
    if (draftId !== undefined || fresh !== undefined) {
      consumeParams();
    }
  }, [draftId, fresh]);

  useEffect(() => editor.subscribeToReplica(), [editor]);

  return { editor, switchDraft };
}
