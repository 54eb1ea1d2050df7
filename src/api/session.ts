import { PULL, PUSH } from '@/domain/server/syncCallables';
import type { UserSession } from '@/store/account/accountServer';
import type { ApiRunner } from './lazyApi';

export function createUserSession(runWithApi: ApiRunner, userId: string): UserSession {
  const callAsUser: UserSession['call'] = (callable, request) =>
    runWithApi(api => api.call(callable, request, userId));

  return {
    call: callAsUser,
    push: request => callAsUser(PUSH, request),
    pull: request => callAsUser(PULL, request),
    reconnect: () => runWithApi(api => api.reconnect()),
    watchPulse(workshopId, onPulse, onError) {
      let isActive = true;
      let removeListener: (() => void) | undefined;
      function unsubscribe() {
        isActive = false;
        removeListener?.();
      }
      function handleError() {
        if (isActive) {
          unsubscribe();
          onError();
        }
      }
      runWithApi(api => {
        if (isActive) {
          removeListener = api.watchPulse(workshopId, onPulse, handleError);
        }
      }).catch(handleError);
      return unsubscribe;
    },
  };
}
