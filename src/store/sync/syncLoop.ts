import { createStore } from 'zustand/vanilla';
import { SyncStop, type Pulse, type StopReason, type SyncServer } from '@/domain/sync/protocol';
import type { Replica } from '../replica';
import { putState } from '../replicaState';
import { pullChanges } from './receive';
import { linkOf, pushNext, uploadStored } from './send';

export type SyncStatus =
  | { phase: 'connecting' | 'connected' | 'offline' }
  | { phase: 'uploading'; done: number; total: number }
  | { phase: 'downloading'; done: number }
  | { phase: 'stopped'; reason: StopReason };

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;
/** Autosaves wait this long, so that a burst of typing goes as one change set. */
const AUTOSAVE_DELAY_MS = 600;

/** Keeps one workshop in step with the server until it is stopped. */
export class SyncLoop {
  readonly status = createStore<SyncStatus>(() => ({ phase: 'connecting' }));
  private round: Promise<void> | null = null;
  private wantedAgain = false;
  private ended = false;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private unwatch: (() => void) | null = null;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly replica: Replica,
    private readonly server: SyncServer,
  ) {
    this.unsubscribe = replica.changes.subscribe(() => this.onLocalChange());
    this.syncNow();
  }

  /** Resolves when the attempt is over; the status tells how it went. */
  syncNow(): Promise<void> {
    this.wantedAgain = true;
    if (!this.round) {
      const round: Promise<void> = Promise.resolve().then(() =>
        this.run(() => this.round === round),
      );
      this.round = round;
    }
    return this.round;
  }

  /**
   * For a reconnect or a return to the foreground. A call that hangs on the old
   * connection is left behind, which is safe because every step can be repeated.
   */
  wake(): Promise<void> {
    this.failures = 0;
    this.round = null;
    this.server.reconnect().catch(() => undefined);
    return this.syncNow();
  }

  markOffline(): void {
    this.report({ phase: 'offline' });
  }

  stop(): void {
    this.ended = true;
    this.unsubscribe();
    this.unwatch?.();
    clearTimeout(this.timer);
  }

  private async run(isCurrent: () => boolean): Promise<void> {
    try {
      while (this.wantedAgain && !this.ended && isCurrent()) {
        this.wantedAgain = false;
        clearTimeout(this.timer);
        this.timer = undefined;
        await this.exchange();
      }
    } catch (error) {
      if (isCurrent()) {
        await this.onFailure(error);
      }
    }
    if (isCurrent()) {
      this.round = null;
      if (this.wantedAgain) {
        this.syncLater(FIRST_RETRY_MS);
      }
    }
  }

  private async exchange(): Promise<void> {
    const { replica, server } = this;
    this.watchPulse();
    await uploadStored(replica, server, (done, total) =>
      this.report({ phase: 'uploading', done, total }),
    );
    let more = true;
    while (more && !this.ended) {
      more = await pushNext(replica, server);
    }
    if (linkOf(replica).lastSyncAt === null) {
      this.report({ phase: 'downloading', done: 0 });
    }
    await pullChanges(replica, server, done => this.report({ phase: 'downloading', done }));
    this.failures = this.unwatch ? 0 : this.failures;
    this.report({ phase: 'connected' });
  }

  private async onFailure(error: unknown): Promise<void> {
    if (error instanceof SyncStop) {
      const { reason, plan } = error;
      await this.replica
        .transact(state => (plan && plan !== state.plan ? [putState({ ...state, plan })] : []))
        .catch(() => undefined);
      this.report({ phase: 'stopped', reason });
    } else {
      this.markOffline();
      this.retryWithBackoff();
    }
  }

  private retryWithBackoff(): void {
    const delay = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * Math.pow(2, this.failures));
    this.failures += 1;
    this.syncLater(delay * (0.5 + Math.random() / 2));
  }

  private syncLater(delay: number): void {
    if (!this.ended) {
      this.timer ??= setTimeout(() => {
        this.timer = undefined;
        this.syncNow();
      }, delay);
    }
  }

  private watchPulse(): void {
    this.unwatch ??= this.server.watchPulse(
      linkOf(this.replica).workshopId,
      pulse => this.onPulse(pulse),
      () => {
        // A removed member's listener is refused; the next pull says so for certain.
        this.unwatch = null;
        this.retryWithBackoff();
      },
    );
  }

  private async onPulse({ rev, epoch }: Pulse): Promise<void> {
    // The round under way often brings this very change, such as our own push.
    await this.round;
    const link = linkOf(this.replica);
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
      this.syncLater(AUTOSAVE_DELAY_MS);
    } else {
      this.syncNow();
    }
  }

  private report(status: SyncStatus): void {
    if (!this.ended) {
      this.status.setState(status, true);
    }
  }
}
