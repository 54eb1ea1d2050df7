import { httpsCallable } from 'firebase/functions';
import type { Callable } from '@/domain/server/callable';
import type { FirebaseClient } from './firebaseClient';

const CALL_TIMEOUT_MS = 45_000;

export function createFunctionsApi({ auth, functions }: FirebaseClient) {
  return {
    /** With `expectedUserId`, rejects before sending unless that user is signed in. */
    async call<Request, Response>(
      callable: Callable<Request, Response>,
      request: Request,
      expectedUserId?: string,
    ): Promise<Response> {
      await auth.authStateReady();
      if (expectedUserId !== undefined && auth.currentUser?.uid !== expectedUserId) {
        throw new Error(`${callable.name} requires user ${expectedUserId} to be signed in`);
      }
      const sendRequest = httpsCallable<Request, Response>(functions, callable.name, {
        timeout: CALL_TIMEOUT_MS,
      });
      return (await sendRequest(request)).data;
    },
  };
}
