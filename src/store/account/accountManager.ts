import { createStore, type StoreApi } from 'zustand/vanilla';
import { Refusal } from '@/domain/refusal';
import { LIST_WORKSHOPS } from '@/domain/server/syncCallables';
import { createSingleWriter } from '../device';
import type { Store } from '../openStore';
import { accountCachePreference, type AccountCache } from './accountCache';
import type { AccountServer, AccountUser } from './accountServer';
import { applyMemberships } from './applyMemberships';
import { joinWorkshop, type AccountContext } from './joinWorkshop';
import { expireLocalPlan } from './localPlan';
import { closeForeignWorkshop, getActiveSlot, listUserSlots, openSlot } from './slots';
import { eraseAllWorkshops, eraseSyncedWorkshops } from './storedWorkshops';
import { SyncController } from './syncController';

export interface AccountState extends AccountCache {
  /** Whether the last `refresh` failed. It is retried automatically. */
  hasRefreshFailed: boolean;
}

const REFRESH_RETRY_MS = 20_000;

function ignoreError(): void {}

/** Keeps the workshops on the device, and their sync, consistent with the signed-in account. */
export class AccountManager {
  readonly state: StoreApi<AccountState>;
  readonly sync: SyncController;
  private readonly serverTasks = createSingleWriter();
  private isSigningOut = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: Store,
    private readonly server: AccountServer | undefined,
  ) {
    const cache = server
      ? store.preferences.get(accountCachePreference)
      : accountCachePreference.fallback;
    this.state = createStore<AccountState>(() => ({ ...cache, hasRefreshFailed: false }));
    this.sync = new SyncController(server, () => this.refresh().catch(ignoreError));
  }

  /** Returns a function that stops all listeners, timers and sync. */
  start(): () => void {
    const unwatchUser = this.server?.watchUser(user => this.handleUser(user).catch(ignoreError));
    const unwatchWorkshop = this.store.workshops.current.subscribe(() => this.updateSync());
    this.updateSync();
    this.checkPlanAndAccess();
    return () => {
      unwatchUser?.();
      unwatchWorkshop();
      clearTimeout(this.retryTimer);
      this.sync.stop();
    };
  }

  /** Call after a reconnect or a return to the foreground. */
  resume(): void {
    this.sync.wake();
    this.checkPlanAndAccess();
  }

  /** Fetches the memberships and applies them: plan, first upload or download, revoked access. */
  async refresh(): Promise<void> {
    try {
      await this.runServerTask(async context => {
        const { memberships } = await context.session.call(LIST_WORKSHOPS, {});
        if (context.userId === this.getUserId()) {
          await applyMemberships(context, memberships, notice => this.updateCache({ notice }));
        }
        if (context.userId === this.getUserId()) {
          await this.updateCache({ memberships });
        }
      });
      this.setRefreshFailed(false);
    } catch (error) {
      this.setRefreshFailed(true);
      throw error;
    }
  }

  /** Needs no connection if the device already has a copy of `workshopId`. */
  async openWorkshop(workshopId: string): Promise<void> {
    const slot = this.listSlots().find(({ account }) => account?.workshopId === workshopId);
    if (slot) {
      return openSlot(this.store.workshops, slot);
    }
    await this.refresh();
    const membership = this.state
      .getState()
      .memberships?.find(item => item.workshopId === workshopId);
    if (!membership?.canSync) {
      throw new Refusal('account:errors.cannotOpen');
    }
    await this.runServerTask(context => joinWorkshop(context, membership));
  }

  /** The user's workshops stay on the device, closed, except those selected by `erase`. */
  async signOut({ erase }: { erase?: 'synced' | 'all' } = {}): Promise<void> {
    const { workshops } = this.store;
    const { user, memberships } = this.state.getState();
    this.isSigningOut = true;
    try {
      await this.server?.signOut();
      await this.handleUser(null);
    } finally {
      this.isSigningOut = false;
    }
    if (user && erase === 'synced') {
      await eraseSyncedWorkshops(workshops, user.uid, memberships ?? []);
    }
    if (user && erase === 'all') {
      await eraseAllWorkshops(workshops, user.uid);
    }
  }

  dismissNotice(): Promise<void> {
    return this.updateCache({ notice: null });
  }

  private getUserId(): string | undefined {
    return this.state.getState().user?.uid;
  }

  private listSlots() {
    const userId = this.getUserId();
    return userId ? listUserSlots(this.store.workshops, userId) : [];
  }

  private async handleUser(user: AccountUser | null): Promise<void> {
    const { workshops } = this.store;
    if (user?.uid === this.getUserId()) {
      await Promise.all([this.updateCache({ user }), closeForeignWorkshop(workshops, user?.uid)]);
      return;
    }
    const isAccountWorkshopOpen = Boolean(getActiveSlot(workshops)?.account);
    const hasSessionEnded = user === null && !this.isSigningOut && isAccountWorkshopOpen;
    const notice = hasSessionEnded ? ({ type: 'sessionEnded' } as const) : null;
    await Promise.all([
      this.updateCache({ user, memberships: null, notice }),
      closeForeignWorkshop(workshops, user?.uid),
    ]);
    const [storedSlot] = this.listSlots();
    if (storedSlot && !getActiveSlot(workshops)?.account) {
      await openSlot(workshops, storedSlot);
    }
    this.updateSync();
    await this.refresh();
  }

  /** Runs `task` after earlier ones, so that a stale response never overwrites a newer one. */
  private runServerTask(task: (context: AccountContext) => Promise<void>): Promise<void> {
    const { workshops } = this.store;
    return this.serverTasks.exclusively(async () => {
      const userId = this.getUserId();
      if (!this.server || !userId) {
        return;
      }
      try {
        await task({ workshops, userId, session: this.server.createSession(userId) });
      } finally {
        if (userId !== this.getUserId()) {
          await closeForeignWorkshop(workshops, this.getUserId());
        }
      }
    });
  }

  private checkPlanAndAccess(): void {
    if (!this.getUserId()) {
      expireLocalPlan(this.store.workshops.replica).catch(ignoreError);
      return;
    }
    // If the open workshop is the user's only one here, its pull already reports both.
    if (!this.sync.isRunning() || this.listSlots().length > 1) {
      this.refresh().catch(ignoreError);
    }
  }

  private updateSync(): void {
    const { replica } = this.store.workshops;
    const { link } = replica.state;
    this.sync.setTarget(replica, this.getUserId());
    if (link && link.userId !== this.getUserId()) {
      // Another tab signed in, or the cache was lost. The restored sign-in reaches `handleUser`.
      this.server?.connect().catch(ignoreError);
    }
  }

  private setRefreshFailed(hasRefreshFailed: boolean): void {
    this.state.setState({ hasRefreshFailed });
    clearTimeout(this.retryTimer);
    if (hasRefreshFailed) {
      this.retryTimer = setTimeout(() => this.refresh().catch(ignoreError), REFRESH_RETRY_MS);
    }
  }

  private updateCache(changes: Partial<AccountCache>): Promise<void> {
    this.state.setState(changes);
    const { user, memberships, notice } = this.state.getState();
    return this.store.preferences.set(accountCachePreference, { user, memberships, notice });
  }
}
