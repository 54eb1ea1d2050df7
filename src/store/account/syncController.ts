import { createStore } from 'zustand/vanilla';
import type { Replica } from '../replica';
import { waitingEntries } from '../sync/send';
import { SyncLoop, type SyncStatus } from '../sync/syncLoop';
import type { AccountServer } from './accountServer';

/** Runs one `SyncLoop` while the open workshop is linked to the signed-in user. */
export class SyncController {
  /** `status` is null while no loop is running. */
  readonly state = createStore<{ status: SyncStatus | null }>(() => ({ status: null }));
  private target: { replica: Replica; userId: string | undefined } | null = null;
  private loop: SyncLoop | null = null;
  private unwatchReplica: (() => void) | undefined;

  /** `onStopped` is called when the server refuses to sync. */
  constructor(
    private readonly server: AccountServer | undefined,
    private readonly onStopped: () => void,
  ) {}

  setTarget(replica: Replica, userId: string | undefined): void {
    if (this.target?.replica === replica && this.target.userId === userId) {
      return;
    }
    this.stop();
    this.target = { replica, userId };
    // A local workshop is linked while it is open, when its first upload starts.
    this.unwatchReplica = replica.changes.subscribe(() => this.startLoop(replica, userId));
    this.startLoop(replica, userId);
  }

  isRunning(): boolean {
    return this.loop !== null;
  }

  /** Reconnects and syncs immediately. Resolves when that attempt has ended. */
  async wake(): Promise<void> {
    await this.loop?.wake();
  }

  /** Sends pending autosaves without their usual delay. */
  flush(): void {
    if (this.target && waitingEntries(this.target.replica).length > 0) {
      this.loop?.syncNow();
    }
  }

  markOffline(): void {
    this.loop?.markOffline();
  }

  stop(): void {
    this.unwatchReplica?.();
    this.loop?.stop();
    this.loop = null;
    this.target = null;
    this.state.setState({ status: null });
  }

  private startLoop(replica: Replica, userId: string | undefined): void {
    const { link } = replica.state;
    if (this.loop || !this.server || !link || link.userId !== userId) {
      return;
    }
    this.loop = new SyncLoop(replica, this.server.createSession(link.userId));
    this.state.setState({ status: this.loop.status.getState() });
    this.loop.status.subscribe(status => {
      this.state.setState({ status });
      if (status.phase === 'stopped') {
        this.onStopped();
      }
    });
  }
}
