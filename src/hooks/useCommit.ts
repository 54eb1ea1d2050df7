import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showLimit, showToast } from '@/contexts/overlays';
import { LimitReached } from '@/domain/access/limits';
import type { Action } from '@/domain/records/change';
import { errorText } from '@/i18n/errorText';
import type { CommitOptions } from '@/store/replica';
import { useReplica } from './useReplica';

/** Saves an action. Resolves to false, after telling the user why, if it was not saved. */
export function useCommit(): (action: Action, options?: CommitOptions) => Promise<boolean> {
  const replica = useReplica();
  const { t } = useTranslation();
  return useCallback(
    async (action, options) => {
      try {
        await replica.commit(action, options);
        return true;
      } catch (error) {
        if (error instanceof LimitReached) {
          showLimit(error.limit);
        } else {
          showToast({ tone: 'danger', message: errorText(error, t('errors.notSaved')) });
        }
        return false;
      }
    },
    [replica, t],
  );
}
