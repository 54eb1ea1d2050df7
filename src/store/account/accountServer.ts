import type { Callable } from '@/domain/server/callable';
import type { SyncServer } from '@/domain/sync/protocol';

export interface AccountUser {
  uid: string;
  email: string | null;
  emailVerified: boolean;
  phoneNumber: string | null;
  displayName: string | null;
}

/** Calls made as one user. They reject once another user, or nobody, is signed in. */
export interface UserSession extends SyncServer {
  call<Request, Response>(
    callable: Callable<Request, Response>,
    request: Request,
  ): Promise<Response>;
}

/** The part of the backend that `AccountManager` depends on. */
export interface AccountServer {
  /** Loads the client and restores the stored sign-in. */
  connect(): Promise<void>;
  /** `listener` is first called once the client has loaded. Returns an unsubscribe function. */
  watchUser(listener: (user: AccountUser | null) => void): () => void;
  createSession(userId: string): UserSession;
  signOut(): Promise<void>;
}
