import { createStore } from 'zustand/vanilla';
import { findExceededLimit, LimitReached } from '@/domain/access/limits';
import { visibleRow } from '@/domain/access/reading';
import { BUILT_IN_ROLES, type Access } from '@/domain/access/sections';
import type { Action, ActionContext, StampedChange } from '@/domain/records/change';
import { KINDS, type AnyRow, type Kind } from '@/domain/records/kinds';
import { applyChange } from '@/domain/records/merge';
import { RecordSet } from '@/domain/records/records';
import { SYNC_LIMITS } from '@/domain/sync/protocol';
import type { Device } from './device';
import { createIdGenerator, generateRandomId } from './ids';
import { mergeSaves, Outbox } from './outbox';
import { prepareChanges } from './prepareChanges';
import {
  createInitialState,
  NOTICE_TABLE,
  OUTBOX_TABLE,
  put,
  putState,
  STATE_TABLE,
  type OutboxEntry,
  type ReplicaState,
  type SyncNotice,
} from './replicaState';
import type { Stored } from './storage/pagedTable';
import { TableStore, type TableWrite } from './storage/tableStore';

export interface CommitOptions {
  /** Autosaves pass the record's id, so that they are merged before they are sent. */
  mergeKey?: string;
  /** Part of an import or a restore: exempt from plan limits, and notifies nobody. */
  bulk?: true;
}

const isKind = (table: string): table is Kind => table in KINDS;

/**
 * One workshop on this device. Before it syncs, actions go straight into the
 * stored records. After, those hold the server's state, actions wait in the
 * outbox, and `records` is the server's state with the outbox applied.
 */
export class Replica {
  readonly records = new RecordSet();
  readonly outbox = new Outbox();
  /** Ticks after every change, from this tab or another. */
  readonly changes = createStore(() => ({ tick: 0, bulk: false }));
  readonly newId: () => string;
  state: ReplicaState;
  private readonly tables: TableStore;

  constructor(
    readonly device: Device,
    prefix: string,
  ) {
    this.tables = new TableStore(device, prefix);
    this.state = createInitialState(generateRandomId(device));
    this.newId = createIdGenerator({ now: () => this.now(), randomBytes: device.randomBytes });
  }

  get access(): Access {
    return this.state.link?.access ?? BUILT_IN_ROLES.owner;
  }

  /** The device's time, corrected by the server's. */
  now(): number {
    return this.device.now() + (this.state.link?.clockOffset ?? 0);
  }

  /** Stored records without the outbox on top, tombstones included. */
  storedRows(kind: Kind): AnyRow[] {
    return this.tables.rows(kind);
  }

  notices(): SyncNotice[] {
    return this.tables.rows(NOTICE_TABLE);
  }

  context(): ActionContext {
    const { records, access, newId, state } = this;
    const userId = state.link?.userId ?? null;
    return { records, access, newId, userId, deviceId: state.deviceId, now: this.now() };
  }

  /** Runs an action on the latest records and saves it in one atomic write. */
  commit(action: Action, options: CommitOptions = {}): Promise<void> {
    return this.transact(state => {
      const context = this.context();
      const { changes, rows } = prepareChanges(action(context), state, this.getRow, context.now);
      const last = changes[changes.length - 1];
      if (!last) {
        return [];
      }
      const limit = !options.bulk && findExceededLimit(state.plan, this.records, changes);
      if (limit) {
        throw new LimitReached(limit);
      }
      const next = options.bulk ? state : { ...state, lastStamp: last.stamp };
      if (!state.link) {
        return [...rows.map(({ kind, row }) => put(kind, row)), putState(next)];
      }
      const entry = this.buildOutboxEntry(changes, options);
      return [put(OUTBOX_TABLE, entry), putState({ ...next, lastSeq: entry.seq })];
    }, options);
  }

  /** Under the writers' lock, reads other tabs' writes and saves the result of `buildWrites`. */
  transact(
    buildWrites: (state: ReplicaState) => TableWrite[],
    { bulk }: CommitOptions = {},
  ): Promise<void> {
    return this.device.writers.exclusively(async () => {
      await this.readStored();
      await this.save(buildWrites(this.state), Boolean(bulk));
    });
  }

  /** The caller holds the writers' lock. */
  async readStored(): Promise<void> {
    const storedWrites: TableWrite[] = [];
    await this.tables.refresh((table, id, row) => storedWrites.push({ table, id, row }));
    this.applyWrites(storedWrites, true);
    const { link } = this.state;
    if (this.tables.hasUnreadablePage && link) {
      // The server still has what could not be read here.
      await this.save([putState({ ...this.state, link: { ...link, cursors: {} } })], true);
      this.tables.hasUnreadablePage = false;
    }
  }

  /** The caller holds the writers' lock. */
  async save(writes: readonly TableWrite[], bulk: boolean): Promise<void> {
    if (writes.length > 0) {
      await this.tables.save(writes);
      this.applyWrites(writes, bulk);
      this.device.writers.announceWrite();
    }
  }

  private buildOutboxEntry(changes: StampedChange[], options: CommitOptions): OutboxEntry {
    const { lastSeq, link } = this.state;
    const last = this.outbox.get(String(lastSeq));
    const canMerge =
      options.mergeKey !== undefined &&
      last?.mergeKey === options.mergeKey &&
      last.seq > (link?.sentSeq ?? 0) &&
      last.changes.length + changes.length <= SYNC_LIMITS.changesPerPush;
    return canMerge
      ? { ...last, changes: mergeSaves(last.changes, changes) }
      : { id: String(lastSeq + 1), seq: lastSeq + 1, changes, ...options };
  }

  private readonly getRow = (kind: Kind, id: string): AnyRow | undefined =>
    this.applyOutbox(kind, id, this.tables.get(kind, id));

  private applyOutbox(kind: Kind, id: string, stored: Stored | undefined): AnyRow | undefined {
    const { link } = this.state;
    const pending = link ? this.outbox.changesTo(kind, id) : [];
    let row = stored as AnyRow | undefined;
    for (const change of pending) {
      row = applyChange(row, change, link?.userId ?? null);
    }
    // The outbox may hold money from before a role was changed.
    return link && row && pending.length > 0 ? visibleRow(link, kind, row) : row;
  }

  private applyWrites(writes: readonly TableWrite[], bulk: boolean): void {
    if (writes.length === 0) {
      return;
    }
    const { access } = this;
    this.state = this.tables.get(STATE_TABLE, 'state') ?? this.state;
    const pending = writes
      .filter(write => write.table === OUTBOX_TABLE)
      .flatMap(({ id, row }) => this.outbox.set(id, row as OutboxEntry | undefined));
    for (const { table, id, row } of writes) {
      if (isKind(table)) {
        this.records.set(table, id, this.applyOutbox(table, id, row));
      }
    }
    const entriesToRefilter = access === this.access ? [] : this.outbox.inOrder();
    for (const { kind, id } of [...pending, ...entriesToRefilter.flatMap(entry => entry.changes)]) {
      this.records.set(kind, id, this.getRow(kind, id));
    }
    this.changes.setState(({ tick }) => ({ tick: tick + 1, bulk }));
  }
}
