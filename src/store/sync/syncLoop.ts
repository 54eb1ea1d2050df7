import { createStore } from 'zustand/vanilla';
import { SyncStop, type Pulse, type StopReason, type SyncServer } from '@/domain/sync/protocol';
import type { Replica } from '../replica';
import { putState } from '../replicaState';
import { pullChanges } from './receive';
import { requireLink, pushNext, uploadStoredRecords } from './send';

export type SyncStatus =
  | { phase: 'connecting' | 'connected' | 'offline' }
  | { phase: 'uploading'; done: number; total: number }
  | { phase: 'downloading'; done: number }
  | { phase: 'stopped'; reason: StopReason };

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;
/** Autosaves wait this long, so that a burst of typing goes as one change set. */
const AUTOSAVE_DELAY_MS = 600;

/** Syncs one workshop with the server until `stop` is called. */
export class SyncLoop {
  readonly status = createStore<SyncStatus>(() => ({ phase: 'connecting' }));
  private activeRun: Promise<void> | null = null;
  private isSyncRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private unwatchPulse: (() => void) | null = null;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly replica: Replica,
    private readonly server: SyncServer,
  ) {
    this.unsubscribe = replica.changes.subscribe(() => this.onLocalChange());
    this.syncNow();
  }

  /** Never rejects: `status` holds the result of the attempt. */
  syncNow(): Promise<void> {
    this.isSyncRequested = true;
    if (!this.activeRun) {
      const activeRun: Promise<void> = Promise.resolve().then(() =>
        this.run(() => this.activeRun === activeRun),
      );
      this.activeRun = activeRun;
    }
    return this.activeRun;
  }

  /**
   * For a reconnect or a return to the foreground. A call that hangs on the old
   * connection is abandoned, which is safe because every step is idempotent.
   */
  wake(): Promise<void> {
    this.failureCount = 0;
    this.activeRun = null;
    this.server.reconnect().catch(() => undefined);
    return this.syncNow();
  }

  markOffline(): void {
    this.setStatus({ phase: 'offline' });
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe();
    this.unwatchPulse?.();
    clearTimeout(this.timer);
  }

  private async run(isCurrent: () => boolean): Promise<void> {
    try {
      while (this.isSyncRequested && !this.isStopped && isCurrent()) {
        this.isSyncRequested = false;
        clearTimeout(this.timer);
        this.timer = undefined;
        await this.pushAndPull();
      }
    } catch (error) {
      if (isCurrent()) {
        await this.onFailure(error);
      }
    }
    if (isCurrent()) {
      this.activeRun = null;
      if (this.isSyncRequested) {
        this.scheduleSync(MIN_RETRY_DELAY_MS);
      }
    }
  }

  private async pushAndPull(): Promise<void> {
    const { replica, server } = this;
    this.watchPulse();
    await uploadStoredRecords(replica, server, (done, total) =>
      this.setStatus({ phase: 'uploading', done, total }),
    );
    let hasMore = true;
    while (hasMore && !this.isStopped) {
      hasMore = await pushNext(replica, server);
    }
    if (requireLink(replica).lastSyncAt === null) {
      this.setStatus({ phase: 'downloading', done: 0 });
    }
    await pullChanges(replica, server, done => this.setStatus({ phase: 'downloading', done }));
    // While the listener keeps failing, its retries must keep backing off.
    if (this.unwatchPulse) {
      this.failureCount = 0;
    }
    this.setStatus({ phase: 'connected' });
  }

  private async onFailure(error: unknown): Promise<void> {
    if (error instanceof SyncStop) {
      const { reason, plan } = error;
      await this.replica
        .transact(state => (plan && plan !== state.plan ? [putState({ ...state, plan })] : []))
        .catch(() => undefined);
      this.setStatus({ phase: 'stopped', reason });
    } else {
      this.markOffline();
      this.retryWithBackoff();
    }
  }

  private retryWithBackoff(): void {
    const delayMs = Math.min(
      MAX_RETRY_DELAY_MS,
      MIN_RETRY_DELAY_MS * Math.pow(2, this.failureCount),
    );
    this.failureCount += 1;
    this.scheduleSync(delayMs * (0.5 + Math.random() / 2));
  }

  private scheduleSync(delayMs: number): void {
    if (!this.isStopped) {
      this.timer ??= setTimeout(() => {
        this.timer = undefined;
        this.syncNow();
      }, delayMs);
    }
  }

  private watchPulse(): void {
    this.unwatchPulse ??= this.server.watchPulse(
      requireLink(this.replica).workshopId,
      pulse => this.onPulse(pulse),
      () => {
        // A removed member's listener is refused; the next pull says so for certain.
        this.unwatchPulse = null;
        this.retryWithBackoff();
      },
    );
  }

  private async onPulse({ rev, epoch }: Pulse): Promise<void> {
    // The active run often pulls this revision anyway, for example after its own push.
    await this.activeRun;
    const link = requireLink(this.replica);
    if (rev > link.rev || epoch > link.epoch) {
      this.syncNow();
    }
  }

  private onLocalChange(): void {
    const { lastSeq, link } = this.replica.state;
    const { phase } = this.status.getState();
    if (!link || lastSeq <= link.sentSeq || phase === 'stopped') {
      return;
    }
    if (phase === 'offline' || this.replica.outbox.get(String(lastSeq))?.mergeKey) {
      this.scheduleSync(AUTOSAVE_DELAY_MS);
    } else {
      this.syncNow();
    }
  }

  private setStatus(status: SyncStatus): void {
    if (!this.isStopped) {
      this.status.setState(status, true);
    }
  }
}
