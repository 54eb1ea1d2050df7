import { HttpsError, onCall, type CallableRequest } from 'firebase-functions/https';
import { Refusal } from '@/domain/refusal';
import type { Callable } from '@/domain/server/callable';
import { convertToHttpsError } from './errors';

export interface Caller {
  userId: string;
  email: string | null;
  isEmailVerified: boolean;
  phoneNumber: string | null;
}

interface PublicCallContext {
  now: number;
  rawRequest: CallableRequest['rawRequest'];
  /** Null if the request carries no ID token. */
  caller: Caller | null;
}

type CallContext = PublicCallContext & { caller: Caller };

function getCaller({ auth }: CallableRequest): Caller | null {
  if (!auth) {
    return null;
  }
  return {
    userId: auth.uid,
    email: auth.token.email ?? null,
    isEmailVerified: auth.token.email_verified === true,
    phoneNumber: auth.token.phone_number ?? null,
  };
}

/** Returns `{ [callable.name]: function }` for a callable that needs no sign-in. */
export function createPublicCallable<Request, Response>(
  callable: Callable<Request, Response>,
  handleRequest: (request: Request, context: PublicCallContext) => Promise<NoInfer<Response>>,
) {
  async function handleCall(call: CallableRequest): Promise<Response> {
    const parsed = callable.requestSchema.safeParse(call.data);
    if (!parsed.success) {
      // Zod's issues can quote the input, so they are not returned.
      throw new HttpsError('invalid-argument', `Invalid request for ${callable.name}`);
    }
    const context = { now: Date.now(), rawRequest: call.rawRequest, caller: getCaller(call) };
    try {
      return await handleRequest(parsed.data, context);
    } catch (error) {
      throw convertToHttpsError(callable.name, error);
    }
  }
  return { [callable.name]: onCall(handleCall) };
}

/**
 * Google sign-in takes over an unverified password account under the same user id, and that
 * account's last token stays valid for up to an hour. So membership alone must not grant access.
 */
export function assertVerifiedCaller({ email, isEmailVerified, phoneNumber }: Caller): void {
  const isVerified = email === null ? phoneNumber !== null : isEmailVerified;
  if (!isVerified) {
    throw new Refusal('signIn:errors.unverifiedEmail');
  }
}

/**
 * Returns `{ [callable.name]: function }` for a callable that rejects signed-out callers,
 * and also unverified ones if the request has a `workshopId`.
 */
export function createCallable<Request extends object, Response>(
  callable: Callable<Request, Response>,
  handleRequest: (request: Request, context: CallContext) => Promise<NoInfer<Response>>,
) {
  return createPublicCallable(callable, (request, { caller, ...context }) => {
    if (!caller) {
      throw new HttpsError('unauthenticated', `${callable.name} requires a signed-in caller`);
    }
    if ('workshopId' in request) {
      assertVerifiedCaller(caller);
    }
    return handleRequest(request, { ...context, caller });
  });
}
