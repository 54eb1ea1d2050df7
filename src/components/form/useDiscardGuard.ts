import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from './formSaving';

/** Asks before the screen closes while `isDirty`. Returns a function that marks it as saved. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    isSaved.current = true;
  };
}
