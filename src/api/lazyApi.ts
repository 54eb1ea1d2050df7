import { Refusal } from '@/domain/refusal';
import { translateError } from './errors';
import type { FirebaseApi } from './firebaseApi';

export type ApiRunner = <Result>(
  operation: (api: FirebaseApi) => Result | Promise<Result>,
) => Promise<Result>;

/** Returns a runner that calls `loadApi` on first use, and again after a failed load. */
export function createApiRunner(loadApi: () => Promise<FirebaseApi>): ApiRunner {
  let apiPromise: Promise<FirebaseApi> | null = null;
  return async operation => {
    apiPromise ??= loadApi().catch(() => {
      apiPromise = null;
      throw new Refusal('account:errors.unreachable');
    });
    try {
      return await operation(await apiPromise);
    } catch (error) {
      throw translateError(error);
    }
  };
}
